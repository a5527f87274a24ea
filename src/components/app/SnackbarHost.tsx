import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { SnackbarRequest } from '@/hooks/useOverlays';
import { radius } from '@/styles/dimensions';

/** Clears a screen's footer or floating action. */
const BOTTOM_OFFSET = 76;
const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

/** A new key restarts the display time. */
export type KeyedSnackbarRequest = SnackbarRequest & { key: number };

interface SnackbarHostProps {
    request: KeyedSnackbarRequest | null;
    isAtTop: boolean;
    onDismiss: () => void;
}

/** Stays mounted with no request, so that it knows of a keyboard that is already open. */
export function SnackbarHost({ request, isAtTop, onDismiss }: SnackbarHostProps): ReactElement {
    const insets = useSafeAreaInsets();
    useAnnouncement(request?.message ?? null);
    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={[StyleSheet.absoluteFill, styles.layer]}
        >
            <View style={styles.layer}>
                {request && (
                    <Snackbar
                        key={request.key}
                        visible
                        duration={request.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
                        action={request.action}
                        onDismiss={onDismiss}
                        style={styles.snackbar}
                        wrapperStyle={[styles.frame, isAtTop ? { top: insets.top, bottom: 'auto' } : { bottom: BOTTOM_OFFSET }]}
                    >
                        {request.message}
                    </Snackbar>
                )}
            </View>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    layer: { flex: 1, pointerEvents: 'box-none' },
    frame: { maxWidth: 600, alignSelf: 'center' },
    snackbar: { borderRadius: radius.control },
});
