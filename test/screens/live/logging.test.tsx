import { screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '@/domain/schemas/settings';
import { createAthlete, createCustomActionType } from '@test/support/factories';
import { advanceTime, pressButton, pressButtons, pressControl, pressElement, pressTestId } from '@test/support/interactions';
import { listFeedRows, logPlayerAction, pressPlayer, renderLiveMatch, tapCourt } from '@test/support/liveScreen';

describe('the entry flow', () => {
    it('logs the next action while a prompt is open', async () => {
        await renderLiveMatch();

        await logPlayerAction(7, 'Shot');
        await logPlayerAction(4, 'Recovery');
        await pressButton('No spot');

        expect(listFeedRows()).toEqual(['Recovery / 0:00 · 4 Davi', 'Shot: outcome? / 0:00 · 7 Bia']);
    });

    it('keeps the time of the action tap when the location comes later', async () => {
        await renderLiveMatch();

        await logPlayerAction(4, 'Loss');
        await advanceTime(4000);
        await tapCourt(0.5, 0.5);

        expect(listFeedRows()).toEqual(['Loss / 0:00 · 4 Davi']);
    });

    it('gives the action to the player tapped last', async () => {
        const { getStoredMatch } = await renderLiveMatch();

        await pressPlayer(7);
        await logPlayerAction(9, 'Foul');

        expect(getStoredMatch().events).toMatchObject([{ playerId: 'player-9' }]);
    });

    it('asks for a player when none is selected', async () => {
        const { getStoredMatch } = await renderLiveMatch();

        await pressButton('Loss');

        expect(screen.getByRole('alert')).toHaveTextContent('Tap a player first');
        expect(getStoredMatch().events).toEqual([]);
    });

    it('asks for the assister when a shot ends in a goal', async () => {
        await renderLiveMatch();

        await logPlayerAction(7, 'Shot');
        await pressButton('No spot');
        await pressControl('radio', 'Goal');

        expect(screen.getAllByRole('button', { name: /^Assist:/ }).map((button) => button.props.testID)).toEqual([
            'assister-1',
            'assister-4',
            'assister-10',
            'assister-9',
        ]);
    });

    it('takes an attack type for a conceded goal', async () => {
        await renderLiveMatch();

        await pressButtons('Them goal', 'Counter-attack');

        expect(listFeedRows()).toEqual(['Them goal / 0:00 · Counter-attack']);
    });

    it('says to log the goal before an assist', async () => {
        await renderLiveMatch();

        await pressPlayer(10);
        await pressButtons('More', 'Assist');

        expect(screen.getByRole('alert')).toHaveTextContent('Log a teammate’s goal first, then the assist');
    });

    it("logs an opponent's own goal from More", async () => {
        await renderLiveMatch();

        await pressButtons('More', 'Their own goal');

        expect(screen.getByTestId('score')).toHaveTextContent('1–0');
    });

    it('logs a custom action from More', async () => {
        await renderLiveMatch({ settings: { ...DEFAULT_SETTINGS, customActionTypes: [createCustomActionType('Key pass')] } });

        await pressPlayer(10);
        await pressButtons('More', 'Key pass', 'No spot');

        expect(listFeedRows()).toEqual(['Key pass / 0:00 · 10 Léo']);
    });

    it('says what Undo removed', async () => {
        await renderLiveMatch();

        await logPlayerAction(4, 'Recovery');
        await pressButton('Undo');

        expect(screen.getByRole('alert')).toHaveTextContent('Removed: Recovery · 4 Davi');
    });

    it('stores a location rotated after Switch sides', async () => {
        const { getStoredMatch } = await renderLiveMatch();

        await pressButton('Switch sides');
        await logPlayerAction(4, 'Loss');
        await tapCourt(0.9, 0.2);

        expect(getStoredMatch().events).toMatchObject([{ x: 0.1, y: 0.8 }]);
    });

    it('shows the logged location briefly', async () => {
        await renderLiveMatch();
        await logPlayerAction(4, 'Loss');

        await tapCourt(0.5, 0.5);
        expect(screen.getByTestId('court-marker')).toBeOnTheScreen();

        await advanceTime(2000);
        expect(screen.queryByTestId('court-marker')).toBeNull();
    });

    it('names the next tap in the first match', async () => {
        await renderLiveMatch();

        await pressButton('Start the clock');
        await pressPlayer(7);

        expect(screen.getByRole('alert')).toHaveTextContent('Tap what Bia did');
    });

    it.each([
        ['a portrait phone', { width: 360, height: 640 }],
        ['a tablet', { width: 1180, height: 820 }],
    ])('stores the tapped location on %s', async (_device, windowSize) => {
        const { getStoredMatch } = await renderLiveMatch({ windowSize });

        await logPlayerAction(4, 'Loss');
        await tapCourt(0.25, 0.75);

        expect(getStoredMatch().events).toMatchObject([{ x: 0.25, y: 0.75 }]);
    });
});

describe('single mode', () => {
    it("shows the athlete's running numbers", async () => {
        await renderLiveMatch({ squad: createAthlete() });

        await pressButtons('Goal', 'Assist', 'Recovery');

        expect(screen.getByTestId('player-7')).toHaveTextContent(/1 goal · 1 assist1 shot1 recovery · 0 losses/);
    });

    it('gives a goalkeeper Save in place of Assist', async () => {
        await renderLiveMatch({ squad: createAthlete('goalkeeper') });

        expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Assist' })).toBeNull();
    });
});

describe('a double tap', () => {
    it.each(['Loss', 'Save'])('on %s with a selected player logs once', async (buttonName) => {
        const { getStoredMatch } = await renderLiveMatch();

        await pressPlayer(4);
        await pressButtons(buttonName, buttonName);

        expect(getStoredMatch().events).toHaveLength(1);
    });

    it.each(['recovery', 'goal_conceded', 'team_goal'])('on %s within 400 ms logs once', async (buttonId) => {
        const { getStoredMatch } = await renderLiveMatch({ squad: createAthlete() });

        await pressTestId(`action-${buttonId}`);
        await advanceTime(399);
        await pressTestId(`action-${buttonId}`);

        expect(getStoredMatch().events).toHaveLength(1);
    });

    it('400 ms apart logs twice', async () => {
        const { getStoredMatch } = await renderLiveMatch();

        await pressButton('Save');
        await advanceTime(400);
        await pressButton('Save');

        expect(getStoredMatch().events).toHaveLength(2);
    });

    it('does not reach a control that the first tap uncovered', async () => {
        const { getStoredMatch } = await renderLiveMatch();
        const position = { pageX: 700, pageY: 80 };
        await pressButtons('Save', 'Live stats');

        await pressElement(screen.getByRole('button', { name: 'Back to match' }), position);
        await advanceTime(150);
        await pressElement(screen.getByRole('button', { name: 'Undo' }), position);

        expect(getStoredMatch().events).toHaveLength(1);
    });

    it('on the court keeps the first location', async () => {
        const { getStoredMatch } = await renderLiveMatch();
        await logPlayerAction(4, 'Loss');

        await tapCourt(0.5, 0.5);
        await tapCourt(0.52, 0.5);

        expect(getStoredMatch().events).toMatchObject([{ x: 0.5 }]);
    });
});
