import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectUnreadableSquads } from '@/state/squads/squadSelectors';
import { deleteSquad } from '@/state/squads/squadThunks';

import { UnreadableDocumentNotice } from '../common/UnreadableDocumentNotice';
import { UnreadableSettingsNotice } from '../settings/UnreadableSettingsNotice';

/** One notice for each squad that could not be read, and one for unreadable settings. */
export function UnreadableDataNotices(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const unreadableSquads = useAppSelector(selectUnreadableSquads);
    return (
        <>
            {unreadableSquads.map(({ id, name, failure }) => (
                <UnreadableDocumentNotice
                    key={id}
                    title={name === null ? t('squad.home.unreadableUnnamedSquad') : t('squad.home.unreadableSquad', { name })}
                    message={t(`common.storage.failures.${failure}`)}
                    failure={failure}
                    onDelete={() => dispatch(deleteSquad(id))}
                />
            ))}
            <UnreadableSettingsNotice />
        </>
    );
}
