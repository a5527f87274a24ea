import { createAthlete, createContext, getPlayerId, START_TIME_MS } from '@test/support/factories';
import { buildMatch } from '@test/support/matchBuilder';
import { getPlayerMetric, getScoreText, getTeamMetric, listActionTypeIds } from '@test/support/matchQueries';

import { undoNewestEntries } from '../corrections';
import { getCurrentLineup } from '../lineup';
import { logAction } from '../logging';

const RECOVERY = { actionTypeId: 'recovery', playerId: getPlayerId(7) };

describe('logAction', () => {
    it('saves the event at the clock time with no details', () => {
        const { document } = buildMatch().setClock('3:20').logAction('shot', 7);

        expect(document.events).toMatchObject([{ playerId: 'player-7', period: 1, clockMs: 200_000, x: null, outcome: 'none' }]);
    });

    it('starts a clock that was never started', () => {
        const { document } = logAction(buildMatch().document, RECOVERY, createContext());

        expect(document.match).toMatchObject({ status: 'live', clockStartedAtMs: START_TIME_MS });
    });

    it('leaves a paused clock paused', () => {
        const pausedMatch = buildMatch().logAction('loss', 4).document;

        expect(logAction(pausedMatch, RECOVERY, createContext()).document.match.status).toBe('paused');
    });

    it('counts a shot with no outcome as a shot that is not on target', () => {
        const { document } = buildMatch().logAction('shot', 7);

        expect([getTeamMetric(document, 'shots'), getTeamMetric(document, 'shotAccuracy')]).toEqual([1, 0]);
    });

    it('moves the score and no shooting KPI for a team goal', () => {
        const { document } = buildMatch().logAction('goal');

        expect(getScoreText(document)).toBe('1–0');
        expect(getTeamMetric(document, 'shots')).toBe(0);
    });

    it('marks a conceded goal as against us', () => {
        const { document } = buildMatch().logAction('goal_conceded');

        expect(getScoreText(document)).toBe('0–1');
        expect(document.events[0].againstUs).toBe(true);
    });

    it('counts a custom action on its own', () => {
        const { document } = buildMatch().logAction('custom_pass', 7);

        expect(getPlayerMetric(document, 7, 'custom_pass')).toBe(1);
        expect(getScoreText(document)).toBe('0–0');
    });

    it('refuses an action by a bench player', () => {
        expect(() => buildMatch().logAction('shot', 5)).toThrow('actionOffCourt');
    });

    it('refuses an action at the interval', () => {
        expect(() => buildMatch().endPeriod().logAction('shot', 7)).toThrow('timeNotPlayed');
    });
});

describe('the Assist action in team mode', () => {
    it('attaches to the latest goal, at the time of that goal', () => {
        const { document } = buildMatch().setClock('5:00').logAction('goal', 7).setClock('5:30').logAction('assist', 10);
        const [goal, assist] = document.events;

        expect(goal.assistPlayerId).toBe('player-10');
        expect(assist).toMatchObject({ playerId: 'player-10', linkedEventId: goal.id, clockMs: 300_000 });
    });

    it('does not copy the location of the goal', () => {
        const { document } = buildMatch().logAction('goal', 7, { x: 0.9, y: 0.5 }).logAction('assist', 10);

        expect(document.events[1]).toMatchObject({ x: null, y: null });
    });

    it.each([
        ['there is no goal', () => buildMatch()],
        ['the same player scored', () => buildMatch().logAction('goal', 10)],
        ['the goal has an assist', () => buildMatch().logAction('goal', 7).logAction('assist', 4)],
        ['the goal is an own goal', () => buildMatch().logAction('goal')],
    ])('is refused when %s', (_description, createBuilder) => {
        expect(() => createBuilder().logAction('assist', 10)).toThrow('assistWithoutGoal');
    });

    it('is refused for a player who came on after the goal', () => {
        expect(() => buildMatch().logAction('goal', 7).substitutePlayers([4], [5]).logAction('assist', 5)).toThrow(
            'assisterNotOnCourt'
        );
    });
});

describe('single mode', () => {
    it('logs the team goal with an assist', () => {
        const { document } = buildMatch(createAthlete()).logAction('assist', 7);

        expect(listActionTypeIds(document)).toEqual(['goal', 'assist']);
        expect(getPlayerMetric(document, 7, 'goals')).toBe(0);
    });

    it('removes an assist and its team goal with one undo', () => {
        const { document } = buildMatch(createAthlete()).logAction('assist', 7).applyOperation(undoNewestEntries);

        expect(document.events).toEqual([]);
    });

    it.each([
        ['0:10', '1–0'],
        ['0:11', '2–0'],
    ])('scores an assist and a team goal %s later as %s', (time, expectedScore) => {
        const { document } = buildMatch(createAthlete()).logAction('assist', 7).setClock(time).logAction('goal');

        expect(getScoreText(document)).toBe(expectedScore);
    });

    it.each([
        ['0:10', '1–0'],
        ['0:11', '2–0'],
    ])('scores a team goal and an assist %s later as %s', (time, expectedScore) => {
        const { document } = buildMatch(createAthlete()).logAction('goal').setClock(time).logAction('assist', 7);

        expect(getScoreText(document)).toBe(expectedScore);
    });

    it('counts a team goal for an athlete whose assist brings them on', () => {
        const { document } = buildMatch(createAthlete(), { starterNumbers: [] })
            .logAction('goal')
            .setClock('0:03')
            .logAction('assist', 7);

        expect(getPlayerMetric(document, 7, 'plusMinus')).toBe(1);
    });

    it('puts the athlete on court with their own action', () => {
        const { document } = buildMatch(createAthlete(), { starterNumbers: [] }).setClock('6:00').logAction('shot', 7).endPeriod();

        expect(getPlayerMetric(document, 7, 'minutes')).toBe(14);
    });

    it('returns the athlete to the bench when that action is undone', () => {
        const { document } = buildMatch(createAthlete(), { starterNumbers: [] })
            .logAction('shot', 7)
            .applyOperation(undoNewestEntries);

        expect(getCurrentLineup(document).slots).toEqual([null]);
    });

    it.each([
        ['yellow_card', 7],
        ['goal', null],
        ['goal_conceded', null],
    ])('leaves the athlete on the bench after %s', (actionTypeId, shirtNumber) => {
        const { document } = buildMatch(createAthlete(), { starterNumbers: [] }).logAction(actionTypeId, shirtNumber);

        expect(getCurrentLineup(document).slots).toEqual([null]);
    });

    it('never returns a sent-off athlete', () => {
        expect(() => buildMatch(createAthlete()).logAction('red_card', 7).logAction('shot', 7)).toThrow('playerSentOff');
    });
});
