import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSaveRetry } from '@/hooks/useSaveRetry';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsSaved } from '@/state/storage/storageSlice';
import { actionColors } from '@/styles/colors';
import { spacing } from '@/styles/dimensions';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Shown from a failed write until every change is stored. Pressing it retries. */
export function UnsavedIndicator(): ReactElement | null {
    const { t } = useTranslation();
    const isSaved = useAppSelector(selectIsSaved);
    const { retryFailedSave } = useSaveRetry();
    if (isSaved) {
        return null;
    }
    return (
        <Touchable accessibilityHint={t('common.retry')} style={styles.indicator} onPress={retryFailedSave}>
            <Icon name="content-save-alert-outline" tone="onColor" />
            <AppText variant="label" tone="onColor">
                {t('common.storage.notSaved')}
            </AppText>
            <Icon name="refresh" tone="onColor" />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    indicator: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        backgroundColor: actionColors.red.fill,
    },
});
