import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@/domain/schemas/match';
import { useDeleteMatch } from '@/hooks/useDeleteMatch';
import { navigateBack, routes } from '@/navigation/routes';

import { useReopenCommand } from './useReopenCommand';
import type { MenuItem } from '../common/MenuSheet';
import { ScreenHeader, type ScreenHeaderProps } from '../common/ScreenHeader';

/** A ScreenHeader with the menu that reopens, edits or deletes match. */
export function ReportHeader({ match, ...headerProps }: Omit<ScreenHeaderProps, 'menu'> & { match: Match }): ReactElement {
    const { t } = useTranslation();
    const confirmDeleteMatch = useDeleteMatch();
    const reopenCommand = useReopenCommand(match);
    const menuItems: MenuItem[] = [
        reopenCommand,
        {
            icon: 'pencil-outline',
            label: t('common.editMatchDetails'),
            testID: 'edit-match',
            onPress: () => router.navigate(routes.editMatch(match.id)),
        },
        {
            icon: 'trash-can-outline',
            label: t('common.deleteMatch.label'),
            isDestructive: true,
            testID: 'delete-match',
            onPress: () => confirmDeleteMatch(match, navigateBack),
        },
    ];
    const menu = { title: t('common.versus', { opponent: match.opponent }), items: menuItems, testID: 'report-menu' };
    return <ScreenHeader menu={menu} {...headerProps} />;
}
