import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';

import type { DialogRequest, OverlayAction } from '@/hooks/useOverlays';
import { spacing } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';

import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';

/** Visible while mounted. */
export function ConfirmDialog({ request, onClose }: { request: DialogRequest; onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const maxHeight = useWindowDimensions().height * 0.85;
    const answeredRequest = useRef<DialogRequest | null>(null);
    const { title, message, confirmAction, alternativeAction, isDestructive } = request;

    function runAction(action: OverlayAction): void {
        if (answeredRequest.current !== request) {
            answeredRequest.current = request;
            onClose();
            action.onPress();
        }
    }

    return (
        // The backdrop does not dismiss, so the second tap of a double tap cannot close the dialog that the first one opened.
        <Modal
            visible
            dismissable={false}
            dismissableBackButton
            onDismiss={onClose}
            overlayAccessibilityLabel={title}
            style={styles.modal}
            contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
        >
            <ScrollView role="alertdialog" aria-label={title} style={{ maxHeight }} contentContainerStyle={styles.content}>
                <AppText variant="number" role="heading">
                    {title}
                </AppText>
                <AppText tone="muted">{message}</AppText>
                <View style={styles.actions}>
                    <AppButton
                        label={confirmAction.label}
                        variant={isDestructive ? 'destructive' : 'primary'}
                        testID="dialog-confirm"
                        style={styles.action}
                        onPress={() => runAction(confirmAction)}
                    />
                    {alternativeAction && (
                        <AppButton
                            label={alternativeAction.label}
                            variant="secondary"
                            testID="dialog-alternative"
                            style={styles.action}
                            onPress={() => runAction(alternativeAction)}
                        />
                    )}
                    <AppButton
                        label={t('common.cancel')}
                        variant="text"
                        testID="dialog-cancel"
                        style={styles.action}
                        onPress={onClose}
                    />
                </View>
            </ScrollView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    modal: { paddingHorizontal: spacing.xl },
    dialog: { width: '100%', maxWidth: 500, alignSelf: 'center', borderRadius: 20 },
    content: { padding: 20, gap: spacing.sm },
    actions: { flexDirection: 'row-reverse', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, marginTop: spacing.md },
    action: { flexGrow: 1 },
});
