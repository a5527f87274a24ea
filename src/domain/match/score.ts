import type { Match, MatchEvent } from '../schemas/match';

export type Score = Pick<Match, 'scoreFor' | 'scoreAgainst'>;
export type MatchResult = 'win' | 'draw' | 'loss';

export function computeScore(events: readonly MatchEvent[]): Score {
    const score = { scoreFor: 0, scoreAgainst: 0 };
    for (const { actionTypeId } of events) {
        if (actionTypeId === 'goal') {
            score.scoreFor += 1;
        } else if (actionTypeId === 'goal_conceded') {
            score.scoreAgainst += 1;
        }
    }
    return score;
}

export function getMatchResult({ scoreFor, scoreAgainst }: Score): MatchResult {
    if (scoreFor === scoreAgainst) {
        return 'draw';
    }
    return scoreFor > scoreAgainst ? 'win' : 'loss';
}

export function formatScore({ scoreFor, scoreAgainst }: Score): string {
    return `${scoreFor}–${scoreAgainst}`;
}
