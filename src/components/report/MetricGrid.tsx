import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/styles/dimensions';

import { KpiTile } from '../common/KpiRow';

interface MetricGridProps {
    /** The metric ids of each column, top to bottom. A column is as wide as its labels need, and wraps under large text. */
    columns: readonly (readonly string[])[];
    formatValue: (metricId: string) => string;
    /** Gives each value the test id `${testIDPrefix}-${metricId}`. */
    testIDPrefix: string;
}

export function MetricGrid({ columns, formatValue, testIDPrefix }: MetricGridProps): ReactElement {
    const { getShortMetricLabel } = useFormatters();
    return (
        <View style={styles.grid}>
            {columns.map((metricIds) => (
                <View key={metricIds[0]} style={styles.column}>
                    {metricIds.map((metricId) => (
                        <KpiTile
                            key={metricId}
                            label={getShortMetricLabel(metricId)}
                            value={formatValue(metricId)}
                            testID={`${testIDPrefix}-${metricId}`}
                        />
                    ))}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    column: { flexGrow: 1, gap: spacing.sm },
});
