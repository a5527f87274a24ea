import type { TFunction } from 'i18next';

import { GAME_PHASES, type Metric } from '@/domain/stats/metrics';

export interface MetricGroup {
    title: string;
    metrics: Metric[];
}

/** The last group holds the metrics with no game phase, custom action types included. */
export function groupMetricsByPhase(t: TFunction, metrics: readonly Metric[]): MetricGroup[] {
    return [...GAME_PHASES, null].map((phase) => ({
        title: t(`common.phases.${phase ?? 'overall'}`),
        metrics: metrics.filter((metric) => metric.phase === phase),
    }));
}
