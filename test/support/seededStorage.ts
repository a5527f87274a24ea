import type { AppData } from '@/domain/schemas/appData';
import { DEFAULT_SETTINGS } from '@/domain/schemas/settings';
import { upsertMatch } from '@/domain/squad/squadDocument';

import { FakeStorage } from './fakeStorage';
import { storeAppData } from '../../dev/sample/storeSample';

/** Returns a storage that holds the documents. Each match is also listed in its squad document. */
export async function createSeededStorage({ settings = DEFAULT_SETTINGS, squads = [], matches = [] }: Partial<AppData>) {
    const storage = new FakeStorage();
    const listedSquads = squads.map((squadDocument) =>
        matches
            .filter(({ match }) => match.squadId === squadDocument.squad.id)
            .reduce((document, { match }) => upsertMatch(document, match), squadDocument)
    );
    await storeAppData(storage, { settings, squads: listedSquads, matches });
    return storage.clone();
}
