import JSZip from 'jszip';

import { createBackup } from '@/domain/backup/backup';
import { DEFAULT_SETTINGS } from '@/domain/schemas/settings';

import { createAthlete, createCustomActionType, createDraft, createTeam, getPlayerId } from './factories';
import { buildMatch } from './matchBuilder';

const EXPORTED_AT = '2026-10-03T12:00:00.000Z';

/** A team with a finished match (matches[0]) and a draft, and an athlete with a match at the interval. */
export function createSmallBackup() {
    const team = createTeam({ name: 'São João 🦅' });
    const athlete = createAthlete();
    const dribble = createCustomActionType('Drible', true);
    team.improvementGoals = [
        {
            id: 'goal-1',
            squadId: team.squad.id,
            playerId: getPlayerId(7),
            metric: 'shots',
            comparator: 'gte',
            target: 2.5,
            window: 3,
            createdAt: EXPORTED_AT,
        },
    ];
    const finishedMatch = buildMatch(team)
        .setClock('3:00')
        .logAction('goal', 7, { x: 0.9, y: 0.4, assistPlayerId: getPlayerId(10), attackType: 'set_piece' })
        .setClock('12:00')
        .substitutePlayers([4], [5])
        .logAction(dribble.id, 5)
        .logActions(2, 'yellow_card', 9)
        .logAction('goal_conceded')
        .finishMatch().document;
    const matches = [
        finishedMatch,
        createDraft(team, { opponent: 'Os Lobos', kickoff: '2026-10-10T10:00:00.000Z' }),
        buildMatch(athlete).setClock('1:00').logAction('assist', 7).endPeriod().document,
    ];
    return createBackup(
        { settings: { ...DEFAULT_SETTINGS, customActionTypes: [dribble] }, squads: [team, athlete], matches },
        EXPORTED_AT
    );
}

/** Compresses files, keyed by path, as a desktop zip tool does. */
export function createZip(files: Record<string, string | Uint8Array>) {
    const archive = new JSZip();
    Object.entries(files).forEach(([path, content]) => archive.file(path, content));
    return archive.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

export function createPickedFile(bytes: Uint8Array) {
    return { sizeBytes: bytes.length, readBytes: async () => bytes };
}
