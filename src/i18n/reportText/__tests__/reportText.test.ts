import { buildMatchReport } from '@/domain/report/matchReport';
import { createAthlete, createTeam } from '@test/support/factories';
import { buildMatch } from '@test/support/matchBuilder';

import { type AppLocale, createI18n } from '../../createI18n';
import { createFormatters } from '../../formatters';
import { formatSummary } from '../matchText';
import { describeFocus, describeStrengths } from '../playerText';

function createLocalizer(locale: AppLocale = 'en') {
    const { t } = createI18n(locale);
    return { ...createFormatters(t, locale, []), t };
}

function summarizeMatch(match, locale?: AppLocale) {
    return formatSummary(createLocalizer(locale), buildMatchReport(match.finishMatch().document, createTeam().players, []));
}

describe('summary', () => {
    it.each([
        [
            'en',
            'We came from behind to beat Vila Nova 2–1. We took 3 shots, 2 on target, and Bia had a part in 2 goals. The ball was won more often than lost: 1 recovery to 0 losses.',
        ],
        [
            'pt-BR',
            'Vencemos Vila Nova de virada por 2–1. Tivemos 3 finalizações, 2 no gol, e Bia participou de 2 gols. O saldo de bolas foi positivo: 1 recuperação e 0 perdas.',
        ],
        [
            'pt-PT',
            'Demos a volta e vencemos Vila Nova por 2–1. Fizemos 3 remates, 2 à baliza, e Bia participou em 2 golos. O saldo de bolas foi positivo: 1 recuperação e 0 perdas.',
        ],
    ] as const)('tells a comeback in %s', (locale, expected) => {
        const match = buildMatch()
            .logAction('goal_conceded')
            .logActions(2, 'goal', 7)
            .logAction('shot', 9)
            .logAction('recovery', 4);

        expect(summarizeMatch(match, locale)).toBe(expected);
    });

    it('names nobody when two players share the lead', () => {
        const match = buildMatch().logActions(2, 'goal', 7).logActions(2, 'goal', 9);

        expect(summarizeMatch(match)).toBe('We beat Vila Nova 4–0. We took 4 shots, 4 on target.');
    });

    it('says that nothing was logged in a match with no events', () => {
        expect(summarizeMatch(buildMatch())).toBe('We drew 0–0 with Vila Nova. No shots, recoveries or losses were logged.');
    });

    it('leads with the athlete in single mode', () => {
        const match = buildMatch(createAthlete('goalkeeper')).logActions(6, 'save', 7).logAction('goal_conceded');

        expect(summarizeMatch(match)).toBe('Bia played 40 min: 6 saves. We lost 0–1 to Vila Nova.');
    });
});

describe('feedback', () => {
    it.each([
        [5.12, '8 recoveries; usually 5.1 in this much time'],
        [0, '8 recoveries, more than usual'],
        [7.98, '8 recoveries'],
        [9, '8 recoveries'],
    ])('words 8 recoveries against an expected count of %d', (expectedCount, expected) => {
        const strengths = [{ metricId: 'recoveries' as const, count: 8, expectedCount, deviation: 8 - expectedCount }];

        const [{ description }] = describeStrengths(createLocalizer(), { isFirstMatch: false, strengths, focusMetric: null });

        expect(description).toBe(expected);
    });

    it('says to work on getting involved when there is no focus metric', () => {
        const card = { isFirstMatch: true, strengths: [], focusMetric: null };

        expect(describeFocus(createLocalizer(), card).title).toBe('Work on getting involved');
    });
});
