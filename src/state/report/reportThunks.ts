import type { FeedbackCards } from '@/domain/report/feedbackCard';
import type { MatchReport } from '@/domain/report/matchReport';

import { selectEarlierMatches, selectFeedbackCards } from './reportSelectors';
import { loadMatchDocuments } from '../matches/matchThunks';
import type { AppThunk } from '../store';

/** Reads the season's earlier matches, then resolves to the feedback cards of report. */
export function loadFeedbackCards(report: MatchReport): AppThunk<Promise<FeedbackCards>> {
    return async (dispatch, getState) => {
        await dispatch(loadMatchDocuments(selectEarlierMatches(getState(), report.match)));
        const cards = selectFeedbackCards(getState(), report);
        if (cards === null) {
            throw new Error(`The matches before match ${report.match.id} changed while they were loading`);
        }
        return cards;
    };
}
