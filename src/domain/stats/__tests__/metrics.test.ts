import { createAthlete, createCustomActionType, createTeam, getPlayerId } from '@test/support/factories';
import { buildMatch } from '@test/support/matchBuilder';
import { getPlayerMetric, getPlayerTotals, getTeamMetric } from '@test/support/matchQueries';

import { computeMatchStats } from '../matchStats';
import { computeRate, listMetrics } from '../metrics';

describe('shooting', () => {
    it.each([
        ['shots', 10],
        ['shotAccuracy', 0.5],
        ['conversion', 0.2],
    ])('gives %s %d for 2 goals, 3 shots on target and 5 off target', (metricId, expected) => {
        const match = buildMatch()
            .logActions(2, 'goal', 7)
            .logActions(3, 'shot', 7, { outcome: 'on_target' })
            .logActions(5, 'shot', 9, { outcome: 'off_target' });

        expect(getTeamMetric(match.document, metricId)).toBe(expected);
    });

    it.each(['blocked', 'none'] as const)('counts outcome %s as a shot that is not on target', (outcome) => {
        const match = buildMatch().logAction('goal', 7).logAction('shot', 7, { outcome });

        expect(getTeamMetric(match.document, 'shotAccuracy')).toBe(0.5);
    });

    it.each(['shotAccuracy', 'conversion'])('leaves %s undefined with no shots', (metricId) => {
        expect(getTeamMetric(buildMatch().document, metricId)).toBeNull();
    });

    it.each(['goals', 'shots', 'effectiveActions'])('leaves a team goal out of %s', (metricId) => {
        expect(getTeamMetric(buildMatch().logAction('goal').document, metricId)).toBe(0);
    });

    it('adds goals and assists for goal involvement', () => {
        const match = buildMatch()
            .logAction('goal', 7)
            .logAction('goal', 9, { assistPlayerId: getPlayerId(7) });

        expect(getPlayerMetric(match.document, 7, 'goalInvolvement')).toBe(2);
    });
});

describe('possession and fouls', () => {
    it.each([
        ['ballBalance', -2],
        ['foulsCommitted', 2],
        ['foulsWon', 4],
        ['effectiveActions', 5],
        ['negativeActions', 5],
    ])('gives %s %d for 1 recovery, 3 losses, 2 fouls committed and 4 won', (metricId, expected) => {
        const match = buildMatch()
            .logAction('recovery', 4)
            .logActions(3, 'loss', 7)
            .logActions(2, 'foul_committed', 4)
            .logActions(4, 'foul_won', 9);

        expect(getTeamMetric(match.document, metricId)).toBe(expected);
    });
});

describe('time', () => {
    it('sums five stints of 2:48 to 14 minutes', () => {
        const match = buildMatch();
        for (const startMinute of [0, 4, 8, 12, 16]) {
            match.setClock(`${startMinute}:00`).substitutePlayers([7], [11]);
            match.setClock(`${startMinute + 2}:48`).substitutePlayers([11], [7]);
        }

        expect(getPlayerMetric(match.document, 11, 'minutes')).toBe(14);
    });

    it('rates 5 team goals in 50 minutes at 4.0 per 40', () => {
        const { document } = buildMatch(createTeam({ periodMinutes: 25 }))
            .logActions(5, 'goal', 7)
            .finishMatch();

        expect(computeRate('goals', computeMatchStats(document, []).team)).toBe(4);
    });

    it('rates 2 goals in 14 minutes on court at 5.7 per 40', () => {
        const match = buildMatch(createAthlete())
            .logActions(2, 'goal', 7)
            .setClock('14:00')
            .substitutePlayers([7], [])
            .finishMatch();

        expect(computeRate('goals', getPlayerTotals(match.document, 7))).toBeCloseTo(5.7, 1);
    });

    it('leaves the rate of a player with no minutes undefined', () => {
        expect(computeRate('goals', getPlayerTotals(buildMatch().finishMatch().document, 11))).toBeNull();
    });
});

describe('goals while on court', () => {
    it('gives a conceded goal to whoever is in goal', () => {
        const match = buildMatch()
            .logAction('goal_conceded')
            .setClock('10:00')
            .substitutePlayers([1], [12])
            .logActions(2, 'goal_conceded');

        expect([1, 12, 7].map((shirtNumber) => getPlayerTotals(match.document, shirtNumber).goalsConceded)).toEqual([1, 2, 0]);
    });

    it('settles plus/minus at the time of a substitution by the order of logging', () => {
        const match = buildMatch().setClock('10:00').logAction('goal', 9).substitutePlayers([7], [11]).logAction('goal_conceded');

        expect([7, 11].map((shirtNumber) => getPlayerMetric(match.document, shirtNumber, 'plusMinus'))).toEqual([1, -1]);
    });
});

describe('registry', () => {
    it.each([
        ['attack', ['goals', 'assists', 'goalInvolvement', 'shots', 'shotsOnTarget', 'shotAccuracy', 'conversion', 'foulsWon']],
        ['transition', ['recoveries', 'losses', 'ballBalance']],
        ['defence', ['saves', 'goalsConceded', 'foulsCommitted']],
    ])('lists the metrics of the %s phase', (phase, expected) => {
        const metrics = listMetrics([]).filter((metric) => metric.phase === phase);

        expect(metrics.map(({ id }) => id)).toEqual(expected);
    });

    it('counts a custom action on its own', () => {
        expect(getTeamMetric(buildMatch().logActions(3, 'custom_Press', 7).document, 'custom_Press')).toBe(3);
    });

    it('counts only the custom actions marked effective as effective', () => {
        const actionTypes = [createCustomActionType('Pass', true), createCustomActionType('Press')];
        const match = buildMatch().logAction('custom_Pass', 7).logActions(2, 'custom_Press', 7);

        expect(getTeamMetric(match.document, 'effectiveActions', actionTypes)).toBe(1);
    });
});
