import { nameSchema } from '@/domain/schemas/fields';
import { updatePlayer } from '@/domain/squad/roster';
import { createTeam, getPlayerId } from '@test/support/factories';

import { createPlayerFormSchema, getPlayerFormInput, getSquadFormInput, squadFormSchema } from '../squadForms';

function parsePlayer(input: object, otherPlayers = []) {
    return createPlayerFormSchema(otherPlayers).safeParse({ ...getPlayerFormInput(undefined), name: 'Bia', ...input });
}

function parseTeam(input: object) {
    return squadFormSchema.safeParse({ ...getSquadFormInput('team', undefined), name: 'Falcões', ...input });
}

describe('a name', () => {
    it.each([
        ['  Bia   Santos ', 'Bia Santos'],
        ['Bia\u00A0Santos\n', 'Bia Santos'],
        ['Joa\u0303o', 'João'],
        ['São João A/B & <C>', 'São João A/B & <C>'],
        ['Leões 🦁 👨‍👩‍👧', 'Leões 🦁 👨‍👩‍👧'],
    ])('typed as %j is stored as %j', (name, expected) => {
        expect(parsePlayer({ name }).data.name).toBe(expected);
    });

    it('is measured after trimming', () => {
        expect(parsePlayer({ name: ` ${'a'.repeat(40)} ` }).success).toBe(true);
    });

    it.each([20, 21, 40, 41])('of %d emoji passes the form only if it passes the stored schema', (emojiCount) => {
        const name = '🦁'.repeat(emojiCount);

        expect(parsePlayer({ name }).success).toBe(nameSchema.safeParse(name).success);
    });

    it.each(['', '   ', '\u200B'])('is required: %j', (name) => {
        expect(parsePlayer({ name }).success).toBe(false);
    });
});

describe('a shirt number', () => {
    it.each([
        ['0', 0],
        ['99', 99],
        [' 07 ', 7],
        ['#10', 10],
        ['', null],
    ])('typed as "%s" is stored as %s', (number, expected) => {
        expect(parsePlayer({ number }).data.number).toBe(expected);
    });

    it.each(['100', '-1', '7.5', '7,5', '1e1', 'ten'])('cannot be "%s"', (number) => {
        expect(parsePlayer({ number }).success).toBe(false);
    });

    it('of 0 is unique like any other', () => {
        expect(parsePlayer({ number: '00' }, createTeam({}, [[0, 'Caio', 'goalkeeper']]).players).success).toBe(false);
    });

    it('can be left out by several players', () => {
        const { players } = updatePlayer(createTeam(), getPlayerId(7), { number: null });

        expect(parsePlayer({ number: '' }, players).success).toBe(true);
    });

    it('is free once its holder is archived', () => {
        const { players } = updatePlayer(createTeam(), getPlayerId(7), { archived: true });

        expect(parsePlayer({ number: '7' }, players).success).toBe(true);
    });
});

describe('squadFormSchema', () => {
    it.each([
        ['5', 5],
        [' 30 ', 30],
    ])('accepts "%s" minutes per period', (periodMinutes, expected) => {
        expect(parseTeam({ periodMinutes }).data.details.periodMinutes).toBe(expected);
    });

    it('accepts an age group of 20 characters', () => {
        expect(parseTeam({ ageGroup: 'a'.repeat(20) }).success).toBe(true);
    });

    it('ignores the hidden athlete fields of a team', () => {
        expect(parseTeam({ number: 'abc' }).data.athlete).toBeNull();
    });
});
