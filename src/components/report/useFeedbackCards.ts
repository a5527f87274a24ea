import { useEffect } from 'react';

import type { FeedbackCards } from '@/domain/report/feedbackCard';
import type { MatchReport } from '@/domain/report/matchReport';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { loadMatchDocuments } from '@/state/matches/matchThunks';
import { selectEarlierMatches, selectFeedbackCards } from '@/state/report/reportSelectors';

/** Loads the season's earlier matches, and returns null until they are read. */
export function useFeedbackCards(report: MatchReport): FeedbackCards | null {
    const dispatch = useAppDispatch();
    const earlierMatches = useAppSelector((state) => selectEarlierMatches(state, report.match));
    useEffect(() => {
        void dispatch(loadMatchDocuments(earlierMatches));
    }, [dispatch, earlierMatches]);
    return useAppSelector((state) => selectFeedbackCards(state, report));
}
