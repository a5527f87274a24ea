import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorRole } from '@/styles/colors';
import { useAppTheme, useFontScale } from '@/styles/theme';
import { textStyles, type TextVariant } from '@/styles/typography';

export interface AppTextProps extends Omit<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'> {
    variant?: TextVariant;
    tone?: ColorRole;
    /** Lowers the theme's limit on the system's text size. */
    maxFontScale?: number;
}

/** Applies the system's text size itself, because Android's maxFontSizeMultiplier does not limit lineHeight. */
export function AppText({
    variant = 'body',
    tone = 'text',
    maxFontScale = Infinity,
    style,
    ...textProps
}: AppTextProps): ReactElement {
    const theme = useAppTheme();
    const scale = Math.min(useFontScale(), maxFontScale);
    const { fontSize, lineHeight } = { ...textStyles[variant], ...StyleSheet.flatten(style) };
    const scaledSize = { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
    return (
        <Text
            allowFontScaling={false}
            style={[textStyles[variant], { color: theme.colors[tone] }, style, scaledSize]}
            {...textProps}
        />
    );
}
