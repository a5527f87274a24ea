import { getMatchResult, type MatchResult, type Score } from '../match/score';

/** The count of each result, and the goals for and against. */
type SeasonRecord = Record<MatchResult, number> & Score;

export function computeSeasonRecord(scores: readonly Score[]): SeasonRecord {
    const record = { win: 0, draw: 0, loss: 0, scoreFor: 0, scoreAgainst: 0 };
    for (const score of scores) {
        record[getMatchResult(score)] += 1;
        record.scoreFor += score.scoreFor;
        record.scoreAgainst += score.scoreAgainst;
    }
    return record;
}
