import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { retrySave } from '@/state/storage/storageThunks';

import { useOverlays } from './useOverlays';
import { useAppDispatch } from './useStore';

interface SaveRetry {
    showSaveFailure: () => void;
    /** Shows the failure again when the retry fails too. */
    retryFailedSave: () => Promise<void>;
}

export function useSaveRetry(): SaveRetry {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { showSnackbar } = useOverlays();

    return useMemo(() => {
        function showSaveFailure(): void {
            showSnackbar({
                message: t('common.storage.saveFailed'),
                action: { label: t('common.retry'), onPress: retryFailedSave },
            });
        }

        async function retryFailedSave(): Promise<void> {
            if (!(await dispatch(retrySave()))) {
                showSaveFailure();
            }
        }

        return { showSaveFailure, retryFailedSave };
    }, [dispatch, showSnackbar, t]);
}
