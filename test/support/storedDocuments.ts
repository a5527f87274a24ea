import { matchDocumentSchema } from '@/domain/schemas/match';
import { squadDocumentSchema } from '@/domain/schemas/squad';

import type { FakeStorage } from './fakeStorage';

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
