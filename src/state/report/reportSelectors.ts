import { weakMapMemoize } from '@reduxjs/toolkit';

import { buildFeedbackCard, type FeedbackCard, type FeedbackCards } from '@/domain/report/feedbackCard';
import { buildMatchReport, type MatchReport } from '@/domain/report/matchReport';
import type { Match, MatchDocument } from '@/domain/schemas/match';
import type { SquadDocument } from '@/domain/schemas/squad';
import { listFinishedMatches } from '@/domain/squad/squadDocument';
import { findTotals, type MatchStats } from '@/domain/stats/matchStats';
import { hasPlayed, sumTotals } from '@/domain/stats/totals';

import { selectMatchDocument, selectMatchFailure, selectMatchStats } from '../matches/matchSelectors';
import { selectCustomActionTypes } from '../settings/settingsSlice';
import { selectSquadDocument } from '../squads/squadSelectors';
import type { RootState } from '../store';

const getMatchReport = weakMapMemoize(buildMatchReport);

const getEarlierMatches = weakMapMemoize((squadDocument: SquadDocument | undefined, match: Match): Match[] => {
    const seasonMatches = squadDocument ? listFinishedMatches(squadDocument, match.seasonId) : [];
    const index = seasonMatches.findIndex(({ id }) => id === match.id);
    return index === -1 ? [] : seasonMatches.slice(0, index);
});

/** earlierStats is a rest parameter so that the cache is keyed by each element. */
const getFeedbackCards = weakMapMemoize((report: MatchReport, ...earlierStats: MatchStats[]): FeedbackCards => {
    const cards = new Map<string, FeedbackCard>();
    for (const player of report.players.filter(({ totals }) => hasPlayed(totals))) {
        const { id } = player.participant;
        cards.set(id, buildFeedbackCard(player, sumTotals(earlierStats.flatMap((stats) => findTotals(stats, id) ?? []))));
    }
    return cards;
});

/** Cached until the match, the roster or the custom action types change. */
export function selectMatchReport(state: RootState, document: MatchDocument, { players }: SquadDocument): MatchReport {
    return getMatchReport(document, players, selectCustomActionTypes(state));
}

/** Returns the finished matches of the season before match, or an empty list while match is unfinished. */
export function selectEarlierMatches(state: RootState, match: Match): Match[] {
    return getEarlierMatches(selectSquadDocument(state, match.squadId), match);
}

/** Returns null until every earlier match has been read. An unreadable one is left out of the season rates. */
export function selectFeedbackCards(state: RootState, report: MatchReport): FeedbackCards | null {
    const readableMatches = selectEarlierMatches(state, report.match).filter(({ id }) => !selectMatchFailure(state, id));
    const documents = readableMatches.flatMap(({ id }) => selectMatchDocument(state, id) ?? []);
    if (documents.length < readableMatches.length) {
        return null;
    }
    return getFeedbackCards(report, ...documents.map((document) => selectMatchStats(state, document)));
}
