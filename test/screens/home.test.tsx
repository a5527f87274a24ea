import { screen } from '@testing-library/react-native';

import { createTeam } from '@test/support/factories';
import { pressButton, pressButtons } from '@test/support/interactions';
import { buildMatch } from '@test/support/matchBuilder';
import { renderApp, restartApp } from '@test/support/renderApp';
import { createSeededStorage } from '@test/support/seededStorage';

describe('Home', () => {
    it('shows the mode, the last match date and the recent results of a squad', async () => {
        const team = createTeam();
        const match = buildMatch(team).logAction('goal', 7).finishMatch().document;

        await renderApp({ squads: [team], matches: [match] });

        expect(screen.getByRole('button', { name: /Falcões/ })).toHaveTextContent(/Team.*Under 13.*Last match 5 SepW/);
    });

    it('follows the language of the device', async () => {
        await renderApp({ languageTags: ['pt-BR'] });

        expect(screen.getByText('Adicione sua equipe ou atleta')).toBeOnTheScreen();
    });

    it('names an unreadable squad and shows the others', async () => {
        const damagedTeam = createTeam({ name: 'Lobos' });
        const storage = await createSeededStorage({ squads: [createTeam(), damagedTeam] });
        storage.values.set(storage.findKey(`squad/${damagedTeam.squad.id}`), '{');

        await renderApp({ storage });

        expect(screen.getByText('Lobos could not be opened')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: /Falcões/ })).toBeOnTheScreen();
    });

    it.each(['squad/', 'settings'])('forgets damaged data under %s once the user deletes it', async (keyPart) => {
        const storage = await createSeededStorage({ squads: [createTeam()] });
        storage.values.set(
            [...storage.values.keys()].find((key) => key.includes(keyPart)),
            '{'
        );
        await renderApp({ storage });

        await pressButtons('Delete', 'Delete');
        await restartApp(storage);

        expect(screen.queryByText(/could not be opened/)).toBeNull();
    });

    it('opens a squad on Retry once storage reads again', async () => {
        const storage = await createSeededStorage({ squads: [createTeam()] });
        storage.unreadableKeyPattern = /\/squad\//;
        await renderApp({ storage });
        storage.unreadableKeyPattern = null;

        await pressButton('Retry');

        expect(screen.getByRole('button', { name: /Falcões/ })).toBeOnTheScreen();
    });

    it('launches on Retry after storage was unreadable', async () => {
        const storage = await createSeededStorage({ squads: [createTeam()] });
        storage.unreadableKeyPattern = /./;
        await renderApp({ storage });
        expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();
        storage.unreadableKeyPattern = null;

        await pressButton('Retry');

        expect(screen.getByRole('button', { name: /Falcões/ })).toBeOnTheScreen();
    });

    it('leads from an unknown route to Home', async () => {
        await renderApp({ url: '/unknown' });

        await pressButton('Go to Home');

        expect(screen.getByText('Add your team or athlete')).toBeOnTheScreen();
    });
});
