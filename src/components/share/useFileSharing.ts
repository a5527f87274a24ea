import { useRef, useState } from 'react';

import { useServices } from '@/hooks/useServices';

type ReportFileType = 'png' | 'pdf';

interface FileSharing {
    /** The type being created or shown in the share sheet. */
    busyType: ReportFileType | null;
    /** The type of the last attempt, if it failed. */
    failedType: ReportFileType | null;
    /** createFile resolves to the URI of a temporary file. A call while busy is ignored: Android rejects overlapping sheets. */
    shareNewFile: (type: ReportFileType, createFile: () => Promise<string>) => Promise<void>;
}

export function useFileSharing(baseName: string): FileSharing {
    const { shareFile } = useServices();
    const isBusy = useRef(false);
    const [busyType, setBusyType] = useState<ReportFileType | null>(null);
    const [failedType, setFailedType] = useState<ReportFileType | null>(null);

    async function shareNewFile(type: ReportFileType, createFile: () => Promise<string>): Promise<void> {
        if (isBusy.current) {
            return;
        }
        isBusy.current = true;
        setBusyType(type);
        setFailedType(null);
        try {
            await shareFile({ baseName, type, content: { uri: await createFile() } });
        } catch {
            setFailedType(type);
        } finally {
            isBusy.current = false;
            setBusyType(null);
        }
    }

    return { busyType, failedType, shareNewFile };
}
