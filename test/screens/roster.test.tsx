import { screen } from '@testing-library/react-native';

import { updatePlayer } from '@/domain/squad/roster';
import { createAthlete, createDraft, createTeam, getPlayerId, TEAM_ROSTER } from '@test/support/factories';
import type { FakeStorage } from '@test/support/fakeStorage';
import {
    confirmDialog,
    doublePressButton,
    enterText,
    pressButton,
    pressControl,
    pressRowCommand,
    queryFieldError,
} from '@test/support/interactions';
import { buildMatch } from '@test/support/matchBuilder';
import { renderSquadTab } from '@test/support/renderApp';
import { readStoredMatches, readStoredSquads } from '@test/support/storedData';

const team = createTeam({}, TEAM_ROSTER.slice(0, 6));
const teamWithArchivedPlayer = updatePlayer(team, getPlayerId(7), { archived: true });

async function openNewPlayerForm() {
    const app = await renderSquadTab('players', team);
    await pressButton('Add player');
    return app;
}

function listStoredPlayers(storage: FakeStorage, name: string) {
    return readStoredSquads(storage)[0].players.filter((player) => player.name === name);
}

describe('the player form', () => {
    it('adds a player to the roster', async () => {
        const { storage } = await openNewPlayerForm();

        await enterText('Name', ' Zé ⚽ ');
        await enterText('Shirt number', '#02');
        await pressControl('radio', 'Defender');
        await enterText('Note (optional)', 'Left-footed');
        await pressButton('Save');

        expect(screen.getByTestId('roster-player-2')).toHaveTextContent('2Zé ⚽Defender');
        expect(listStoredPlayers(storage, 'Zé ⚽')).toMatchObject([{ number: 2, position: 'defender', note: 'Left-footed' }]);
    });

    it.each([
        ['Name', 'Fill this in', ''],
        ['Name', 'Use 40 characters or fewer', 'a'.repeat(41)],
        ['Shirt number', 'Enter a whole number from 0 to 99', '100'],
        ['Shirt number', 'Bia already wears this number', '07'],
        ['Note (optional)', 'Use 500 characters or fewer', 'a'.repeat(501)],
    ])('shows beside %s the error "%s"', async (label, expected, text) => {
        await openNewPlayerForm();

        await enterText(label, text);
        await pressButton('Save');

        expect(queryFieldError(label)).toHaveTextContent(expected);
    });

    it.each(['Save', 'Save and add another'])('adds one player on a double tap of %s', async (buttonName) => {
        const { storage } = await openNewPlayerForm();
        await enterText('Name', 'Zé');

        await doublePressButton(buttonName);

        expect(listStoredPlayers(storage, 'Zé')).toHaveLength(1);
    });

    it('adds several players in a row', async () => {
        await openNewPlayerForm();

        for (const name of ['Zé', 'Ana']) {
            await enterText('Name', name);
            await pressButton('Save and add another');
        }
        await pressButton('Back');

        expect(screen.getByRole('heading', { name: '8 players' })).toBeOnTheScreen();
    });

    it('refuses the number of the player added just before', async () => {
        await openNewPlayerForm();

        for (const name of ['Zé', 'Ana']) {
            await enterText('Name', name);
            await enterText('Shirt number', '2');
            await pressButton('Save and add another');
        }

        expect(queryFieldError('Shirt number')).toHaveTextContent('Zé already wears this number');
    });

    it('leaves the number worn in a played match when the number changes', async () => {
        const match = buildMatch(team).finishMatch().document;
        const { storage } = await renderSquadTab('players', team, [match]);

        await pressRowCommand('Bia', 'Edit');
        await enterText('Shirt number', '77');
        await pressButton('Save');

        expect(screen.getByTestId('roster-player-77')).toHaveTextContent(/Bia/);
        expect(readStoredMatches(storage)).toEqual([match]);
    });

    it('renames a single-mode squad with its athlete', async () => {
        await renderSquadTab('players', createAthlete());

        await pressRowCommand('Bia', 'Edit');
        await enterText('Name', 'Beatriz');
        await pressButton('Save');

        expect(screen.getByRole('heading', { name: 'Beatriz' })).toBeOnTheScreen();
    });

    it('puts a new player on the bench of an existing draft', async () => {
        await renderSquadTab('players', team, [createDraft(team)]);
        await pressButton('Add player');
        await enterText('Name', 'Zé');
        await pressButton('Save');

        await pressControl('tab', 'Matches');
        await pressButton('Vila Nova');

        expect(screen.getByRole('checkbox', { name: 'Zé' })).toHaveTextContent(/Bench/);
    });
});

describe('archiving', () => {
    it('takes the player out of new lineups', async () => {
        await renderSquadTab('players', team);

        await pressRowCommand('Bia', 'Archive');
        await pressControl('tab', 'Matches');
        await pressButton('New match');

        expect(screen.getAllByRole('checkbox')).toHaveLength(5);
        expect(screen.queryByRole('checkbox', { name: 'Bia' })).toBeNull();
    });

    it('is refused for a player in an unfinished match', async () => {
        const { storage } = await renderSquadTab('players', team, [buildMatch(team).document]);

        await pressRowCommand('Bia', 'Archive');

        expect(screen.getByText('Bia is in an unfinished match. Finish it first.')).toBeOnTheScreen();
        expect(listStoredPlayers(storage, 'Bia')).toMatchObject([{ archived: false }]);
    });

    it('is not offered for the athlete of a single-mode squad', async () => {
        await renderSquadTab('players', createAthlete());

        await pressButton('More options: Bia');

        expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /Archive|Delete/ })).toBeNull();
    });
});

describe('restoring', () => {
    it('returns the player with the same number', async () => {
        const { storage } = await renderSquadTab('players', teamWithArchivedPlayer);

        await pressRowCommand('Bia', 'Restore');

        expect(listStoredPlayers(storage, 'Bia')).toMatchObject([{ number: 7, archived: false }]);
    });

    it('asks for another number when that one is taken', async () => {
        const { storage } = await renderSquadTab('players', updatePlayer(teamWithArchivedPlayer, getPlayerId(5), { number: 7 }));

        await pressRowCommand('Bia', 'Restore');
        expect(queryFieldError('Shirt number')).toHaveTextContent('Enzo already wears this number');
        await enterText('Shirt number', '17');
        await pressButton('Save');

        expect(listStoredPlayers(storage, 'Bia')).toMatchObject([{ number: 17, archived: false }]);
    });

    it('puts the player on the bench of a draft made meanwhile', async () => {
        const { storage } = await renderSquadTab('players', teamWithArchivedPlayer, [createDraft(team, { absentNumbers: [7] })]);

        await pressRowCommand('Bia', 'Restore');

        expect(readStoredMatches(storage)[0].appearances).toContainEqual(expect.objectContaining({ number: 7, starter: false }));
    });
});

describe('deleting a player', () => {
    it('removes one who has not played, after confirmation', async () => {
        const { storage } = await renderSquadTab('players', team, [buildMatch(team).finishMatch().document]);

        await pressRowCommand('Enzo', 'Delete');
        await confirmDialog();

        expect(screen.getByRole('heading', { name: '5 players' })).toBeOnTheScreen();
        expect(listStoredPlayers(storage, 'Enzo')).toEqual([]);
    });
});
