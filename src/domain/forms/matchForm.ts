import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { z } from 'zod';

import { createTextFieldSchema } from './fieldSchemas';
import { createDefaultSelection, lineupSelectionSchema, restoreSelection } from '../match/lineupSelection';
import { dateTimeSchema, idSchema, LIMITS } from '../schemas/fields';
import { competitionSchema, type MatchDocument, venueSchema } from '../schemas/match';
import type { SquadDocument } from '../schemas/squad';
import { listActivePlayers } from '../squad/roster';
import { getCurrentSeason } from '../squad/squadDocument';

export const matchFormSchema = z.object({
    details: z.object({
        seasonId: idSchema,
        opponent: createTextFieldSchema(LIMITS.nameLength),
        kickoff: dateTimeSchema,
        venue: venueSchema,
        competition: competitionSchema,
    }),
    lineup: lineupSelectionSchema,
});

export type MatchFormValues = z.infer<typeof matchFormSchema>;

/** Kickoff defaults to nowMs, rounded to five minutes, and the competition to that of the latest match. */
export function getNewMatchFormValues(squadDocument: SquadDocument, nowMs: number): MatchFormValues {
    const { squad, players, matches } = squadDocument;
    return {
        details: {
            seasonId: getCurrentSeason(squadDocument).id,
            opponent: '',
            kickoff: roundToNearestMinutes(nowMs, { nearestTo: 5 }).toISOString(),
            venue: 'home',
            competition: matches.at(-1)?.competition ?? 'league',
        },
        lineup: createDefaultSelection(squad.mode, players),
    };
}

export function getMatchFormValues({ match, appearances }: MatchDocument, { players }: SquadDocument): MatchFormValues {
    const { seasonId, opponent, kickoff, venue, competition } = match;
    return {
        details: { seasonId, opponent, kickoff, venue, competition },
        lineup: restoreSelection(appearances, listActivePlayers(players)),
    };
}
