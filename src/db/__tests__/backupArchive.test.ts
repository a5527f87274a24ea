import { createSmallBackup, createZip } from '@test/support/backups';

import { createRandom, type Random } from '../../../dev/sample/random';
import { MAX_BACKUP_BYTES, readBackupArchive, writeBackupArchive } from '../backupArchive';

const backup = createSmallBackup();
const json = JSON.stringify(backup);

/** Flips a bit, overwrites a range, removes a range or truncates. Half of the offsets fall in the zip's trailing headers. */
function corruptBytes(source: Uint8Array, random: Random) {
    const bytes = Array.from(source);
    const offset = Math.floor(random.getNumber(random.getBoolean(0.5) ? bytes.length - 100 : 0, bytes.length));
    const length = Math.ceil(random.getNumber(0, 8));
    random.pickItem<() => unknown>([
        () => (bytes[offset] ^= 1 << (length - 1)),
        () => bytes.fill(random.pickItem([0, 0x31, 0xff]), offset, offset + length),
        () => bytes.splice(offset, length),
        () => bytes.splice(offset),
    ])();
    return Uint8Array.from(bytes);
}

describe('writeBackupArchive', () => {
    const largeBackup = { ...backup, settings: { ...backup.settings, exportedMatchIds: ['a🦅'.repeat(400_000)] } };

    it('keeps an emoji that falls on a chunk boundary', async () => {
        expect(await readBackupArchive(await writeBackupArchive(largeBackup))).toEqual(largeBackup);
    });

    it('reports progress during the write', async () => {
        const percentages: number[] = [];

        await writeBackupArchive(largeBackup, (fraction) => percentages.push(Math.round(fraction * 4) * 25));

        expect(percentages).toEqual([0, 25, 50, 75]);
    });

    it('refuses to write an archive that is too large to import', async () => {
        const settings = { ...backup.settings, exportedMatchIds: ['a'.repeat(MAX_BACKUP_BYTES)] };

        await expect(writeBackupArchive({ ...backup, settings })).rejects.toMatchObject({ code: 'tooLarge' });
    });
});

describe('readBackupArchive', () => {
    it.each<[string, Record<string, string>]>([
        ['zipped again by macOS', { 'cópia/data.json': json, '__MACOSX/cópia/._data.json': '\0\u0005', 'cópia/.DS_Store': '' }],
        ['zipped again by PowerShell', { 'backup\\data.json': json }],
        ['saved with a BOM', { 'data.json': `\uFEFF${json}` }],
        ['indented with CRLF line ends', { 'data.json': JSON.stringify(backup, null, 2).replaceAll('\n', '\r\n') }],
    ])('reads a backup %s', async (_title, files) => {
        expect(await readBackupArchive(await createZip(files))).toEqual(backup);
    });

    it.each<[string, string, () => Uint8Array | Promise<Uint8Array>]>([
        ['an empty file', 'notBackup', () => new Uint8Array()],
        ['a PDF', 'notBackup', () => Buffer.from('%PDF-1.7')],
        ['a zip without data.json', 'notBackup', () => createZip({ 'metadata.json': json })],
        ['a zip of two backups', 'notBackup', () => createZip({ 'a/data.json': json, 'b/data.json': json })],
        ['the data.json of another app', 'notBackup', () => createZip({ 'data.json': '{"notes":[]}' })],
        ['schemaVersion 2', 'newerVersion', () => createZip({ 'data.json': '{"schemaVersion":2}' })],
        ['schemaVersion 0', 'damaged', () => createZip({ 'data.json': JSON.stringify({ ...backup, schemaVersion: 0 }) })],
        ['a truncated zip', 'damaged', async () => (await writeBackupArchive(backup)).slice(0, 2000)],
        ['truncated JSON', 'damaged', () => createZip({ 'data.json': json.slice(0, -1) })],
        ['text that is not UTF-8', 'damaged', () => createZip({ 'data.json': Buffer.from(json, 'latin1') })],
        [
            'a data.json that inflates past the limit',
            'tooLarge',
            () => createZip({ 'data.json': new Uint8Array(MAX_BACKUP_BYTES + 1) }),
        ],
        [
            'entries that together inflate past the limit',
            'tooLarge',
            () => createZip({ 'data.json': json, padding: new Uint8Array(MAX_BACKUP_BYTES) }),
        ],
    ])('refuses %s as %s', async (_title, code, createBytes) => {
        await expect(readBackupArchive(await createBytes())).rejects.toMatchObject({ code });
    });

    it('refuses a change that only the CRC reveals', async () => {
        const bytes = Buffer.from(await writeBackupArchive(backup));
        bytes.write('Vale', bytes.indexOf('Vila Nova'));

        await expect(readBackupArchive(bytes)).rejects.toMatchObject({
            code: 'damaged',
            message: expect.stringContaining('CRC32'),
        });
    });

    it.each([
        ['an exported', () => writeBackupArchive(backup)],
        ['a compressed', () => createZip({ 'data.json': json })],
    ])('refuses or reads unchanged each of 500 corruptions of %s archive', async (_title, createBytes) => {
        const bytes = await createBytes();
        const random = createRandom(6);

        for (let index = 0; index < 500; index += 1) {
            const result = await readBackupArchive(corruptBytes(bytes, random)).catch((error) => error.code);

            expect(['damaged', 'notBackup', backup]).toContainEqual(result);
        }
    });
});
