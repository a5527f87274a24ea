import type { OperationContext } from '../operationContext';
import { commitEntries } from './commit';
import { createEntryHeader, insertEntry, type MatchTime } from './entries';
import {
    getCurrentLineup,
    getLastLineup,
    getOutfieldPlayerIds,
    isAthleteOnCourt,
    type Lineup,
    type LineupSegment,
    OUTFIELD_PLAYER_COUNT,
} from './lineup';
import { getCurrentTime } from './matchTime';
import type { LineupChange, MatchDocument } from '../schemas/match';

export type Substitution = Pick<LineupChange, 'incomingPlayerIds' | 'outgoingPlayerIds' | 'goalkeeperId'>;
export type SubstitutionSelection = Pick<LineupChange, 'incomingPlayerIds' | 'outgoingPlayerIds'>;

/** Sorted ids of four outfield players. */
type OutfieldLineup = string[];

/** Adds the change without committing, so the caller can add an event under the same sequence number. */
export function insertLineupChange(
    document: MatchDocument,
    substitution: Substitution,
    time: MatchTime,
    context: OperationContext
): MatchDocument {
    const change = { ...createEntryHeader(document, time, context), ...substitution };
    return { ...document, lineupChanges: insertEntry(document.lineupChanges, change) };
}

export function substitutePlayers(
    document: MatchDocument,
    substitution: Substitution,
    context: OperationContext,
    time: MatchTime = getCurrentTime(document.match)
): MatchDocument {
    return commitEntries(insertLineupChange(document, substitution, time, context));
}

/** Single mode: the change that brings the athlete on (isIncoming) or takes them off. */
export function createAthleteSubstitution({ appearances: [athlete] }: MatchDocument, isIncoming: boolean): Substitution {
    return {
        incomingPlayerIds: isIncoming ? [athlete.playerId] : [],
        outgoingPlayerIds: isIncoming ? [] : [athlete.playerId],
        goalkeeperId: isIncoming && athlete.isGoalkeeper ? athlete.playerId : null,
    };
}

export function toggleAthleteOnCourt(document: MatchDocument, context: OperationContext): MatchDocument {
    const isOnBench = !isAthleteOnCourt(getCurrentLineup(document));
    return substitutePlayers(document, createAthleteSubstitution(document, isOnBench), context);
}

export function createGoalkeeperChange(goalkeeperId: string): Substitution {
    return { incomingPlayerIds: [], outgoingPlayerIds: [], goalkeeperId };
}

/** Returns the outfield players of a full lineup, or null while the team is short or has no goalkeeper. */
export function getOutfieldLineup(lineup: Lineup): OutfieldLineup | null {
    const playerIds = getOutfieldPlayerIds(lineup);
    return lineup.goalkeeperId !== null && playerIds.length === OUTFIELD_PLAYER_COUNT ? playerIds.sort() : null;
}

/** Returns the change that makes outfieldLineup the four outfield players. Those already on court stay on. */
export function createOutfieldSubstitution(lineup: Lineup, outfieldLineup: OutfieldLineup): Substitution {
    return {
        incomingPlayerIds: outfieldLineup.filter((playerId) => !lineup.slots.includes(playerId)),
        outgoingPlayerIds: getOutfieldPlayerIds(lineup).filter((playerId) => !outfieldLineup.includes(playerId)),
        goalkeeperId: null,
    };
}

/** Returns earlier outfield lineups that can come on now, most recent first. */
export function listRecentOutfieldLineups(timeline: LineupSegment[]): OutfieldLineup[] {
    const lineup = getLastLineup(timeline);
    const currentOutfieldLineup = getOutfieldLineup(lineup);
    if (!currentOutfieldLineup) {
        return [];
    }
    const unavailablePlayerIds = [lineup.goalkeeperId, ...lineup.sentOffPlayerIds];
    const outfieldLineupsByKey = new Map<string, OutfieldLineup>();
    for (const segment of timeline.slice().reverse()) {
        const outfieldLineup = getOutfieldLineup(segment.lineup);
        if (outfieldLineup?.every((playerId) => !unavailablePlayerIds.includes(playerId))) {
            outfieldLineupsByKey.set(outfieldLineup.join(), outfieldLineup);
        }
    }
    outfieldLineupsByKey.delete(currentOutfieldLineup.join());
    return [...outfieldLineupsByKey.values()];
}

/** Returns the change that brings playerId into an empty slot. The player goes in goal when nobody is there. */
export function createEmptySlotSubstitution(lineup: Lineup, playerId: string): Substitution {
    return { incomingPlayerIds: [playerId], outgoingPlayerIds: [], goalkeeperId: lineup.goalkeeperId === null ? playerId : null };
}

/**
 * Returns the substitution that selection completes, or null while more players must be picked.
 * When the goal is vacated, an incoming player listed in rosterGoalkeeperIds takes it, whatever the picking order.
 */
export function resolveSubstitution(
    lineup: Lineup,
    { incomingPlayerIds, outgoingPlayerIds }: SubstitutionSelection,
    rosterGoalkeeperIds: readonly string[]
): Substitution | null {
    if (outgoingPlayerIds.length === 0) {
        const isOutfieldChange = incomingPlayerIds.length === OUTFIELD_PLAYER_COUNT && getOutfieldLineup(lineup) !== null;
        return isOutfieldChange ? createOutfieldSubstitution(lineup, incomingPlayerIds) : null;
    }
    if (incomingPlayerIds.length !== outgoingPlayerIds.length) {
        return null;
    }
    const isGoalVacant = lineup.goalkeeperId === null || outgoingPlayerIds.includes(lineup.goalkeeperId);
    const incomingGoalkeeperId = incomingPlayerIds.find((playerId) => rosterGoalkeeperIds.includes(playerId)) ?? null;
    return { incomingPlayerIds, outgoingPlayerIds, goalkeeperId: isGoalVacant ? incomingGoalkeeperId : null };
}
