import { createFileBaseName } from '../fileName';

const kickoff = new Date(2026, 11, 12, 23, 30).toISOString();

describe('createFileBaseName', () => {
    it.each([
        ['São João A/B & <C>', '2026-12-12 Falcões vs São João A B & C'],
        ['Lobos 🐺 (Sub-13)', '2026-12-12 Falcões vs Lobos 🐺 (Sub-13)'],
        ['../[50%]: "A|B"?\n#1\\', '2026-12-12 Falcões vs 50 A B 1'],
    ])('keeps the readable part of %j', (opponent, expected) => {
        expect(createFileBaseName('Falcões', { kickoff, opponent })).toBe(expected);
    });

    it('fits two names of 40 emoji and an extension in 255 bytes', () => {
        const name = '🐺'.repeat(40);

        expect(Buffer.byteLength(`${createFileBaseName(name, { kickoff, opponent: name })}.pdf`)).toBeLessThanOrEqual(255);
    });
});
