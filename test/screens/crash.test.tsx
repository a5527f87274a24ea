import { screen } from '@testing-library/react-native';

import { MatchesTab } from '@/components/squad/MatchesTab';
import { createTeam } from '@test/support/factories';
import { pressButton } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';

jest.mock('@/components/squad/MatchesTab', () => ({ MatchesTab: jest.fn() }));

it('recovers from a screen that keeps throwing by returning to Home', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    jest.mocked(MatchesTab).mockImplementation(() => {
        throw new Error('Render failed');
    });
    await renderApp({ squads: [createTeam()] });
    await pressButton(/Falcões/);
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(screen.getByText('Your squads')).toBeOnTheScreen();
});
