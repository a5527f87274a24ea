import { sort } from 'd3-array';

import type { MatchReport } from './matchReport';
import type { PerformanceReport, PlayerReport } from './playerReport';
import type { BuiltInMetricId } from '../stats/metrics';
import { computeMetricOnBasis, type ValueBasis } from '../stats/valueBasis';

export interface PlayerOrder {
    /** Null orders by shirt number. */
    metricId: string | null;
    isAscending: boolean;
}

/** Describe time on court, so they lead the player table and stay out of a team's KPI table. */
export const ON_COURT_METRIC_IDS: readonly string[] = ['minutes', 'plusMinus'] satisfies BuiltInMetricId[];

export function listPlayerHeadlineMetricIds({ isGoalkeeper }: Pick<PlayerReport, 'isGoalkeeper'>): BuiltInMetricId[] {
    return isGoalkeeper
        ? ['saves', 'goalsConceded', 'assists', 'ballBalance']
        : ['goals', 'assists', 'shotAccuracy', 'ballBalance'];
}

/** Returns the metrics that lead a report: shooting and ball balance, or the athlete's goalkeeping. */
export function listHeadlineMetricIds({ athlete }: MatchReport): BuiltInMetricId[] {
    return athlete?.isGoalkeeper ? listPlayerHeadlineMetricIds(athlete) : ['shots', 'shotAccuracy', 'conversion', 'ballBalance'];
}

export function listPlayerTableMetricIds({ metrics }: PerformanceReport): string[] {
    return [...new Set([...ON_COURT_METRIC_IDS, ...metrics.map(({ id }) => id)])];
}

/** players must be in shirt number order, which also settles ties. An undefined value goes last in both directions. */
export function sortPlayers(players: PlayerReport[], { metricId, isAscending }: PlayerOrder, basis: ValueBasis): PlayerReport[] {
    if (metricId === null) {
        return players;
    }
    const sign = isAscending ? 1 : -1;
    return sort(players, ({ totals }) => {
        const value = computeMetricOnBasis(metricId, basis, totals);
        return value === null ? Infinity : sign * value;
    });
}
