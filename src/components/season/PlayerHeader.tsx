import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack, routes } from '@/navigation/routes';

import { SeasonPicker } from './SeasonPicker';
import type { IconButtonProps } from '../common/IconButton';
import { MenuSheet } from '../common/MenuSheet';
import { PlayerBadge } from '../common/PlayerBadge';
import type { LoadedPlayer } from '../common/PlayerLoader';
import { ScreenHeader } from '../common/ScreenHeader';
import { HeaderTitle } from '../squad/HeaderTitle';
import { usePlayerCommands } from '../squad/usePlayerCommands';

export function PlayerHeader({ squadDocument, player }: LoadedPlayer): ReactElement {
    const { t } = useTranslation();
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const listCommands = usePlayerCommands(squadDocument, navigateBack);
    const commands = listCommands(player);
    const editAction: IconButtonProps = {
        icon: 'pencil-outline',
        label: t('common.edit'),
        testID: 'edit-player',
        onPress: () => router.navigate(routes.editPlayer(player.squadId, player.id)),
    };
    const menuAction: IconButtonProps = {
        icon: 'dots-vertical',
        label: t('common.moreOptions'),
        testID: 'player-menu',
        onPress: () => setIsMenuOpen(true),
    };
    return (
        <ScreenHeader actions={commands.length > 0 ? [editAction, menuAction] : [editAction]}>
            <HeaderTitle
                title={player.name}
                details={[t(`common.positions.${player.position}`), player.archived && t('season.archived')]}
                leading={<PlayerBadge player={player} size={52} isHighlighted />}
                trailing={<SeasonPicker squadDocument={squadDocument} />}
            />
            {isMenuOpen && <MenuSheet title={player.name} items={commands} onClose={() => setIsMenuOpen(false)} />}
        </ScreenHeader>
    );
}
