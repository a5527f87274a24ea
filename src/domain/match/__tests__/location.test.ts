import { createTeam } from '@test/support/factories';
import { buildMatch } from '@test/support/matchBuilder';

import { flipPeriodDirection, getEventLocation, orientLocation } from '../location';

function listDirections({ match }) {
    return match.periods.map((period) => period.attackDirection);
}

describe('orientLocation', () => {
    it('rotates both axes while attacking left', () => {
        expect(orientLocation({ x: 0.9, y: 0.2 }, 'left')).toEqual({ x: 0.1, y: 0.8 });
    });

    it('moves a tap outside the lines onto them', () => {
        expect(orientLocation({ x: 1.02, y: -0.03 }, 'right')).toEqual({ x: 1, y: 0 });
    });
});

describe('the default direction', () => {
    it.each([
        [1, ['right']],
        [2, ['right', 'left']],
        [3, ['right', 'right', 'left']],
        [4, ['right', 'right', 'left', 'left']],
    ])('with %i periods is %j', (periodCount, expectedDirections) => {
        expect(listDirections(buildMatch(createTeam({ periodCount })).document)).toEqual(expectedDirections);
    });
});

describe('flipPeriodDirection', () => {
    it('also flips the periods not yet played', () => {
        expect(listDirections(flipPeriodDirection(buildMatch().document, 1))).toEqual(['left', 'right']);
    });

    it('rotates only the locations of the flipped period', () => {
        const location = { x: 0.9, y: 0.2 };
        const { document } = buildMatch()
            .logAction('loss', 4, location)
            .endPeriod()
            .startNextPeriod()
            .logAction('loss', 4, location);

        expect(flipPeriodDirection(document, 1).events.map(getEventLocation)).toEqual([{ x: 0.1, y: 0.8 }, location]);
    });
});
