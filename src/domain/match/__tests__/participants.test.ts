import { getShortName } from '../participants';

it.each([
    [
        ['Bia Santos', 'Léo Farias'],
        ['Bia', 'Léo'],
    ],
    [
        ['Ana Pereira', 'Ana Silva', 'Ana'],
        ['Ana P.', 'Ana S.', 'Ana'],
    ],
    [
        ['João Silva', 'João Souza'],
        ['João Silva', 'João Souza'],
    ],
    [
        ['João Pedro Silva', 'João Paulo Silva'],
        ['João Pedro Silva', 'João Paulo Silva'],
    ],
    [
        ['Player 1', 'Player 2'],
        ['Player 1', 'Player 2'],
    ],
    [
        ['⚽ Léo 🔥', '王伟'],
        ['Léo', '王伟'],
    ],
])('shortens %j to %j', (names, expectedNames) => {
    expect(names.map((name) => getShortName(name, names))).toEqual(expectedNames);
});
