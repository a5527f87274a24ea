import type { Season, SquadDocument } from '@/domain/schemas/squad';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSelectedSeason } from '@/state/squads/squadSelectors';
import { seasonSelected } from '@/state/squads/squadsSlice';

/** Returns the season that the squad's screens show, and a function that selects another. */
export function useSelectedSeason(squadDocument: SquadDocument): [Season, (seasonId: string) => void] {
    const dispatch = useAppDispatch();
    const season = useAppSelector((state) => selectSelectedSeason(state, squadDocument));
    return [season, (seasonId) => dispatch(seasonSelected({ squadId: squadDocument.squad.id, seasonId }))];
}
