import { listButtonIds } from '@/domain/match/entryFlow';
import { selectLoadedMatchDocument } from '@/state/matches/matchSelectors';

import { useLiveMatch, useLiveSelector } from '../LiveMatchContext';

export function useButtonIds(): ReturnType<typeof listButtonIds> {
    const { mode } = useLiveMatch();
    const isOutfieldAthlete = useLiveSelector(
        (state, matchId) => mode === 'single' && !selectLoadedMatchDocument(state, matchId).appearances[0].isGoalkeeper
    );
    return listButtonIds(mode, isOutfieldAthlete);
}
