import { weakMapMemoize } from '@reduxjs/toolkit';

import type { ReadFailure } from '@/db/documents';
import { listParticipants, type Participant } from '@/domain/match/participants';
import type { MatchDocument } from '@/domain/schemas/match';
import type { Player } from '@/domain/schemas/squad';
import { computeMatchStats, type MatchStats } from '@/domain/stats/matchStats';

import { selectCustomActionTypes } from '../settings/settingsSlice';
import { selectSquadDocument } from '../squads/squadSelectors';
import type { RootState } from '../store';

const NO_PLAYERS: Player[] = [];

const getParticipants = weakMapMemoize(listParticipants);

/** computeMatchStats, cached for as long as the document is in memory. */
export const getMatchStats = weakMapMemoize(computeMatchStats);

/** Returns undefined until the document is loaded. */
export function selectMatchDocument(state: RootState, matchId: string): MatchDocument | undefined {
    return state.matches.documents[matchId];
}

/** For callers that run only while the document is loaded. */
export function selectLoadedMatchDocument(state: RootState, matchId: string): MatchDocument {
    const document = selectMatchDocument(state, matchId);
    if (!document) {
        throw new Error(`Match document ${matchId} is not loaded`);
    }
    return document;
}

export function selectMatchFailure(state: RootState, matchId: string): ReadFailure | undefined {
    return state.matches.failures[matchId];
}

export function selectMatchStats(state: RootState, document: MatchDocument): MatchStats {
    return getMatchStats(document, selectCustomActionTypes(state));
}

/** Returns the players with an appearance, by shirt number. */
export function selectParticipants(state: RootState, { match, appearances }: MatchDocument): Participant[] {
    return getParticipants(appearances, selectSquadDocument(state, match.squadId)?.players ?? NO_PLAYERS);
}
