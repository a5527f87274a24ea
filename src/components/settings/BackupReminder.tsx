import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/hooks/useStore';
import { routes } from '@/navigation/routes';
import { selectIsBackupDue, selectUnexportedMatchCount } from '@/state/backup/backupSelectors';

import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

/** A row that leads to Settings. Renders nothing until a backup is due. */
export function BackupReminder(): ReactElement | null {
    const { t } = useTranslation();
    const isBackupDue = useAppSelector(selectIsBackupDue);
    const count = useAppSelector(selectUnexportedMatchCount);
    if (!isBackupDue) {
        return null;
    }
    return (
        <ListCard>
            <ListRow
                leading={<IconTile icon="tray-arrow-up" />}
                title={t('settings.backup.reminder')}
                description={t('settings.backup.unexported', { count })}
                testID="backup-reminder"
                onPress={() => router.navigate(routes.settings)}
            />
        </ListCard>
    );
}
