import { isInProgress } from '@/domain/match/matchTime';
import { addBenchAppearance } from '@/domain/match/setup';
import type { Match, MatchDocument } from '@/domain/schemas/match';
import type { Player } from '@/domain/schemas/squad';
import { hasAppearance, hasMatchHistory, removeAppearance, removePlayer, updatePlayer } from '@/domain/squad/roster';
import { appendPlayer, createPlayer, type PlayerDetails } from '@/domain/squad/squadDocument';

import { selectSquadDocument } from './squadSelectors';
import { updateSquad } from './squadThunks';
import { selectMatchDocument } from '../matches/matchSelectors';
import { loadMatchDocuments, saveMatchDocument } from '../matches/matchThunks';
import type { AppThunk, RootState } from '../store';

export type DeletionRefusal = 'hasHistory' | 'unreadableMatch' | 'matchInProgress';

function selectSquadMatches(state: RootState, { squadId }: Player): Match[] {
    return selectSquadDocument(state, squadId)?.matches ?? [];
}

function selectLoadedDocuments(state: RootState, player: Player): MatchDocument[] {
    return selectSquadMatches(state, player).flatMap(({ id }) => selectMatchDocument(state, id) ?? []);
}

function selectLoadedAppearanceDocuments(state: RootState, player: Player): MatchDocument[] {
    return selectLoadedDocuments(state, player).filter((document) => hasAppearance(document, player.id));
}

function selectIsInUnfinishedMatch(state: RootState, player: Player): boolean {
    return selectLoadedAppearanceDocuments(state, player).some(({ match }) => isInProgress(match));
}

/** A player with no appearance in a draft is absent, so one who joins the roster later needs a bench appearance. */
function addToDraftBenches(player: Player): AppThunk {
    return (dispatch, getState, { createContext }) => {
        for (const document of selectLoadedDocuments(getState(), player)) {
            if (document.match.status === 'draft' && !hasAppearance(document, player.id)) {
                dispatch(saveMatchDocument(addBenchAppearance(document, player, createContext())));
            }
        }
    };
}

export function addRosterPlayer(squadId: string, details: PlayerDetails): AppThunk {
    return (dispatch, _getState, { createContext }) => {
        const player = createPlayer(squadId, details, createContext());
        dispatch(updateSquad(squadId, (document) => appendPlayer(document, player)));
        dispatch(addToDraftBenches(player));
    };
}

/** Stores player as active. The caller ensures that player.number is free. */
export function restorePlayer(player: Player): AppThunk {
    return (dispatch) => {
        dispatch(updateSquad(player.squadId, (document) => updatePlayer(document, player.id, { ...player, archived: false })));
        dispatch(addToDraftBenches(player));
    };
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
