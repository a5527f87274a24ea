import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_BACKUP_MEGABYTES } from '@/db/backupArchive';
import type { BackupErrorCode } from '@/domain/backup/backupError';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { joinDetails } from '@/i18n/formatters';

import type { BackupStep } from './useBackupStatus';
import { Notice } from '../common/Notice';

const FAILURE_KEYS = { exporting: 'export', sharing: 'export', picking: 'read', checking: 'read', restoring: 'restore' } as const;

export function BackupFailureNotice({ step, code }: { step: BackupStep; code: BackupErrorCode | null }): ReactElement {
    const { t } = useTranslation();
    const title = t(`settings.failures.${FAILURE_KEYS[step]}.title`);
    const message = code
        ? t(`settings.failures.causes.${code}`, { megabytes: MAX_BACKUP_MEGABYTES })
        : t(`settings.failures.${FAILURE_KEYS[step]}.message`);

    useAnnouncement(joinDetails([title, message]));
    return <Notice icon="file-alert-outline" title={title} message={message} actions={[]} />;
}
