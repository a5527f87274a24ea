import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';

import type { IconName } from '@/styles/actionAppearance';
import type { ColorRole } from '@/styles/colors';
import { MIN_TARGET_SIZE, radius } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';
import { fontFamilies } from '@/styles/typography';

const VARIANT_COLORS = {
    primary: { fill: 'accent', text: 'onAccent' },
    secondary: { fill: 'control', text: 'text' },
    destructive: { fill: 'negativeContainer', text: 'negative' },
    text: { fill: null, text: 'primary' },
} satisfies Record<string, { fill: ColorRole | null; text: ColorRole }>;

interface AppButtonProps {
    label: string;
    variant?: keyof typeof VARIANT_COLORS;
    icon?: IconName;
    disabled?: boolean;
    loading?: boolean;
    testID?: string;
    style?: StyleProp<ViewStyle>;
    onPress: () => void;
}

export function AppButton({ label, variant = 'primary', style, onPress, ...buttonProps }: AppButtonProps): ReactElement {
    const { colors } = useAppTheme();
    const { fill, text } = VARIANT_COLORS[variant];
    return (
        <Button
            mode={fill ? 'contained' : 'text'}
            buttonColor={fill ? colors[fill] : undefined}
            textColor={colors[text]}
            accessibilityLabel={label}
            maxFontSizeMultiplier={1.3}
            style={[styles.button, style]}
            contentStyle={fill ? styles.filledContent : styles.textContent}
            labelStyle={fill ? styles.filledLabel : styles.textLabel}
            onPress={() => onPress()}
            {...buttonProps}
        >
            {label}
        </Button>
    );
}

const styles = StyleSheet.create({
    button: { borderRadius: radius.control },
    filledContent: { minHeight: 52 },
    textContent: { minHeight: MIN_TARGET_SIZE },
    filledLabel: { fontFamily: fontFamilies.bold, fontSize: 16 },
    textLabel: { fontSize: 15 },
});
