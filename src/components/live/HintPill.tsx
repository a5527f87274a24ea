import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { actionColors, liveColors } from '@/styles/colors';
import { radius, spacing } from '@/styles/dimensions';

import { useLiveLayout } from './useLiveLayout';
import { AlertText } from '../common/AlertText';

const EMPHASIS_COLORS = {
    question: { backgroundColor: liveColors.accent, color: liveColors.onAccent },
    info: { backgroundColor: liveColors.text, color: liveColors.onAccent },
    warning: { backgroundColor: actionColors.red.fill, color: liveColors.onColor },
};

export interface Hint {
    text: string;
    emphasis: keyof typeof EMPHASIS_COLORS;
}

/** Floats at the top of its parent. Taps pass through it. */
export function HintPill({ text, emphasis }: Hint): ReactElement {
    const { isTablet } = useLiveLayout();
    const { backgroundColor, color } = EMPHASIS_COLORS[emphasis];
    return (
        <View style={styles.frame}>
            <View style={[styles.pill, { backgroundColor }]}>
                <AlertText variant={isTablet ? 'title' : 'label'} numberOfLines={2} style={[styles.text, { color }]}>
                    {text}
                </AlertText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        position: 'absolute',
        top: spacing.xs,
        left: spacing.md,
        right: spacing.md,
        alignItems: 'center',
        pointerEvents: 'none',
    },
    pill: { maxWidth: '100%', paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radius.card },
    text: { textAlign: 'center' },
});
