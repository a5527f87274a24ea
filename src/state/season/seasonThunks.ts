import type { SquadDocument } from '@/domain/schemas/squad';
import { addSeason } from '@/domain/season/seasons';
import { getCurrentSeason, listFinishedMatches } from '@/domain/squad/squadDocument';

import { selectMatchDocument } from '../matches/matchSelectors';
import { loadMatchDocuments } from '../matches/matchThunks';
import { updateMatchDetails } from '../matches/setupThunks';
import { selectSquadDocument } from '../squads/squadSelectors';
import { currentSeasonSelected } from '../squads/squadsSlice';
import { updateSquad } from '../squads/squadThunks';
import type { AppThunk } from '../store';

/** Loads the finished matches of seasonId and no others. */
export function loadSeason(squadDocument: SquadDocument, seasonId: string): AppThunk<Promise<void>> {
    return loadMatchDocuments(listFinishedMatches(squadDocument, seasonId));
}

function moveDraftsToCurrentSeason(squadId: string): AppThunk {
    return (dispatch, getState) => {
        const squadDocument = selectSquadDocument(getState(), squadId);
        squadDocument?.matches.forEach(({ id }) => {
            if (selectMatchDocument(getState(), id)?.match.status === 'draft') {
                dispatch(updateMatchDetails(id, { seasonId: getCurrentSeason(squadDocument).id }));
            }
        });
    };
}

/** Adds a current season, moves the squad's drafts to it and selects it in the season picker. */
export function startSeason(squadId: string, label: string): AppThunk {
    return (dispatch) => {
        dispatch(updateSquad(squadId, (document, context) => addSeason(document, label, context)));
        dispatch(moveDraftsToCurrentSeason(squadId));
        dispatch(currentSeasonSelected({ squadId }));
    };
}
