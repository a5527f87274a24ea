import type { SquadDocument } from '@/domain/schemas/squad';
import { addSeason } from '@/domain/season/seasons';
import { listFinishedMatches } from '@/domain/squad/squadDocument';

import { loadMatchDocuments } from '../matches/matchThunks';
import { currentSeasonSelected } from '../squads/squadsSlice';
import { updateSquad } from '../squads/squadThunks';
import type { AppThunk } from '../store';

/** Loads the finished matches of seasonId and no others. */
export function loadSeason(squadDocument: SquadDocument, seasonId: string): AppThunk<Promise<void>> {
    return loadMatchDocuments(listFinishedMatches(squadDocument, seasonId));
}

/** Adds a current season and selects it in the season picker. */
export function startSeason(squadId: string, label: string): AppThunk {
    return (dispatch) => {
        dispatch(updateSquad(squadId, (document, context) => addSeason(document, label, context)));
        dispatch(currentSeasonSelected({ squadId }));
    };
}
