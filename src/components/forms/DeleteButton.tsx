import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type DialogRequest, useOverlays } from '@/hooks/useOverlays';

import { AppButton } from '../common/AppButton';

interface DeleteButtonProps extends Pick<DialogRequest, 'title' | 'message'> {
    testID: string;
    onConfirm: () => void;
}

/** Asks for confirmation with title and message before it calls onConfirm. */
export function DeleteButton({ title, message, testID, onConfirm }: DeleteButtonProps): ReactElement {
    const { t } = useTranslation();
    const { showDialog } = useOverlays();
    const label = t('common.delete');
    return (
        <AppButton
            variant="destructive"
            icon="trash-can-outline"
            label={label}
            testID={testID}
            onPress={() => showDialog({ title, message, confirmAction: { label, onPress: onConfirm }, isDestructive: true })}
        />
    );
}
