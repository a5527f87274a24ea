import { sort } from 'd3-array';
import { z } from 'zod';

import { BackupError } from './backupError';
import { assertMatchIntegrity, assertRecordIds, assertSquadIntegrity, assertUniqueIds } from './integrity';
import { pauseClock } from '../match/clock';
import type { AppData } from '../schemas/appData';
import { dateTimeSchema, hasNewerSchemaVersion, SCHEMA_VERSION, schemaVersionSchema } from '../schemas/fields';
import { matchDocumentSchema } from '../schemas/match';
import { settingsSchema } from '../schemas/settings';
import { squadDocumentSchema } from '../schemas/squad';

const versionedSchema = z.object({ schemaVersion: z.number() });

const backupSchema = z.object({
    schemaVersion: schemaVersionSchema,
    exportedAt: dateTimeSchema,
    settings: settingsSchema,
    /** Without the list copies of their matches, which getAppData derives. */
    squads: z.array(squadDocumentSchema.omit({ matches: true })),
    matches: z.array(matchDocumentSchema),
});

/** The contents of data.json. */
export type Backup = z.infer<typeof backupSchema>;

/** The settings in the result already record this export, so restored data counts as exported. */
export function createBackup({ settings, squads, matches }: AppData, exportedAt: string): Backup {
    const exportedMatchIds = matches.filter(({ match }) => match.status === 'finished').map(({ match }) => match.id);
    return {
        schemaVersion: SCHEMA_VERSION,
        exportedAt,
        settings: { ...settings, lastExportAt: exportedAt, exportedMatchIds },
        squads: squads.map(({ matches: _listedMatches, ...records }) => records),
        matches,
    };
}

function assertBackupIntegrity({ settings, squads, matches }: Backup): void {
    assertUniqueIds(settings.customActionTypes);
    assertRecordIds(squads.map(({ squad }) => squad));
    assertRecordIds(matches.map(({ match }) => match));
    squads.forEach(assertSquadIntegrity);
    for (const document of matches) {
        const squadRecords = squads.find(({ squad }) => squad.id === document.match.squadId);
        if (!squadRecords) {
            throw new Error(`Expected a squad with id ${document.match.squadId}`);
        }
        assertMatchIntegrity(document, squadRecords);
    }
}

/** Checks the version, structure, ranges and references of value. Throws BackupError. */
export function parseBackup(value: unknown): Backup {
    if (!z.validate(versionedSchema, value)) {
        throw new BackupError('notBackup', 'Expected an object with a schemaVersion');
    }
    if (hasNewerSchemaVersion(value)) {
        throw new BackupError('newerVersion', `Unsupported schemaVersion ${value.schemaVersion}: expected ${SCHEMA_VERSION}`);
    }
    try {
        const backup = backupSchema.parse(value);
        assertBackupIntegrity(backup);
        return backup;
    } catch (error) {
        throw new BackupError('damaged', String(error));
    }
}

/** Returns the documents to store for backup. A live match comes out paused. */
export function getAppData(backup: Backup): AppData {
    const matches = backup.matches.map((document) => ({ ...document, match: pauseClock(document.match) }));
    const listedMatches = sort(matches, ({ match }) => match.kickoff).map(({ match }) => match);
    const squads = backup.squads.map((records) => ({
        ...records,
        matches: listedMatches.filter(({ squadId }) => squadId === records.squad.id),
    }));
    return { settings: backup.settings, squads, matches };
}
