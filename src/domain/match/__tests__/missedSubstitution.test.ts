import { createAthlete, createContext, getPlayerId, parseClock } from '@test/support/factories';
import { buildMatch } from '@test/support/matchBuilder';
import { getPlayerMetric } from '@test/support/matchQueries';

import { addMissedSubstitution } from '../missedSubstitution';
import { toggleAthleteOnCourt } from '../substitutions';

/** Ends the first period at 20:00, then adds the substitution to it. */
function addToFirstPeriod(builder, outgoingNumber, incomingNumber, startTime, endTime = null) {
    const missed = {
        outgoingPlayerId: outgoingNumber && getPlayerId(outgoingNumber),
        incomingPlayerId: incomingNumber && getPlayerId(incomingNumber),
        start: { period: 1, clockMs: parseClock(startTime) },
        end: endTime && { period: 1, clockMs: parseClock(endTime) },
    };
    return addMissedSubstitution(builder.endPeriod().document, missed, createContext());
}

function listMinutes(document, shirtNumbers) {
    return shirtNumbers.map((shirtNumber) => getPlayerMetric(document, shirtNumber, 'minutes'));
}

describe('addMissedSubstitution', () => {
    it('adds a stint between start and end', () => {
        const document = addToFirstPeriod(buildMatch().setClock('15:00').substitutePlayers([4], [5]), 4, 8, '3:00', '7:00');

        expect(listMinutes(document, [4, 8, 5])).toEqual([11, 4, 5]);
    });

    it('replaces a wrong incoming player until their logged exit', () => {
        const builder = buildMatch().setClock('5:00').substitutePlayers([4], [5]).setClock('11:00').substitutePlayers([5], [4]);

        expect(listMinutes(addToFirstPeriod(builder, 5, 8, '5:00'), [5, 8, 4])).toEqual([0, 6, 14]);
    });

    it('drops the same substitution logged late', () => {
        const document = addToFirstPeriod(buildMatch().setClock('12:00').substitutePlayers([4], [5]), 4, 5, '9:00');

        expect(document.lineupChanges).toMatchObject([{ clockMs: 540_000 }]);
    });

    it('gives the incoming player only the actions logged in that stint', () => {
        const builder = buildMatch()
            .setClock('2:00')
            .logAction('loss', 4)
            .setClock('5:00')
            .logAction('goal', 7, { assistPlayerId: getPlayerId(4) })
            .setClock('9:00')
            .logAction('shot', 4);

        const { events } = addToFirstPeriod(builder, 4, 8, '3:00', '7:00');

        expect(events.map((event) => event.playerId)).toEqual(['player-4', 'player-7', 'player-8', 'player-4']);
    });

    it("adds an athlete's time on the bench before a later change", () => {
        const builder = buildMatch(createAthlete()).setClock('15:00').applyOperation(toggleAthleteOnCourt);

        expect(listMinutes(addToFirstPeriod(builder, 7, null, '5:00', '10:00'), [7])).toEqual([10]);
    });

    it('refuses an end that is not after the start', () => {
        expect(() => addToFirstPeriod(buildMatch(), 4, 8, '3:00', '3:00')).toThrow('endNotAfterStart');
    });

    it('needs both players in team mode', () => {
        expect(() => addToFirstPeriod(buildMatch(), 4, null, '3:00')).toThrow('playerRequired');
    });
});
