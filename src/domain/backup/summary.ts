import { max, sum } from 'd3-array';

import type { SquadDocument } from '../schemas/squad';

/** What an import compares between the backup and the device. */
export interface DataSummary {
    squadCount: number;
    playerCount: number;
    matchCount: number;
    /** The kickoff of the latest match that is not a draft. */
    lastKickoff: string | null;
}

export function summarizeSquads(squads: readonly SquadDocument[]): DataSummary {
    const matches = squads.flatMap((document) => document.matches);
    const startedMatches = matches.filter(({ status }) => status !== 'draft');
    return {
        squadCount: squads.length,
        playerCount: sum(squads, ({ players }) => players.length),
        matchCount: matches.length,
        lastKickoff: max(startedMatches, ({ kickoff }) => kickoff) ?? null,
    };
}
