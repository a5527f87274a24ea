import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { selectUnexportedMatchCount } from '@/state/backup/backupSelectors';
import { selectSettings } from '@/state/settings/settingsSlice';
import { selectSquadDocuments } from '@/state/squads/squadSelectors';

import { BackupFailureNotice } from './BackupFailureNotice';
import { BackupProgressDialog } from './BackupProgressDialog';
import { useBackupExport } from './useBackupExport';
import { useBackupImport } from './useBackupImport';
import { useBackupStatus } from './useBackupStatus';
import { AppButton } from '../common/AppButton';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

export function BackupCard(): ReactElement {
    const { t } = useTranslation();
    const hasSquads = useAppSelector((state) => selectSquadDocuments(state).length > 0);
    const [status, runStep] = useBackupStatus();
    const exportBackup = useBackupExport(runStep);
    const importBackup = useBackupImport(runStep);
    const runningStep = status.type === 'running' ? status.step : null;
    return (
        <>
            {status.type === 'failed' && <BackupFailureNotice step={status.step} code={status.code} />}
            <Card title={t('settings.backup.title')}>
                <LastExportRow />
                <AppButton
                    label={t('settings.backup.export')}
                    icon="tray-arrow-up"
                    variant={hasSquads ? 'primary' : 'secondary'}
                    disabled={runningStep !== null}
                    testID="export-backup"
                    onPress={exportBackup}
                />
                <AppButton
                    label={t('settings.backup.import')}
                    icon="tray-arrow-down"
                    variant={hasSquads ? 'secondary' : 'primary'}
                    disabled={runningStep !== null}
                    loading={runningStep === 'picking'}
                    testID="import-backup"
                    onPress={importBackup}
                />
            </Card>
            {status.type === 'running' && <BackupProgressDialog step={status.step} fraction={status.fraction} />}
        </>
    );
}

function LastExportRow(): ReactElement {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const { lastExportAt } = useAppSelector(selectSettings);
    const count = useAppSelector(selectUnexportedMatchCount);
    return (
        <ListRow
            leading={<IconTile icon="folder-zip-outline" size={48} tone="accent" background="badge" />}
            title={
                lastExportAt
                    ? t('settings.backup.lastExport', { date: formatDate(lastExportAt, 'full') })
                    : t('settings.backup.noExport')
            }
            description={count > 0 ? t('settings.backup.unexported', { count }) : t('settings.backup.contents')}
        />
    );
}
