import { getAppData } from '@/domain/backup/backup';
import { logAction } from '@/domain/match/logging';
import { endPeriod } from '@/domain/match/periods';
import { importAppData } from '@/state/backup/importThunks';
import { deleteMatch, saveMatchDocument } from '@/state/matches/matchThunks';
import { deleteSquad } from '@/state/squads/squadThunks';
import type { AppThunk } from '@/state/store';
import { createSmallBackup } from '@test/support/backups';
import { createAthlete, createContext, createDraft, createTeam, getPlayerId } from '@test/support/factories';
import { launchStore } from '@test/support/fakeServices';
import type { FakeStorage } from '@test/support/fakeStorage';
import { buildMatch } from '@test/support/matchBuilder';
import { createSeededStorage } from '@test/support/seededStorage';
import { loadAppData, loadAppDataAfterKill } from '@test/support/storedData';

import { retrySave } from '../storageThunks';

/** More than any change here needs, so the last run of each loop is not interrupted. */
const MAX_WRITE_COUNT = 20;

const team = createTeam();
const finishedMatch = buildMatch(team).logAction('goal', 7).finishMatch().document;
const openMatch = buildMatch(team).endPeriod().startNextPeriod().logAction('loss', 7).document;
const initialData = { squads: [team, createAthlete()], matches: [openMatch, finishedMatch] };
const importedData = getAppData(createSmallBackup());
const loggedGoal = logAction(openMatch, { actionTypeId: 'goal', playerId: getPlayerId(7) }, createContext());

/** Applies change on a storage that fails after writeCount writes. */
async function interruptChange(change: AppThunk<unknown>, writeCount: number) {
    const { store, storage } = await launchStore(await createSeededStorage(initialData));
    storage.remainingWriteCount = writeCount;
    await Promise.allSettled([store.dispatch(change)]);
    await store.dispatch(retrySave());
    return { store, storage };
}

async function listKeysAfterKill(storageAtKill: FakeStorage) {
    const { store, storage } = await launchStore(storageAtKill.clone());
    await store.dispatch(retrySave());
    return new Set(storage.values.keys());
}

describe.each<[string, AppThunk<unknown>]>([
    ['a logged event', saveMatchDocument(loggedGoal.document)],
    ['a new match', saveMatchDocument(createDraft(team))],
    ['the end of a match', saveMatchDocument(endPeriod(openMatch))],
    ['a match deletion', deleteMatch(finishedMatch.match)],
    ['a squad deletion', deleteSquad(team.squad.id)],
    ['an import', importAppData(importedData)],
])('%s', (_title, change) => {
    it.each<[string, (storage: FakeStorage) => Promise<unknown>]>([
        ['data', loadAppDataAfterKill],
        ['keys', listKeysAfterKill],
    ])('leaves the old or the new %s after a kill at each write', async (_subject, readResult) => {
        const oldResult = await readResult(await createSeededStorage(initialData));
        const newResult = await readResult((await interruptChange(change, Infinity)).storage);

        for (let writeCount = 0; writeCount <= MAX_WRITE_COUNT; writeCount += 1) {
            const { storage } = await interruptChange(change, writeCount);

            expect(writeCount === MAX_WRITE_COUNT ? [newResult] : [oldResult, newResult]).toContainEqual(await readResult(storage));
        }
    });

    it('stores what the app shows once Retry follows a failure at each write', async () => {
        for (let writeCount = 0; writeCount <= MAX_WRITE_COUNT; writeCount += 1) {
            const { store, storage } = await interruptChange(change, writeCount);
            storage.remainingWriteCount = Infinity;

            await store.dispatch(retrySave());

            expect(await loadAppDataAfterKill(storage)).toEqual(await loadAppData(store));
        }
    });
});

it('keeps the old data when the generation write of an import rejects but takes effect', async () => {
    const { store, storage } = await launchStore(await createSeededStorage(initialData));
    const oldData = await loadAppDataAfterKill(storage);
    const multiSet = storage.multiSet.bind(storage);
    jest.spyOn(storage, 'multiSet').mockImplementation(async (entries) => {
        await multiSet(entries);
        if (storage.values.get(storage.findKey('generation')) === '2') {
            throw new Error('Failed to write manifest file');
        }
    });

    await expect(store.dispatch(importAppData(importedData))).rejects.toThrow('manifest');
    await store.dispatch(retrySave());

    expect(await loadAppDataAfterKill(storage)).toEqual(oldData);
});
