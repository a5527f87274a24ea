import { listBenchPlayerIds, type Lineup } from '@/domain/match/lineup';
import { selectLineup } from '@/state/live/liveSelectors';

import { useLiveMatch, useLiveSelector } from './LiveMatchContext';

/** benchIds are the players who can come on, by shirt number. */
export function useLineup(): { lineup: Lineup; benchIds: string[] } {
    const { participants } = useLiveMatch();
    const lineup = useLiveSelector(selectLineup);
    return { lineup, benchIds: listBenchPlayerIds(lineup, participants) };
}
