import { matchDocumentSchema } from '@/domain/schemas/match';
import { squadDocumentSchema } from '@/domain/schemas/squad';
import { selectMatchDocument } from '@/state/matches/matchSelectors';
import { loadMatchDocuments } from '@/state/matches/matchThunks';
import { selectSettings } from '@/state/settings/settingsSlice';
import { selectSquadDocuments } from '@/state/squads/squadSelectors';
import type { AppStore } from '@/state/store';

import { launchStore } from './fakeServices';
import type { FakeStorage } from './fakeStorage';

/** Loads every listed match into store and returns all its documents. An unreadable match is undefined. */
export async function loadAppData(store: AppStore) {
    const listedMatches = selectSquadDocuments(store.getState()).flatMap(({ matches }) => matches);
    await store.dispatch(loadMatchDocuments(listedMatches));
    const state = store.getState();
    return {
        settings: selectSettings(state),
        squads: selectSquadDocuments(state),
        matches: listedMatches.map(({ id }) => selectMatchDocument(state, id)),
    };
}

/** Returns what the app finds when it is killed now and launched again. */
export async function loadAppDataAfterKill(storage: FakeStorage) {
    return loadAppData((await launchStore(storage.clone())).store);
}

function listStoredValues(storage: FakeStorage, keySegment: string) {
    return [...storage.values].filter(([key]) => key.includes(keySegment)).map(([, value]) => JSON.parse(value));
}

/** Throws when a stored squad document is invalid. */
export function readStoredSquads(storage: FakeStorage) {
    return squadDocumentSchema.array().parse(listStoredValues(storage, '/squad/'));
}

/** Throws when a stored match document is invalid. */
export function readStoredMatches(storage: FakeStorage) {
    return matchDocumentSchema.array().parse(listStoredValues(storage, '/match/'));
}
