import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import type { TextStyle } from 'react-native';

export const fontAssets = { Barlow_500Medium, Barlow_600SemiBold, Barlow_700Bold, BarlowCondensed_700Bold };

/** Each weight is its own family. Never add fontWeight: Android would fall back to the system font. */
export const fontFamilies = {
    medium: 'Barlow_500Medium',
    semiBold: 'Barlow_600SemiBold',
    bold: 'Barlow_700Bold',
    condensed: 'BarlowCondensed_700Bold',
} satisfies Record<string, keyof typeof fontAssets>;

function createTextStyle(
    fontFamily: string,
    fontSize: number,
    lineHeight: number
): TextStyle & { fontSize: number; lineHeight: number } {
    return { fontFamily, fontSize, lineHeight, fontVariant: ['tabular-nums'] };
}

export const textStyles = {
    clock: createTextStyle(fontFamilies.condensed, 80, 92),
    hero: createTextStyle(fontFamilies.condensed, 56, 64),
    display: createTextStyle(fontFamilies.condensed, 36, 44),
    headline: createTextStyle(fontFamilies.condensed, 32, 38),
    number: createTextStyle(fontFamilies.condensed, 24, 29),
    numberSmall: createTextStyle(fontFamilies.condensed, 20, 24),
    title: createTextStyle(fontFamilies.semiBold, 18, 24),
    subtitle: createTextStyle(fontFamilies.semiBold, 16, 21),
    body: createTextStyle(fontFamilies.medium, 15, 21),
    bodyStrong: createTextStyle(fontFamilies.bold, 15, 21),
    label: createTextStyle(fontFamilies.semiBold, 14, 18),
    labelSmall: createTextStyle(fontFamilies.semiBold, 13, 16),
    caption: createTextStyle(fontFamilies.medium, 13, 17),
    footnote: createTextStyle(fontFamilies.medium, 12, 15),
    overline: { ...createTextStyle(fontFamilies.bold, 12, 16), letterSpacing: 0.7, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
