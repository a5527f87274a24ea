import { compareEntries, type EntryPosition, isLineupChange, type MatchEntry, mergeEntries } from './entries';
import { MatchRuleError } from './ruleError';
import type { LineupChange, MatchDocument } from '../schemas/match';

export const TEAM_SLOT_COUNT = 5;
export const OUTFIELD_PLAYER_COUNT = TEAM_SLOT_COUNT - 1;

export interface Lineup {
    /** Player ids in strip order; null is an empty slot. A replacement keeps the slot, so no other tile moves. */
    slots: (string | null)[];
    goalkeeperId: string | null;
    sentOffPlayerIds: string[];
}

/** A lineup and the position from which it applies, until the next segment starts. */
export interface LineupSegment {
    start: EntryPosition;
    lineup: Lineup;
}

const KICKOFF_POSITION: EntryPosition = { period: 1, clockMs: 0, sequenceNumber: 0 };

export function getCourtPlayerIds(lineup: Lineup): string[] {
    return lineup.slots.filter((playerId) => playerId !== null);
}

export function getOutfieldPlayerIds(lineup: Lineup): string[] {
    return getCourtPlayerIds(lineup).filter((playerId) => playerId !== lineup.goalkeeperId);
}

/** Single mode: the lineup has one slot, which only the athlete can fill. */
export function isAthleteOnCourt(lineup: Lineup): boolean {
    return !lineup.slots.includes(null);
}

/** Returns the ids of players that are neither on court nor sent off, in their order. */
export function listBenchPlayerIds(lineup: Lineup, players: readonly { id: string }[]): string[] {
    return players.map(({ id }) => id).filter((id) => !lineup.slots.includes(id) && !lineup.sentOffPlayerIds.includes(id));
}

function getStartingLineup({ match, appearances }: MatchDocument): Lineup {
    const starters = appearances.filter((appearance) => appearance.starter);
    const goalkeeper = starters.find((starter) => starter.isGoalkeeper);
    const orderedStarters = goalkeeper ? [goalkeeper, ...starters.filter((starter) => starter !== goalkeeper)] : starters;
    const slotCount = match.mode === 'team' ? TEAM_SLOT_COUNT : 1;
    return {
        slots: Array.from({ length: slotCount }, (_, index) => orderedStarters.at(index)?.playerId ?? null),
        goalkeeperId: goalkeeper?.playerId ?? null,
        sentOffPlayerIds: [],
    };
}

function getSlotsAfterChange(lineup: Lineup, change: LineupChange): Lineup['slots'] {
    const { clockMs, incomingPlayerIds, outgoingPlayerIds } = change;
    const slots = lineup.slots.slice();
    const freedSlotIndexes = outgoingPlayerIds.map((playerId) => {
        const slotIndex = slots.indexOf(playerId);
        if (slotIndex === -1) {
            throw new MatchRuleError('playerNotOnCourt', { playerId, clockMs });
        }
        slots[slotIndex] = null;
        return slotIndex;
    });
    incomingPlayerIds.forEach((playerId, index) => {
        if (lineup.sentOffPlayerIds.includes(playerId)) {
            throw new MatchRuleError('playerSentOff', { playerId, clockMs });
        }
        if (slots.includes(playerId)) {
            throw new MatchRuleError('playerAlreadyOnCourt', { playerId, clockMs });
        }
        const slotIndex = freedSlotIndexes.at(index) ?? slots.indexOf(null);
        if (slotIndex === -1) {
            throw new MatchRuleError('courtFull', { playerId, clockMs });
        }
        slots[slotIndex] = playerId;
    });
    return slots;
}

function getGoalkeeperAfterChange({ goalkeeperId }: Lineup, change: LineupChange): string | null {
    if (change.goalkeeperId !== null || goalkeeperId === null) {
        return change.goalkeeperId;
    }
    const outgoingIndex = change.outgoingPlayerIds.indexOf(goalkeeperId);
    return outgoingIndex === -1 ? goalkeeperId : (change.incomingPlayerIds.at(outgoingIndex) ?? null);
}

function applyLineupChange(lineup: Lineup, change: LineupChange): Lineup {
    const slots = getSlotsAfterChange(lineup, change);
    const goalkeeperId = getGoalkeeperAfterChange(lineup, change);
    if (goalkeeperId !== null && !slots.includes(goalkeeperId)) {
        throw new MatchRuleError('playerNotOnCourt', { playerId: goalkeeperId, clockMs: change.clockMs });
    }
    return { slots, goalkeeperId, sentOffPlayerIds: lineup.sentOffPlayerIds };
}

function applyRedCard(lineup: Lineup, playerId: string): Lineup {
    return {
        slots: lineup.slots.map((slot) => (slot === playerId ? null : slot)),
        goalkeeperId: lineup.goalkeeperId === playerId ? null : lineup.goalkeeperId,
        sentOffPlayerIds: [...lineup.sentOffPlayerIds, playerId],
    };
}

/** Replays lineup changes and red cards from kickoff. Throws MatchRuleError at the first change that cannot apply. */
export function buildLineupTimeline(document: MatchDocument): LineupSegment[] {
    const redCards = document.events.filter((event) => event.actionTypeId === 'red_card');
    let lineup = getStartingLineup(document);
    const timeline = [{ start: KICKOFF_POSITION, lineup }];
    for (const entry of mergeEntries<MatchEntry>(document.lineupChanges, redCards)) {
        if (isLineupChange(entry)) {
            lineup = applyLineupChange(lineup, entry);
        } else if (entry.playerId !== null) {
            lineup = applyRedCard(lineup, entry.playerId);
        }
        timeline.push({ start: entry, lineup });
    }
    return timeline;
}

export function getLineupAt(timeline: LineupSegment[], position: EntryPosition): Lineup {
    return (timeline.findLast((segment) => compareEntries(segment.start, position) <= 0) ?? timeline[0]).lineup;
}

export function getLastLineup(timeline: LineupSegment[]): Lineup {
    return timeline[timeline.length - 1].lineup;
}

export function getCurrentLineup(document: MatchDocument): Lineup {
    return getLastLineup(buildLineupTimeline(document));
}

/** Returns the position since which the slot has held its present player, or has been empty. */
export function getSlotStart(timeline: LineupSegment[], slotIndex: number): EntryPosition {
    const playerId = getLastLineup(timeline).slots[slotIndex];
    return timeline[timeline.findLastIndex(({ lineup }) => lineup.slots[slotIndex] !== playerId) + 1].start;
}
