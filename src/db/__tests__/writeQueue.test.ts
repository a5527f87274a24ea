import { FakeStorage } from '@test/support/fakeStorage';

import { REVISION_KEY } from '../keys';
import { createWriteQueue } from '../writeQueue';

function createQueue(entries: [string, string][] = []) {
    const storage = new FakeStorage(entries);
    const onFlushEnd = jest.fn();
    return { storage, onFlushEnd, queue: createWriteQueue(storage, onFlushEnd) };
}

function listWrittenKeys(storage: FakeStorage) {
    return storage.writtenKeys.filter((key) => key !== REVISION_KEY);
}

/** Runs callback while the next write is in flight, then fails that write. */
function failNextWrite(storage: FakeStorage, callback: () => void) {
    jest.spyOn(storage, 'multiSet').mockImplementationOnce(async () => {
        callback();
        throw new Error('disk is full');
    });
}

describe('createWriteQueue', () => {
    it('writes keys in the order of their first change, once each', async () => {
        const { queue, storage } = createQueue();

        ['match', 'squad', 'match'].forEach((key, index) => queue.enqueueWrite(key, index));
        await queue.flush();

        expect(listWrittenKeys(storage)).toEqual(['match', 'squad']);
        expect(storage.values.get('match')).toBe('2');
    });

    it('writes the revision key with each value', async () => {
        const { queue, storage } = createQueue();

        queue.enqueueWrite('match', 1);
        await queue.flush();

        expect(storage.writtenKeys).toEqual(['match', REVISION_KEY]);
    });

    it('stops at the first failure', async () => {
        const { queue, storage } = createQueue();
        failNextWrite(storage, () => queue.enqueueWrite('squad', 1));

        queue.enqueueWrite('match', 1);

        expect(await queue.flush()).toBe(false);
        expect(listWrittenKeys(storage)).toEqual([]);
    });

    it('retries a failed write on the next change', async () => {
        const { queue, storage, onFlushEnd } = createQueue();
        storage.remainingWriteCount = 0;
        queue.enqueueWrite('match', 1);
        await queue.flush();
        storage.remainingWriteCount = Infinity;

        queue.enqueueWrite('squad', 1);
        await new Promise(setImmediate);

        expect(listWrittenKeys(storage)).toEqual(['match', 'squad']);
        expect(onFlushEnd.mock.calls).toEqual([[false], [true]]);
    });

    it('retries with the value that arrived during the failed write', async () => {
        const { queue, storage } = createQueue();
        failNextWrite(storage, () => queue.enqueueWrite('match', 2));
        queue.enqueueWrite('match', 1);
        await queue.flush();

        await queue.flush();

        expect(storage.values.get('match')).toBe('2');
    });

    it('keeps a removal that arrived during a failed write behind earlier writes', async () => {
        const { queue, storage } = createQueue([['match', '0']]);
        failNextWrite(storage, () => {
            queue.enqueueWrite('squad', 1);
            queue.enqueueRemoval('match');
        });
        queue.enqueueWrite('match', 1);
        await queue.flush();
        storage.remainingWriteCount = 1;

        await queue.flush();

        expect(Object.fromEntries(storage.values)).toMatchObject({ match: '0', squad: '1' });
    });

    it('drops a pending write of a removed key', async () => {
        const { queue, storage } = createQueue([['match', '0']]);

        queue.enqueueWrite('match', 1);
        queue.enqueueRemoval('match');
        await queue.flush();

        expect(storage.values.size).toBe(0);
    });
});
