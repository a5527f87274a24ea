import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DialogRequest, OverlayAction } from '@/hooks/useOverlays';
import { spacing } from '@/styles/dimensions';

import { AppButton } from '../common/AppButton';
import { DialogFrame } from '../common/DialogFrame';

/** Visible while mounted. */
export function ConfirmDialog({ request, onClose }: { request: DialogRequest; onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const answeredRequest = useRef<DialogRequest | null>(null);
    const { title, message, details, confirmAction, alternativeAction, isDestructive } = request;

    function runAction(action: OverlayAction): void {
        if (answeredRequest.current !== request) {
            answeredRequest.current = request;
            onClose();
            action.onPress();
        }
    }

    return (
        <DialogFrame title={title} message={message} onBackPress={onClose}>
            {details}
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
        </DialogFrame>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row-reverse', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, marginTop: spacing.md },
    action: { flexGrow: 1 },
});
