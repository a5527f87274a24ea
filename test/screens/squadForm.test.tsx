import { screen } from '@testing-library/react-native';

import { routes } from '@/navigation/routes';
import { createAthlete, createDraft, createTeam } from '@test/support/factories';
import {
    confirmDialog,
    doublePressButton,
    enterText,
    pressButton,
    pressControl,
    queryFieldError,
} from '@test/support/interactions';
import { buildMatch } from '@test/support/matchBuilder';
import { renderApp, renderSquadTab } from '@test/support/renderApp';
import { readStoredMatches, readStoredSquads } from '@test/support/storedData';

async function openNewSquadForm(mode = 'Team') {
    const app = await renderApp();
    await pressButton(mode);
    return app;
}

describe('creating a squad', () => {
    it('stores a team with the default format and opens its roster', async () => {
        const { storage } = await openNewSquadForm();

        await enterText('Team name', '  São João  A/B & <C> ');
        await pressButton('Save');

        expect(readStoredSquads(storage)[0].squad).toMatchObject({
            name: 'São João A/B & <C>',
            mode: 'team',
            ageGroup: null,
            periodCount: 2,
            periodMinutes: 20,
        });
        expect(screen.getByText('No players yet')).toBeOnTheScreen();
    });

    it('creates the player of a single athlete in the same form', async () => {
        const { storage } = await openNewSquadForm('Single athlete');

        await enterText('Athlete’s name', 'Marina');
        await enterText('Shirt number', '0');
        await pressControl('radio', 'Pivot');
        await pressButton('Save');

        expect(readStoredSquads(storage)[0].players).toMatchObject([{ name: 'Marina', number: 0, position: 'pivot' }]);
    });

    it.each([
        ['Team name', '  ', 'Fill this in'],
        ['Team name', 'a'.repeat(41), 'Use 40 characters or fewer'],
        ['Age group (optional)', 'a'.repeat(21), 'Use 20 characters or fewer'],
        ['Minutes per period', '4', 'Enter a whole number from 5 to 30'],
        ['Minutes per period', '31', 'Enter a whole number from 5 to 30'],
        ['Minutes per period', '12,5', 'Enter a whole number from 5 to 30'],
    ])('shows the error of %s "%s" beside the field', async (label, text, expected) => {
        await openNewSquadForm();

        await enterText(label, text);
        await pressButton('Save');

        expect(queryFieldError(label)).toHaveTextContent(expected);
    });

    it('removes an error as soon as the field is corrected', async () => {
        await openNewSquadForm();
        await pressButton('Save');

        await enterText('Team name', 'F');

        expect(queryFieldError('Team name')).toBeNull();
    });

    it.each([
        ['Decrease: Periods', 1],
        ['Increase: Periods', 4],
    ])('stops "%s" at %d', async (buttonName, expected) => {
        const { storage } = await openNewSquadForm();
        await enterText('Team name', 'Falcões');

        await pressButton(buttonName);
        await pressButton(buttonName);
        await pressButton(buttonName);
        await pressButton('Save');

        expect(readStoredSquads(storage)[0].squad.periodCount).toBe(expected);
    });

    it('creates one squad on a double tap', async () => {
        const { storage } = await openNewSquadForm();
        await enterText('Team name', 'Falcões');

        await doublePressButton('Save');

        expect(readStoredSquads(storage)).toHaveLength(1);
    });
});

describe('leaving a form', () => {
    it('asks nothing when nothing was entered', async () => {
        const { getPathname } = await openNewSquadForm();

        await pressButton('Back');

        expect(getPathname()).toBe('/');
    });

    it('keeps the text when the discard question is cancelled', async () => {
        await openNewSquadForm();
        await enterText('Team name', 'Falc');

        await pressButton('Back');
        await pressButton('Cancel');

        expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Falc');
    });

    it('stores nothing on Discard', async () => {
        const { storage, getPathname } = await openNewSquadForm();
        await enterText('Team name', 'Falc');

        await pressButton('Back');
        await pressButton('Discard');

        expect(getPathname()).toBe('/');
        expect(readStoredSquads(storage)).toEqual([]);
    });
});

describe('editing a squad', () => {
    it('changes the format without rewriting a played match', async () => {
        const team = createTeam();
        const match = buildMatch(team).finishMatch().document;
        const { storage } = await renderSquadTab('matches', team, [match]);

        await pressButton('Edit team');
        await enterText('Minutes per period', '15');
        await pressButton('Save');

        expect(screen.getByText('Team · Under 13 · 2 × 15 min')).toBeOnTheScreen();
        expect(readStoredMatches(storage)).toEqual([match]);
    });

    it('fixes the mode once a match exists', async () => {
        const athlete = createAthlete();
        await renderSquadTab('matches', athlete, [createDraft(athlete)]);

        await pressButton('Edit athlete');

        expect(screen.getByRole('radio', { name: 'Team' })).toBeDisabled();
    });

    it('gives an empty team its athlete when the mode changes to single', async () => {
        const { storage } = await renderSquadTab('players', createTeam({ name: 'Marina' }, []));

        await pressButton('Edit team');
        await pressControl('radio', 'Single athlete');
        await pressButton('Save');

        expect(readStoredSquads(storage)).toMatchObject([{ squad: { mode: 'single' }, players: [{ name: 'Marina' }] }]);
    });
});

describe('deleting a squad', () => {
    const team = createTeam();
    const athlete = createAthlete();
    const athleteMatch = buildMatch(athlete).finishMatch().document;

    async function requestDeletion() {
        const matches = [buildMatch(team).finishMatch().document, buildMatch(team).document, createDraft(team), athleteMatch];
        const app = await renderApp({ url: routes.squad(team.squad.id, 'matches'), squads: [team, athlete], matches });
        await pressButton('Edit team');
        await pressButton('Delete');
        return app;
    }

    it('asks first', async () => {
        const { storage } = await requestDeletion();

        expect(screen.getByText('Delete Falcões?')).toBeOnTheScreen();
        expect(readStoredSquads(storage)).toHaveLength(2);
    });

    it('leaves none of its keys and returns to Home', async () => {
        const { storage, getPathname } = await requestDeletion();

        await confirmDialog();

        expect([...storage.values.keys()].filter((key) => key.split('/').includes(team.squad.id))).toEqual([]);
        expect(getPathname()).toBe('/');
    });

    it('keeps the matches of other squads', async () => {
        const { storage } = await requestDeletion();

        await confirmDialog();

        expect(readStoredMatches(storage)).toEqual([athleteMatch]);
    });
});
