export type BackupErrorCode = 'notBackup' | 'damaged' | 'newerVersion' | 'tooLarge';

/** Thrown for a file that cannot be imported, and for an export that would be too large to import. */
export class BackupError extends Error {
    readonly code: BackupErrorCode;

    constructor(code: BackupErrorCode, message: string) {
        super(message);
        this.code = code;
    }
}
