import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPeriod } from '@/domain/match/matchTime';
import { canEndAtPlannedLength, endPeriod, isLastPeriod, listEntriesAfter } from '@/domain/match/periods';
import { formatClock } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { type OverlayAction, useOverlays } from '@/hooks/useOverlays';
import { useAppDispatch } from '@/hooks/useStore';
import { selectIsPeriodLengthReached } from '@/state/live/liveSelectors';
import { readCurrentDocument, updateMatch } from '@/state/matches/matchThunks';

import { LiveButton } from '../LiveButton';
import { useLiveMatch, useLiveSelector } from '../LiveMatchContext';

export function EndPeriodButton(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { showDialog } = useOverlays();
    const { getPeriodLabel } = useFormatters();
    const { matchId } = useLiveMatch();
    const isLengthReached = useLiveSelector(selectIsPeriodLengthReached);

    function createEndAction(endMs: number): OverlayAction {
        return {
            label: t('live.endPeriod.endAt', { time: formatClock(endMs) }),
            onPress: () => dispatch(updateMatch(matchId, (document) => endPeriod(document, endMs))),
        };
    }

    /** The period ends at the time of this tap, however long the dialog stays open. */
    function confirmEnd(): void {
        const document = dispatch(readCurrentDocument(matchId));
        const { match } = document;
        const { plannedMs } = getPeriod(match, match.currentPeriod);
        const hasPlannedEnd = canEndAtPlannedLength(match, match.clockMs);
        const values = {
            time: formatClock(match.clockMs),
            length: formatClock(plannedMs),
            count: listEntriesAfter(document, { period: match.currentPeriod, clockMs: plannedMs }).length,
        };
        const sentences = [
            hasPlannedEnd && t('live.endPeriod.offLength', values),
            hasPlannedEnd && values.count > 0 && t('live.endPeriod.laterEntries', values),
            t(isLastPeriod(match) ? 'live.endPeriod.reportFollows' : 'live.endPeriod.summaryFollows'),
        ];
        showDialog({
            title: isLastPeriod(match)
                ? t('live.endPeriod.matchTitle')
                : t('live.endPeriod.title', { period: getPeriodLabel(match, match.currentPeriod) }),
            message: sentences.filter(Boolean).join(' '),
            confirmAction: createEndAction(match.clockMs),
            alternativeAction: hasPlannedEnd ? createEndAction(plannedMs) : undefined,
        });
    }

    return (
        <LiveButton
            layout="inline"
            icon="flag-checkered"
            label={t('live.endPeriod.label')}
            isHighlighted={isLengthReached}
            testID="end-period"
            onPress={confirmEnd}
        />
    );
}
