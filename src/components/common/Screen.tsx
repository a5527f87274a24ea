import { type ReactElement, type ReactNode, type Ref, useMemo } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { FAB, ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconName } from '@/styles/actionAppearance';
import { contentColumnStyle, spacing } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';

import { UnsavedIndicator } from './UnsavedIndicator';

const FAB_CLEARANCE = 72;
/** The header does not scroll, so its text grows less. */
const HEADER_MAX_FONT_SCALE = 1.1;

export interface FloatingAction {
    icon: IconName;
    label: string;
    testID?: string;
    onPress: () => void;
}

interface ScreenProps {
    /** Drawn on the header colour, below the status bar. Usually a ScreenHeader. */
    header: ReactNode;
    /** Stays at the bottom, above the keyboard. */
    footer?: ReactNode;
    floatingAction?: FloatingAction;
    /** The content scrolls back to the top when this changes. */
    scrollKey?: string;
    scrollRef?: Ref<ScrollView>;
    children: ReactNode;
}

/** Owns the safe-area insets, the keyboard, scrolling and the tablet width of every screen but live logging. */
export function Screen({ header, footer, floatingAction, scrollKey, scrollRef, children }: ScreenProps): ReactElement {
    const theme = useAppTheme();
    const { colors } = theme;
    const headerTheme = useMemo(() => ({ ...theme, maxFontScale: HEADER_MAX_FONT_SCALE }), [theme]);
    const insets = useSafeAreaInsets();
    const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
    const paddingBottom = spacing.lg + (footer ? 0 : insets.bottom) + (floatingAction ? FAB_CLEARANCE : 0);
    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={[styles.screen, { backgroundColor: colors.background }]}
        >
            <View style={[sideInsets, { paddingTop: insets.top, backgroundColor: colors.header }]}>
                <View style={contentColumnStyle}>
                    <ThemeProvider theme={headerTheme}>{header}</ThemeProvider>
                </View>
            </View>
            <UnsavedIndicator />
            <ScrollView
                key={scrollKey}
                ref={scrollRef}
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.scroll, sideInsets]}
            >
                <View style={[styles.content, { paddingBottom }]}>{children}</View>
            </ScrollView>
            {Boolean(footer) && (
                <View
                    style={[
                        styles.footer,
                        sideInsets,
                        { paddingBottom: insets.bottom, backgroundColor: colors.surface, borderColor: colors.outline },
                    ]}
                >
                    <View style={styles.footerContent}>{footer}</View>
                </View>
            )}
            {floatingAction && (
                <FAB
                    {...floatingAction}
                    labelMaxFontSizeMultiplier={1.3}
                    style={[styles.floatingAction, { right: insets.right + spacing.lg, bottom: insets.bottom + spacing.lg }]}
                />
            )}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    scroll: { flexGrow: 1 },
    content: { ...contentColumnStyle, flexGrow: 1, padding: spacing.lg, gap: spacing.md },
    footer: { borderTopWidth: 1 },
    footerContent: { ...contentColumnStyle, paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
    floatingAction: { position: 'absolute' },
});
