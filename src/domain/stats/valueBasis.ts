import { computeMetric, computeRate, getMetric, hasRate } from './metrics';
import type { StatTotals } from './totals';

export const VALUE_BASES = ['total', 'per40'] as const;

export type ValueBasis = (typeof VALUE_BASES)[number];

/** False for percentages and minutes, which are the same on either basis. */
export function isRate(metricId: string, basis: ValueBasis): boolean {
    return basis === 'per40' && hasRate(getMetric(metricId));
}

/** Returns null for null totals and for a division by zero. */
export function computeMetricOnBasis(metricId: string, basis: ValueBasis, totals: StatTotals | null): number | null {
    if (totals === null) {
        return null;
    }
    return basis === 'per40' ? computeRate(metricId, totals) : computeMetric(metricId, totals);
}
