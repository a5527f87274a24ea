import { addWeeks } from 'date-fns/addWeeks';

import type { MatchDocument } from '@/domain/schemas/match';
import type { SquadDocument } from '@/domain/schemas/squad';
import { addImprovementGoal, type ImprovementGoalDetails } from '@/domain/season/improvementGoals';
import { computeMatchStats } from '@/domain/stats/matchStats';

import { createContext, type MatchOptions, START_TIME_MS } from './factories';
import { buildMatch } from './matchBuilder';

/** Starts the match against "Rival <week>". Week 1 is on 5 September 2026. */
export function buildWeeklyMatch(squadDocument: SquadDocument, week: number, options: MatchOptions = {}) {
    const kickoff = addWeeks(START_TIME_MS, week - 1).toISOString();
    return buildMatch(squadDocument, { opponent: `Rival ${week}`, kickoff, ...options });
}

/** Returns one finished match a week, in which number 7 has that ball balance, is absent or stays on the bench. */
export function buildBallBalanceSeason(squadDocument: SquadDocument, ballBalances: (number | 'absent' | 'bench')[]) {
    return ballBalances.map((ballBalance, index) => {
        if (typeof ballBalance === 'number') {
            return buildWeeklyMatch(squadDocument, index + 1)
                .logActions(Math.abs(ballBalance), ballBalance > 0 ? 'recovery' : 'loss', 7)
                .finishMatch().document;
        }
        const options = ballBalance === 'absent' ? { absentNumbers: [7] } : { starterNumbers: [1, 4, 5, 9, 10] };
        return buildWeeklyMatch(squadDocument, index + 1, options).finishMatch().document;
    });
}

export function createSeasonMatches(documents: MatchDocument[]) {
    return documents.map((document) => ({
        match: document.match,
        events: document.events,
        stats: computeMatchStats(document, []),
    }));
}

/** Defaults to the squad's ball balance ≥ 3 over 3 matches. */
export function createImprovementGoalDetails(details: Partial<ImprovementGoalDetails> = {}): ImprovementGoalDetails {
    return { playerId: null, metric: 'ballBalance', comparator: 'gte', target: 3, window: 3, ...details };
}

export function addDefaultImprovementGoal(squadDocument: SquadDocument, details?: Partial<ImprovementGoalDetails>) {
    return addImprovementGoal(squadDocument, createImprovementGoalDetails(details), createContext());
}
