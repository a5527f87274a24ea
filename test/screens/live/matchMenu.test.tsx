import { screen } from '@testing-library/react-native';

import { createAthlete, createTeam } from '@test/support/factories';
import { enterText, pressButton, pressButtons, pressControl, pressTestId } from '@test/support/interactions';
import { listStripNumbers, pickSubstitutionPlayers, renderLiveMatch } from '@test/support/liveScreen';
import { buildMatch } from '@test/support/matchBuilder';

const squad = createTeam();

it('brings on a player who was absent at kickoff', async () => {
    await renderLiveMatch({ squad, document: buildMatch(squad, { absentNumbers: [5] }).document });

    await pressButtons('More options', 'Late arrival', '5 Enzo');
    await pickSubstitutionPlayers(4, 5);

    expect(listStripNumbers()).toEqual([1, 5, 7, 10, 9]);
});

it('brings on a player who was not in the squad at kickoff', async () => {
    await renderLiveMatch();

    await pressButtons('More options', 'Late arrival', 'New player');
    await enterText('Name', 'Rui');
    await enterText('Shirt number', '20');
    await pressButtons('Save', '20 Rui');
    await pickSubstitutionPlayers(4, 20);

    expect(listStripNumbers()).toEqual([1, 20, 7, 10, 9]);
});

it('corrects the player of a substitution', async () => {
    await renderLiveMatch({
        squad,
        document: buildMatch(squad).setClock('5:00').substitutePlayers([4], [5]).setClock('9:00').document,
    });

    await pressButtons(/Enzo for 4 Davi/, 'Wrong player');
    await pressControl('radio', '5 Enzo');
    await pressControl('radio', '8 Malu');
    await pressButton('Save');

    expect(screen.getByTestId('player-8')).toHaveTextContent(/Malu4:00/);
});

it("takes back an athlete's minutes after a forgotten switch", async () => {
    const athlete = createAthlete();
    await renderLiveMatch({ squad: athlete, document: buildMatch(athlete).setClock('9:00').document });

    await pressButtons('More options', 'Missed substitution');
    await pressTestId('edit-time');
    await pressButtons('−1 min', '−1 min', 'Done', 'Save');

    expect(screen.getByRole('switch', { name: 'On court' })).toHaveTextContent(/Bench7:00/);
});

it('corrects the length of an earlier period', async () => {
    const { getStoredMatch } = await renderLiveMatch({
        squad,
        document: buildMatch(squad).endPeriod('30:11').startNextPeriod().logAction('loss', 4).document,
    });

    await pressButtons('More options', 'Length: 1st half', '20:00', 'Save');

    expect(getStoredMatch().match.periods[0].endMs).toBe(1_200_000);
});
