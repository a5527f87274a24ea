import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { type ChartLayout, listLabelIndexes, type PlotBounds } from '@/domain/season/chartLayout';
import type { TrendPoint } from '@/domain/season/trend';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';

import { type ReferenceLine, ReferenceStroke } from './ReferenceLines';
import { AppText, type AppTextProps } from '../common/AppText';

export const CHART_HEIGHT = 176;

const VALUE_AXIS_WIDTH = 36;
const DATE_AXIS_HEIGHT = 28;
const LABEL_HEIGHT = 16;
const DATE_LABEL_WIDTH = 44;
const DATE_LABEL_SPACING = 60;
/** Points that are closer together than this are drawn as small dots. */
const MIN_RING_SPACING = 14;

export interface TrendPlotData {
    metricId: string;
    points: TrendPoint[];
    referenceLines: ReferenceLine[];
    selectedIndex: number;
}

/** Leaves room for the axes, and for half a date label beyond the last point. */
export function getPlotBounds(width: number): PlotBounds {
    return {
        left: VALUE_AXIS_WIDTH + spacing.md,
        right: width - DATE_LABEL_WIDTH / 2,
        top: spacing.md,
        bottom: CHART_HEIGHT - DATE_AXIS_HEIGHT,
    };
}

export function TrendPlot({
    metricId,
    points,
    referenceLines,
    selectedIndex,
    layout,
    width,
}: TrendPlotData & { layout: ChartLayout; width: number }): ReactElement {
    const { colors } = useAppTheme();
    const { formatDate, formatMetricValue } = useFormatters();
    const { getX, getY, valueTicks, linePath } = layout;
    const { top, bottom } = getPlotBounds(width);
    const isDense = points.length > 1 && getX(1) - getX(0) < MIN_RING_SPACING;
    const markerProps = isDense
        ? { r: 2, fill: colors.primary }
        : { r: 4, fill: colors.surface, stroke: colors.primary, strokeWidth: 2 };
    const selectedX = getX(selectedIndex);
    const selectedValue = points[selectedIndex].value;
    return (
        <View aria-hidden style={styles.plot}>
            <Svg width={width} height={CHART_HEIGHT}>
                {valueTicks.map((tick) => (
                    <Line
                        key={tick}
                        x1={VALUE_AXIS_WIDTH}
                        x2={width}
                        y1={getY(tick)}
                        y2={getY(tick)}
                        stroke={tick === 0 ? colors.inputOutline : colors.outline}
                    />
                ))}
                <Line x1={selectedX} x2={selectedX} y1={top} y2={bottom} stroke={colors.primary} strokeOpacity={0.35} />
                {referenceLines.map(({ kind, value }, index) => (
                    <ReferenceStroke key={index} kind={kind} left={VALUE_AXIS_WIDTH} right={width} y={getY(value)} />
                ))}
                <Path d={linePath} fill="none" stroke={colors.primary} strokeWidth={isDense ? 1.5 : 2.5} strokeLinejoin="round" />
                {points.map(
                    ({ match, value }, index) =>
                        value !== null && <Circle key={match.id} cx={getX(index)} cy={getY(value)} {...markerProps} />
                )}
                {selectedValue !== null && (
                    <Circle
                        cx={selectedX}
                        cy={getY(selectedValue)}
                        r={6}
                        fill={colors.accent}
                        stroke={colors.text}
                        strokeWidth={2}
                    />
                )}
            </Svg>
            {valueTicks.map((tick) => (
                <AxisLabel key={tick} style={[styles.valueLabel, { top: getY(tick) - LABEL_HEIGHT / 2 }]}>
                    {formatMetricValue(metricId, tick)}
                </AxisLabel>
            ))}
            {listLabelIndexes(points.length, Math.floor(width / DATE_LABEL_SPACING)).map((index) => (
                <AxisLabel key={index} style={[styles.dateLabel, { left: getX(index) - DATE_LABEL_WIDTH / 2 }]}>
                    {formatDate(points[index].match.kickoff, 'dayMonth')}
                </AxisLabel>
            ))}
        </View>
    );
}

function AxisLabel({ style, children }: AppTextProps): ReactElement {
    return (
        <AppText variant="footnote" tone="muted" maxFontScale={1} numberOfLines={1} style={[styles.label, style]}>
            {children}
        </AppText>
    );
}

const styles = StyleSheet.create({
    plot: { pointerEvents: 'none' },
    label: { position: 'absolute', lineHeight: LABEL_HEIGHT },
    valueLabel: { left: 0, width: VALUE_AXIS_WIDTH - spacing.xs, textAlign: 'right' },
    dateLabel: { bottom: 0, width: DATE_LABEL_WIDTH, textAlign: 'center' },
});
