import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import type { BackupOmission } from '@/state/backup/exportThunks';

import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

const OMISSION_ICONS = { settings: 'cog-outline', squad: 'account-group', match: 'soccer' } as const;

export function OmissionList({ omissions }: { omissions: BackupOmission[] }): ReactElement {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();

    function describeOmission(omission: BackupOmission): { title: string; description?: string } {
        if (omission.type === 'settings') {
            return { title: t('settings.omissions.settings') };
        }
        if (omission.type === 'squad') {
            return {
                title: omission.name ?? t('settings.omissions.unnamedSquad'),
                description: t('settings.omissions.squadContents'),
            };
        }
        const { match } = omission;
        return match
            ? { title: t('common.versus', { opponent: match.opponent }), description: formatDate(match.kickoff, 'full') }
            : { title: t('settings.omissions.unnamedMatch') };
    }

    return (
        <View>
            {omissions.map((omission, index) => (
                <ListRow
                    key={index}
                    leading={<IconTile icon={OMISSION_ICONS[omission.type]} tone="warning" background="warningContainer" />}
                    {...describeOmission(omission)}
                />
            ))}
        </View>
    );
}
