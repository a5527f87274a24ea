import { screen } from '@testing-library/react-native';

import { addSeason } from '@/domain/season/seasons';
import { createContext, createDraft, createTeam } from '@test/support/factories';
import { confirmDialog, enterText, pressButton, pressControl, pressRowCommand } from '@test/support/interactions';
import { renderSquadTab } from '@test/support/renderApp';
import { buildWeeklyMatch } from '@test/support/seasonBuilder';
import { readStoredMatches } from '@test/support/storedData';

const team = createTeam();
const wonMatch = buildWeeklyMatch(team, 1).logActions(3, 'goal', 7).logAction('goal_conceded').finishMatch().document;
const lostMatch = buildWeeklyMatch(team, 2).logAction('goal_conceded').finishMatch().document;
const pausedMatch = buildWeeklyMatch(team, 3).logAction('goal', 7).document;
const draft = createDraft(team);

describe('the Matches tab', () => {
    it('counts only finished matches in the record', async () => {
        await renderSquadTab('matches', team, [wonMatch, lostMatch, pausedMatch, draft]);

        expect(screen.getByTestId('season-record')).toHaveTextContent('1Won0Drawn1Lost3–2Goals');
    });

    it('lists the newest result first', async () => {
        await renderSquadTab('matches', team, [wonMatch, lostMatch]);

        expect(screen.getAllByTestId('match-row')[0]).toHaveTextContent('12SepRival 2League · Home0–1L');
    });

    it.each([
        [/Tap to set up and startDraft/, draft],
        [/1–0 · Tap to resumePaused/, pausedMatch],
    ])('shows the next step and the status %s', async (expected, document) => {
        await renderSquadTab('matches', team, [document]);

        expect(screen.getByTestId('match-row')).toHaveTextContent(expected);
    });

    it.each([
        ['edit', draft],
        ['live', pausedMatch],
        ['summary', buildWeeklyMatch(team, 4).endPeriod().document],
        ['report', wonMatch],
    ])('opens the %s screen for the status of a match', async (routeName, document) => {
        const { getPathname } = await renderSquadTab('matches', team, [document]);

        await pressButton(document.match.opponent);

        expect(getPathname()).toBe(`/match/${document.match.id}/${routeName}`);
    });

    it('edits the opponent of a finished match and nothing else', async () => {
        const { storage } = await renderSquadTab('matches', team, [wonMatch]);

        await pressRowCommand('vs Rival 1', 'Edit match');
        await enterText('Opponent', 'Os Lobos');
        await pressButton('Save');

        expect(screen.getByTestId('match-row')).toHaveTextContent(/Os Lobos/);
        expect(readStoredMatches(storage)).toEqual([{ ...wonMatch, match: { ...wonMatch.match, opponent: 'Os Lobos' } }]);
    });

    it('moves a match to another season and says where it went', async () => {
        const twoSeasonTeam = addSeason(team, '2027', createContext());
        const { storage } = await renderSquadTab('matches', twoSeasonTeam, [
            buildWeeklyMatch(twoSeasonTeam, 1).finishMatch().document,
        ]);

        await pressRowCommand('vs Rival 1', 'Edit or move to another season');
        await pressControl('radio', '2026');
        await pressButton('Save');

        expect(screen.getByText('Match moved to 2026')).toBeOnTheScreen();
        expect(screen.queryByTestId('match-row')).toBeNull();
        expect(readStoredMatches(storage)[0].match.seasonId).toBe(team.seasons[0].id);
    });

    it('deletes a match after confirmation', async () => {
        const { storage } = await renderSquadTab('matches', team, [wonMatch, lostMatch]);

        await pressRowCommand('vs Rival 2', 'Delete match');
        await confirmDialog();

        expect(screen.getByTestId('season-record')).toHaveTextContent('1Won0Drawn0Lost3–1Goals');
        expect(readStoredMatches(storage)).toEqual([wonMatch]);
    });

    it('keeps a match when its deletion is cancelled', async () => {
        const { storage } = await renderSquadTab('matches', team, [wonMatch]);

        await pressRowCommand('vs Rival 1', 'Delete match');
        await pressButton('Cancel');

        expect(readStoredMatches(storage)).toEqual([wonMatch]);
    });
});
