import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findBetterIndex } from '@/domain/season/comparison';
import type { Metric } from '@/domain/stats/metrics';
import type { StatTotals } from '@/domain/stats/totals';
import { computeMetricOnBasis, type ValueBasis } from '@/domain/stats/valueBasis';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/formatters';
import { radius, spacing } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';

import { useMetricGroups } from './useMetricGroups';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';

interface ComparisonTableProps {
    opponents: string[];
    /** The totals of each side. Null where the player did not play. */
    totals: (StatTotals | null)[];
    basis: ValueBasis;
}

export function ComparisonTable(tableProps: ComparisonTableProps): ReactElement[] {
    return useMetricGroups().map(({ title, metrics }) => (
        <ListCard key={title} title={title}>
            {metrics.map((metric) => (
                <ComparisonRow key={metric.id} metric={metric} {...tableProps} />
            ))}
        </ListCard>
    ));
}

function ComparisonRow({ metric, opponents, totals, basis }: ComparisonTableProps & { metric: Metric }): ReactElement {
    const { t } = useTranslation();
    const { formatMetric, getMetricLabel } = useFormatters();
    const label = getMetricLabel(metric.id);
    const values = totals.map((sideTotals) => computeMetricOnBasis(metric.id, basis, sideTotals));
    const texts = totals.map((sideTotals) => formatMetric(metric.id, sideTotals, basis));
    // Two values that round to the same text read as a tie.
    const betterIndex = texts[0] === texts[1] ? null : findBetterIndex(metric, values);
    const sideSummaries = texts.map((value, index) =>
        t(index === betterIndex ? 'season.comparison.betterValue' : 'season.comparison.value', {
            value,
            opponent: opponents[index],
        })
    );
    return (
        <View
            accessible
            role="group"
            aria-label={joinDetails([label, ...sideSummaries])}
            testID={`comparison-${metric.id}`}
            style={styles.row}
        >
            <ComparedValue text={texts[0]} isBetter={betterIndex === 0} direction="row" />
            <AppText style={styles.label}>{label}</AppText>
            <ComparedValue text={texts[1]} isBetter={betterIndex === 1} direction="row-reverse" />
        </View>
    );
}

interface ComparedValueProps {
    text: string;
    isBetter: boolean;
    direction: 'row' | 'row-reverse';
}

function ComparedValue({ text, isBetter, direction }: ComparedValueProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.value, { flexDirection: direction }, isBetter && { backgroundColor: colors.positiveContainer }]}>
            <AppText variant="numberSmall" tone={isBetter ? 'positive' : 'text'}>
                {text}
            </AppText>
            {isBetter && <Icon name="check-bold" size={14} tone="positive" />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: 6 },
    label: { flex: 1, textAlign: 'center' },
    value: {
        minWidth: 68,
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.xs,
        paddingHorizontal: spacing.sm,
        paddingVertical: 2,
        borderRadius: radius.small,
    },
});
