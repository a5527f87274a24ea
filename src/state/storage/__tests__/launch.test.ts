import { readFileSync } from 'node:fs';

import { range } from 'd3-array';

import { DEFAULT_SETTINGS } from '@/domain/schemas/settings';
import { prepareImport } from '@/state/backup/importThunks';
import { selectMatchFailure } from '@/state/matches/matchSelectors';
import { selectSettings, selectSettingsFailure } from '@/state/settings/settingsSlice';
import { updateSettings } from '@/state/settings/settingsThunks';
import { selectUnreadableSquads } from '@/state/squads/squadSelectors';
import { createPickedFile } from '@test/support/backups';
import { createTeam } from '@test/support/factories';
import { launchStore } from '@test/support/fakeServices';
import { FakeStorage } from '@test/support/fakeStorage';
import { buildMatch } from '@test/support/matchBuilder';
import { createSeededStorage } from '@test/support/seededStorage';
import { loadAppData, loadAppDataAfterKill } from '@test/support/storedData';

import { createSampleData, TEAM_PROFILE } from '../../../../dev/sample/sampleData';
import { selectLaunchStatus } from '../storageSlice';
import { retrySave, retryUnreadableDocuments } from '../storageThunks';

const team = createTeam();
const finishedMatch = buildMatch(team).logAction('goal', 7).finishMatch().document;
const pausedMatch = buildMatch(team).logAction('loss', 7).document;

function createStorage() {
    return createSeededStorage({
        settings: { ...DEFAULT_SETTINGS, theme: 'dark' },
        squads: [team],
        matches: [finishedMatch, pausedMatch],
    });
}

describe('launchApp', () => {
    it('writes nothing on a fresh install', async () => {
        const { store, storage } = await launchStore();
        await store.dispatch(retrySave());

        expect(storage.values.size).toBe(0);
    });

    it('reads unfinished matches only', async () => {
        const { storage } = await launchStore(await createStorage());

        expect(storage.readKeys.filter((key) => key.includes('/match/'))).toEqual([storage.findKey(pausedMatch.match.id)]);
    });

    it('loads ten seasons within the Android value limit', async () => {
        const {
            squads,
            matches: [document],
        } = createSampleData(Date.now(), [{ ...TEAM_PROFILE, matchCount: 1, actionCount: 330 }]);
        const matches = range(400).map((index) => ({ ...document, match: { ...document.match, id: `match-${index}` } }));

        const data = await loadAppDataAfterKill(await createSeededStorage({ squads: [{ ...squads[0], matches: [] }], matches }));

        expect(data.matches.filter(({ events }) => events.length >= 300)).toHaveLength(400);
    });
});

describe.each<[string, (storage: FakeStorage, key: string) => unknown]>([
    ['readError', (storage, key) => (storage.unreadableKeyPattern = new RegExp(`${key}$`))],
    ['invalid', (storage, key) => storage.values.set(key, '{"schemaVersion":1')],
    ['newerVersion', (storage, key) => storage.values.set(key, '{"schemaVersion":2}')],
])('a document with failure %s', (failure, damageKey) => {
    async function launchDamagedStore(keySuffix: string) {
        const storage = await createStorage();
        damageKey(storage, storage.findKey(keySuffix));
        const valuesAtLaunch = new Map(storage.values);
        const { store } = await launchStore(storage);
        await loadAppData(store);
        await store.dispatch(retrySave());
        return { store, storage, valuesAtLaunch };
    }

    it.each(['generation', 'settings', `squad/${team.squad.id}`, pausedMatch.match.id])(
        'at key %s leaves storage unchanged',
        async (keySuffix) => {
            const { storage, valuesAtLaunch } = await launchDamagedStore(keySuffix);

            expect(storage.values).toEqual(valuesAtLaunch);
        }
    );

    it('fails the launch when it is the generation', async () => {
        const { store } = await launchDamagedStore('generation');

        expect(selectLaunchStatus(store.getState())).toBe('failed');
    });

    it('is reported with its name when it is a squad', async () => {
        const { store } = await launchDamagedStore(`squad/${team.squad.id}`);

        expect(selectUnreadableSquads(store.getState())).toEqual([{ id: team.squad.id, name: 'Falcões', failure }]);
    });

    it('is reported when it is a match', async () => {
        const { store } = await launchDamagedStore(finishedMatch.match.id);

        expect(selectMatchFailure(store.getState(), finishedMatch.match.id)).toBe(failure);
    });

    it('is not overwritten by a change of settings', async () => {
        const { store, storage, valuesAtLaunch } = await launchDamagedStore('settings');

        store.dispatch(updateSettings({ language: 'pt' }));
        await store.dispatch(retrySave());

        expect(storage.values).toEqual(valuesAtLaunch);
    });
});

describe('retryUnreadableDocuments', () => {
    it('loads the settings once storage reads again', async () => {
        const storage = await createStorage();
        storage.unreadableKeyPattern = /settings/;
        const { store } = await launchStore(storage);
        storage.unreadableKeyPattern = null;

        await store.dispatch(retryUnreadableDocuments());

        expect([selectSettings(store.getState()).theme, selectSettingsFailure(store.getState())]).toEqual(['dark', null]);
    });
});

// The fixtures are files that users of version 1 hold. Never regenerate them: add a migration instead.
describe('version 1 fixtures', () => {
    it.each([
        [
            'storage snapshot',
            () => loadAppDataAfterKill(new FakeStorage(JSON.parse(readFileSync('test/fixtures/storage-v1.json', 'utf8')))),
        ],
        ['backup', async () => (await prepareImport(createPickedFile(readFileSync('test/fixtures/backup-v1.zip')))).data],
    ])('opens the %s', async (_title, loadFixture) => {
        const { settings, squads, matches } = await loadFixture();

        expect(settings.customActionTypes).toMatchObject([{ label: 'Drible', effective: true }]);
        expect(squads).toMatchObject([
            { squad: { name: 'São João 🦅' }, improvementGoals: [{ metric: 'shots', target: 2.5 }] },
            { squad: { mode: 'single' }, players: [{ name: 'Bia', number: 7 }] },
        ]);
        expect(
            matches.map(({ match, events, lineupChanges }) => [match.status, match.clockMs, events.length, lineupChanges.length])
        ).toEqual([
            ['finished', 1_200_000, 7, 1],
            ['draft', 0, 0, 0],
            ['paused', 90_000, 2, 0],
        ]);
    });
});
