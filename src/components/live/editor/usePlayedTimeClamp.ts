import type { MatchTime } from '@/domain/match/entries';
import { clampToPlayedTime } from '@/domain/match/matchTime';
import { useAppDispatch } from '@/hooks/useStore';
import { readCurrentDocument } from '@/state/matches/matchThunks';

import { useLiveMatch } from '../LiveMatchContext';

/** Returns a function that limits a time to what has been played at the moment of the call. */
export function usePlayedTimeClamp(): (time: MatchTime) => MatchTime {
    const dispatch = useAppDispatch();
    const { matchId } = useLiveMatch();
    return (time) => clampToPlayedTime(dispatch(readCurrentDocument(matchId)).match, time);
}
