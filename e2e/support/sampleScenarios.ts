import { createSampleData, TEAM_PROFILE } from '../../dev/sample/sampleData';

const SAMPLE_TIME_MS = Date.parse('2026-12-14T12:00:00Z');

/** The dev sample: squads[0] is a team of 12 with ten matches, squads[1] an athlete with seven. */
export const sampleData = createSampleData(SAMPLE_TIME_MS);

const EXTRA_NAMES = ['Maximiliano', 'Wellington', 'Ana', 'Ana', 'Bartolomeu', 'João', 'Guilhermina', 'Zé'];

/** A team of 20 with 40-character names, and two matches of 600 events. */
export const crowdedData = createSampleData(SAMPLE_TIME_MS, [
    {
        ...TEAM_PROFILE,
        name: 'Associação Desportiva São João A/B & <C>',
        roster: [
            ...TEAM_PROFILE.roster.map((player) => ({
                ...player,
                name: `${player.name} de Albuquerque Vasconcelos Júnior`.slice(0, 40).trim(),
            })),
            ...EXTRA_NAMES.map((name, index) => ({
                name: `${name} ${index % 2 ? 'Silva' : 'Pereira'}`,
                number: 88 + index,
                position: 'universal' as const,
            })),
        ],
        matchCount: 2,
        actionCount: 600,
    },
]);
