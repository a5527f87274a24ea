import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppData } from '@/domain/schemas/appData';
import { useFormatters } from '@/hooks/useFormatters';
import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { routes } from '@/navigation/routes';
import { selectDeviceSummary } from '@/state/backup/backupSelectors';
import { importAppData, type PreparedImport, prepareImport } from '@/state/backup/importThunks';

import { ImportPreview } from './ImportPreview';
import type { RunBackupStep } from './useBackupStatus';

/** Returns a function that picks a backup, checks it, asks for confirmation, restores it and returns to Home. */
export function useBackupImport(runStep: RunBackupStep): () => Promise<void> {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { formatDate } = useFormatters();
    const { showDialog, showSnackbar } = useOverlays();
    const { pickFile } = useServices();
    const deviceSummary = useAppSelector(selectDeviceSummary);
    const [isRestored, setIsRestored] = useState(false);

    // An effect, so that the message is in the language of the restored settings.
    useEffect(() => {
        if (isRestored) {
            showSnackbar({ message: t('settings.import.done') });
            router.dismissTo(routes.home);
        }
    }, [isRestored, showSnackbar, t]);

    function restoreData(data: AppData): void {
        void runStep('restoring', async (onProgress) => {
            await dispatch(importAppData(data, onProgress));
            setIsRestored(true);
        });
    }

    function confirmImport({ data, exportedAt }: PreparedImport): void {
        const effect = deviceSummary.squadCount > 0 ? 'replace' : 'restore';
        showDialog({
            title: t(`settings.import.${effect}.title`),
            message: t(`settings.import.${effect}.message`, { date: formatDate(exportedAt, 'full') }),
            details: <ImportPreview squads={data.squads} deviceSummary={deviceSummary} />,
            isDestructive: effect === 'replace',
            confirmAction: { label: t(`settings.import.${effect}.confirm`), onPress: () => restoreData(data) },
        });
    }

    return async () => {
        const file = await runStep('picking', () => pickFile());
        const prepared = file && (await runStep('checking', () => prepareImport(file)));
        if (prepared) {
            confirmImport(prepared);
        }
    };
}
