import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/hooks/useOverlays';
import { useAppDispatch } from '@/hooks/useStore';
import { type PreparedExport, prepareExport, shareExport } from '@/state/backup/exportThunks';

import { OmissionList } from './OmissionList';
import type { RunBackupStep } from './useBackupStatus';

/** Returns a function that builds a backup and shares it, asking first when something has to be left out. */
export function useBackupExport(runStep: RunBackupStep): () => Promise<void> {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { showDialog } = useOverlays();

    function shareBackup(prepared: PreparedExport): void {
        void runStep('sharing', () => dispatch(shareExport(prepared)));
    }

    return async () => {
        const prepared = await runStep('exporting', (onProgress) => dispatch(prepareExport(onProgress)));
        if (!prepared) {
            return;
        }
        if (prepared.omissions.length === 0) {
            shareBackup(prepared);
            return;
        }
        showDialog({
            title: t('settings.omissions.title'),
            message: t('settings.omissions.message'),
            details: <OmissionList omissions={prepared.omissions} />,
            confirmAction: { label: t('settings.omissions.confirm'), onPress: () => shareBackup(prepared) },
        });
    };
}
