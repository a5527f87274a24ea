import { getLineupAt, type Lineup, type LineupSegment } from '../match/lineup';
import type { Participant } from '../match/participants';
import type { Score } from '../match/score';
import type { LineupInterval } from '../match/stints';
import { getOutfieldLineup } from '../match/substitutions';
import type { MatchEvent } from '../schemas/match';

export interface OutfieldLineupRecord extends Score {
    /** By shirt number. */
    players: Participant[];
    playingTimeMs: number;
}

interface OutfieldLineupSource {
    timeline: LineupSegment[];
    intervals: readonly LineupInterval[];
    /** The goals of both sides. */
    goals: readonly MatchEvent[];
    participants: readonly Participant[];
}

/** Returns the time and the score of each outfield lineup, longest first. Play while the team is short belongs to none. */
export function listOutfieldLineupRecords({
    timeline,
    intervals,
    goals,
    participants,
}: OutfieldLineupSource): OutfieldLineupRecord[] {
    const recordsByKey = new Map<string, OutfieldLineupRecord>();

    function findRecord(lineup: Lineup): OutfieldLineupRecord | undefined {
        const playerIds = getOutfieldLineup(lineup);
        return playerIds ? recordsByKey.get(playerIds.join()) : undefined;
    }

    for (const { lineup, startMs, endMs } of intervals) {
        const playerIds = getOutfieldLineup(lineup);
        if (playerIds) {
            const players = participants.filter(({ id }) => playerIds.includes(id));
            const playingTimeMs = (findRecord(lineup)?.playingTimeMs ?? 0) + endMs - startMs;
            recordsByKey.set(playerIds.join(), { players, playingTimeMs, scoreFor: 0, scoreAgainst: 0 });
        }
    }
    for (const goal of goals) {
        const record = findRecord(getLineupAt(timeline, goal));
        if (record) {
            record[goal.againstUs ? 'scoreAgainst' : 'scoreFor'] += 1;
        }
    }
    return [...recordsByKey.values()].sort((first, second) => second.playingTimeMs - first.playingTimeMs);
}
