import { screen } from '@testing-library/react-native';

import { addSeason } from '@/domain/season/seasons';
import { createAthlete, createContext, createDraft } from '@test/support/factories';
import {
    confirmDialog,
    doublePressButton,
    enterText,
    pressButton,
    pressControl,
    queryFieldError,
    selectChoice,
} from '@test/support/interactions';
import { renderSquadTab } from '@test/support/renderApp';
import { buildBallBalanceSeason } from '@test/support/seasonBuilder';
import { readStoredMatches, readStoredSquads } from '@test/support/storedData';

const oneSeasonSquad = createAthlete();
const pastMatches = buildBallBalanceSeason(oneSeasonSquad, [4]);
const twoSeasonSquad = addSeason(oneSeasonSquad, '2027', createContext());

/** Season 2026 has one match. Season 2027 is current and empty. */
function renderTwoSeasons() {
    return renderSquadTab('matches', twoSeasonSquad, pastMatches);
}

async function pressPickerButton(name: string) {
    await pressButton(/^Season: /);
    await pressButton(name);
}

describe('the season picker', () => {
    it('starts on the current season', async () => {
        await renderTwoSeasons();

        expect(screen.getByRole('button', { name: 'Season: 2027' })).toBeOnTheScreen();
        expect(screen.getByText('No matches yet')).toBeOnTheScreen();
    });

    it('selects the season of the Matches tab', async () => {
        await renderTwoSeasons();

        await selectChoice('Season', '2026');

        expect(screen.getByTestId('match-row')).toHaveTextContent(/Rival 1/);
    });

    it('selects the season of the Season tab', async () => {
        await renderTwoSeasons();
        await pressControl('tab', 'Season');

        await selectChoice('Season', '2026');

        expect(screen.getByTestId('trend-value')).toHaveTextContent('+4');
    });

    it('returns to the current season, which takes a new match', async () => {
        const { storage } = await renderSquadTab('matches', twoSeasonSquad);
        await selectChoice('Season', '2026');

        await pressButton('New match');
        await enterText('Opponent', 'Os Lobos');
        await pressButton('Save draft');

        expect(screen.getByRole('button', { name: 'Season: 2027' })).toBeOnTheScreen();
        expect(readStoredMatches(storage)[0].match.seasonId).toBe(twoSeasonSquad.seasons[1].id);
    });
});

describe('a new season', () => {
    it('takes the suggested name and becomes the selected season', async () => {
        await renderTwoSeasons();
        await selectChoice('Season', '2026');

        await pressPickerButton('New season');
        await pressButton('Save');

        expect(screen.getByRole('button', { name: 'Season: 2028' })).toBeOnTheScreen();
    });

    it('is created once on a double tap', async () => {
        const { storage } = await renderTwoSeasons();
        await pressPickerButton('New season');

        await doublePressButton('Save');

        expect(readStoredSquads(storage)[0].seasons).toHaveLength(3);
    });

    it.each([
        ['', 'Fill this in'],
        ['a'.repeat(21), 'Use 20 characters or fewer'],
        [' 2026 ', 'Another season already has this name'],
    ])('cannot be named "%s"', async (label, expected) => {
        await renderTwoSeasons();
        await pressPickerButton('New season');

        await enterText('Season name', label);
        await pressButton('Save');

        expect(queryFieldError('Season name')).toHaveTextContent(expected);
    });
});

describe('editing a season', () => {
    it('renames it', async () => {
        await renderTwoSeasons();
        await pressPickerButton('Edit season: 2027');

        await enterText('Season name', '2026/27');
        await pressButton('Save');

        expect(screen.getByRole('button', { name: 'Season: 2026/27' })).toBeOnTheScreen();
    });

    it('makes an earlier season current again', async () => {
        const { storage } = await renderTwoSeasons();
        await pressPickerButton('Edit season: 2026');

        await pressButton('Make this the current season');

        expect(readStoredSquads(storage)[0].seasons).toMatchObject([{ isCurrent: true }, { isCurrent: false }]);
    });

    it('deletes an empty season and shows the remaining one', async () => {
        const { storage } = await renderTwoSeasons();
        await pressPickerButton('Edit season: 2027');

        await pressButton('Delete');
        await confirmDialog();

        expect(screen.getByRole('button', { name: 'Season: 2026' })).toBeOnTheScreen();
        expect(readStoredSquads(storage)[0].seasons).toMatchObject([{ label: '2026', isCurrent: true }]);
    });

    it.each([
        ['To delete this season, first move or delete its matches.', twoSeasonSquad],
        ['The only season cannot be deleted.', oneSeasonSquad],
    ])('explains in place of Delete: %s', async (expected, squadDocument) => {
        await renderSquadTab('matches', squadDocument, pastMatches);

        await pressPickerButton('Edit season: 2026');

        expect(screen.getByText(expected)).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
    });
});

it('moves drafts to a new season', async () => {
    await renderSquadTab('matches', oneSeasonSquad, [createDraft(oneSeasonSquad, { opponent: 'Os Lobos' })]);

    await pressPickerButton('New season');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Os Lobos' })).toBeOnTheScreen();
});
