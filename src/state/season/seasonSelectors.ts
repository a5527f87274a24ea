import { weakMapMemoize } from '@reduxjs/toolkit';

import type { MatchDocument } from '@/domain/schemas/match';
import type { CustomActionType } from '@/domain/schemas/settings';
import type { SquadDocument } from '@/domain/schemas/squad';
import type { SeasonMatch } from '@/domain/season/seasonMatches';
import { listFinishedMatches } from '@/domain/squad/squadDocument';

import { getMatchStats, selectMatchDocument, selectMatchFailure } from '../matches/matchSelectors';
import { selectCustomActionTypes } from '../settings/settingsSlice';
import type { RootState } from '../store';

/** Each document is an argument of its own, so the result keeps its identity until one of them changes. */
const getSeasonMatches = weakMapMemoize(
    (customActionTypes: readonly CustomActionType[], ...documents: MatchDocument[]): SeasonMatch[] =>
        documents.map((document) => ({
            match: document.match,
            events: document.events,
            stats: getMatchStats(document, customActionTypes),
        }))
);

/**
 * Returns the readable finished matches of seasonId, oldest first.
 * Returns null until every read has ended, so subscribers update once per season and not once per match.
 */
export function selectSeasonMatches(state: RootState, squadDocument: SquadDocument, seasonId: string): SeasonMatch[] | null {
    const matches = listFinishedMatches(squadDocument, seasonId);
    if (matches.some(({ id }) => !selectMatchDocument(state, id) && !selectMatchFailure(state, id))) {
        return null;
    }
    return getSeasonMatches(selectCustomActionTypes(state), ...matches.flatMap(({ id }) => selectMatchDocument(state, id) ?? []));
}
