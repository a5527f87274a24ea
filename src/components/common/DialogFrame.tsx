import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Modal } from 'react-native-paper';

import { spacing } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';

import { AppText } from './AppText';

interface DialogFrameProps {
    title: string;
    message: string;
    /** Called for Android's back button. Without it, the button does nothing. */
    onBackPress?: () => void;
    children: ReactNode;
}

/** A modal dialog, visible while mounted. */
export function DialogFrame({ title, message, onBackPress, children }: DialogFrameProps): ReactElement {
    const { colors } = useAppTheme();
    const maxHeight = useWindowDimensions().height * 0.85;
    return (
        // The backdrop does not dismiss, so the second tap of a double tap cannot close the dialog that the first one opened.
        <Modal
            visible
            dismissable={false}
            dismissableBackButton={onBackPress !== undefined}
            onDismiss={onBackPress}
            overlayAccessibilityLabel={title}
            style={styles.modal}
            contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
        >
            <ScrollView role="alertdialog" aria-label={title} style={{ maxHeight }} contentContainerStyle={styles.content}>
                <AppText variant="number" role="heading">
                    {title}
                </AppText>
                <AppText tone="muted">{message}</AppText>
                {children}
            </ScrollView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    modal: { paddingHorizontal: spacing.xl },
    dialog: { width: '100%', maxWidth: 500, alignSelf: 'center', borderRadius: 20 },
    content: { padding: 20, gap: spacing.sm },
});
