import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Database } from '@/db/database';
import { DEFAULT_SETTINGS } from '@/domain/schemas/settings';
import { updatePlayer } from '@/domain/squad/roster';
import { routes } from '@/navigation/routes';
import { createAthlete, createCustomActionType, createTeam, getPlayerId, TEAM_ROSTER } from '@test/support/factories';
import { advanceTime, pressButton, pressTestId, selectChoice } from '@test/support/interactions';
import { renderApp, renderSquadTab } from '@test/support/renderApp';
import { addDefaultImprovementGoal, buildBallBalanceSeason, buildWeeklyMatch } from '@test/support/seasonBuilder';
import { createSeededStorage } from '@test/support/seededStorage';

const team = createTeam({}, TEAM_ROSTER.slice(0, 6));
const matches = buildBallBalanceSeason(team, [4, 'absent', -1]);
const url = routes.squad(team.squad.id, 'season');

/** Lays the chart out 300 points wide and taps it at x. */
async function tapChart(x: number) {
    fireEvent(screen.getByTestId('trend-chart'), 'layout', { nativeEvent: { layout: { width: 300 } } });
    await advanceTime(0);
    await act(async () => fireGestureHandler(getByGestureTestId('trend-tap'), [{ x }]));
}

describe('the season chart', () => {
    it('gives way to an explanation while no match is finished', async () => {
        await renderSquadTab('season', team, [buildWeeklyMatch(team, 1).document]);

        expect(screen.getByText('No finished matches yet')).toBeOnTheScreen();
    });

    it('opens on the last ball balance of the team and its season average', async () => {
        await renderSquadTab('season', team, matches);

        expect(screen.getByTestId('trend-value')).toHaveTextContent('−1');
        expect(screen.getByRole('adjustable')).toHaveAccessibleName('Line chart: Ball balance · 3 matches · Season average +1.0');
    });

    it('averages a chosen player and metric over the matches played', async () => {
        await renderSquadTab('season', team, matches);

        await selectChoice('Who', '7 Bia');
        await selectChoice('Metric', 'Recoveries');

        expect(screen.getByText('Season average 2.0')).toBeOnTheScreen();
    });

    it('reads no events when the metric, the player or the basis changes', async () => {
        const readEvents = jest.fn(() => matches[0].events);
        const document = Object.defineProperty({ ...matches[0] }, 'events', { get: readEvents });
        jest.spyOn(Database.prototype, 'readMatch').mockResolvedValueOnce({ document, failure: null });
        await renderSquadTab('season', addDefaultImprovementGoal(team), [matches[0]]);
        expect(readEvents).toHaveBeenCalled();
        readEvents.mockClear();

        await selectChoice('Who', '7 Bia');
        await selectChoice('Metric', 'Recoveries');
        await selectChoice('Show as', 'Per 40 min');

        expect(screen.getByTestId('trend-value')).toHaveTextContent('4.0');
        expect(readEvents).not.toHaveBeenCalled();
    });

    it('names the match of the point nearest to a tap, and opens it', async () => {
        const { getPathname } = await renderSquadTab('season', team, matches);

        await tapChart(70);
        await pressButton('Rival 1');

        expect(getPathname()).toBe(`/match/${matches[0].match.id}/report`);
    });

    it('opens the contribution of the chosen player', async () => {
        const { getPathname } = await renderSquadTab('season', team, matches);
        await selectChoice('Who', '7 Bia');

        await pressButton('Rival 3');

        expect(getPathname()).toBe(`/match/${matches[2].match.id}/player/player-7`);
    });

    it('explains a gap when Previous match reaches it', async () => {
        await renderSquadTab('season', team, matches);
        await selectChoice('Who', '7 Bia');

        await pressButton('Previous match');

        expect(screen.getByTestId('trend-value')).toHaveTextContent('—');
        expect(screen.getByText('vs Rival 2 · Did not play')).toBeOnTheScreen();
    });

    it.each([
        ['decrement', '0 · vs Rival 2 · 12 Sep'],
        ['increment', '−1 · vs Rival 3 · 19 Sep'],
    ])('answers a screen reader’s %s at the last point with "%s"', async (actionName, expected) => {
        await renderSquadTab('season', team, matches);

        fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });

        expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: expected });
    });

    it('draws the target of a goal', async () => {
        await renderSquadTab('season', addDefaultImprovementGoal(team), matches);

        expect(screen.getByText('Target ≥ 3')).toBeOnTheScreen();
    });

    it.each([
        ['Who', '7 Bia'],
        ['Metric', 'Goals'],
        ['Show as', 'Per 40 min'],
    ])('hides that target when %s is %s', async (label, choice) => {
        await renderSquadTab('season', addDefaultImprovementGoal(team), matches);

        await selectChoice(label, choice);

        expect(screen.queryByText('Target ≥ 3')).toBeNull();
    });

    it('charts a custom action type', async () => {
        const dribble = createCustomActionType('Dribble');
        const match = buildWeeklyMatch(team, 1).logActions(2, dribble.id, 7).finishMatch().document;
        await renderApp({ url, settings: { ...DEFAULT_SETTINGS, customActionTypes: [dribble] }, squads: [team], matches: [match] });

        await selectChoice('Metric', 'Dribble');

        expect(screen.getByTestId('trend-value')).toHaveTextContent('2');
    });

    it('keeps an archived player in history', async () => {
        await renderSquadTab('season', updatePlayer(team, getPlayerId(7), { archived: true }), matches);

        await selectChoice('Who', '7 Bia · Archived');

        expect(screen.getByText('Season average +1.5')).toBeOnTheScreen();
    });
});

