import { range } from 'd3-array';

import type { OperationContext } from '../operationContext';
import { SCHEMA_VERSION } from '../schemas/fields';
import type { Appearance, Match, MatchDocument, MatchPeriod } from '../schemas/match';
import type { Player, Squad } from '../schemas/squad';
import { MINUTE_MS } from '../time';

export type MatchDetails = Pick<Match, 'seasonId' | 'opponent' | 'kickoff' | 'venue' | 'competition'>;
export type AppearanceDetails = Pick<Appearance, 'playerId' | 'number' | 'starter' | 'isGoalkeeper'>;

function createPeriods({ periodCount, periodMinutes }: Squad): MatchPeriod[] {
    return range(1, periodCount + 1).map((period) => ({
        plannedMs: periodMinutes * MINUTE_MS,
        endMs: null,
        attackDirection: period <= Math.ceil(periodCount / 2) ? 'right' : 'left',
        hasStarted: false,
    }));
}

function createAppearances(matchId: string, appearances: AppearanceDetails[], context: OperationContext): Appearance[] {
    return appearances.map((details) => ({ id: context.createId(), matchId, ...details }));
}

export function createDraftMatch(
    squad: Squad,
    details: MatchDetails,
    appearances: AppearanceDetails[],
    context: OperationContext
): MatchDocument {
    const match: Match = {
        id: context.createId(),
        squadId: squad.id,
        mode: squad.mode,
        ...details,
        status: 'draft',
        currentPeriod: 1,
        clockMs: 0,
        clockStartedAtMs: null,
        scoreFor: 0,
        scoreAgainst: 0,
        periods: createPeriods(squad),
    };
    return {
        schemaVersion: SCHEMA_VERSION,
        match,
        appearances: createAppearances(match.id, appearances, context),
        lineupChanges: [],
        events: [],
        nextSequenceNumber: 1,
    };
}

/** Replaces the details and the lineup of a draft, and takes the squad's present match format. */
export function updateDraftMatch(
    draft: MatchDocument,
    squad: Squad,
    details: MatchDetails,
    appearances: AppearanceDetails[],
    context: OperationContext
): MatchDocument {
    const match = { ...draft.match, ...details, periods: createPeriods(squad) };
    return { ...draft, match, appearances: createAppearances(match.id, appearances, context) };
}

export function addBenchAppearance(document: MatchDocument, { id, number }: Player, context: OperationContext): MatchDocument {
    const details = { playerId: id, number, starter: false, isGoalkeeper: false };
    return { ...document, appearances: [...document.appearances, ...createAppearances(document.match.id, [details], context)] };
}

/** Opens a draft for live logging, paused at 0:00. */
export function startMatch(document: MatchDocument): MatchDocument {
    return document.match.status === 'draft' ? { ...document, match: { ...document.match, status: 'paused' } } : document;
}
