import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TEAM_SLOT_COUNT } from '@/domain/match/lineup';
import type { Player, SquadDocument } from '@/domain/schemas/squad';
import { hasEnoughPlayers, listActivePlayers, listArchivedPlayers } from '@/domain/squad/roster';
import { routes } from '@/navigation/routes';

import { usePlayerCommands } from './usePlayerCommands';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import type { MenuItem } from '../common/MenuSheet';
import { PlayerBadge } from '../common/PlayerBadge';
import { RowWithMenu } from '../common/RowWithMenu';
import { StatusView } from '../common/StatusView';

export function PlayersTab({ squadDocument }: { squadDocument: SquadDocument }): ReactElement {
    const { t } = useTranslation();
    const listCommands = usePlayerCommands(squadDocument);
    const { squad, players } = squadDocument;
    const activePlayers = listActivePlayers(players);
    const archivedPlayers = listArchivedPlayers(players);

    function renderPlayer(player: Player): ReactElement {
        const editItem: MenuItem = {
            icon: 'pencil-outline',
            label: t('common.edit'),
            onPress: () => router.navigate(routes.editPlayer(squad.id, player.id)),
        };
        return (
            <RowWithMenu key={player.id} menuTitle={player.name} menuItems={[editItem, ...listCommands(player)]}>
                <ListRow
                    title={player.name}
                    description={t(`common.positions.${player.position}`)}
                    leading={<PlayerBadge player={player} />}
                    trailing={null}
                    testID={`roster-player-${player.number}`}
                    onPress={() => router.navigate(routes.player(squad.id, player.id))}
                />
            </RowWithMenu>
        );
    }

    return (
        <>
            {activePlayers.length === 0 ? (
                <StatusView icon="tshirt-crew" title={t('squad.roster.emptyTitle')} message={t('squad.roster.emptyMessage')} />
            ) : (
                <ListCard
                    title={t('common.counts.players', { count: activePlayers.length })}
                    aside={
                        hasEnoughPlayers(squadDocument)
                            ? undefined
                            : t('squad.roster.missing', { count: TEAM_SLOT_COUNT - activePlayers.length })
                    }
                >
                    {activePlayers.map(renderPlayer)}
                </ListCard>
            )}
            {archivedPlayers.length > 0 && (
                <ListCard title={t('squad.roster.archived')}>{archivedPlayers.map(renderPlayer)}</ListCard>
            )}
        </>
    );
}
