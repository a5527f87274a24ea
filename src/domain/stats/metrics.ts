import { MINUTE_MS } from '../time';
import { getActionCount, type StatTotals } from './totals';

export const GAME_PHASES = ['attack', 'transition', 'defence'] as const;
export type GamePhase = (typeof GAME_PHASES)[number];

/** "signed" is a count shown with its sign. "percent" is a ratio from 0 to 1. */
export type MetricFormat = 'count' | 'signed' | 'percent' | 'minutes';

export interface Metric {
    /** A BuiltInMetricId, or the id of the custom action type that it counts. */
    id: string;
    format: MetricFormat;
    phase: GamePhase | null;
    isLowerBetter: boolean;
    /** Returns the unrounded value, or null for a division by zero. */
    compute: (totals: StatTotals) => number | null;
}

type MetricDefinition = Pick<Metric, 'compute'> & Partial<Pick<Metric, 'format' | 'phase' | 'isLowerBetter'>>;

const RATE_DURATION_MS = 40 * MINUTE_MS;

/** Returns null when denominator is 0. */
export function computeRatio(numerator: number, denominator: number): number | null {
    return denominator === 0 ? null : numerator / denominator;
}

function createActionCounter(...actionTypeIds: string[]): (totals: StatTotals) => number {
    return (totals) => actionTypeIds.reduce((count, actionTypeId) => count + getActionCount(totals, actionTypeId), 0);
}

const countGoals = createActionCounter('goal');
const countShots = createActionCounter('shot', 'goal');

/** Losses plus fouls committed: the counterpart of effective actions in a player's contribution. */
export const countNegativeActions = createActionCounter('loss', 'foul_committed');

function countShotsOnTarget(totals: StatTotals): number {
    return totals.onTargetOutcomeCount + countGoals(totals);
}

const METRIC_DEFINITIONS = {
    goals: { phase: 'attack', compute: countGoals },
    assists: { phase: 'attack', compute: createActionCounter('assist') },
    goalInvolvement: { phase: 'attack', compute: createActionCounter('goal', 'assist') },
    shots: { phase: 'attack', compute: countShots },
    shotsOnTarget: { phase: 'attack', compute: countShotsOnTarget },
    shotAccuracy: {
        phase: 'attack',
        format: 'percent',
        compute: (totals) => computeRatio(countShotsOnTarget(totals), countShots(totals)),
    },
    conversion: { phase: 'attack', format: 'percent', compute: (totals) => computeRatio(countGoals(totals), countShots(totals)) },
    foulsWon: { phase: 'attack', compute: createActionCounter('foul_won') },
    recoveries: { phase: 'transition', compute: createActionCounter('recovery') },
    losses: { phase: 'transition', isLowerBetter: true, compute: createActionCounter('loss') },
    ballBalance: {
        phase: 'transition',
        format: 'signed',
        compute: (totals) => getActionCount(totals, 'recovery') - getActionCount(totals, 'loss'),
    },
    saves: { phase: 'defence', compute: createActionCounter('save') },
    goalsConceded: { phase: 'defence', isLowerBetter: true, compute: (totals) => totals.goalsConceded },
    foulsCommitted: { phase: 'defence', isLowerBetter: true, compute: createActionCounter('foul_committed') },
    yellowCards: { isLowerBetter: true, compute: createActionCounter('yellow_card') },
    redCards: { isLowerBetter: true, compute: createActionCounter('red_card') },
    effectiveActions: { compute: (totals) => totals.effectiveCount },
    negativeActions: { isLowerBetter: true, compute: countNegativeActions },
    plusMinus: { format: 'signed', compute: (totals) => totals.goalsFor - totals.goalsAgainst },
    minutes: { format: 'minutes', compute: (totals) => totals.playingTimeMs / MINUTE_MS },
} satisfies Record<string, MetricDefinition>;

export type BuiltInMetricId = keyof typeof METRIC_DEFINITIONS;

function createMetric(id: string, definition: MetricDefinition): Metric {
    return { id, format: 'count', phase: null, isLowerBetter: false, ...definition };
}

const BUILT_IN_METRICS = new Map(Object.entries(METRIC_DEFINITIONS).map(([id, definition]) => [id, createMetric(id, definition)]));

export function isBuiltInMetric(metricId: string): metricId is BuiltInMetricId {
    return BUILT_IN_METRICS.has(metricId);
}

/** A metricId that is not built in counts the custom action type with that id. */
export function getMetric(metricId: string): Metric {
    return BUILT_IN_METRICS.get(metricId) ?? createMetric(metricId, { compute: createActionCounter(metricId) });
}

/** Returns the built-in metrics, then one count for each custom action type. */
export function listMetrics(customActionTypes: readonly { id: string }[]): Metric[] {
    return [...BUILT_IN_METRICS.values(), ...customActionTypes.map(({ id }) => getMetric(id))];
}

export function computeMetric(metricId: string, totals: StatTotals): number | null {
    return getMetric(metricId).compute(totals);
}

export function hasRate({ format }: Metric): boolean {
    return format === 'count' || format === 'signed';
}

/** Returns the value per 40 minutes of totals.playingTimeMs. A metric that has no rate keeps its plain value. */
export function computeRate(metricId: string, totals: StatTotals): number | null {
    const metric = getMetric(metricId);
    const value = metric.compute(totals);
    return value !== null && hasRate(metric) ? computeRatio(value * RATE_DURATION_MS, totals.playingTimeMs) : value;
}
