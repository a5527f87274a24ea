import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumnStyle, spacing } from '@/styles/dimensions';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalSurface } from './ModalSurface';

export interface SheetProps {
    title: string;
    onClose: () => void;
    children: ReactNode;
}

/** A bottom sheet, visible while mounted. Its children see the app-wide contexts, but none that a screen provides. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const maxHeight = useWindowDimensions().height * 0.7;
    return (
        <Portal>
            <ModalSurface
                maxWidth={contentColumnStyle.maxWidth}
                onDismiss={onClose}
                overlayAccessibilityLabel={t('common.cancel')}
                style={styles.modal}
                contentContainerStyle={styles.sheet}
            >
                <View style={styles.heading}>
                    <AppText variant="title" role="heading" numberOfLines={2} style={styles.title}>
                        {title}
                    </AppText>
                    <IconButton icon="close" label={t('common.close')} tone="muted" onPress={onClose} />
                </View>
                <ScrollView
                    style={{ maxHeight }}
                    contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
                >
                    {children}
                </ScrollView>
            </ModalSurface>
        </Portal>
    );
}

const styles = StyleSheet.create({
    modal: { justifyContent: 'flex-end', marginBottom: 0 },
    sheet: { borderTopLeftRadius: 20, borderTopRightRadius: 20 },
    heading: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
        paddingTop: spacing.sm,
    },
    title: { flex: 1 },
    content: { paddingHorizontal: spacing.lg },
});
