import { useEffect } from 'react';

import type { SquadDocument } from '@/domain/schemas/squad';
import type { SeasonMatch } from '@/domain/season/seasonMatches';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSeasonMatches } from '@/state/season/seasonSelectors';
import { loadSeason } from '@/state/season/seasonThunks';

import { useSelectedSeason } from './useSelectedSeason';

/** Loads the finished matches of the selected season. Returns null until every read has ended. */
export function useSeasonMatches(squadDocument: SquadDocument): SeasonMatch[] | null {
    const dispatch = useAppDispatch();
    const [{ id: seasonId }] = useSelectedSeason(squadDocument);
    useEffect(() => {
        void dispatch(loadSeason(squadDocument, seasonId));
    }, [dispatch, squadDocument, seasonId]);
    return useAppSelector((state) => selectSeasonMatches(state, squadDocument, seasonId));
}
