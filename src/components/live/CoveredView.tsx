import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { liveColors } from '@/styles/colors';
import { radius, spacing } from '@/styles/dimensions';

import { InertView } from '../common/InertView';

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
            <InertView isInert={isCovered} style={contentStyle}>
                {children}
            </InertView>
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
    cover: { padding: spacing.xs, gap: spacing.xs, borderRadius: radius.control, backgroundColor: liveColors.surface },
});
