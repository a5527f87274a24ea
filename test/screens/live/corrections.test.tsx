import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { createTeam } from '@test/support/factories';
import { pressButton, pressButtons, pressControl, pressElement, pressTestId } from '@test/support/interactions';
import { listFeedRows, renderLiveMatch, tapCourt } from '@test/support/liveScreen';
import { buildMatch } from '@test/support/matchBuilder';

const squad = createTeam();

function renderMatchWithShot() {
    const { document } = buildMatch(squad)
        .setClock('5:00')
        .logAction('shot', 7, { outcome: 'on_target', x: 0.8, y: 0.3 })
        .setClock('8:00');
    return renderLiveMatch({ squad, document });
}

function pickChoice(groupName, choiceName) {
    return pressElement(within(screen.getByLabelText(groupName)).getByRole('radio', { name: choiceName }));
}

describe('the event editor', () => {
    it('opens on a long press', async () => {
        await renderMatchWithShot();

        fireEvent(screen.getByTestId('feed-entry'), 'longPress');

        expect(screen.getByRole('radio', { name: 'On target' })).toBeChecked();
    });

    it('changes the player, the outcome and the time', async () => {
        await renderMatchWithShot();

        await pressButton('Shot on target');
        await pickChoice('Player', '9 Theo');
        await pickChoice('Outcome', 'Blocked');
        await pressButtons('+10 s', 'Save');

        expect(listFeedRows()).toEqual(['Shot blocked / 5:10 · 9 Theo']);
    });

    it('turns a shot into a goal with an assister and an attack type', async () => {
        await renderMatchWithShot();

        await pressButton('Shot on target');
        await pickChoice('Outcome', 'Goal');
        await pickChoice('Assist', '4 Davi');
        await pickChoice('Kind of play', 'Set piece');
        await pressButton('Save');

        expect(listFeedRows()).toEqual(['Assist / 5:00 · 4 Davi', 'Goal / 5:00 · 7 Bia · Set piece']);
    });

    it('offers every action under More', async () => {
        await renderMatchWithShot();

        await pressButton('Shot on target');
        await pressElement(within(screen.getByLabelText('Action')).getByRole('button', { name: 'More…' }));
        await pressControl('radio', 'Foul won');
        await pressButton('Save');

        expect(listFeedRows()).toEqual(['Foul won / 5:00 · 7 Bia']);
    });

    it('moves the location', async () => {
        const { getStoredMatch } = await renderMatchWithShot();

        await pressButton('Shot on target');
        await tapCourt(0.6, 0.9, 'editor-court');
        await pressButton('Save');

        expect(getStoredMatch().events).toMatchObject([{ x: 0.6, y: 0.9 }]);
    });

    it('changes nothing on Cancel', async () => {
        const { getStoredMatch } = await renderMatchWithShot();

        await pressButtons('Shot on target', 'No spot', 'Cancel');

        expect(getStoredMatch().events).toMatchObject([{ x: 0.8 }]);
    });

    it('recalculates the score when a goal is deleted', async () => {
        await renderLiveMatch({ squad, document: buildMatch(squad).logAction('goal', 7).document });

        await pressTestId('feed-entry');
        await pressButtons('Delete', 'Delete');

        expect(screen.getByTestId('score')).toHaveTextContent('0–0');
    });

    it('adds a missed action to an earlier period', async () => {
        await renderLiveMatch({ squad, document: buildMatch(squad).endPeriod().startNextPeriod().setClock('3:00').document });

        await pressButtons('More options', 'Missed action');
        await pickChoice('Action', 'Recovery');
        await pickChoice('Player', '4 Davi');
        await pressTestId('edit-time');
        await pressControl('radio', '1st half');
        await pressButtons('+1 min', 'Done', 'Save');

        expect(listFeedRows()).toEqual(['Recovery / 1st · 4:00 · 4 Davi']);
    });
});

describe('the substitution editor', () => {
    const { document } = buildMatch(squad)
        .setClock('5:00')
        .substitutePlayers([4], [5])
        .setClock('5:30')
        .substitutePlayers([5], [8])
        .setClock('9:00');

    it('corrects the time', async () => {
        await renderLiveMatch({ squad, document });

        await pressButtons(/Enzo for 4 Davi/, '−1 min', 'Save');

        expect(listFeedRows()).toContain('Substitution / 4:00 · 5 Enzo for 4 Davi');
    });

    it('refuses a time that contradicts a later change, with the reason', async () => {
        await renderLiveMatch({ squad, document });

        await pressButtons(/Enzo for 4 Davi/, '+1 min', 'Save');

        expect(screen.getByRole('alert')).toHaveTextContent(/^Enzo must be on court for the change at 5:30/);
    });
});

it('flips the locations of a period from the menu', async () => {
    const { getStoredMatch } = await renderMatchWithShot();

    await pressButtons('More options', 'Flip 1st half');

    expect(getStoredMatch().events).toMatchObject([{ x: 0.2, y: 0.7 }]);
});

if (Platform.OS === 'android') {
    it('closes a panel with the back button before leaving the screen', async () => {
        const addListener = jest.spyOn(BackHandler, 'addEventListener');
        await renderLiveMatch();
        await pressButton('Live stats');
        const handleBackPress = addListener.mock.lastCall[1];

        act(() => expect(handleBackPress()).toBe(true));

        expect(screen.getByRole('button', { name: 'Recovery' })).toBeOnTheScreen();
    });
}
