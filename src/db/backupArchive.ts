import JSZip from 'jszip';

import { type Backup, parseBackup } from '@/domain/backup/backup';
import { BackupError } from '@/domain/backup/backupError';

declare module 'jszip' {
    interface JSZipObject {
        /** Documented by jszip, but absent from its type declarations. */
        internalStream: (type: 'uint8array') => JSZipStreamHelper<Uint8Array>;
    }
}

/** Applies to the archive, and to the sum of its inflated entries. */
export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

const DATA_FILE_NAME = 'data.json';
/** An archive that was unzipped and zipped again holds the file inside a directory. */
const DATA_FILE_PATTERN = /(^|[/\\])data\.json$/;
const ZIP_SIGNATURE = [0x50, 0x4b];
const YIELD_INTERVAL_BYTES = 512 * 1024;

/**
 * Collects the output of stream, and rejects as soon as it exceeds maxBytes.
 * jszip schedules its chunks with setImmediate, a microtask in React Native, so only a timer lets the screen update.
 */
function readStream(
    stream: JSZip.JSZipStreamHelper<Uint8Array>,
    maxBytes: number,
    onProgress?: (fraction: number) => void
): Promise<Uint8Array> {
    return new Promise((resolve, reject) => {
        let sizeBytes = 0;
        let nextYieldBytes = 0;
        let resumeTimeout: ReturnType<typeof setTimeout> | undefined;
        stream.on('data', (chunk, { percent }) => {
            sizeBytes += chunk.length;
            if (sizeBytes <= Math.min(nextYieldBytes, maxBytes)) {
                return;
            }
            stream.pause();
            clearTimeout(resumeTimeout);
            if (sizeBytes > maxBytes) {
                reject(new BackupError('tooLarge', `Stream exceeds maxBytes ${maxBytes}`));
                return;
            }
            nextYieldBytes = sizeBytes + YIELD_INTERVAL_BYTES;
            onProgress?.(percent / 100);
            resumeTimeout = setTimeout(() => stream.resume());
        });
        stream.accumulate().then(resolve, reject);
    });
}

/** Stores data.json without compression, which would take most of the export time on Hermes. */
export function writeBackupArchive(backup: Backup, onProgress?: (fraction: number) => void): Promise<Uint8Array> {
    // Given a string, jszip corrupts a surrogate pair that falls on a chunk boundary.
    const archive = new JSZip().file(DATA_FILE_NAME, new TextEncoder().encode(JSON.stringify(backup)));
    // Without streamFiles, jszip emits no chunk until the whole entry is processed.
    const stream = archive.generateInternalStream({ type: 'uint8array', compression: 'STORE', streamFiles: true });
    return readStream(stream, MAX_BACKUP_BYTES, onProgress);
}

async function extractDataFile(bytes: Uint8Array): Promise<Uint8Array> {
    const archive = await JSZip.loadAsync(bytes);
    const dataFiles = archive.file(DATA_FILE_PATTERN);
    if (dataFiles.length !== 1) {
        throw new BackupError('notBackup', `Expected one ${DATA_FILE_NAME}, found ${dataFiles.length}`);
    }
    const content = await readStream(dataFiles[0].internalStream('uint8array'), MAX_BACKUP_BYTES);
    // checkCRC32 inflates every entry with no limit, so the other entries are measured first.
    let remainingBytes = MAX_BACKUP_BYTES - content.length;
    for (const entry of archive.filter((_path, file) => !file.dir && file !== dataFiles[0])) {
        remainingBytes -= (await readStream(entry.internalStream('uint8array'), remainingBytes)).length;
    }
    await JSZip.loadAsync(bytes, { checkCRC32: true });
    return content;
}

/** Rejects with BackupError only. */
export async function readBackupArchive(bytes: Uint8Array): Promise<Backup> {
    if (!ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
        throw new BackupError('notBackup', 'Expected a zip signature');
    }
    try {
        return parseBackup(JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await extractDataFile(bytes))));
    } catch (error) {
        throw error instanceof BackupError ? error : new BackupError('damaged', String(error));
    }
}
