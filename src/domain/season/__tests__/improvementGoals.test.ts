import { createAthlete, createTeam, getPlayerId } from '@test/support/factories';
import {
    addDefaultImprovementGoal,
    buildBallBalanceSeason,
    buildWeeklyMatch,
    createImprovementGoalDetails,
    createSeasonMatches,
} from '@test/support/seasonBuilder';

import { computeImprovementGoalProgress, type ImprovementGoalDetails, listImprovementGoals } from '../improvementGoals';

const team = createTeam();

function computeBalanceProgress(
    ballBalances: Parameters<typeof buildBallBalanceSeason>[1],
    details?: Partial<ImprovementGoalDetails>
) {
    return computeImprovementGoalProgress(
        createSeasonMatches(buildBallBalanceSeason(team, ballBalances)),
        createImprovementGoalDetails(details)
    );
}

function computeAccuracyProgress(shotCounts: [onTarget: number, offTarget: number][], target: number) {
    const documents = shotCounts.map(
        ([onTargetCount, offTargetCount], index) =>
            buildWeeklyMatch(team, index + 1)
                .logActions(onTargetCount, 'shot', 7, { outcome: 'on_target' })
                .logActions(offTargetCount, 'shot', 7, { outcome: 'off_target' })
                .finishMatch().document
    );
    return computeImprovementGoalProgress(
        createSeasonMatches(documents),
        createImprovementGoalDetails({ metric: 'shotAccuracy', target })
    );
}

describe('computeImprovementGoalProgress', () => {
    it('averages the last window matches', () => {
        expect(computeBalanceProgress([9, 1, 2, 3]).mean).toBe(2);
    });

    it('has not enough matches below window', () => {
        expect(computeBalanceProgress([9, 9])).toEqual({ status: 'notEnoughMatches', matchCount: 2, mean: null, fraction: 0 });
    });

    it.each(['absent', 'bench'] as const)('skips a match that the player did not play: 4, %s, 2, 3 averages 3', (role) => {
        expect(computeBalanceProgress([4, role, 2, 3], { playerId: getPlayerId(7) }).mean).toBe(3);
    });

    it('does not count a skipped match towards window', () => {
        expect(computeBalanceProgress([4, 'absent', 2], { playerId: getPlayerId(7) }).status).toBe('notEnoughMatches');
    });

    it('leaves an undefined ratio out of the mean', () => {
        expect(
            computeAccuracyProgress(
                [
                    [1, 1],
                    [0, 0],
                    [1, 0],
                ],
                0.9
            ).mean
        ).toBe(0.75);
    });

    it('has no mean when every ratio is undefined', () => {
        expect(computeAccuracyProgress(Array(3).fill([0, 0]), 0.5)).toMatchObject({
            status: 'inProgress',
            mean: null,
            fraction: 0,
        });
    });

    it('compares unrounded values: two shots of three miss a target of 67%', () => {
        expect(computeAccuracyProgress(Array(3).fill([2, 1]), 0.67).status).toBe('inProgress');
    });

    it('reaches 70% with three matches of exactly 70%', () => {
        expect(computeAccuracyProgress(Array(3).fill([7, 3]), 0.7).status).toBe('reached');
    });

    it.each([3, 8])('fills the bar of ≥ 3 at a mean of %d', (ballBalance) => {
        expect(computeBalanceProgress([ballBalance], { window: 1 })).toMatchObject({ status: 'reached', fraction: 1 });
    });

    it('fills the bar of losses ≤ 0 with no losses', () => {
        expect(computeBalanceProgress([0, 0, 0], { metric: 'losses', comparator: 'lte', target: 0 }).fraction).toBe(1);
    });

    it('gives mean / target for an unmet ≥', () => {
        expect(computeBalanceProgress([1, 1, 1], { target: 4 }).fraction).toBe(0.25);
    });

    it('gives 0 for a negative mean under a positive target', () => {
        expect(computeBalanceProgress([-2, -2, -2]).fraction).toBe(0);
    });

    it('gives 80% for losses ≤ 4 at a mean of 5', () => {
        expect(computeBalanceProgress([-4, -5, -6], { metric: 'losses', comparator: 'lte', target: 4 }).fraction).toBe(0.8);
    });

    it.each([
        { comparator: 'gte', target: 0, mean: -3, expected: 0.25 },
        { comparator: 'gte', target: -2, mean: -3, expected: 0.5 },
        { comparator: 'lte', target: 0, mean: 4, expected: 0.2 },
    ] as const)('gives 1 / (1 + gap) for $comparator $target at a mean of $mean', ({ comparator, target, mean, expected }) => {
        expect(computeBalanceProgress([mean], { comparator, target, window: 1 }).fraction).toBe(expected);
    });
});

describe('listImprovementGoals', () => {
    it('gives a goal of a single-mode squad to the athlete', () => {
        expect(listImprovementGoals(addDefaultImprovementGoal(createAthlete()))[0].playerId).toBe('player-7');
    });
});
