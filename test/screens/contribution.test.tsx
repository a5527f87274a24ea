import { screen } from '@testing-library/react-native';

import { createTeam, getPlayerId } from '@test/support/factories';
import { pressButton } from '@test/support/interactions';
import { buildMatch } from '@test/support/matchBuilder';
import { renderMatchRoute } from '@test/support/renderApp';
import { createSeededStorage } from '@test/support/seededStorage';

const team = createTeam();

const PLAYER_PATH = `player/${getPlayerId(7)}`;

function playMatch(kickoffDate: string, recoveryCount: number) {
    return buildMatch(team, { kickoff: `${kickoffDate}T10:00:00.000Z` })
        .logActions(recoveryCount, 'recovery', 7)
        .finishMatch();
}

describe('feedback card', () => {
    const [earlierMatch, match, laterMatch] = [playMatch('2026-09-05', 5), playMatch('2026-09-12', 8), playMatch('2026-09-19', 20)];
    const matches = [earlierMatch, match, laterMatch].map(({ document }) => document);

    it('compares with the earlier matches of the season only', async () => {
        await renderMatchRoute(PLAYER_PATH, team, match, { matches });

        expect(screen.getByText('8 recoveries; usually 5.0 in this much time')).toBeOnTheScreen();
    });

    it('says when it is the first match', async () => {
        await renderMatchRoute(PLAYER_PATH, team, earlierMatch, { matches });

        expect(screen.getByText(/First match of the season/)).toBeOnTheScreen();
    });

    it('takes in an unreadable earlier match on Retry', async () => {
        const storage = await createSeededStorage({ squads: [team], matches });
        storage.unreadableKeyPattern = new RegExp(`/${earlierMatch.document.match.id}$`);
        await renderMatchRoute(PLAYER_PATH, team, match, { storage });
        storage.unreadableKeyPattern = null;

        await pressButton('Retry');

        expect(screen.getByText(/usually 5.0/)).toBeOnTheScreen();
    });

    it('opens the goal form on the focus metric', async () => {
        const { getPathname } = await renderMatchRoute(PLAYER_PATH, team, buildMatch(team).logActions(3, 'loss', 7).finishMatch());

        await pressButton('Set a goal for this');

        expect(getPathname()).toBe(`/squad/${team.squad.id}/goal/new`);
        expect(screen.getByRole('button', { name: /Losses/ })).toBeOnTheScreen();
    });
});

describe('player contribution', () => {
    it('measures goal involvement against the team’s goals', async () => {
        const match = buildMatch(team)
            .logAction('goal', 7)
            .logAction('goal', 9, { assistPlayerId: getPlayerId(7) })
            .logAction('goal', 9)
            .finishMatch();

        await renderMatchRoute(PLAYER_PATH, team, match);

        expect(screen.getByText('2 of 3')).toBeOnTheScreen();
    });

    it('summarises the shot map by outcome', async () => {
        const match = buildMatch(team)
            .logAction('goal', 7, { x: 0.9, y: 0.5 })
            .logActions(2, 'shot', 7, { outcome: 'blocked' })
            .finishMatch();

        await renderMatchRoute(PLAYER_PATH, team, match);

        expect(screen.getByLabelText('Shot map. Goal: 1. Blocked: 2')).toBeOnTheScreen();
    });

    it('leads with saves for a goalkeeper', async () => {
        await renderMatchRoute(`player/${getPlayerId(1)}`, team, buildMatch(team).logActions(4, 'save', 1).finishMatch());

        expect(screen.getByTestId('headline-saves')).toHaveTextContent('4');
    });

    it('offers no card to share for a player who stayed on the bench', async () => {
        await renderMatchRoute(`player/${getPlayerId(11)}`, team, buildMatch(team).finishMatch());

        expect(screen.getByText('Did not play')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Share feedback card' })).toBeNull();
    });

    it('shows the not-found screen for an absent player', async () => {
        await renderMatchRoute(`player/${getPlayerId(11)}`, team, buildMatch(team, { absentNumbers: [11] }).finishMatch());

        expect(screen.getByText('Nothing here')).toBeOnTheScreen();
    });
});
