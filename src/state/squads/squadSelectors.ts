import { createSelector } from '@reduxjs/toolkit';
import { sort } from 'd3-array';

import type { UnreadableSquad } from '@/db/launchData';
import type { Match } from '@/domain/schemas/match';
import type { Season, SquadDocument } from '@/domain/schemas/squad';
import { getCurrentSeason } from '@/domain/squad/squadDocument';

import type { RootState } from '../store';

/** Returns every readable squad, oldest first. */
export const selectSquadDocuments = createSelector([(state: RootState) => state.squads.documents], (documents): SquadDocument[] =>
    sort(Object.values(documents), (document) => document.squad.createdAt)
);

export function selectSquadDocument(state: RootState, squadId: string): SquadDocument | undefined {
    return state.squads.documents[squadId];
}

export function selectUnreadableSquads(state: RootState): UnreadableSquad[] {
    return state.squads.unreadableSquads;
}

/** Returns the season chosen in the season picker, or else the current one. */
export function selectSelectedSeason(state: RootState, document: SquadDocument): Season {
    const seasonId = state.squads.selectedSeasonIds[document.squad.id];
    return document.seasons.find(({ id }) => id === seasonId) ?? getCurrentSeason(document);
}

const selectListedMatchesById = createSelector(
    [selectSquadDocuments],
    (documents): Map<string, Match> => new Map(documents.flatMap(({ matches }) => matches).map((match) => [match.id, match]))
);

/** Returns the list copy of a match, which is available before its match document is loaded. */
export function selectListedMatch(state: RootState, matchId: string): Match | undefined {
    return selectListedMatchesById(state).get(matchId);
}
