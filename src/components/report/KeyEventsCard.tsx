import type { ReactElement } from 'react';

import { isScoringEvent } from '@/domain/actionTypes';
import { formatScore } from '@/domain/match/score';
import type { MatchReport } from '@/domain/report/matchReport';
import { describeKeyEvent, formatMatchMinute } from '@/i18n/reportText/matchText';

import { TimelineCard } from './TimelineCard';
import { useLocalizer } from './useLocalizer';

export function KeyEventsCard({ report: { match, keyEvents } }: { report: MatchReport }): ReactElement {
    const localizer = useLocalizer();
    const { t } = localizer;
    const rows = keyEvents.map((keyEvent) => ({
        ...describeKeyEvent(localizer, match, keyEvent),
        event: keyEvent.event,
        time: formatMatchMinute(keyEvent.minute),
        score: isScoringEvent(keyEvent.event) ? formatScore(keyEvent.score) : undefined,
    }));
    return (
        <TimelineCard title={t('report.keyEvents.title')} match={match} rows={rows} emptyMessage={t('report.keyEvents.empty')} />
    );
}
