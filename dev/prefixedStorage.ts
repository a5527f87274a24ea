import type { KeyValueStorage } from '@/db/keyValueStorage';

/** Returns a view of storage that holds only the keys under prefix. */
export function createPrefixedStorage(storage: KeyValueStorage, prefix: string): KeyValueStorage {
    return {
        getAllKeys: async () =>
            (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length)),
        getItem: (key) => storage.getItem(prefix + key),
        multiSet: (entries) => storage.multiSet(entries.map(([key, value]) => [prefix + key, value])),
        multiRemove: (keys) => storage.multiRemove(keys.map((key) => prefix + key)),
    };
}
