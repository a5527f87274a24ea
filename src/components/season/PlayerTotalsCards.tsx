import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listPlayerHeadlineMetricIds } from '@/domain/report/reportMetrics';
import { computeSeasonAverage } from '@/domain/season/seasonMatches';
import { hasRate, type Metric } from '@/domain/stats/metrics';
import { type StatTotals, sumTotals } from '@/domain/stats/totals';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/formatters';
import { spacing } from '@/styles/dimensions';

import { useMetricGroups } from './useMetricGroups';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { MetricRow } from '../common/KpiRow';

const COLUMNS = ['total', 'perMatch', 'per40'] as const;

interface PlayerTotalsProps {
    /** The totals of each match that the player played. */
    matchTotals: StatTotals[];
}

export function PlayerSummaryCard({ matchTotals, isGoalkeeper }: PlayerTotalsProps & { isGoalkeeper: boolean }): ReactElement {
    const { t } = useTranslation();
    const { formatMinutes } = useFormatters();
    const totals = sumTotals(matchTotals);
    const aside = joinDetails([t('common.counts.matches', { count: matchTotals.length }), formatMinutes(totals.playingTimeMs)]);
    return (
        <Card title={t('squad.tabs.season')} aside={aside}>
            <MetricRow metricIds={listPlayerHeadlineMetricIds({ isGoalkeeper })} totals={totals} testIDPrefix="season-kpi" />
        </Card>
    );
}

/** Every metric as a season total, a mean per match and a rate per 40 minutes. */
export function PlayerTotalsCard({ matchTotals }: PlayerTotalsProps): ReactElement {
    const { t } = useTranslation();
    const { formatMetric, formatMetricValue, getMetricLabel } = useFormatters();
    const metricGroups = useMetricGroups();
    const totals = sumTotals(matchTotals);

    function renderMetric(metric: Metric): ReactElement {
        const { id, format } = metric;
        const texts = {
            total: formatMetric(id, totals),
            perMatch: format === 'percent' ? '' : formatMetricValue(id, computeSeasonAverage(id, 'total', matchTotals), 1),
            per40: hasRate(metric) ? formatMetricValue(id, computeSeasonAverage(id, 'per40', matchTotals), 1) : '',
        };
        const cellSummaries = COLUMNS.map((column) => texts[column] && `${t(`season.player.columns.${column}`)}: ${texts[column]}`);
        return (
            <View
                key={id}
                accessible
                role="group"
                aria-label={joinDetails([getMetricLabel(id), ...cellSummaries])}
                testID={`season-total-${id}`}
                style={styles.row}
            >
                <AppText style={styles.label}>{getMetricLabel(id)}</AppText>
                {COLUMNS.map((column) => (
                    <AppText key={column} variant={column === 'total' ? 'bodyStrong' : 'body'} style={styles.cell}>
                        {texts[column]}
                    </AppText>
                ))}
            </View>
        );
    }

    return (
        <Card title={t('season.player.totals')}>
            {metricGroups.map(({ title, metrics }) => (
                <View key={title} style={styles.group}>
                    <View style={styles.row}>
                        <AppText variant="bodyStrong" tone="primary" role="heading" style={styles.label}>
                            {title}
                        </AppText>
                        {COLUMNS.map((column) => (
                            <AppText key={column} aria-hidden variant="footnote" tone="muted" style={styles.cell}>
                                {t(`season.player.columns.${column}`)}
                            </AppText>
                        ))}
                    </View>
                    {metrics.map(renderMetric)}
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    group: { gap: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center' },
    label: { flex: 3 },
    cell: { flex: 1, textAlign: 'right' },
});
