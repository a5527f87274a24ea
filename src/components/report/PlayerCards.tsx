import type { ReactElement } from 'react';

import { type BuiltInMetricId, computeMetric } from '@/domain/stats/metrics';
import { hasPlayed } from '@/domain/stats/totals';
import { formatClock } from '@/domain/time';

import { KpiTableCard } from './KpiTableCard';
import { PlayerFeedback } from './PlayerFeedback';
import type { PlayerReportProps } from './ReportLoader';
import { ShotMapCard } from './ShotMapCard';
import { StintsCard } from './StintCards';
import { TimelineCard } from './TimelineCard';
import { useLocalizer } from './useLocalizer';
import { BarRow } from '../common/BarRow';
import { Card } from '../common/Card';
import { StatusView } from '../common/StatusView';
import { HeatmapCard } from '../court/HeatmapCard';

/** Each pair is a player's metric and the team's metric that it is a part of. */
const OUTFIELD_SHARES: [BuiltInMetricId, BuiltInMetricId][] = [
    ['goalInvolvement', 'goals'],
    ['shots', 'shots'],
    ['recoveries', 'recoveries'],
    ['effectiveActions', 'effectiveActions'],
];
const GOALKEEPER_SHARES: typeof OUTFIELD_SHARES = [
    ['saves', 'saves'],
    ['recoveries', 'recoveries'],
    ['effectiveActions', 'effectiveActions'],
];

/** Everything about one player in one match. The feedback card is shown at full time only. */
export function PlayerCards({ report, player }: PlayerReportProps): ReactElement {
    const { t } = useLocalizer();
    const isFinished = report.match.status === 'finished';
    const name = player.participant.shortName;
    if (!hasPlayed(player.totals)) {
        return (
            <>
                <StatusView
                    icon="seat-outline"
                    title={t(isFinished ? 'report.contribution.notPlayed' : 'report.contribution.notPlayedYet')}
                    message={t('report.contribution.notPlayedMessage', { name })}
                />
                {player.events.length > 0 && <ActionsCard report={report} player={player} />}
            </>
        );
    }
    return (
        <>
            {isFinished && <PlayerFeedback report={report} player={player} />}
            <StintsCard report={report} player={player} />
            {report.match.mode === 'team' && <TeamShareCard report={report} player={player} />}
            <HeatmapCard title={t('report.heatmap.playerTitle', { name })} heatmap={player.heatmap} />
            <ShotMapCard events={player.events} />
            <KpiTableCard performance={player} isPlayer />
            <ActionsCard report={report} player={player} />
        </>
    );
}

/** Leaves out each metric whose team total is 0, and renders nothing when all are. */
function TeamShareCard({ report, player }: PlayerReportProps): ReactElement | null {
    const { t, getMetricLabel } = useLocalizer();
    const shares = (player.isGoalkeeper ? GOALKEEPER_SHARES : OUTFIELD_SHARES)
        .map(([metricId, teamMetricId]) => ({
            label: metricId === 'goalInvolvement' ? t('report.contribution.goalShare') : getMetricLabel(metricId),
            value: computeMetric(metricId, player.totals) ?? 0,
            total: computeMetric(teamMetricId, report.totals) ?? 0,
        }))
        .filter(({ total }) => total > 0);
    return shares.length === 0 ? null : (
        <Card title={t('report.contribution.shareTitle')}>
            {shares.map(({ label, value, total }) => (
                <BarRow key={label} label={label} fraction={value / total} value={t('common.partOf', { value, total })} />
            ))}
        </Card>
    );
}

function ActionsCard({ report: { match }, player }: PlayerReportProps): ReactElement {
    const { t, getEventLabel } = useLocalizer();
    return (
        <TimelineCard
            title={t('report.contribution.actionsTitle')}
            match={match}
            rows={player.events.map((event) => ({
                event,
                time: formatClock(event.clockMs),
                title: getEventLabel(event, match.mode),
            }))}
            emptyMessage={t('report.contribution.noActions', { name: player.participant.shortName })}
        />
    );
}
