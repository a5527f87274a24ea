import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useAppTheme } from '@/styles/theme';

import type { BackupStep } from './useBackupStatus';
import { DialogFrame } from '../common/DialogFrame';
import { ProgressBar } from '../common/ProgressBar';

/** Covers the app, so that no data changes during step. Renders nothing while a system sheet is open. */
export function BackupProgressDialog({ step, fraction }: { step: BackupStep; fraction: number | null }): ReactElement | null {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    if (step === 'sharing' || step === 'picking') {
        return null;
    }
    const title = t(`settings.progress.${step}`);
    return (
        <Portal>
            <DialogFrame title={title} message={t('settings.progress.message')}>
                <View style={styles.indicator}>
                    {fraction === null ? (
                        <ActivityIndicator size="large" color={colors.primary} accessibilityLabel={title} />
                    ) : (
                        <ProgressBar fraction={fraction} label={title} />
                    )}
                </View>
            </DialogFrame>
        </Portal>
    );
}

const styles = StyleSheet.create({
    indicator: { minHeight: 40, justifyContent: 'center' },
});
