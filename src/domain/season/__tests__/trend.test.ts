import type { MatchDocument } from '@/domain/schemas/match';
import { createTeam, getPlayerId } from '@test/support/factories';
import { buildBallBalanceSeason, buildWeeklyMatch, createSeasonMatches } from '@test/support/seasonBuilder';

import { buildTrend, DEFAULT_TREND_QUERY, type TrendQuery } from '../trend';

const team = createTeam();

/** Number 7 scores with 1 of 1 shots in 10 minutes, then with 1 of 4 in 40 minutes. */
const scoringSeason = [
    buildWeeklyMatch(team, 1).logAction('goal', 7).setClock('10:00').substitutePlayers([7], [8]).finishMatch().document,
    buildWeeklyMatch(team, 2).logAction('goal', 7).logActions(3, 'shot', 7).finishMatch().document,
];

function buildPlayerTrend(documents: MatchDocument[], query: Partial<TrendQuery> = {}) {
    const { points, average } = buildTrend(createSeasonMatches(documents), {
        ...DEFAULT_TREND_QUERY,
        playerId: getPlayerId(7),
        ...query,
    });
    return { values: points.map(({ value }) => value), average };
}

describe('buildTrend', () => {
    it('has no average without matches', () => {
        expect(buildPlayerTrend([])).toEqual({ values: [], average: null });
    });

    it('leaves a gap where the player did not play', () => {
        expect(buildPlayerTrend(buildBallBalanceSeason(team, [4, 'absent', 'bench', -1]))).toEqual({
            values: [4, null, null, -1],
            average: 1.5,
        });
    });

    it('leaves a gap for an undefined ratio', () => {
        expect(buildPlayerTrend(buildBallBalanceSeason(team, [1]), { metricId: 'conversion' })).toEqual({
            values: [null],
            average: null,
        });
    });

    it('computes rates from the minutes of the player', () => {
        expect(buildPlayerTrend(scoringSeason, { metricId: 'goals', basis: 'per40' }).values).toEqual([4, 1]);
    });

    it('weights the average rate by minutes', () => {
        expect(buildPlayerTrend(scoringSeason, { metricId: 'goals', basis: 'per40' }).average).toBe(1.6);
    });

    it('weights the average percentage by shots', () => {
        expect(buildPlayerTrend(scoringSeason, { metricId: 'conversion' }).average).toBe(0.4);
    });

    it('averages minutes per match on either basis', () => {
        expect(buildPlayerTrend(scoringSeason, { metricId: 'minutes', basis: 'per40' })).toEqual({ values: [10, 40], average: 25 });
    });
});
