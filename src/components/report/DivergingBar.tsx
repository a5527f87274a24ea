import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/styles/actionAppearance';
import { spacing } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const MAX_BAR_WIDTH = 52;
const COUNT_WIDTH = 20;

type Side = 'negative' | 'positive';

interface DivergingBarProps {
    counts: Record<Side, number>;
    labels: Record<Side, string>;
    /** The count that fills one side. */
    maxCount: number;
}

/** Two counts as bars from a common centre: the negative one to the left, the positive one to the right. */
export function DivergingBar({ counts, labels, maxCount }: DivergingBarProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View
            accessible
            role="img"
            aria-label={`${labels.positive}: ${counts.positive}. ${labels.negative}: ${counts.negative}`}
            style={styles.row}
        >
            {(['negative', 'positive'] as const).map((side) => (
                <View key={side} style={[styles.side, side === 'negative' && styles.reversedSide]}>
                    <View
                        style={[
                            styles[side],
                            { width: Math.max(2, (MAX_BAR_WIDTH * counts[side]) / Math.max(maxCount, 1)) },
                            { backgroundColor: counts[side] === 0 ? colors.control : colors[side] },
                        ]}
                    />
                    <AppText variant="labelSmall" tone={counts[side] === 0 ? 'muted' : side}>
                        {counts[side]}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

export function DivergingLegend({ labels, isVertical }: { labels: Record<Side, string>; isVertical?: boolean }): ReactElement {
    const icons: Record<Side, IconName> = isVertical
        ? { negative: 'arrow-down-bold', positive: 'arrow-up-bold' }
        : { negative: 'arrow-left-bold', positive: 'arrow-right-bold' };
    const sides: Side[] = isVertical ? ['positive', 'negative'] : ['negative', 'positive'];
    return (
        <View aria-hidden style={styles.legend}>
            {sides.map((side) => (
                <View key={side} style={styles.row}>
                    <Icon name={icons[side]} size={13} tone={side} />
                    <AppText variant="footnote" tone="muted">
                        {labels[side]}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
    side: { minWidth: MAX_BAR_WIDTH + COUNT_WIDTH, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    reversedSide: { flexDirection: 'row-reverse' },
    negative: { height: 10, borderTopLeftRadius: 5, borderBottomLeftRadius: 5 },
    positive: { height: 10, borderTopRightRadius: 5, borderBottomRightRadius: 5 },
    legend: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.sm },
});
