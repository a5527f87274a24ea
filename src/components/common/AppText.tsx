import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorRole } from '@/styles/colors';
import { useAppTheme } from '@/styles/theme';
import { textStyles, type TextVariant } from '@/styles/typography';

export interface AppTextProps extends TextProps {
    variant?: TextVariant;
    tone?: ColorRole;
}

export function AppText({ variant = 'body', tone = 'text', style, ...textProps }: AppTextProps): ReactElement {
    const { colors, maxFontScale } = useAppTheme();
    return (
        <Text maxFontSizeMultiplier={maxFontScale} style={[textStyles[variant], { color: colors[tone] }, style]} {...textProps} />
    );
}
