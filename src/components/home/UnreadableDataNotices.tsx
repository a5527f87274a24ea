import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectUnreadableSquads } from '@/state/squads/squadSelectors';
import { retryUnreadableDocuments } from '@/state/storage/storageThunks';

import { Notice } from '../common/Notice';
import { UnreadableSettingsNotice } from '../settings/UnreadableSettingsNotice';

/** One notice for each squad that could not be read, and one for unreadable settings. */
export function UnreadableDataNotices(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const unreadableSquads = useAppSelector(selectUnreadableSquads);
    const actions = [{ label: t('common.retry'), onPress: () => dispatch(retryUnreadableDocuments()) }];
    return (
        <>
            {unreadableSquads.map(({ id, name, failure }) => (
                <Notice
                    key={id}
                    title={name === null ? t('squad.home.unreadableUnnamedSquad') : t('squad.home.unreadableSquad', { name })}
                    message={t(`common.storage.failures.${failure}`)}
                    actions={actions}
                />
            ))}
            <UnreadableSettingsNotice />
        </>
    );
}
