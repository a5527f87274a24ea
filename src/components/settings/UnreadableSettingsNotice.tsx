import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSettingsFailure } from '@/state/settings/settingsSlice';
import { retryUnreadableDocuments } from '@/state/storage/storageThunks';

import { Notice } from '../common/Notice';

/** Renders nothing while the stored settings are readable. */
export function UnreadableSettingsNotice(): ReactElement | null {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const failure = useAppSelector(selectSettingsFailure);
    if (!failure) {
        return null;
    }
    return (
        <Notice
            title={t('squad.home.unreadableSettings')}
            message={t('settings.unreadable', { cause: t(`common.storage.failures.${failure}`) })}
            actions={[{ label: t('common.retry'), onPress: () => dispatch(retryUnreadableDocuments()) }]}
        />
    );
}
