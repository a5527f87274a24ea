import type { AppData } from '@/domain/schemas/appData';
import { type ClockCheckpoint, type MatchDocument, matchDocumentSchema } from '@/domain/schemas/match';
import type { Settings } from '@/domain/schemas/settings';
import type { SquadDocument } from '@/domain/schemas/squad';

import { readDocument, type ReadResult, writeDocument } from './documents';
import {
    GENERATION_KEY,
    type GenerationKeys,
    getGenerationKeys,
    INITIAL_GENERATION,
    listInactiveKeys,
    type MatchReference,
} from './keys';
import type { KeyValueStorage } from './keyValueStorage';
import { type LaunchData, listOrphanKeys, readGeneration, readLaunchData } from './launchData';
import { createWriteQueue, type WriteQueue } from './writeQueue';

type StorageEntry = [key: string, document: unknown];

function listSquadEntries(keys: GenerationKeys, document: SquadDocument): StorageEntry[] {
    return [
        [keys.getSquadKey(document.squad.id), document],
        [keys.getSquadNameKey(document.squad.id), document.squad.name],
    ];
}

/** Maps documents to storage keys. Methods that return void only enqueue their work. */
export class Database {
    private readonly storage: KeyValueStorage;
    private readonly queue: WriteQueue;
    private generation = INITIAL_GENERATION;
    private keys = getGenerationKeys(INITIAL_GENERATION);

    constructor(storage: KeyValueStorage, onFlushEnd: (isSaved: boolean) => void) {
        this.storage = storage;
        this.queue = createWriteQueue(storage, onFlushEnd);
    }

    /** Call once before any other method. Rejects when storage cannot be read at all. */
    async open(): Promise<LaunchData> {
        this.setGeneration(await readGeneration(this.storage));
        const allKeys = await this.storage.getAllKeys();
        listOrphanKeys(allKeys, this.keys).forEach(this.queue.enqueueRemoval);
        return readLaunchData(this.storage, this.keys, allKeys);
    }

    async rereadLaunchData(): Promise<LaunchData> {
        return readLaunchData(this.storage, this.keys, await this.storage.getAllKeys());
    }

    readMatch(match: MatchReference): Promise<ReadResult<MatchDocument>> {
        return readDocument(this.storage, this.keys.getMatchKey(match), matchDocumentSchema);
    }

    saveSettings(settings: Settings): void {
        this.queue.enqueueWrite(this.keys.settings, settings);
    }

    saveSquad(document: SquadDocument): void {
        listSquadEntries(this.keys, document).forEach(([key, value]) => this.queue.enqueueWrite(key, value));
    }

    saveMatch(document: MatchDocument): void {
        this.queue.enqueueWrite(this.keys.getMatchKey(document.match), document);
    }

    /** A null checkpoint removes the stored one. */
    saveCheckpoint(checkpoint: ClockCheckpoint | null): void {
        if (checkpoint) {
            this.queue.enqueueWrite(this.keys.clockCheckpoint, checkpoint);
        } else {
            this.queue.enqueueRemoval(this.keys.clockCheckpoint);
        }
    }

    /** Call after saving the squad document without the match. A kill in between restores the match whole. */
    deleteMatch(match: MatchReference): void {
        this.queue.enqueueRemoval(this.keys.getMatchKey(match));
    }

    /** Removing the squad document commits the deletion. The next open() removes any child key that is left. */
    deleteSquad(squadId: string, matches: MatchReference[]): void {
        this.queue.enqueueRemoval(this.keys.getSquadKey(squadId));
        this.queue.enqueueRemoval(this.keys.getSquadNameKey(squadId));
        matches.forEach((match) => this.deleteMatch(match));
    }

    /** Resolves to true when every queued change is stored. */
    flush(): Promise<boolean> {
        return this.queue.flush();
    }

    /** Replaces every document with data. On rejection, or after a kill at any step, the previous data is whole. */
    async replaceAllData(data: AppData, onProgress?: (fraction: number) => void): Promise<void> {
        await this.removeInactiveKeys();
        if (!(await this.queue.flush())) {
            throw new Error('Cannot replace data: the write queue failed to drain');
        }
        try {
            await this.writeGeneration(this.generation + 1, data, onProgress);
            this.setGeneration(this.generation + 1);
        } catch (error) {
            // On iOS a failed write of GENERATION_KEY stays in memory and would reach the disk with the next write.
            this.queue.enqueueWrite(GENERATION_KEY, this.generation);
            throw error;
        } finally {
            // The outcome is settled by now, and open() repeats this cleanup.
            await this.removeInactiveKeys().catch(() => undefined);
        }
    }

    private async writeGeneration(generation: number, data: AppData, onProgress?: (fraction: number) => void): Promise<void> {
        const keys = getGenerationKeys(generation);
        const entries: StorageEntry[] = [
            [keys.settings, data.settings],
            ...data.matches.map((document): StorageEntry => [keys.getMatchKey(document.match), document]),
            ...data.squads.flatMap((document) => listSquadEntries(keys, document)),
            [GENERATION_KEY, generation],
        ];
        for (const [index, [key, document]] of entries.entries()) {
            onProgress?.(index / entries.length);
            await writeDocument(this.storage, key, document);
        }
    }

    private async removeInactiveKeys(): Promise<void> {
        listInactiveKeys(await this.storage.getAllKeys(), this.keys).forEach(this.queue.enqueueRemoval);
    }

    private setGeneration(generation: number): void {
        this.generation = generation;
        this.keys = getGenerationKeys(generation);
    }
}
