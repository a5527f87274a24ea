import { descending, mean, sum } from 'd3-array';

import { listAttendedMatches, listPlayedTotals, type SeasonMatch } from './seasonMatches';
import { comparePlayers } from '../match/participants';
import type { Player } from '../schemas/squad';
import { computeRatio } from '../stats/metrics';

/** Playing time under this fraction of an even split is low. */
const LOW_PLAYING_TIME_FRACTION = 0.5;

export interface PlayingTime {
    player: Player;
    playedMatchCount: number;
    attendedMatchCount: number;
    playingTimeMs: number;
    /** playingTimeMs over the length of the matches that the player attended. Null when there are none. */
    share: number | null;
    isLow: boolean;
}

function computePlayingTime(matches: readonly SeasonMatch[], player: Player): PlayingTime {
    const attendedStats = listAttendedMatches(matches, player.id).map(({ stats }) => stats);
    const availableMs = sum(attendedStats, (stats) => stats.team.playingTimeMs);
    const evenSplitMs = sum(attendedStats, (stats) => mean(Object.values(stats.players), (totals) => totals.playingTimeMs));
    const playedTotals = listPlayedTotals(matches, player.id);
    const playingTimeMs = sum(playedTotals, (totals) => totals.playingTimeMs);
    return {
        player,
        playedMatchCount: playedTotals.length,
        attendedMatchCount: attendedStats.length,
        playingTimeMs,
        share: computeRatio(playingTimeMs, availableMs),
        isLow: playingTimeMs < evenSplitMs * LOW_PLAYING_TIME_FRACTION,
    };
}

/** Lists every active player, and each archived one who attended a match, by descending share. */
export function listPlayingTimes(matches: readonly SeasonMatch[], players: readonly Player[]): PlayingTime[] {
    return players
        .map((player) => computePlayingTime(matches, player))
        .filter(({ player, share }) => !player.archived || share !== null)
        .sort((first, second) => descending(first.share ?? -1, second.share ?? -1) || comparePlayers(first.player, second.player));
}
