import { z } from 'zod';

import { nameSchema } from '@/domain/schemas/fields';
import { type ClockCheckpoint, clockCheckpointSchema } from '@/domain/schemas/match';
import { type Settings, settingsSchema } from '@/domain/schemas/settings';
import { type SquadDocument, squadDocumentSchema } from '@/domain/schemas/squad';

import { readDocument, type ReadFailure, type ReadResult } from './documents';
import { GENERATION_KEY, type GenerationKeys, INITIAL_GENERATION, listInactiveKeys, type MatchReference } from './keys';
import type { KeyValueStorage } from './keyValueStorage';

export interface UnreadableSquad {
    id: string;
    name: string | null;
    failure: ReadFailure;
}

export interface LaunchData {
    settings: ReadResult<Settings>;
    squads: SquadDocument[];
    unreadableSquads: UnreadableSquad[];
    /** Matches of readable squads that no squad document lists as finished, including any that it does not list yet. */
    unfinishedMatches: MatchReference[];
    checkpoint: ClockCheckpoint | null;
}

/** Rejects when the generation key is unreadable, since no other key can be found without it. */
export async function readGeneration(storage: KeyValueStorage): Promise<number> {
    const { document, failure } = await readDocument(storage, GENERATION_KEY, z.int().min(0));
    if (failure !== null && failure !== 'missing') {
        throw new Error(`Cannot read key ${GENERATION_KEY}: ${failure}`);
    }
    return document ?? INITIAL_GENERATION;
}

export async function readLaunchData(
    storage: KeyValueStorage,
    keys: GenerationKeys,
    allKeys: readonly string[]
): Promise<LaunchData> {
    const squads: SquadDocument[] = [];
    const unreadableSquads: UnreadableSquad[] = [];
    for (const id of keys.listSquadIds(allKeys)) {
        const { document, failure } = await readDocument(storage, keys.getSquadKey(id), squadDocumentSchema);
        if (document) {
            squads.push(document);
        } else {
            const { document: name } = await readDocument(storage, keys.getSquadNameKey(id), nameSchema);
            unreadableSquads.push({ id, name, failure });
        }
    }
    const squadIds = new Set(squads.map(({ squad }) => squad.id));
    const listedMatches = squads.flatMap(({ matches }) => matches);
    const listedMatchIds = new Set(listedMatches.map(({ id }) => id));
    const unlistedMatches = keys.listMatches(allKeys).filter(({ squadId, id }) => squadIds.has(squadId) && !listedMatchIds.has(id));
    return {
        settings: await readDocument(storage, keys.settings, settingsSchema),
        squads,
        unreadableSquads,
        unfinishedMatches: [...listedMatches.filter((match) => match.status !== 'finished'), ...unlistedMatches],
        checkpoint: (await readDocument(storage, keys.clockCheckpoint, clockCheckpointSchema)).document,
    };
}

/** Returns the keys left by an interrupted import or squad deletion. */
export function listOrphanKeys(allKeys: readonly string[], keys: GenerationKeys): string[] {
    const squadIds = keys.listSquadIds(allKeys);
    const orphanChildKeys = keys.listSquadChildKeys(allKeys, (squadId) => !squadIds.includes(squadId));
    return [...listInactiveKeys(allKeys, keys), ...orphanChildKeys];
}
