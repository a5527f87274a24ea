import { createI18n, resolveLocale } from '../createI18n';
import * as english from '../en';
import * as brazilianPortuguese from '../pt-BR';
import * as europeanPortuguese from '../pt-PT';

/** Returns the sorted interpolation names of each string, by key path. */
function listPlaceholders(strings, prefix = '') {
    return Object.entries(strings).flatMap(([key, value]) =>
        typeof value === 'string'
            ? [[prefix + key, [...new Set(value.match(/{{\w+}}/g))].sort()]]
            : listPlaceholders(value, `${prefix}${key}.`)
    );
}

afterEach(() => jest.restoreAllMocks());

describe('resolveLocale', () => {
    it.each([
        ['system', ['en-US'], 'en'],
        ['system', ['fr-FR'], 'en'],
        ['system', ['fr-FR', 'pt-BR'], 'pt-BR'],
        ['system', ['pt'], 'pt-BR'],
        ['system', ['pt-AO'], 'pt-PT'],
        ['pt', ['en-GB'], 'pt-BR'],
        ['pt', ['en-GB', 'pt-PT'], 'pt-PT'],
        ['en', ['pt-BR'], 'en'],
    ] as const)('resolves %s on a device with %j to %s', (language, deviceLanguageTags, expectedLocale) => {
        expect(resolveLocale(language, deviceLanguageTags)).toBe(expectedLocale);
    });
});

describe('Portuguese', () => {
    it('uses the plural for 0', () => {
        expect([0, 1, 2].map((count) => createI18n('pt-BR').t('common.counts.goals', { count }))).toEqual([
            '0 gols',
            '1 gol',
            '2 gols',
        ]);
    });

    it('has the same plurals without Intl.PluralRules', () => {
        jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
            throw new TypeError('Intl.PluralRules is not a constructor');
        });

        expect([0, 1, 2].map((count) => createI18n('pt-BR').t('common.counts.goals', { count }))).toEqual([
            '0 gols',
            '1 gol',
            '2 gols',
        ]);
    });

    it('lays the European strings over the Brazilian ones', () => {
        const { t } = createI18n('pt-PT');

        expect([t('common.actionTypes.goal'), t('common.actionTypes.recovery')]).toEqual(['Golo', 'Recuperação']);
    });

    it.each([
        ['pt-BR', brazilianPortuguese],
        ['pt-PT', europeanPortuguese],
    ])('%s interpolates only values that the English string has', (_locale, strings) => {
        const englishPlaceholders = Object.fromEntries(listPlaceholders(english));

        const mismatches = listPlaceholders(strings).filter(([key, names]) =>
            names.some((name) => name !== '{{count}}' && !englishPlaceholders[key].includes(name))
        );

        expect(mismatches).toEqual([]);
    });
});
