import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/styles/dimensions';

import { KpiColumns, KpiTile } from '../common/KpiRow';

interface MetricGridProps {
    /** The metric ids of each column, top to bottom. */
    columns: readonly (readonly string[])[];
    formatValue: (metricId: string) => string;
    /** Gives each value the test id `${testIDPrefix}-${metricId}`. */
    testIDPrefix: string;
}

export function MetricGrid({ columns, formatValue, testIDPrefix }: MetricGridProps): ReactElement {
    const { getShortMetricLabel } = useFormatters();
    return (
        <KpiColumns>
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
        </KpiColumns>
    );
}

const styles = StyleSheet.create({
    column: { gap: spacing.sm },
});
