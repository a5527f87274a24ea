import { MAX_BACKUP_BYTES, readBackupArchive } from '@/db/backupArchive';
import { getAppData } from '@/domain/backup/backup';
import { BackupError } from '@/domain/backup/backupError';
import type { AppData } from '@/domain/schemas/appData';
import type { PickedFile } from '@/services/services';

import { dataCleared } from '../actions';
import { loadLaunchData } from '../storage/storageThunks';
import type { AppThunk } from '../store';

export interface PreparedImport {
    exportedAt: string;
    data: AppData;
}

/** Validates file and changes nothing. Rejects with BackupError, or with the error of file.readBytes. */
export async function prepareImport(file: PickedFile): Promise<PreparedImport> {
    if (file.sizeBytes > MAX_BACKUP_BYTES) {
        throw new BackupError('tooLarge', `sizeBytes ${file.sizeBytes} exceeds ${MAX_BACKUP_BYTES}`);
    }
    const backup = await readBackupArchive(await file.readBytes());
    return { exportedAt: backup.exportedAt, data: getAppData(backup) };
}

/** Replaces everything in storage, then in the store. On rejection both keep the previous data, and a clock keeps running. */
export function importAppData(data: AppData, onProgress?: (fraction: number) => void): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { database }) => {
        await database.replaceAllData(data, onProgress);
        dispatch(dataCleared());
        await dispatch(
            loadLaunchData({
                settings: { document: data.settings, failure: null },
                squads: data.squads,
                unreadableSquads: [],
                unfinishedMatches: data.matches.map(({ match }) => match).filter(({ status }) => status !== 'finished'),
                checkpoint: null,
            })
        );
    };
}
