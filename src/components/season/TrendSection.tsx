import type { ReactElement, ReactNode } from 'react';

import { listImprovementGoals } from '@/domain/season/improvementGoals';
import { buildTrend, type TrendQuery } from '@/domain/season/trend';
import { getMetric, hasRate } from '@/domain/stats/metrics';
import { isRate } from '@/domain/stats/valueBasis';

import { ChipScroller } from './ChipScroller';
import { BasisChip, MetricChip } from './SeasonChips';
import type { LoadedSeason } from './SeasonLoader';
import { NoMinutesCard } from './SeasonStatusCards';
import { TrendCard } from './TrendCard';

interface TrendSectionProps extends LoadedSeason {
    query: TrendQuery;
    /** Goes before the metric chip. */
    leadingChip?: ReactNode;
    onQueryChange: (query: TrendQuery) => void;
}

/** The chart of query with the chips that change it. */
export function TrendSection({ squadDocument, matches, query, leadingChip, onQueryChange }: TrendSectionProps): ReactElement {
    const { playerId, metricId, basis } = query;
    const trend = buildTrend(matches, query);
    // A target is per match, so it is not comparable with a rate.
    const goals = isRate(metricId, basis)
        ? []
        : listImprovementGoals(squadDocument).filter((goal) => goal.playerId === playerId && goal.metric === metricId);
    return (
        <>
            <ChipScroller>
                {leadingChip}
                <MetricChip value={metricId} onChange={(value) => onQueryChange({ ...query, metricId: value })} />
                {hasRate(getMetric(metricId)) && (
                    <BasisChip value={basis} onChange={(value) => onQueryChange({ ...query, basis: value })} />
                )}
            </ChipScroller>
            {trend.points.some((point) => point.hasPlayed) ? (
                <TrendCard key={playerId} query={query} trend={trend} goals={goals} />
            ) : (
                <NoMinutesCard />
            )}
        </>
    );
}
