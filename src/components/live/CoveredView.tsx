import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { liveColors } from '@/styles/colors';
import { radius, spacing } from '@/styles/dimensions';

interface CoveredViewProps {
    /** When truthy, drawn over children on an opaque surface. */
    cover: ReactNode;
    contentStyle?: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** Covered children keep their layout and scroll position, and are hidden from screen readers. */
export function CoveredView({ cover, contentStyle, children }: CoveredViewProps): ReactElement {
    const isCovered = Boolean(cover);
    return (
        <View style={styles.fill}>
            <View
                collapsable={false}
                accessibilityElementsHidden={isCovered}
                importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
                style={[styles.fill, contentStyle, isCovered && styles.coveredContent]}
            >
                {children}
            </View>
            {isCovered && (
                <View collapsable={false} style={[StyleSheet.absoluteFill, styles.cover]}>
                    {cover}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    coveredContent: { pointerEvents: 'none' },
    cover: { padding: spacing.xs, gap: spacing.xs, borderRadius: radius.control, backgroundColor: liveColors.surface },
});
