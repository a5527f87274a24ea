import { type ReactElement, useState } from 'react';

import { startNextPeriod } from '@/domain/match/periods';
import { isHalfTime } from '@/domain/report/matchReport';
import { getPeriodTotals } from '@/domain/report/playerReport';
import type { BuiltInMetricId } from '@/domain/stats/metrics';
import { useAppDispatch } from '@/hooks/useStore';
import { formatScorers, formatTeamGoalNote } from '@/i18n/reportText/matchText';
import { updateMatch } from '@/state/matches/matchThunks';

import { ContributionCard, UnusedPlayersCard } from './ContributionCards';
import { KeyEventsCard } from './KeyEventsCard';
import { KpiTableCard } from './KpiTableCard';
import { MetricGrid } from './MetricGrid';
import { ReportHeader } from './ReportHeader';
import type { LoadedReport } from './ReportLoader';
import { ScoreHeadline } from './ScoreHeadline';
import { TimeBandsCard } from './TimeBandsCard';
import { useLocalizer } from './useLocalizer';
import { AppButton } from '../common/AppButton';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Screen } from '../common/Screen';
import { SegmentedControl } from '../common/SegmentedControl';
import { HeatmapCard } from '../court/HeatmapCard';
import { IntervalLineupCard } from '../live/IntervalLineupCard';

const KPI_COLUMNS: BuiltInMetricId[][] = [
    ['shots', 'saves'],
    ['shotAccuracy', 'foulsCommitted'],
    ['conversion', 'losses'],
    ['ballBalance', 'recoveries'],
];

export function PeriodSummaryScreen({ report, squad }: LoadedReport): ReactElement {
    const localizer = useLocalizer();
    const { t, formatMetric, getPeriodLabel } = localizer;
    const dispatch = useAppDispatch();
    const { match, athlete } = report;
    // Null shows the match so far.
    const [period, setPeriod] = useState<number | null>(match.currentPeriod);
    const heatmap = period === null ? report.heatmap : report.periodHeatmaps[period - 1];
    const totals = getPeriodTotals(report, period);
    const periodLabel = getPeriodLabel(match, match.currentPeriod);
    const title = isHalfTime(match, match.currentPeriod)
        ? t('common.periods.halfTime')
        : t('report.interval.title', { period: periodLabel });
    const heatmapTitle = athlete
        ? t('report.heatmap.playerTitle', { name: athlete.participant.shortName })
        : t('report.heatmap.teamTitle');

    return (
        <Screen
            header={
                <ReportHeader match={match} title={title}>
                    <ScoreHeadline match={match} squad={squad} caption={formatScorers(localizer, report)} />
                </ReportHeader>
            }
            footer={
                <AppButton
                    label={t('report.interval.continue')}
                    testID="continue-match"
                    onPress={() => dispatch(updateMatch(match.id, startNextPeriod))}
                />
            }
        >
            {match.currentPeriod > 1 && (
                <SegmentedControl
                    label={t('report.interval.scope')}
                    choices={[
                        { value: match.currentPeriod, label: periodLabel },
                        { value: null, label: t('report.interval.matchSoFar') },
                    ]}
                    value={period}
                    onChange={setPeriod}
                />
            )}
            {athlete && <ContributionCard report={report} period={period} />}
            <Card title={period === null ? t('report.interval.matchSoFar') : periodLabel}>
                <MetricGrid columns={KPI_COLUMNS} formatValue={(metricId) => formatMetric(metricId, totals)} testIDPrefix="kpi" />
                <Caption>{formatTeamGoalNote(localizer, report)}</Caption>
            </Card>
            {!athlete && <ContributionCard report={report} period={period} />}
            <UnusedPlayersCard report={report} />
            <HeatmapCard title={heatmapTitle} heatmap={heatmap} />
            <IntervalLineupCard matchId={match.id} />
            <TimeBandsCard report={report} />
            <KeyEventsCard report={report} />
            <KpiTableCard performance={report} isPlayer={athlete !== undefined} />
        </Screen>
    );
}
