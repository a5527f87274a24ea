import { screen } from '@testing-library/react-native';

import { createTeam } from '@test/support/factories';
import { advanceTime, confirmDialog, pressButton, pressButtons, pressControl } from '@test/support/interactions';
import { listFeedRows, listStripNumbers, pickSubstitutionPlayers, pressPlayer, renderLiveMatch } from '@test/support/liveScreen';
import { buildMatch } from '@test/support/matchBuilder';

const squad = createTeam();

describe('substitutions', () => {
    it('take the time at which the panel opened', async () => {
        await renderLiveMatch();
        await pressButton('Start the clock');
        await advanceTime(30_000);

        await pressButton('Substitution');
        await advanceTime(8000);
        await pickSubstitutionPlayers(4, 7, 5, 8);

        expect(listFeedRows()).toEqual(['Substitution / 0:30 · 5 Enzo, 8 Malu for 4 Davi, 7 Bia']);
    });

    it('made at the interval start the next period', async () => {
        await renderLiveMatch();
        await pressButton('End period');
        await confirmDialog();

        await pickSubstitutionPlayers(9, 6);
        await pressButton('Continue');

        expect(listStripNumbers()).toEqual([1, 4, 7, 10, 6]);
    });

    it('give later saves to the player put in goal', async () => {
        const { getStoredMatch } = await renderLiveMatch();

        await pressButtons('Substitution', 'Goalkeeper', '9 Theo', 'Save');

        expect(getStoredMatch().events).toMatchObject([{ actionTypeId: 'save', playerId: 'player-9' }]);
    });
});

describe('cards', () => {
    it('ask who, and list the bench', async () => {
        await renderLiveMatch();

        await pressButtons('More', 'Yellow card', '5 Enzo');

        expect(listFeedRows()).toEqual(['Yellow card / 0:00 · 5 Enzo']);
    });

    it('leave an empty slot that counts down from 2:00 after a red', async () => {
        await renderLiveMatch();

        await pressPlayer(7);
        await pressButtons('More', 'Red card');
        await advanceTime(15_000);

        expect(screen.getByRole('button', { name: /One player short/ })).toHaveTextContent(/1:45/);
    });

    it('let any bench player but the sent-off one fill the slot', async () => {
        await renderLiveMatch({ squad, document: buildMatch(squad).logAction('red_card', 7).document });

        await pressButton(/One player short/);
        expect(screen.queryByRole('button', { name: '7 Bia' })).toBeNull();

        await pressButton('8 Malu');
        expect(listStripNumbers()).toEqual([1, 4, 8, 10, 9]);
    });
});

describe('running numbers', () => {
    it('show the present stint and the contribution on a tile', async () => {
        const { document } = buildMatch(squad)
            .setClock('4:00')
            .substitutePlayers([4], [5])
            .logActions(2, 'recovery', 5)
            .logAction('loss', 5)
            .setClock('5:30');

        await renderLiveMatch({ squad, document });

        expect(screen.getByTestId('player-5')).toHaveTextContent(/^5Enzo1:30.2.1$/u);
    });

    it('warn at the fifth foul of a period', async () => {
        await renderLiveMatch({ squad, document: buildMatch(squad).logActions(5, 'foul_committed', 4).document });

        expect(screen.getByLabelText('Our fouls this period: 5')).toHaveTextContent(/5 fouls/);
    });

    it('count fouls from zero in each period', async () => {
        await renderLiveMatch({
            squad,
            document: buildMatch(squad).logActions(5, 'foul_won', 4).endPeriod().startNextPeriod().logAction('foul_won', 4)
                .document,
        });

        expect(screen.getByLabelText('Their fouls this period: 1')).toBeOnTheScreen();
    });

    it('cover the period or the match in Live stats', async () => {
        await renderLiveMatch({
            squad,
            document: buildMatch(squad).logActions(2, 'shot', 7).endPeriod().startNextPeriod().logAction('goal', 7).document,
        });

        await pressButton('Live stats');
        expect(screen.getByTestId('kpi-shots')).toHaveTextContent('1');

        await pressControl('radio', 'Whole match');
        expect(screen.getByTestId('kpi-shots')).toHaveTextContent('3');
    });

    it('follow the clock in Live stats', async () => {
        await renderLiveMatch();

        await pressButtons('Start the clock', 'Live stats');
        await advanceTime(12_000);

        expect(screen.getByTestId('live-stats-7')).toHaveTextContent(/Bia0:12/);
        expect(screen.getByTestId('live-stats-5')).toHaveTextContent(/Enzo0:00/);
    });
});
