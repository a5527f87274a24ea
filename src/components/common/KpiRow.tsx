import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StatTotals } from '@/domain/stats/totals';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/styles/dimensions';
import { useFontScale } from '@/styles/theme';

import { AppText } from './AppText';

const MAX_FOUR_COLUMN_FONT_SCALE = 1.1;

interface KpiTileProps {
    label: string;
    value: string;
    /** Goes on the value. */
    testID?: string;
    isOnHeader?: boolean;
}

export function KpiTile({ label, value, testID, isOnHeader }: KpiTileProps): ReactElement {
    return (
        <View accessible>
            <AppText
                variant="headline"
                tone={isOnHeader ? 'onHeader' : 'text'}
                testID={testID}
                numberOfLines={1}
                style={styles.value}
            >
                {value}
            </AppText>
            <AppText variant="footnote" tone={isOnHeader ? 'onHeaderMuted' : 'muted'}>
                {label}
            </AppText>
        </View>
    );
}

/** Sets four columns side by side, each as wide as its labels need, or two by two under large text. */
export function KpiColumns({ children }: { children: ReactNode }): ReactElement {
    const columnStyle = useFontScale() > MAX_FOUR_COLUMN_FONT_SCALE ? styles.halfColumn : styles.column;
    return (
        <View style={styles.row}>
            {Children.map(children, (child) => (
                <View style={columnStyle}>{child}</View>
            ))}
        </View>
    );
}

export function KpiRow({ tiles, isOnHeader }: { tiles: KpiTileProps[]; isOnHeader?: boolean }): ReactElement {
    return (
        <KpiColumns>
            {tiles.map((tile) => (
                <KpiTile key={tile.label} isOnHeader={isOnHeader} {...tile} />
            ))}
        </KpiColumns>
    );
}

interface MetricRowProps {
    metricIds: readonly string[];
    totals: StatTotals;
    /** Gives each value the test id `${testIDPrefix}-${metricId}`. */
    testIDPrefix?: string;
    isOnHeader?: boolean;
}

/** A KpiRow of registry metrics. */
export function MetricRow({ metricIds, totals, testIDPrefix, isOnHeader }: MetricRowProps): ReactElement {
    const { formatMetric, getShortMetricLabel } = useFormatters();
    const tiles = metricIds.map((metricId) => ({
        label: getShortMetricLabel(metricId),
        value: formatMetric(metricId, totals),
        testID: testIDPrefix && `${testIDPrefix}-${metricId}`,
    }));
    return <KpiRow tiles={tiles} isOnHeader={isOnHeader} />;
}

const styles = StyleSheet.create({
    value: { fontSize: 30 },
    row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.sm },
    column: { minWidth: 44 },
    halfColumn: { width: '49%' },
});
