import type { z } from 'zod';

import { hasNewerSchemaVersion } from '@/domain/schemas/fields';

import { REVISION_KEY } from './keys';
import type { KeyValueStorage } from './keyValueStorage';

export type ReadFailure = 'missing' | 'readError' | 'invalid' | 'newerVersion';
export type ReadResult<Document> = { document: Document; failure: null } | { document: null; failure: ReadFailure };

function parseDocument<Document>(text: string, schema: z.ZodType<Document>): ReadResult<Document> {
    let value: unknown;
    try {
        value = JSON.parse(text);
        return { document: schema.parse(value), failure: null };
    } catch {
        return { document: null, failure: hasNewerSchemaVersion(value) ? 'newerVersion' : 'invalid' };
    }
}

/** Never rejects: every problem is reported as a ReadFailure. */
export async function readDocument<Document>(
    storage: KeyValueStorage,
    key: string,
    schema: z.ZodType<Document>
): Promise<ReadResult<Document>> {
    try {
        const text = await storage.getItem(key);
        return text === null ? { document: null, failure: 'missing' } : parseDocument(text, schema);
    } catch {
        return { document: null, failure: 'readError' };
    }
}

export function writeDocument(storage: KeyValueStorage, key: string, document: unknown): Promise<void> {
    return storage.multiSet([
        [key, JSON.stringify(document)],
        [REVISION_KEY, String(Date.now())],
    ]);
}
