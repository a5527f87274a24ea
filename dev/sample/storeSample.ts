import { Database } from '@/db/database';
import type { KeyValueStorage } from '@/db/keyValueStorage';
import type { AppData } from '@/domain/schemas/appData';

import { createSampleData } from './sampleData';

/** Replaces the contents of storage with data, as a backup import does. */
export async function storeAppData(storage: KeyValueStorage, data: AppData): Promise<void> {
    const database = new Database(storage, () => undefined);
    await database.open();
    await database.replaceAllData(data);
}

export async function storeSampleOnFirstLaunch(storage: KeyValueStorage): Promise<void> {
    if ((await storage.getAllKeys()).length === 0) {
        await storeAppData(storage, createSampleData(Date.now()));
    }
}
