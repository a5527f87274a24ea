import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from './useOverlays';

/** Runs the action that saves or deletes and then leaves the screen. Later calls are ignored, so a double tap saves once. */
export type CompleteForm = (finalAction: () => void) => void;

/** Asks before leaving the screen while hasChanges is true, unless the returned function has been called. */
export function useDiscardGuard(hasChanges: boolean): CompleteForm {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { showDialog } = useOverlays();
    const isCompleted = useRef(false);

    usePreventRemove(hasChanges, ({ data }) => {
        if (isCompleted.current) {
            navigation.dispatch(data.action);
            return;
        }
        showDialog({
            title: t('common.discard.title'),
            message: t('common.discard.message'),
            confirmAction: { label: t('common.discard.confirm'), onPress: () => navigation.dispatch(data.action) },
            isDestructive: true,
        });
    });

    return (finalAction) => {
        if (!isCompleted.current) {
            isCompleted.current = true;
            finalAction();
        }
    };
}
