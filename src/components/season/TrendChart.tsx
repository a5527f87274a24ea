import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { computeChartLayout } from '@/domain/season/chartLayout';
import { getMetric } from '@/domain/stats/metrics';

import { CHART_HEIGHT, getPlotBounds, TrendPlot, type TrendPlotData } from './TrendPlot';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TrendChartProps extends TrendPlotData {
    /** What a screen reader says of the whole chart. */
    summary: string;
    /** What a screen reader says of the selected point. */
    selectionSummary: string;
    /** index can be out of range. */
    onSelectIndex: (index: number) => void;
}

/** A tap selects the nearest point. To a screen reader the chart is an adjustable control that steps through the points. */
export function TrendChart({ summary, selectionSummary, onSelectIndex, ...data }: TrendChartProps): ReactElement {
    const { metricId, points, referenceLines, selectedIndex } = data;
    const [width, setWidth] = useState(0);
    const layout = computeChartLayout({
        values: points.map(({ value }) => value),
        referenceValues: referenceLines.map(({ value }) => value),
        isPercent: getMetric(metricId).format === 'percent',
        bounds: getPlotBounds(width),
    });
    const tapGesture = Gesture.Tap()
        .runOnJS(true)
        .withTestId('trend-tap')
        .onStart(({ x }) => onSelectIndex(layout.findNearestIndex(x)));
    return (
        <GestureDetector gesture={tapGesture} touchAction="pan-y">
            <View
                accessible
                accessibilityRole="adjustable"
                accessibilityActions={STEP_ACTIONS}
                aria-label={summary}
                aria-valuemin={0}
                aria-valuemax={points.length}
                aria-valuenow={selectedIndex + 1}
                aria-valuetext={selectionSummary}
                collapsable={false}
                testID="trend-chart"
                style={styles.chart}
                onAccessibilityAction={({ nativeEvent }) =>
                    onSelectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
                }
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            >
                {width > 0 && <TrendPlot {...data} layout={layout} width={width} />}
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    chart: { height: CHART_HEIGHT },
});
