import { isInProgress } from '@/domain/match/matchTime';
import type { Match, MatchDocument } from '@/domain/schemas/match';
import type { Player } from '@/domain/schemas/squad';
import { hasAppearance, hasMatchHistory, removeAppearance, removePlayer, updatePlayer } from '@/domain/squad/roster';

import { selectSquadDocument } from './squadSelectors';
import { updateSquad } from './squadThunks';
import { selectMatchDocument } from '../matches/matchSelectors';
import { loadMatchDocuments, saveMatchDocument } from '../matches/matchThunks';
import type { AppThunk, RootState } from '../store';

export type DeletionRefusal = 'hasHistory' | 'unreadableMatch' | 'matchInProgress';

function selectSquadMatches(state: RootState, { squadId }: Player): Match[] {
    return selectSquadDocument(state, squadId)?.matches ?? [];
}

function selectLoadedAppearanceDocuments(state: RootState, player: Player): MatchDocument[] {
    return selectSquadMatches(state, player)
        .flatMap(({ id }) => selectMatchDocument(state, id) ?? [])
        .filter((document) => hasAppearance(document, player.id));
}

function selectIsInUnfinishedMatch(state: RootState, player: Player): boolean {
    return selectLoadedAppearanceDocuments(state, player).some(({ match }) => isInProgress(match));
}

/** Returns false, and changes nothing, for a player in an unfinished match. */
export function archivePlayer(player: Player): AppThunk<boolean> {
    return (dispatch, getState) => {
        const canArchive = !selectIsInUnfinishedMatch(getState(), player);
        if (canArchive) {
            dispatch(updateSquad(player.squadId, (document) => updatePlayer(document, player.id, { archived: true })));
        }
        return canArchive;
    };
}

/** Loads the squad's matches, newest first, until one holds history of player. Resolves to null when none does. */
export function findDeletionRefusal(player: Player): AppThunk<Promise<DeletionRefusal | null>> {
    return async (dispatch, getState) => {
        for (const match of selectSquadMatches(getState(), player).slice().reverse()) {
            await dispatch(loadMatchDocuments([match]));
            const document = selectMatchDocument(getState(), match.id);
            if (!document) {
                return 'unreadableMatch';
            }
            if (hasMatchHistory(document, player.id)) {
                return 'hasHistory';
            }
        }
        return selectIsInUnfinishedMatch(getState(), player) ? 'matchInProgress' : null;
    };
}

/** Removes player, with the appearances of matches spent on the bench. Resolves to the refusal, or to null once deleted. */
export function deletePlayer(player: Player): AppThunk<Promise<DeletionRefusal | null>> {
    return async (dispatch, getState) => {
        const refusal = await dispatch(findDeletionRefusal(player));
        if (!refusal) {
            for (const document of selectLoadedAppearanceDocuments(getState(), player)) {
                dispatch(saveMatchDocument(removeAppearance(document, player.id)));
            }
            dispatch(updateSquad(player.squadId, (document) => removePlayer(document, player.id)));
        }
        return refusal;
    };
}
