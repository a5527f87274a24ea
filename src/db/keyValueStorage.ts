/** The part of AsyncStorage that the app uses. Every method can reject. */
export interface KeyValueStorage {
    getAllKeys: () => Promise<readonly string[]>;
    getItem: (key: string) => Promise<string | null>;
    multiSet: (entries: [string, string][]) => Promise<void>;
    multiRemove: (keys: string[]) => Promise<void>;
}