describe('the Season tab in single mode', () => {
    const athlete = createAthlete();
    const match = buildWeeklyMatch(athlete, 1)
        .logActions(2, 'goal', 7)
        .setClock('14:00')
        .substitutePlayers([7], [])
        .finishMatch().document;

    it('computes 2 goals in 14 minutes as 5.7 per 40', async () => {
        await renderSquadTab('season', athlete, [match]);

        await selectChoice('Metric', 'Goals');
        await selectChoice('Show as', 'Per 40 min');

        expect(screen.getByTestId('trend-value')).toHaveTextContent('5.7');
    });

    it('has no team choice and no playing time table', async () => {
        await renderSquadTab('season', athlete, [match]);

        expect(screen.getByTestId('trend-card')).toBeOnTheScreen();
        expect(screen.queryByText(/Whole team|Playing time/)).toBeNull();
    });
});

describe('the playing time table', () => {
    it('marks a player who plays little', async () => {
        await renderSquadTab('season', team, matches);

        expect(screen.getByTestId('playing-time-5')).toHaveTextContent('5Enzo40 min · 1 of 3 matchesLow33%');
    });

    it('opens the page of a player', async () => {
        const { getPathname } = await renderSquadTab('season', team, matches);

        await pressTestId('playing-time-5');

        expect(getPathname()).toBe(`/squad/${team.squad.id}/player/player-5`);
    });
});

describe('an unreadable match', () => {
    async function renderWithUnreadableMatch() {
        const storage = await createSeededStorage({ squads: [team], matches });
        storage.unreadableKeyPattern = new RegExp(`${matches[0].match.id}$`);
        return renderApp({ url, storage });
    }

    it('is named above the chart of the others', async () => {
        await renderWithUnreadableMatch();

        expect(screen.getByText('The match against Rival 1 could not be opened')).toBeOnTheScreen();
        expect(screen.getByText('Season average −0.5')).toBeOnTheScreen();
    });

    it('joins the chart on Retry', async () => {
        const { storage } = await renderWithUnreadableMatch();
        storage.unreadableKeyPattern = null;

        await pressButton('Retry');

        expect(screen.getByText('Season average +1.0')).toBeOnTheScreen();
    });
});
