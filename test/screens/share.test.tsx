import { screen } from '@testing-library/react-native';

import { createTeam, getPlayerId } from '@test/support/factories';
import { pressButton } from '@test/support/interactions';
import { buildMatch } from '@test/support/matchBuilder';
import { renderMatchRoute } from '@test/support/renderApp';

const team = createTeam();

const match = buildMatch(team)
    .logAction('goal', 7, { assistPlayerId: getPlayerId(10) })
    .logAction('goal', 9)
    .finishMatch();

describe('sharing a match', () => {
    it('hands the captured image to the share sheet under a dated name', async () => {
        const { services } = await renderMatchRoute('report', team, match);

        await pressButton('Share match');
        await pressButton('Share image');

        expect(services.shareFile).toHaveBeenCalledWith({
            baseName: '2026-09-05 Falcões vs Vila Nova',
            type: 'png',
            content: { uri: 'file:///cache/capture.png' },
        });
    });

    it('hands the printed PDF to the share sheet', async () => {
        const { services } = await renderMatchRoute('share', team, match);

        await pressButton('Share PDF');

        expect(services.shareFile).toHaveBeenCalledWith(
            expect.objectContaining({ type: 'pdf', content: { uri: 'file:///cache/print.pdf' } })
        );
    });

    it('reads the earlier matches for the feedback cards of the PDF', async () => {
        const earlierMatch = buildMatch(team, { kickoff: '2026-09-01T10:00:00.000Z' }).logActions(6, 'loss', 7).finishMatch();
        const { services } = await renderMatchRoute('share', team, match, { matches: [earlierMatch.document, match.document] });

        await pressButton('Share PDF');

        expect(services.printPdf).toHaveBeenCalledWith(expect.stringContaining('0 losses; usually 6.0 in this much time'));
    });

    it('starts no second share while the sheet is open', async () => {
        const { services } = await renderMatchRoute('share', team, match);
        services.shareFile.mockReturnValue(new Promise(() => undefined));

        await pressButton('Share PDF');
        await pressButton('Share image');

        expect(services.shareFile).toHaveBeenCalledTimes(1);
    });

    it.each([
        ['captureView', 'Share image', /The image could not be shared/],
        ['printPdf', 'Share PDF', /The PDF could not be shared/],
        ['shareFile', 'Share PDF', /The PDF could not be shared/],
    ])('reports a failure of %s', async (serviceName, buttonName, expected) => {
        const { services } = await renderMatchRoute('share', team, match);
        services[serviceName].mockRejectedValueOnce(new Error('No space left on device'));

        await pressButton(buttonName);

        expect(screen.getByText(expected)).toBeOnTheScreen();
    });

    it('clears the failure when the next attempt succeeds', async () => {
        const { services } = await renderMatchRoute('share', team, match);
        services.printPdf.mockRejectedValueOnce(new Error('No space left on device'));
        await pressButton('Share PDF');

        await pressButton('Share PDF');

        expect(screen.queryByText(/could not be shared/)).toBeNull();
    });
});

describe('sharing a feedback card', () => {
    it('shows no other player', async () => {
        await renderMatchRoute(`player/${getPlayerId(7)}/share`, team, match);

        expect(screen.getByTestId('image-preview')).toHaveTextContent(/Bia.*Scoring/);
        expect(screen.getByTestId('image-preview')).not.toHaveTextContent(/Léo|Theo/);
    });
});
