import * as fc from 'fast-check';

import { MAX_BACKUP_BYTES } from '@/db/backupArchive';
import { selectCheckpoint } from '@/state/clock/clockSlice';
import { tickClock, toggleClock } from '@/state/clock/clockThunks';
import { updateMatchDetails } from '@/state/matches/setupThunks';
import { selectSettings } from '@/state/settings/settingsSlice';
import { retrySave } from '@/state/storage/storageThunks';
import type { AppStore } from '@/state/store';
import { createPickedFile } from '@test/support/backups';
import { createTeam, START_TIME_MS } from '@test/support/factories';
import { launchStore } from '@test/support/fakeServices';
import { historyArbitrary } from '@test/support/historyArbitrary';
import { buildMatch } from '@test/support/matchBuilder';
import { createSeededStorage } from '@test/support/seededStorage';
import { loadAppData, loadAppDataAfterKill } from '@test/support/storedData';

import { prepareExport, shareExport } from '../exportThunks';
import { importAppData, prepareImport } from '../importThunks';

const team = createTeam();
const finishedMatch = buildMatch(team).logAction('goal', 7).finishMatch().document;
const pausedMatch = buildMatch(team).setClock('5:00').logAction('loss', 7).document;

function createStorage() {
    return createSeededStorage({ squads: [team], matches: [finishedMatch, pausedMatch] });
}

/** Exports store and returns the data that an import reads from the archive. */
async function readExportedData(store: AppStore) {
    const { archive } = await store.dispatch(prepareExport());
    return (await prepareImport(createPickedFile(archive))).data;
}

/** The clock of pausedMatch has run for 30 s with no tick. */
async function launchWithRunningClock() {
    const app = await launchStore(await createStorage());
    const getNow = jest.spyOn(Date, 'now').mockReturnValue(START_TIME_MS);
    app.store.dispatch(toggleClock(pausedMatch.match.id));
    getNow.mockReturnValue(START_TIME_MS + 30_000);
    await app.store.dispatch(retrySave());
    return app;
}

afterEach(() => jest.restoreAllMocks());

it('restores identical data from the export of any history', async () => {
    const property = fc.asyncProperty(historyArbitrary, async (history) => {
        const source = await launchStore(await createSeededStorage(history));
        const target = await launchStore(await createStorage());

        await source.store.dispatch(shareExport(await source.store.dispatch(prepareExport())));
        const { data } = await prepareImport(createPickedFile(source.services.shareFile.mock.calls[0][0].content));
        await target.store.dispatch(importAppData(data));

        expect(await loadAppDataAfterKill(target.storage)).toEqual(await loadAppData(source.store));
    });

    await fc.assert(property, { seed: 6, numRuns: 150 });
});

describe('prepareExport', () => {
    it('includes changes that could not be saved', async () => {
        const { store, storage } = await launchStore(await createStorage());
        storage.remainingWriteCount = 0;
        store.dispatch(updateMatchDetails(pausedMatch.match.id, { ...pausedMatch.match, opponent: 'Os Lobos' }));

        expect((await readExportedData(store)).matches[1].match.opponent).toBe('Os Lobos');
    });

    it('takes a running clock at its present time, to be imported paused', async () => {
        const { store } = await launchWithRunningClock();

        expect((await readExportedData(store)).matches[1].match).toMatchObject({ status: 'paused', clockMs: 330_000 });
    });

    it('loads no match into the store', async () => {
        const { store } = await launchStore(await createStorage());

        await store.dispatch(prepareExport());

        expect(Object.keys(store.getState().matches.documents)).toEqual([pausedMatch.match.id]);
    });

    it.each([
        ['settings', /settings$/, {}],
        ['squad', /\/squad\//, { name: 'Falcões' }],
        ['match', new RegExp(`${finishedMatch.match.id}$`), { match: finishedMatch.match }],
    ])('reports an unreadable %s document', async (type, keyPattern, identity) => {
        const storage = await createStorage();
        storage.unreadableKeyPattern = keyPattern;
        const { store } = await launchStore(storage);

        expect((await store.dispatch(prepareExport())).omissions).toEqual([{ type, ...identity }]);
    });

    it('reports an unreadable match that its squad does not list', async () => {
        const storage = await createStorage();
        storage.values.set(`${storage.findKey(pausedMatch.match.id)}-unlisted`, '{');
        const { store } = await launchStore(storage);

        expect((await store.dispatch(prepareExport())).omissions).toEqual([{ type: 'match', match: null }]);
    });

    it('reports a match that would make the import refuse the file', async () => {
        const match = { ...finishedMatch.match, seasonId: 'id-0' };
        const { store } = await launchStore(await createSeededStorage({ squads: [team], matches: [{ ...finishedMatch, match }] }));

        expect((await store.dispatch(prepareExport())).omissions).toEqual([{ type: 'match', match }]);
    });
});

describe('shareExport', () => {
    it('records no export when the share sheet fails', async () => {
        const { store, services } = await launchStore(await createStorage());
        services.shareFile.mockRejectedValue(new Error('No space left'));

        await expect(store.dispatch(shareExport(await store.dispatch(prepareExport())))).rejects.toThrow('No space left');

        expect(selectSettings(store.getState()).lastExportAt).toBeNull();
    });
});

describe('prepareImport', () => {
    it('refuses an oversized file without reading it', async () => {
        const file = { sizeBytes: MAX_BACKUP_BYTES + 1, readBytes: jest.fn() };

        await expect(prepareImport(file)).rejects.toMatchObject({ code: 'tooLarge' });
        expect(file.readBytes).not.toHaveBeenCalled();
    });
});

describe('importAppData', () => {
    it('takes nothing from a clock that ticks during the import', async () => {
        const data = await readExportedData((await launchStore(await createStorage())).store);
        const { store, storage } = await launchWithRunningClock();

        await store.dispatch(importAppData(data, () => store.dispatch(tickClock())));

        expect(selectCheckpoint(store.getState())).toBeNull();
        expect([await loadAppData(store), await loadAppDataAfterKill(storage)]).toEqual([data, data]);
    });

    it('leaves the clock running when it fails', async () => {
        const { store, storage } = await launchWithRunningClock();
        const data = await readExportedData(store);
        storage.remainingWriteCount = 2;

        await expect(store.dispatch(importAppData(data))).rejects.toThrow('disk is full');

        expect(store.dispatch(tickClock())).toBe(330_000);
    });
});
