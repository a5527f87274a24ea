import { getPlayerId } from '@test/support/factories';
import { buildMatch } from '@test/support/matchBuilder';

import { flipPeriodDirection, orientLocation } from '../../match/location';
import {
    buildHeatmap,
    countEventsInThird,
    COURT_THIRDS,
    filterEvents,
    formatCellValue,
    type HeatmapView,
    listShadedCells,
} from '../heatmap';

const CENTER = { x: 0.5, y: 0.5 };

function buildFilteredHeatmap({ document }, filter = {}) {
    return buildHeatmap(filterEvents(document.events, filter), []);
}

function listCells(match, view: HeatmapView = 'all') {
    return listShadedCells(buildFilteredHeatmap(match), view);
}

describe('grid', () => {
    it.each([
        [0, 0, 0, 0],
        [0.1666, 0.2499, 0, 0],
        [0.5, 0.25, 3, 1],
        [1, 1, 5, 3],
    ])('puts (%d, %d) in column %d, row %d', (x, y, column, row) => {
        expect(listCells(buildMatch().logAction('recovery', 7, { x, y }))).toMatchObject([{ column, row }]);
    });

    it('shows a tap at (0.9, 0.2) while attacking left in our own bottom corner', () => {
        const match = buildMatch().logAction('recovery', 7, orientLocation({ x: 0.9, y: 0.2 }, 'left'));

        expect(listCells(match)).toMatchObject([{ column: 0, row: 3 }]);
    });

    it('rotates the cells of a period that is flipped afterwards', () => {
        const match = buildMatch()
            .logAction('recovery', 7, { x: 0.9, y: 0.2 })
            .applyOperation((document) => flipPeriodDirection(document, 1));

        expect(listCells(match)).toMatchObject([{ column: 0, row: 3 }]);
    });

    it('divides each count by the largest for intensity', () => {
        const match = buildMatch().logAction('loss', 7, { x: 0, y: 0 }).logActions(4, 'loss', 7, CENTER);

        expect(listCells(match).map(({ intensity }) => intensity)).toEqual([0.25, 1]);
    });

    it('counts two columns in each court third', () => {
        const heatmap = buildFilteredHeatmap(
            buildMatch().logAction('loss', 7, { x: 0.33, y: 0 }).logActions(2, 'loss', 7, { x: 0.67, y: 0 })
        );

        expect(COURT_THIRDS.map((third) => countEventsInThird(heatmap, third, 'all'))).toEqual([1, 0, 2]);
    });
});

describe('effective view', () => {
    it('gives 67% for two recoveries and a loss', () => {
        const [cell] = listCells(buildMatch().logActions(2, 'recovery', 7, CENTER).logAction('loss', 7, CENTER), 'effective');

        expect(formatCellValue(cell, 'effective')).toBe('67%');
    });

    it('leaves a cell with two events unshaded', () => {
        expect(listCells(buildMatch().logActions(2, 'recovery', 7, CENTER), 'effective')).toEqual([]);
    });

    it('shades a cell at 0%', () => {
        expect(listCells(buildMatch().logActions(3, 'loss', 7, CENTER), 'effective')).toMatchObject([{ intensity: 0 }]);
    });
});

describe('events without a location', () => {
    it.each([
        [{}, 7],
        [{ actionTypeId: 'recovery' }, 4],
        [{ actionTypeId: 'shot' }, 3],
        [{ playerId: getPlayerId(9) }, 2],
        [{ period: 2 }, 1],
    ])('are counted after the filter %j', (filter, expected) => {
        const match = buildMatch()
            .logActions(4, 'recovery', 7)
            .logActions(2, 'shot', 9)
            .endPeriod()
            .startNextPeriod()
            .logAction('goal', 7);

        expect(buildFilteredHeatmap(match, filter).unlocatedCount).toBe(expected);
    });

    it('exclude cards, team goals and conceded goals', () => {
        const match = buildMatch().logAction('yellow_card', 7).logAction('goal').logAction('goal_conceded');

        expect(buildFilteredHeatmap(match).unlocatedCount).toBe(0);
    });
});
