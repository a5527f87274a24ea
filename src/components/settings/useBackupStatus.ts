import { useState } from 'react';

import { BackupError, type BackupErrorCode } from '@/domain/backup/backupError';

export type BackupStep = 'exporting' | 'sharing' | 'picking' | 'checking' | 'restoring';

type BackupStatus =
    | { type: 'idle' }
    /** fraction is null while the step has reported no progress. */
    | { type: 'running'; step: BackupStep; fraction: number | null }
    /** code is null when the device failed rather than the backup. */
    | { type: 'failed'; step: BackupStep; code: BackupErrorCode | null };

/** Runs operation and tracks it in the status. Resolves to null when operation rejects. */
export type RunBackupStep = <Result>(
    step: BackupStep,
    operation: (onProgress: (fraction: number) => void) => Promise<Result>
) => Promise<Result | null>;

export function useBackupStatus(): [BackupStatus, RunBackupStep] {
    const [status, setStatus] = useState<BackupStatus>({ type: 'idle' });

    const runStep: RunBackupStep = async (step, operation) => {
        setStatus({ type: 'running', step, fraction: null });
        try {
            const result = await operation((fraction) => setStatus({ type: 'running', step, fraction }));
            setStatus({ type: 'idle' });
            return result;
        } catch (error) {
            setStatus({ type: 'failed', step, code: error instanceof BackupError ? error.code : null });
            return null;
        }
    };

    return [status, runStep];
}
