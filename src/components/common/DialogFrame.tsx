import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '@/styles/dimensions';

import { AppText } from './AppText';
import { ModalSurface } from './ModalSurface';

interface DialogFrameProps {
    title: string;
    message: string;
    /** Called for Android's back button. Without it, the button does nothing. */
    onBackPress?: () => void;
    children: ReactNode;
}

/** A modal dialog, visible while mounted. */
export function DialogFrame({ title, message, onBackPress, children }: DialogFrameProps): ReactElement {
    const maxHeight = useWindowDimensions().height * 0.85;
    return (
        // The backdrop does not dismiss, so the second tap of a double tap cannot close the dialog that the first one opened.
        <ModalSurface
            maxWidth={500}
            sideMargin={spacing.xl}
            dismissable={false}
            dismissableBackButton={onBackPress !== undefined}
            onDismiss={onBackPress}
            overlayAccessibilityLabel={title}
            contentContainerStyle={styles.dialog}
        >
            <ScrollView role="alertdialog" aria-label={title} style={{ maxHeight }} contentContainerStyle={styles.content}>
                <AppText variant="number" role="heading">
                    {title}
                </AppText>
                <AppText tone="muted">{message}</AppText>
                {children}
            </ScrollView>
        </ModalSurface>
    );
}

const styles = StyleSheet.create({
    dialog: { borderRadius: 20 },
    content: { padding: 20, gap: spacing.sm },
});
