import { parseClock } from '@test/support/factories';
import { buildMatch } from '@test/support/matchBuilder';
import { getPlayerMetric } from '@test/support/matchQueries';

import { computeMatchStats } from '../../stats/matchStats';
import { canEndAtPlannedLength, canReturnToInterval, endPeriod, movePeriodEnd, reopenPeriod, returnToInterval } from '../periods';

describe('setClock', () => {
    it('gives added time to the players on court', () => {
        const { document } = buildMatch().setClock('7:00');

        expect([getPlayerMetric(document, 7, 'minutes'), getPlayerMetric(document, 5, 'minutes')]).toEqual([7, 0]);
    });

    it('moves a later substitution back to the new time', () => {
        const { document } = buildMatch().setClock('12:00').substitutePlayers([4], [5]).setClock('13:00').setClock('11:00');

        expect(document.lineupChanges[0].clockMs).toBe(660_000);
    });

    it('keeps clamped entries in match order, not logging order', () => {
        const { document } = buildMatch()
            .setClock('12:30')
            .substitutePlayers([4], [5])
            .logAction('goal', 7, { clockMs: parseClock('12:00') })
            .setClock('11:00');

        expect([getPlayerMetric(document, 4, 'plusMinus'), getPlayerMetric(document, 5, 'plusMinus')]).toEqual([1, 0]);
    });
});

describe('endPeriod', () => {
    it.each([
        ['20:00', [12, 8]],
        ['23:00', [12, 11]],
        ['18:00', [12, 6]],
    ])('at %s splits a 12:00 substitution into %j minutes', (endTime, expectedMinutes) => {
        const { document } = buildMatch().setClock('12:00').substitutePlayers([4], [5]).endPeriod(endTime);

        expect([getPlayerMetric(document, 4, 'minutes'), getPlayerMetric(document, 5, 'minutes')]).toEqual(expectedMinutes);
    });

    it('clamps entries later than the end', () => {
        const { document } = buildMatch().setClock('22:00').logAction('goal', 7).endPeriod('20:00');

        expect(document.events[0].clockMs).toBe(1_200_000);
    });

    it('finishes the match after the last period', () => {
        expect(buildMatch().endPeriod().startNextPeriod().endPeriod().document.match.status).toBe('finished');
    });

    it('ends no second period when repeated', () => {
        expect(buildMatch().endPeriod().endPeriod().document.match).toMatchObject({ status: 'interval', currentPeriod: 1 });
    });

    it.each([
        ['19:30', true],
        ['19:31', false],
        ['20:29', false],
        ['20:30', true],
    ])('at %s offers to end at the period length: %s', (time, isOffered) => {
        expect(canEndAtPlannedLength(buildMatch().document.match, parseClock(time))).toBe(isOffered);
    });
});

describe('movePeriodEnd', () => {
    const source = buildMatch()
        .setClock('25:00')
        .logAction('goal', 7)
        .endPeriod('30:00')
        .startNextPeriod()
        .setClock('5:00').document;
    const document = movePeriodEnd(source, { period: 1, clockMs: parseClock('20:00') });

    it('corrects the minutes of an earlier period', () => {
        expect(getPlayerMetric(document, 7, 'minutes')).toBe(25);
    });

    it('clamps the later entries of that period', () => {
        expect(document.events).toMatchObject([{ period: 1, clockMs: 1_200_000 }]);
    });
});

describe('reopenPeriod', () => {
    it('returns from the interval to the end of the period', () => {
        const { match } = buildMatch().endPeriod('18:00').applyOperation(reopenPeriod).document;

        expect(match).toMatchObject({ status: 'paused', currentPeriod: 1, clockMs: 1_080_000 });
    });

    it('drops lineup changes made at the interval', () => {
        expect(buildMatch().endPeriod().substitutePlayers([4], [5]).applyOperation(reopenPeriod).document.lineupChanges).toEqual(
            []
        );
    });

    it('gives identical numbers when the match is finished again', () => {
        const { document } = buildMatch()
            .logAction('goal', 7)
            .endPeriod()
            .startNextPeriod()
            .setClock('21:10')
            .substitutePlayers([4], [5])
            .endPeriod('21:10');

        expect(computeMatchStats(endPeriod(reopenPeriod(document)), [])).toEqual(computeMatchStats(document, []));
    });
});

describe('returnToInterval', () => {
    it('reverses startNextPeriod', () => {
        const builder = buildMatch().endPeriod('19:00');
        const intervalDocument = builder.document;

        expect(returnToInterval(builder.startNextPeriod().document)).toEqual(intervalDocument);
    });

    it('is not possible once the new period has an event', () => {
        expect(canReturnToInterval(buildMatch().endPeriod().startNextPeriod().logAction('loss', 4).document)).toBe(false);
    });
});
