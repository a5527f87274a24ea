import { getMetric } from '@/domain/stats/metrics';
import { createTeam, getPlayerId } from '@test/support/factories';
import { buildBallBalanceSeason, createSeasonMatches } from '@test/support/seasonBuilder';

import { findBetterIndex, getDefaultComparison, replaceComparedMatch } from '../comparison';

function listDefaultOpponents(ballBalances: (number | 'absent')[]) {
    const matches = createSeasonMatches(buildBallBalanceSeason(createTeam(), ballBalances));
    return getDefaultComparison(matches, getPlayerId(7)).map(({ match }) => match.opponent);
}

describe('findBetterIndex', () => {
    it.each([
        ['goals', [1, 2], 1],
        ['losses', [1, 2], 0],
        ['ballBalance', [-1, -4], 0],
        ['goals', [2, 2], null],
        ['conversion', [null, 0.5], null],
        ['minutes', [10, 30], null],
    ])('for %s of %j returns %s', (metricId, values, expected) => {
        expect(findBetterIndex(getMetric(metricId), values)).toBe(expected);
    });
});

describe('getDefaultComparison', () => {
    it('takes the last two matches that the player played', () => {
        expect(listDefaultOpponents([1, 1, 'absent', 1])).toEqual(['Rival 2', 'Rival 4']);
    });

    it('takes the last two of the season when the player played one', () => {
        expect(listDefaultOpponents([1, 'absent', 'absent'])).toEqual(['Rival 2', 'Rival 3']);
    });
});

describe('replaceComparedMatch', () => {
    it('replaces the match at index', () => {
        expect(replaceComparedMatch(['a', 'b'], 1, 'c')).toEqual(['a', 'c']);
    });

    it('swaps the sides instead of comparing a match with itself', () => {
        expect(replaceComparedMatch(['a', 'b'], 0, 'b')).toEqual(['b', 'a']);
    });
});
