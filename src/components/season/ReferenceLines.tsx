import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { spacing } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';

import { AppText } from '../common/AppText';

const STROKES = { average: { tone: 'muted', dashes: '2 4' }, target: { tone: 'warning', dashes: '6 4' } } as const;
const SAMPLE_WIDTH = 16;

/** A horizontal line across a chart. */
export interface ReferenceLine {
    kind: keyof typeof STROKES;
    value: number;
    label: string;
}

interface ReferenceStrokeProps {
    kind: ReferenceLine['kind'];
    left: number;
    right: number;
    y: number;
}

export function ReferenceStroke({ kind, left, right, y }: ReferenceStrokeProps): ReactElement {
    const { colors } = useAppTheme();
    const { tone, dashes } = STROKES[kind];
    return <Line x1={left} x2={right} y1={y} y2={y} stroke={colors[tone]} strokeWidth={1.5} strokeDasharray={dashes} />;
}

export function ReferenceLegend({ lines }: { lines: ReferenceLine[] }): ReactElement {
    return (
        <View style={styles.legend}>
            {lines.map(({ kind, label }, index) => (
                <View key={index} style={styles.entry}>
                    <Svg width={SAMPLE_WIDTH} height={4} aria-hidden>
                        <ReferenceStroke kind={kind} left={0} right={SAMPLE_WIDTH} y={2} />
                    </Svg>
                    <AppText variant="caption" tone={STROKES[kind].tone}>
                        {label}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, paddingBottom: spacing.xs },
    entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
