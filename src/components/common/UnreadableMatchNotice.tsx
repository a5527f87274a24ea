import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@/domain/schemas/match';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { joinDetails } from '@/i18n/formatters';
import { selectMatchFailure } from '@/state/matches/matchSelectors';
import { loadMatchDocuments } from '@/state/matches/matchThunks';

import { Notice } from './Notice';

/** Names match and offers Retry. Renders nothing unless its last read failed. */
export function UnreadableMatchNotice({ match }: { match: Match }): ReactElement | null {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const dispatch = useAppDispatch();
    const failure = useAppSelector((state) => selectMatchFailure(state, match.id));
    if (!failure) {
        return null;
    }
    return (
        <Notice
            title={t('common.storage.unreadableMatch', { opponent: match.opponent })}
            message={joinDetails([formatDate(match.kickoff, 'full'), t(`common.storage.failures.${failure}`)])}
            actions={[{ label: t('common.retry'), onPress: () => dispatch(loadMatchDocuments([match])) }]}
        />
    );
}
