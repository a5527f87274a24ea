import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { spacing } from '@/styles/dimensions';
import { type AppTheme, lightTheme, useAppTheme } from '@/styles/theme';

import { AppText } from '../common/AppText';
import { BrandLogo } from '../common/BrandLogo';

/** Fits the narrowest phone. The least height gives the 4:5 portrait format that social apps show uncropped. */
const IMAGE_WIDTH = 324;
const IMAGE_MIN_HEIGHT = 405;

/** An image looks the same under every theme and text size. */
const IMAGE_THEME: AppTheme = { ...lightTheme, maxFontScale: 1 };

interface ImagePreviewProps {
    /** Receives the view to capture. */
    ref: Ref<View>;
    caption: string;
    children: ReactNode;
}

/** The branded navy canvas of a shared image. view-shot needs it mounted, opaque and not collapsed. */
export function ImagePreview({ ref, caption, children }: ImagePreviewProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.frame, { borderColor: colors.inputOutline }]}>
            <ThemeProvider theme={IMAGE_THEME}>
                <View ref={ref} collapsable={false} testID="image-preview" style={styles.image}>
                    <View style={styles.brandRow}>
                        <BrandLogo size={20} />
                        <AppText variant="caption" tone="onHeaderMuted" style={styles.caption}>
                            {caption}
                        </AppText>
                    </View>
                    {children}
                </View>
            </ThemeProvider>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignSelf: 'center', borderWidth: 1 },
    image: {
        width: IMAGE_WIDTH,
        minHeight: IMAGE_MIN_HEIGHT,
        justifyContent: 'space-between',
        gap: spacing.md,
        padding: spacing.lg,
        backgroundColor: IMAGE_THEME.colors.header,
        borderTopWidth: spacing.xs,
        borderColor: IMAGE_THEME.colors.accent,
    },
    brandRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    caption: { flex: 1, textAlign: 'right' },
});
