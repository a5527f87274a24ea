import { usePathname } from 'expo-router';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { Portal, ThemeProvider } from 'react-native-paper';

import { type DialogRequest, type Overlays, OverlaysContext } from '@/hooks/useOverlays';
import { darkTheme, useAppTheme } from '@/styles/theme';

import { ConfirmDialog } from './ConfirmDialog';
import { type KeyedSnackbarRequest, SnackbarHost } from './SnackbarHost';
import { InertView } from '../common/InertView';

export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
    const theme = useAppTheme();
    // Live logging is always dark, and its action grid is where the snackbar would be.
    const isLiveLogging = usePathname().endsWith('/live');
    const [dialog, setDialog] = useState<DialogRequest | null>(null);
    const [snackbar, setSnackbar] = useState<KeyedSnackbarRequest | null>(null);
    const [modalCount, setModalCount] = useState(0);

    const overlays = useMemo<Overlays>(
        () => ({
            showSnackbar: (request) => setSnackbar((previous) => ({ ...request, key: (previous?.key ?? 0) + 1 })),
            hideSnackbar: () => setSnackbar(null),
            showDialog: setDialog,
            registerModal() {
                setModalCount((count) => count + 1);
                return () => setModalCount((count) => count - 1);
            },
        }),
        []
    );

    return (
        <OverlaysContext value={overlays}>
            {/* Sheets render here: inside OverlaysContext and the router, and under the dialog and the snackbar. */}
            <Portal.Host>
                <InertView isInert={modalCount > 0}>{children}</InertView>
            </Portal.Host>
            <ThemeProvider theme={isLiveLogging ? { ...darkTheme, animation: theme.animation } : theme}>
                {dialog && <ConfirmDialog request={dialog} onClose={() => setDialog(null)} />}
                <SnackbarHost request={snackbar} isAtTop={isLiveLogging} onDismiss={overlays.hideSnackbar} />
            </ThemeProvider>
        </OverlaysContext>
    );
}
