import { formatISO } from 'date-fns/formatISO';

import { writeBackupArchive } from '@/db/backupArchive';
import { type Backup, createBackup } from '@/domain/backup/backup';
import { assertMatchIntegrity } from '@/domain/backup/integrity';
import { getIsoTimestamp } from '@/domain/operationContext';
import type { Match, MatchDocument } from '@/domain/schemas/match';
import type { SquadDocument } from '@/domain/schemas/squad';

import { selectMatchDocument } from '../matches/matchSelectors';
import { readCurrentDocument } from '../matches/matchThunks';
import { selectSettings, selectSettingsFailure } from '../settings/settingsSlice';
import { updateSettings } from '../settings/settingsThunks';
import { selectListedMatch, selectSquadDocuments, selectUnreadableSquads } from '../squads/squadSelectors';
import type { AppThunk, RootState } from '../store';

/** A stored document that an export has to leave out. name and match are null when nothing readable identifies it. */
export type BackupOmission = { type: 'settings' } | { type: 'squad'; name: string | null } | { type: 'match'; match: Match | null };

export interface PreparedExport extends Pick<Backup, 'exportedAt'> {
    archive: Uint8Array;
    exportedMatchIds: string[];
    omissions: BackupOmission[];
}

function listLaunchOmissions(state: RootState): BackupOmission[] {
    const unlistedMatchIds = Object.keys(state.matches.failures).filter((matchId) => !selectListedMatch(state, matchId));
    return [
        ...(selectSettingsFailure(state) ? [{ type: 'settings' } as const] : []),
        ...selectUnreadableSquads(state).map(({ name }): BackupOmission => ({ type: 'squad', name })),
        ...unlistedMatchIds.map((): BackupOmission => ({ type: 'match', match: null })),
    ];
}

function isImportable(document: MatchDocument, squadDocument: SquadDocument): boolean {
    try {
        assertMatchIntegrity(document, squadDocument);
        return true;
    } catch {
        return false;
    }
}

/** Prefers the store, which has unsaved changes and the running clock. A document read from storage stays out of the store. */
function readLatestDocument(match: Match): AppThunk<Promise<MatchDocument | null>> {
    return async (dispatch, getState, { database }) =>
        selectMatchDocument(getState(), match.id)
            ? dispatch(readCurrentDocument(match.id))
            : (await database.readMatch(match)).document;
}

/**
 * Builds the archive of everything readable. A match that would make the import refuse the whole file counts as unreadable.
 * Reading the matches is the first half of the progress, and writing the archive the second.
 */
export function prepareExport(onProgress?: (fraction: number) => void): AppThunk<Promise<PreparedExport>> {
    return async (dispatch, getState, { createContext }) => {
        const squads = selectSquadDocuments(getState());
        const listings = squads.flatMap((squadDocument) => squadDocument.matches.map((match) => ({ squadDocument, match })));
        const omissions = listLaunchOmissions(getState());
        const matches: MatchDocument[] = [];
        for (const [index, { squadDocument, match }] of listings.entries()) {
            onProgress?.(index / listings.length / 2);
            const document = await dispatch(readLatestDocument(match));
            if (document && isImportable(document, squadDocument)) {
                matches.push(document);
            } else {
                omissions.push({ type: 'match', match });
            }
        }
        const backup = createBackup({ settings: selectSettings(getState()), squads, matches }, getIsoTimestamp(createContext()));
        const archive = await writeBackupArchive(backup, (fraction) => onProgress?.((1 + fraction) / 2));
        return { archive, omissions, exportedAt: backup.exportedAt, exportedMatchIds: backup.settings.exportedMatchIds };
    };
}

/** Opens the share sheet, then records the export. The sheet does not report a cancel, so that is recorded too. */
export function shareExport({ archive, exportedAt, exportedMatchIds }: PreparedExport): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        const baseName = `quinteto-backup-${formatISO(exportedAt, { representation: 'date' })}`;
        await services.shareFile({ baseName, type: 'zip', content: archive });
        dispatch(updateSettings({ lastExportAt: exportedAt, exportedMatchIds }));
    };
}
