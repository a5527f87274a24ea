import { act, screen } from '@testing-library/react-native';

import type { MatchDocument } from '@/domain/schemas/match';
import { createAthlete, createDraft, createTeam, TEAM_ROSTER } from '@test/support/factories';
import { doublePressButton, enterText, pressButton, pressControl, pressTestId, queryFieldError } from '@test/support/interactions';
import { buildMatch } from '@test/support/matchBuilder';
import { renderSquadTab } from '@test/support/renderApp';
import { readStoredMatches } from '@test/support/storedData';

const team = createTeam({}, TEAM_ROSTER.slice(0, 7));

async function openNewMatchForm(squadDocument = team, matches: MatchDocument[] = []) {
    const app = await renderSquadTab('matches', squadDocument, matches);
    await pressButton('New match');
    await enterText('Opponent', 'Os Lobos');
    return app;
}

async function pickStarters(shirtNumbers: number[]) {
    for (const shirtNumber of shirtNumbers) {
        await pressTestId(`lineup-player-${shirtNumber}`);
    }
}

function listShownStarterNumbers() {
    return screen.getAllByRole('checkbox', { checked: true }).map((row) => Number(row.props.testID.replace('lineup-player-', '')));
}

describe('the details of a new match', () => {
    it('are stored on Start, which opens live logging paused at 0:00', async () => {
        const { storage, getPathname } = await openNewMatchForm();
        await pressControl('radio', 'Away');
        await pressControl('radio', 'Cup');
        await pickStarters([1, 4, 7, 9, 10]);

        await pressButton('Start');

        const [{ match }] = readStoredMatches(storage);
        expect(match).toMatchObject({ opponent: 'Os Lobos', venue: 'away', competition: 'cup', status: 'paused', clockMs: 0 });
        expect(getPathname()).toBe(`/match/${match.id}/live`);
    });

    it.each([
        [' ', 'Fill this in'],
        ['a'.repeat(41), 'Use 40 characters or fewer'],
    ])('show the error of opponent "%s" beside the field', async (text, expected) => {
        await openNewMatchForm(createAthlete());

        await enterText('Opponent', text);
        await pressButton('Start');

        expect(queryFieldError('Opponent')).toHaveTextContent(expected);
    });

    it.each([
        ['date', /^Date: /, 'Date: 14 Mar 2027'],
        ['time', /^Time: /, 'Time: 09:45'],
    ])('take the kickoff from the %s picker', async (mode, buttonName, expectedName) => {
        const kickoff = new Date(2027, 2, 14, 9, 45);
        const { services, storage } = await openNewMatchForm(createAthlete());
        await pressButton(buttonName);
        const pickerProps = screen.UNSAFE_getByType(services.DateTimePicker).props;

        await act(async () => pickerProps.onChange(kickoff));

        expect(pickerProps.mode).toBe(mode);
        expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
        await pressButton('Save draft');
        expect(readStoredMatches(storage)[0].match.kickoff).toBe(kickoff.toISOString());
    });

    it.each(['Start', 'Save draft'])('make one match on a double tap of %s', async (buttonName) => {
        const { storage } = await openNewMatchForm(createAthlete());

        await doublePressButton(buttonName);

        expect(readStoredMatches(storage)).toHaveLength(1);
    });
});

describe('the lineup of a new match', () => {
    it('says how many starters are missing', async () => {
        await openNewMatchForm();

        await pickStarters([1, 4, 7]);

        expect(screen.getByText('Pick 2 more starters')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
    });

    it('refuses a sixth starter', async () => {
        await openNewMatchForm();

        await pickStarters([1, 4, 7, 9, 10, 5]);

        expect(screen.getByText('Five already start. Tap a starter to make room.')).toBeOnTheScreen();
        expect(listShownStarterNumbers()).toEqual([1, 4, 7, 9, 10]);
    });

    it('starts with an outfield player named as goalkeeper', async () => {
        const { storage } = await openNewMatchForm();
        await pickStarters([4, 5, 7, 9, 10]);

        await pressControl('radio', 'Enzo in goal');
        await pressButton('Start');

        expect(readStoredMatches(storage)[0].appearances.filter(({ isGoalkeeper }) => isGoalkeeper)).toMatchObject([{ number: 5 }]);
    });

    it('gives an absent player no appearance', async () => {
        const { storage } = await openNewMatchForm();

        await pressButton('Mark Malu absent');
        await pressButton('Save draft');

        expect(readStoredMatches(storage)[0].appearances.map(({ number }) => number)).toEqual([1, 4, 5, 7, 9, 10]);
    });

    it('takes the starters of the last match, but not its absences', async () => {
        await openNewMatchForm(team, [buildMatch(team, { absentNumbers: [7] }).finishMatch().document]);

        await pressButton('Use the last lineup');

        expect(listShownStarterNumbers()).toEqual([1, 4, 5, 9, 10]);
        expect(screen.getByRole('checkbox', { name: 'Bia' })).toHaveTextContent(/Bench/);
    });

    it('lets a short team add a player without losing the form', async () => {
        await openNewMatchForm(createTeam({}, TEAM_ROSTER.slice(0, 4)));

        await pressButton('Add player');
        await enterText('Name', 'Zé');
        await pressButton('Save');

        expect(screen.getByLabelText('Opponent')).toHaveDisplayValue('Os Lobos');
        expect(screen.getByRole('checkbox', { name: 'Zé' })).toHaveTextContent(/Bench/);
    });

    it('asks whether the athlete starts in single mode', async () => {
        const { storage } = await openNewMatchForm(createAthlete());

        await pressControl('radio', 'Starts on the bench');
        await pressButton('Start');

        expect(readStoredMatches(storage)[0].appearances).toMatchObject([{ number: 7, starter: false }]);
    });

    it('is not discarded without a question', async () => {
        await renderSquadTab('matches', team);
        await pressButton('New match');
        await pickStarters([1]);

        await pressButton('Back');

        expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });
});

describe('a draft', () => {
    it('keeps an incomplete lineup and its absences', async () => {
        await openNewMatchForm();
        await pickStarters([1, 9]);
        await pressButton('Mark Bia absent');
        await pressButton('Save draft');

        await pressButton('Os Lobos');

        expect(listShownStarterNumbers()).toEqual([1, 9]);
        expect(screen.getByRole('checkbox', { name: 'Bia' })).toHaveTextContent(/Absent/);
    });

    it('starts as the same match, with its edits', async () => {
        const draft = createDraft(team);
        const { storage, getPathname } = await renderSquadTab('matches', team, [draft]);
        await pressButton('Vila Nova');

        await enterText('Opponent', 'Vila Velha');
        await pressButton('Start');

        expect(readStoredMatches(storage)).toMatchObject([
            { match: { id: draft.match.id, opponent: 'Vila Velha', status: 'paused' } },
        ]);
        expect(getPathname()).toBe(`/match/${draft.match.id}/live`);
    });

    it('starts in the present match format of the squad', async () => {
        const reformattedTeam = { ...team, squad: { ...team.squad, periodCount: 3, periodMinutes: 10 } };
        const { storage } = await renderSquadTab('matches', reformattedTeam, [createDraft(team)]);
        await pressButton('Vila Nova');

        await pressButton('Start');

        expect(readStoredMatches(storage)[0].match.periods.map(({ plannedMs }) => plannedMs)).toEqual([600_000, 600_000, 600_000]);
    });
});
