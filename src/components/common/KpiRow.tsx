import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { StatTotals } from '@/domain/stats/totals';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/styles/dimensions';

import { AppText } from './AppText';

interface KpiTileProps {
    label: string;
    value: string;
    /** Goes on the value. */
    testID?: string;
    isOnHeader?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function KpiTile({ label, value, testID, isOnHeader, style }: KpiTileProps): ReactElement {
    return (
        <View accessible style={style}>
            <AppText variant="headline" tone={isOnHeader ? 'onHeader' : 'text'} testID={testID} numberOfLines={1}>
                {value}
            </AppText>
            <AppText variant="footnote" tone={isOnHeader ? 'onHeaderMuted' : 'muted'}>
                {label}
            </AppText>
        </View>
    );
}

export function KpiRow({ tiles, isOnHeader }: { tiles: KpiTileProps[]; isOnHeader?: boolean }): ReactElement {
    return (
        <View style={styles.row}>
            {tiles.map((tile) => (
                <KpiTile key={tile.label} isOnHeader={isOnHeader} style={styles.tile} {...tile} />
            ))}
        </View>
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
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tile: { flexGrow: 1 },
});
