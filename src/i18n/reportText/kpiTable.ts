import type { PerformanceReport } from '@/domain/report/playerReport';
import { ON_COURT_METRIC_IDS } from '@/domain/report/reportMetrics';

import type { Localizer } from './localizer';
import { groupMetricsByPhase } from '../metricGroups';

interface KpiTableRow {
    metricId: string;
    label: string;
    periodValues: string[];
    total: string;
}

interface KpiTable {
    /** Empty when one period was played, since its column would repeat the total. */
    periodLabels: string[];
    groups: { title: string; rows: KpiTableRow[] }[];
}

/** Groups the metrics of performance by game phase. Those with no phase come last. */
export function buildKpiTable(localizer: Localizer, performance: PerformanceReport, isPlayer: boolean): KpiTable {
    const { t, formatMetric, getMetricLabel, getPeriodOrdinal } = localizer;
    const periodTotals = performance.periodTotals.length > 1 ? performance.periodTotals : [];
    const metrics = performance.metrics.filter(({ id }) => isPlayer || !ON_COURT_METRIC_IDS.includes(id));
    return {
        periodLabels: periodTotals.map((_, index) => getPeriodOrdinal(index + 1)),
        groups: groupMetricsByPhase(t, metrics).map((group) => ({
            title: group.title,
            rows: group.metrics.map(({ id }) => ({
                metricId: id,
                label: getMetricLabel(id),
                periodValues: periodTotals.map((totals) => formatMetric(id, totals)),
                total: formatMetric(id, performance.totals),
            })),
        })),
    };
}
