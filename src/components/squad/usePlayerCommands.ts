import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Player, SquadDocument } from '@/domain/schemas/squad';
import { findNumberHolder } from '@/domain/squad/roster';
import { useOverlays } from '@/hooks/useOverlays';
import { useAppDispatch } from '@/hooks/useStore';
import { routes } from '@/navigation/routes';
import { archivePlayer, deletePlayer, type DeletionRefusal, findDeletionRefusal, restorePlayer } from '@/state/squads/rosterThunks';

import type { MenuItem } from '../common/MenuSheet';

/** Returns a function that lists Archive or Restore, and Delete, for a team's player. onDeleted follows a deletion. */
export function usePlayerCommands({ squad, players }: SquadDocument, onDeleted?: () => void): (player: Player) => MenuItem[] {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { showDialog, showSnackbar, hideSnackbar } = useOverlays();

    function reportChange(change: 'archived' | 'restored' | 'deleted', { name }: Player): void {
        showSnackbar({ message: t(`squad.roster.changes.${change}`, { name }) });
    }

    function requestArchive(player: Player): void {
        if (dispatch(archivePlayer(player))) {
            reportChange('archived', player);
        } else {
            showSnackbar({ message: t('squad.roster.refusals.matchInProgress', { name: player.name }) });
        }
    }

    function requestRestore(player: Player): void {
        if (findNumberHolder(players, player.number)) {
            router.navigate(routes.restorePlayer(squad.id, player.id));
        } else {
            dispatch(restorePlayer(player));
            reportChange('restored', player);
        }
    }

    function reportRefusal(refusal: DeletionRefusal, player: Player): void {
        const message = t(`squad.roster.refusals.${refusal}`, { name: player.name });
        if (player.archived || refusal === 'matchInProgress') {
            showSnackbar({ message });
            return;
        }
        showDialog({
            title: t('squad.roster.cannotDelete', { name: player.name }),
            message: `${message} ${t('squad.roster.archiveInstead')}`,
            confirmAction: { label: t('squad.roster.archive'), onPress: () => requestArchive(player) },
        });
    }

    async function completeDeletion(player: Player): Promise<void> {
        const refusal = await dispatch(deletePlayer(player));
        if (refusal) {
            reportRefusal(refusal, player);
            return;
        }
        reportChange('deleted', player);
        onDeleted?.();
    }

    async function requestDeletion(player: Player): Promise<void> {
        showSnackbar({ message: t('squad.roster.checkingHistory') });
        const refusal = await dispatch(findDeletionRefusal(player));
        hideSnackbar();
        if (refusal) {
            reportRefusal(refusal, player);
            return;
        }
        showDialog({
            title: t('squad.deleteTitle', { name: player.name }),
            message: t('squad.roster.deleteMessage'),
            confirmAction: { label: t('common.delete'), onPress: () => completeDeletion(player) },
            isDestructive: true,
        });
    }

    return (player) => {
        if (squad.mode === 'single') {
            return [];
        }
        return [
            player.archived
                ? { icon: 'archive-arrow-up-outline', label: t('squad.roster.restore'), onPress: () => requestRestore(player) }
                : { icon: 'archive-outline', label: t('squad.roster.archive'), onPress: () => requestArchive(player) },
            {
                icon: 'trash-can-outline',
                label: t('common.delete'),
                isDestructive: true,
                testID: 'delete-player',
                onPress: () => requestDeletion(player),
            },
        ];
    };
}
