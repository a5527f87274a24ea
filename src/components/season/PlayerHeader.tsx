import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/i18n/formatters';
import { navigateBack, routes } from '@/navigation/routes';

import { SeasonPicker } from './SeasonPicker';
import { HeaderTitle } from '../common/HeaderTitle';
import type { IconButtonProps } from '../common/IconButton';
import { PlayerBadge } from '../common/PlayerBadge';
import type { LoadedPlayer } from '../common/PlayerLoader';
import { ScreenHeader } from '../common/ScreenHeader';
import { usePlayerCommands } from '../squad/usePlayerCommands';

export function PlayerHeader({ squadDocument, player }: LoadedPlayer): ReactElement {
    const { t } = useTranslation();
    const listCommands = usePlayerCommands(squadDocument, navigateBack);
    const commands = listCommands(player);
    const editAction: IconButtonProps = {
        icon: 'pencil-outline',
        label: t('common.edit'),
        testID: 'edit-player',
        onPress: () => router.navigate(routes.editPlayer(player.squadId, player.id)),
    };
    const menu = { title: player.name, items: commands, testID: 'player-menu' };
    return (
        <ScreenHeader actions={[editAction]} menu={commands.length > 0 ? menu : undefined}>
            <HeaderTitle
                title={player.name}
                details={joinDetails([t(`common.positions.${player.position}`), player.archived && t('season.archived')])}
                leading={<PlayerBadge player={player} size={52} isHighlighted />}
                trailing={<SeasonPicker squadDocument={squadDocument} />}
            />
        </ScreenHeader>
    );
}
