import { max } from 'd3-array';

import type { KeyEvent } from './keyEvents';
import type { PlayerReport } from './playerReport';
import type { Participant } from '../match/participants';
import { getMatchResult, type MatchResult } from '../match/score';
import type { Match } from '../schemas/match';
import { computeMetric } from '../stats/metrics';
import type { StatTotals } from '../stats/totals';

const MIN_LEADER_GOAL_INVOLVEMENT = 2;

/** The subject of one summary sentence. A count that is not given here is read from the report's totals. */
export type SummaryFact =
    | { kind: 'result'; result: MatchResult | 'comebackWin' | 'comebackDraw' }
    | { kind: 'athlete'; player: Participant }
    | { kind: 'shooting'; leader: { player: Participant; goalInvolvement: number } | null }
    | { kind: 'possession'; balance: 'positive' | 'even' | 'negative' }
    | { kind: 'noDetail' };

interface SummarySource {
    match: Match;
    totals: StatTotals;
    players: readonly PlayerReport[];
    athlete: PlayerReport | undefined;
    keyEvents: readonly KeyEvent[];
}

function getResultFact({ match, keyEvents }: SummarySource): SummaryFact {
    const result = getMatchResult(match);
    const hasTrailed = keyEvents.some(({ score }) => getMatchResult(score) === 'loss');
    if (result === 'loss' || !hasTrailed) {
        return { kind: 'result', result };
    }
    return { kind: 'result', result: result === 'win' ? 'comebackWin' : 'comebackDraw' };
}

/** Names a leader only when one player was involved in more goals than every other. */
function findShootingFact({ totals, players }: SummarySource): SummaryFact | null {
    if (computeMetric('shots', totals) === 0) {
        return null;
    }
    const goalInvolvement = max(players, (player) => computeMetric('goalInvolvement', player.totals)) ?? 0;
    const leaders = players.filter((player) => computeMetric('goalInvolvement', player.totals) === goalInvolvement);
    const hasLeader = leaders.length === 1 && goalInvolvement >= MIN_LEADER_GOAL_INVOLVEMENT;
    return { kind: 'shooting', leader: hasLeader ? { player: leaders[0].participant, goalInvolvement } : null };
}

function findPossessionFact({ totals }: SummarySource): SummaryFact | null {
    const ballBalance = computeMetric('ballBalance', totals) ?? 0;
    if (ballBalance !== 0) {
        return { kind: 'possession', balance: ballBalance > 0 ? 'positive' : 'negative' };
    }
    return computeMetric('recoveries', totals) === 0 ? null : { kind: 'possession', balance: 'even' };
}

/** Returns two or three facts. In single mode the athlete comes before the result. */
export function listSummaryFacts(source: SummarySource): SummaryFact[] {
    if (source.athlete) {
        const athleteFact: SummaryFact = { kind: 'athlete', player: source.athlete.participant };
        return [athleteFact, findPossessionFact(source), getResultFact(source)].filter((fact) => fact !== null);
    }
    const details = [findShootingFact(source), findPossessionFact(source)].filter((fact) => fact !== null);
    return details.length > 0 ? [getResultFact(source), ...details] : [getResultFact(source), { kind: 'noDetail' }];
}
