import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasBars, layOutBandChart } from '@/domain/report/bandChart';
import type { MatchReport } from '@/domain/report/matchReport';
import { MINUTE_MS } from '@/domain/time';
import { spacing } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';

import { DivergingLegend } from './DivergingBar';
import { TimeAxis } from './TimeAxis';
import { useLocalizer } from './useLocalizer';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

const BARS_HEIGHT = 96;
const COUNT_HEIGHT = 18;

/** Effective actions above the line and losses and fouls below it. Renders nothing when there are none. */
export function TimeBandsCard({ report }: { report: MatchReport }): ReactElement | null {
    const { t, formatNumber, getShortMetricLabel } = useLocalizer();
    const { colors } = useAppTheme();
    const chart = layOutBandChart(report.timeBands, BARS_HEIGHT);
    if (!hasBars(chart)) {
        return null;
    }
    const labels = { positive: getShortMetricLabel('effectiveActions'), negative: getShortMetricLabel('negativeActions') };
    const spokenBands = chart.columns.map(({ band, positive, negative }) =>
        t('report.bands.spokenBand', {
            start: formatNumber(band.startMs / MINUTE_MS),
            end: formatNumber(band.endMs / MINUTE_MS),
            effective: positive.count,
            negative: negative.count,
        })
    );
    return (
        <Card title={t('report.bands.title')} aside={<DivergingLegend labels={labels} isVertical />}>
            <View accessible role="img" aria-label={spokenBands.join('. ')} style={styles.chart}>
                <View style={styles.columns}>
                    {chart.columns.map(({ weight, isAfterInterval, positive, negative }, index) => (
                        <View key={index} style={[styles.column, { flex: weight }]}>
                            {isAfterInterval && <View style={[styles.intervalLine, { backgroundColor: colors.inputOutline }]} />}
                            <View style={[styles.upperHalf, { height: chart.positiveHeight + COUNT_HEIGHT }]}>
                                <BarCount count={positive.count} />
                                <View style={[styles.bar, { height: positive.height, backgroundColor: colors.positive }]} />
                            </View>
                            <View style={[styles.baseline, { backgroundColor: colors.outline }]} />
                            <View style={[styles.bar, { height: negative.height, backgroundColor: colors.negative }]} />
                            <BarCount count={negative.count} />
                        </View>
                    ))}
                </View>
                <TimeAxis report={report} />
            </View>
        </Card>
    );
}

function BarCount({ count }: { count: number }): ReactElement | null {
    return count === 0 ? null : (
        <AppText variant="footnote" tone="muted" maxFontScale={1} style={styles.count}>
            {count}
        </AppText>
    );
}

const styles = StyleSheet.create({
    chart: { gap: spacing.xs },
    columns: { flexDirection: 'row' },
    column: { gap: 1 },
    upperHalf: { justifyContent: 'flex-end', gap: 1 },
    bar: { width: '76%', alignSelf: 'center', borderRadius: 4 },
    baseline: { height: 1 },
    count: { width: spacing.xl, alignSelf: 'center', textAlign: 'center' },
    intervalLine: { position: 'absolute', top: 0, bottom: 0, left: -0.5, width: 1 },
});
