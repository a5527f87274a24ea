import { writeDocument } from './documents';
import type { KeyValueStorage } from './keyValueStorage';

export interface WriteQueue {
    /** Replaces a pending value of key and keeps its position. document is serialized when its turn comes. */
    enqueueWrite: (key: string, document: unknown) => void;
    /** A removal always goes last, after the writes that stop referring to key. */
    enqueueRemoval: (key: string) => void;
    /** Resolves to true once the queue is empty, or to false at the first failure. The failed operation stays queued. */
    flush: () => Promise<boolean>;
}

type StorageOperation = { type: 'write'; document: unknown } | { type: 'removal' };

/** Runs operations one at a time, in order. onFlushEnd receives the result of each flush. */
export function createWriteQueue(storage: KeyValueStorage, onFlushEnd: (isSaved: boolean) => void): WriteQueue {
    let pendingOperations = new Map<string, StorageOperation>();
    let activeFlush: Promise<boolean> | null = null;

    /** Puts a failed operation back at the front. A newer write of key takes that position; a newer removal keeps its own. */
    function requeueOperation(key: string, operation: StorageOperation): void {
        if (pendingOperations.get(key)?.type !== 'removal') {
            pendingOperations = new Map([[key, operation], ...pendingOperations]);
        }
    }

    async function runPendingOperations(): Promise<boolean> {
        let isSaved = true;
        for (const [key, operation] of pendingOperations) {
            pendingOperations.delete(key);
            try {
                await (operation.type === 'write' ? writeDocument(storage, key, operation.document) : storage.multiRemove([key]));
            } catch {
                requeueOperation(key, operation);
                isSaved = false;
                break;
            }
        }
        activeFlush = null;
        onFlushEnd(isSaved);
        return isSaved;
    }

    function flush(): Promise<boolean> {
        // Starts in a microtask, so the caller returns before any serialization.
        activeFlush ??= Promise.resolve().then(runPendingOperations);
        return activeFlush;
    }

    return {
        flush,
        enqueueWrite(key, document) {
            pendingOperations.set(key, { type: 'write', document });
            void flush();
        },
        enqueueRemoval(key) {
            pendingOperations.delete(key);
            pendingOperations.set(key, { type: 'removal' });
            void flush();
        },
    };
}
