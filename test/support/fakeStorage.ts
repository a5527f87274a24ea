import type { KeyValueStorage } from '@/db/keyValueStorage';

/** Android writes a larger value and then cannot read it. */
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

export class FakeStorage implements KeyValueStorage {
    readonly values: Map<string, string>;
    readonly readKeys: string[] = [];
    readonly writtenKeys: string[] = [];
    /** The number of further writes and removals that succeed. Set 0 for a full disk or a kill. */
    remainingWriteCount = Infinity;
    /** getItem rejects for keys that match. */
    unreadableKeyPattern: RegExp | null = null;

    constructor(entries: Iterable<[string, string]> = []) {
        this.values = new Map(entries);
    }

    /** Returns a working storage with the same contents: what the next launch finds. */
    clone() {
        return new FakeStorage(this.values);
    }

    findKey(suffix: string) {
        return [...this.values.keys()].find((key) => key.endsWith(suffix));
    }

    async getAllKeys() {
        return [...this.values.keys()];
    }

    async getItem(key: string) {
        this.readKeys.push(key);
        const value = this.values.get(key) ?? null;
        if (this.unreadableKeyPattern?.test(key) || Buffer.byteLength(value ?? '') > MAX_READABLE_BYTES) {
            throw new Error(`Cannot read key ${key}`);
        }
        return value;
    }

    async multiSet(entries: [string, string][]) {
        this.consumeWrite();
        for (const [key, value] of entries) {
            this.values.set(key, value);
            this.writtenKeys.push(key);
        }
    }

    async multiRemove(keys: string[]) {
        this.consumeWrite();
        keys.forEach((key) => this.values.delete(key));
    }

    private consumeWrite() {
        if (this.remainingWriteCount <= 0) {
            throw new Error('database or disk is full');
        }
        this.remainingWriteCount -= 1;
    }
}
