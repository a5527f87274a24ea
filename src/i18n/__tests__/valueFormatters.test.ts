import { createValueFormatters } from '../valueFormatters';

describe('value formatters', () => {
    it.each([
        ['en', 'goals', 5.714, 1, '5.7'],
        ['pt-BR', 'goals', 5.714, 1, '5,7'],
        ['en', 'minutes', 12.5, 0, '13'],
        ['en', 'shotAccuracy', 0.145, 0, '15%'],
        ['en', 'shotAccuracy', null, 0, '—'],
        ['en', 'ballBalance', 3, 0, '+3'],
        ['en', 'ballBalance', -2.25, 1, '−2.3'],
        ['en', 'ballBalance', -0.04, 1, '0.0'],
    ] as const)('in %s format %s of %s with %i decimals as %s', (locale, metricId, value, fractionDigits, expectedText) => {
        expect(createValueFormatters(locale).formatMetricValue(metricId, value, fractionDigits)).toBe(expectedText);
    });

    it('name the month in the chosen language', () => {
        expect(createValueFormatters('pt-BR').formatDate(new Date(2026, 11, 12), 'full')).toBe('12 dez 2026');
    });
});
