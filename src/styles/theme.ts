import { useWindowDimensions } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from 'react-native-paper';

import { type AppColors, darkColors, lightColors, liveColors } from './colors';
import { fontFamilies } from './typography';

export interface AppTheme extends MD3Theme {
    colors: MD3Theme['colors'] & AppColors;
    /** The largest multiple of its size that text reaches under the system's text size setting. */
    maxFontScale: number;
}

function createPaperColors(colors: AppColors): MD3Theme['colors'] {
    const { accent, onAccent, background, surface, control, text, muted, primary, onPrimary, negative } = colors;
    return {
        primary,
        onPrimary,
        primaryContainer: accent,
        onPrimaryContainer: onAccent,
        secondary: accent,
        onSecondary: onAccent,
        secondaryContainer: control,
        onSecondaryContainer: text,
        tertiary: colors.positive,
        onTertiary: onPrimary,
        tertiaryContainer: colors.positiveContainer,
        onTertiaryContainer: colors.positive,
        error: negative,
        onError: onPrimary,
        errorContainer: colors.negativeContainer,
        onErrorContainer: negative,
        background,
        onBackground: text,
        surface,
        onSurface: text,
        surfaceVariant: control,
        onSurfaceVariant: muted,
        surfaceDisabled: control,
        onSurfaceDisabled: muted,
        outline: colors.outline,
        outlineVariant: colors.outline,
        inverseSurface: colors.headerControl,
        inverseOnSurface: colors.onHeader,
        inversePrimary: accent,
        shadow: onAccent,
        scrim: onAccent,
        backdrop: colors.backdrop,
        elevation: { level0: 'transparent', level1: surface, level2: surface, level3: surface, level4: surface, level5: surface },
    };
}

const fonts = configureFonts({ config: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal', letterSpacing: 0 } });

function createTheme(baseTheme: MD3Theme, colors: AppColors, maxFontScale: number): AppTheme {
    return { ...baseTheme, fonts, maxFontScale, colors: { ...createPaperColors(colors), ...colors } };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors, 1.5);
export const darkTheme = createTheme(MD3DarkTheme, darkColors, 1.5);
/** Live logging never scrolls, so its text grows less. */
export const liveTheme = createTheme(MD3DarkTheme, liveColors, 1.1);

export function useAppTheme(): AppTheme {
    return useTheme<AppTheme>();
}

/** Returns the system's text size, limited by the theme. */
export function useFontScale(): number {
    return Math.min(useWindowDimensions().fontScale, useAppTheme().maxFontScale);
}
