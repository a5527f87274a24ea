import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSettingsFailure } from '@/state/settings/settingsSlice';
import { replaceUnreadableSettings } from '@/state/settings/settingsThunks';

import { UnreadableDocumentNotice } from '../common/UnreadableDocumentNotice';

/** Renders nothing while the stored settings are readable. */
export function UnreadableSettingsNotice(): ReactElement | null {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const failure = useAppSelector(selectSettingsFailure);
    if (!failure) {
        return null;
    }
    return (
        <UnreadableDocumentNotice
            title={t('squad.home.unreadableSettings')}
            message={t('settings.unreadable', { cause: t(`common.storage.failures.${failure}`) })}
            failure={failure}
            onDelete={() => dispatch(replaceUnreadableSettings())}
        />
    );
}
