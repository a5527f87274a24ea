import type { MatchFormValues } from '@/domain/forms/matchForm';
import { listAppearanceDetails } from '@/domain/match/lineupSelection';
import { createDraftMatch, type MatchDetails, updateDraftMatch } from '@/domain/match/setup';
import type { MatchDocument } from '@/domain/schemas/match';
import type { SquadDocument } from '@/domain/schemas/squad';
import { listActivePlayers } from '@/domain/squad/roster';

import { saveMatchDocument, updateMatch } from './matchThunks';
import { seasonSelected } from '../squads/squadsSlice';
import type { AppThunk } from '../store';

/** Creates a draft, or updates previousDraft, and selects its season so that the match list shows it. Returns the match id. */
export function saveDraft(
    { squad, players }: SquadDocument,
    { details, lineup }: MatchFormValues,
    previousDraft?: MatchDocument
): AppThunk<string> {
    return (dispatch, _getState, { createContext }) => {
        const appearances = listAppearanceDetails(lineup, squad.mode, listActivePlayers(players));
        const draft = previousDraft
            ? updateDraftMatch(previousDraft, squad, details, appearances, createContext())
            : createDraftMatch(squad, details, appearances, createContext());
        dispatch(saveMatchDocument(draft));
        dispatch(seasonSelected({ squadId: squad.id, seasonId: details.seasonId }));
        return draft.match.id;
    };
}

export function updateMatchDetails(matchId: string, details: Partial<MatchDetails>): AppThunk {
    return updateMatch(matchId, (document) => ({ ...document, match: { ...document.match, ...details } }));
}
