import { usePathname } from 'expo-router';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Portal, Snackbar, ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type DialogRequest, type Overlays, OverlaysContext, type SnackbarRequest } from '@/hooks/useOverlays';
import { radius } from '@/styles/dimensions';
import { darkTheme, useAppTheme } from '@/styles/theme';

import { ConfirmDialog } from './ConfirmDialog';

/** Clears a screen's footer or floating action. */
const SNACKBAR_BOTTOM_OFFSET = 76;

export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
    const theme = useAppTheme();
    const insets = useSafeAreaInsets();
    // Live logging is always dark, and its action grid is where the snackbar would be.
    const isLiveLogging = usePathname().endsWith('/live');
    const [dialog, setDialog] = useState<DialogRequest | null>(null);
    const [snackbar, setSnackbar] = useState<(SnackbarRequest & { key: number }) | null>(null);

    const overlays = useMemo<Overlays>(
        () => ({
            showSnackbar: (request) => setSnackbar((previous) => ({ ...request, key: (previous?.key ?? 0) + 1 })),
            hideSnackbar: () => setSnackbar(null),
            showDialog(request) {
                Keyboard.dismiss();
                setDialog(request);
            },
        }),
        []
    );

    return (
        <OverlaysContext value={overlays}>
            {/* Sheets render here: inside OverlaysContext and the router, and under the dialog and the snackbar. */}
            <Portal.Host>{children}</Portal.Host>
            <ThemeProvider theme={isLiveLogging ? { ...darkTheme, animation: theme.animation } : theme}>
                {dialog && <ConfirmDialog request={dialog} onClose={() => setDialog(null)} />}
                {snackbar && (
                    <Snackbar
                        key={snackbar.key}
                        visible
                        duration={snackbar.action ? 8000 : 4000}
                        action={snackbar.action}
                        onDismiss={overlays.hideSnackbar}
                        style={styles.snackbar}
                        wrapperStyle={[
                            styles.snackbarFrame,
                            isLiveLogging ? { top: insets.top, bottom: 'auto' } : { bottom: SNACKBAR_BOTTOM_OFFSET },
                        ]}
                    >
                        {snackbar.message}
                    </Snackbar>
                )}
            </ThemeProvider>
        </OverlaysContext>
    );
}

const styles = StyleSheet.create({
    snackbarFrame: { maxWidth: 600, alignSelf: 'center' },
    snackbar: { borderRadius: radius.control },
});
