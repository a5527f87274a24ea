import { createAthlete, createTeam } from '@test/support/factories';
import { buildMatch } from '@test/support/matchBuilder';

import { MINUTE_MS } from '../../time';
import { buildMatchReport } from '../matchReport';
import { sortPlayers } from '../reportMetrics';

function buildReport(match) {
    return buildMatchReport(match.document, createTeam().players, []);
}

function findPlayer(report, shirtNumber: number) {
    return report.players.find(({ participant }) => participant.number === shirtNumber);
}

function listMinuteRanges(spans) {
    return spans.map(({ startMs, endMs }) => `${startMs / MINUTE_MS}-${endMs / MINUTE_MS}`);
}

describe('five-minute bands', () => {
    it('put an event at 5:00 in the second band and one at the period end in the last', () => {
        const match = buildMatch().setClock('5:00').logAction('recovery', 7).setClock('20:00').logAction('recovery', 7).endPeriod();

        expect(buildReport(match).timeBands.map(({ totals }) => totals.effectiveCount)).toEqual([0, 1, 0, 1]);
    });

    it.each([
        ['0:00', ['0-0']],
        ['10:30', ['0-5', '5-10.5']],
        ['13:00', ['0-5', '5-10', '10-13']],
    ])('cover a period that ends at %s', (endTime, expected) => {
        expect(listMinuteRanges(buildReport(buildMatch().endPeriod(endTime)).timeBands)).toEqual(expected);
    });

    it('start again with each period', () => {
        const match = buildMatch().endPeriod('8:00').startNextPeriod().endPeriod('5:00');

        expect(listMinuteRanges(buildReport(match).timeBands)).toEqual(['0-5', '5-8', '8-13']);
    });
});

describe('goals and cards', () => {
    it('carry the minute from kickoff and the running score', () => {
        const match = buildMatch().setClock('2:10').logAction('goal', 7).endPeriod().startNextPeriod().logAction('goal_conceded');

        expect(buildReport(match).keyEvents).toMatchObject([
            { minute: 3, score: { scoreFor: 1, scoreAgainst: 0 } },
            { minute: 21, score: { scoreFor: 1, scoreAgainst: 1 } },
        ]);
    });

    it('are split by attack type, with untyped goals last', () => {
        const match = buildMatch()
            .logAction('goal', 9)
            .logActions(2, 'goal', 7, { attackType: 'set_piece' })
            .logAction('goal_conceded', null, { attackType: 'set_piece' });

        expect(buildReport(match).attackTypeScores).toEqual([
            { attackType: 'set_piece', scoreFor: 2, scoreAgainst: 1 },
            { attackType: null, scoreFor: 1, scoreAgainst: 0 },
        ]);
    });

    it('give the half-time score after the second of four periods', () => {
        const match = buildMatch(createTeam({ periodCount: 4 }))
            .endPeriod()
            .startNextPeriod()
            .logAction('goal', 7)
            .endPeriod()
            .startNextPeriod()
            .logAction('goal', 7);

        expect(buildReport(match).halfTimeScore).toEqual({ scoreFor: 1, scoreAgainst: 0 });
    });

    it('give no half-time score with one period', () => {
        expect(buildReport(buildMatch(createTeam({ periodCount: 1 })).finishMatch()).halfTimeScore).toBeNull();
    });
});

describe('outfield lineups', () => {
    it('add up the time and the goals of a lineup that returns', () => {
        const match = buildMatch()
            .logAction('goal', 7)
            .setClock('5:00')
            .substitutePlayers([7], [11])
            .logAction('goal_conceded')
            .setClock('12:00')
            .substitutePlayers([11], [7])
            .logAction('goal', 7)
            .endPeriod();

        expect(buildReport(match).outfieldLineups).toMatchObject([
            { playingTimeMs: 13 * MINUTE_MS, scoreFor: 2, scoreAgainst: 0 },
            { playingTimeMs: 7 * MINUTE_MS, scoreFor: 0, scoreAgainst: 1 },
        ]);
    });

    it('leave out play while the team is short', () => {
        const match = buildMatch().setClock('8:00').logAction('red_card', 7).logAction('goal_conceded').endPeriod();

        expect(buildReport(match).outfieldLineups).toMatchObject([{ playingTimeMs: 8 * MINUTE_MS, scoreAgainst: 0 }]);
    });
});

describe('players', () => {
    it('have stints measured from kickoff', () => {
        const match = buildMatch().setClock('12:00').substitutePlayers([7], [11]).finishMatch();

        expect(listMinuteRanges(findPlayer(buildReport(match), 11).stints)).toEqual(['12-20', '20-40']);
    });

    it('get no stint from a change made at the interval until the next period is played', () => {
        const match = buildMatch().endPeriod().substitutePlayers([7], [11]);

        expect(findPlayer(buildReport(match), 11).stints).toEqual([]);
    });

    it('do not become a goalkeeper through a short time in goal', () => {
        const match = buildMatch().setClock('15:00').substitutePlayers([7], [11]).substitutePlayers([1], [7]).endPeriod();

        expect(findPlayer(buildReport(match), 7).isGoalkeeper).toBe(false);
    });

    it('sort with undefined values last, also in ascending order', () => {
        const { players } = buildReport(buildMatch().logAction('goal', 7).logAction('shot', 9));

        const sortedPlayers = sortPlayers(players, { metricId: 'conversion', isAscending: true }, 'total');

        expect(sortedPlayers.slice(0, 3).map(({ participant }) => participant.number)).toEqual([9, 7, 1]);
    });
});

it('uses the athlete’s time on court for the totals in single mode', () => {
    const match = buildMatch(createAthlete()).setClock('14:00').substitutePlayers([7], []).finishMatch();

    expect(buildReport(match).totals.playingTimeMs).toBe(14 * MINUTE_MS);
});
