import * as fc from 'fast-check';

import { computeChartLayout, listLabelIndexes } from '../chartLayout';

const BOUNDS = { left: 0, right: 300, top: 0, bottom: 120 };

function createLayout(values: (number | null)[], { referenceValues = [], isPercent = false } = {}) {
    return computeChartLayout({ values, referenceValues, isPercent, bounds: BOUNDS });
}

describe('computeChartLayout', () => {
    it('centres a single point', () => {
        expect(createLayout([2]).getX(0)).toBe(150);
    });

    it('gives all-zero values an axis of whole numbers', () => {
        expect(createLayout([0, 0, 0]).valueTicks).toEqual([0, 1, 2, 3]);
    });

    it('keeps zero on the axis of all-negative values', () => {
        expect(createLayout([-8, -6]).valueTicks).toEqual([-8, -6, -4, -2, 0]);
    });

    it('extends the axis to a target above every value', () => {
        expect(createLayout([1, 2], { referenceValues: [20] }).valueTicks).toEqual([0, 5, 10, 15, 20]);
    });

    it('ends a percentage axis at 100%', () => {
        expect(createLayout([0.97], { isPercent: true }).valueTicks.at(-1)).toBe(1);
    });

    it('breaks the line at a gap', () => {
        expect(createLayout([0, 4, null, 2, 1]).linePath).toBe('M0,120L75,0M225,60L300,90');
    });

    it('finds the nearest of 60 points', () => {
        expect(createLayout(Array(60).fill(1)).findNearestIndex(101)).toBe(20);
    });

    it('finds the point beside a gap', () => {
        expect(createLayout([1, null, 1]).findNearestIndex(160)).toBe(2);
    });

    it('finds no point when every value is a gap', () => {
        expect(createLayout([null, null]).findNearestIndex(10)).toBe(-1);
    });

    it('covers any values with whole-number ticks', () => {
        const tenths = fc.integer({ min: -999, max: 999 }).map((value) => value / 10);
        fc.assert(
            fc.property(fc.array(tenths, { minLength: 1 }), (values) => {
                const { valueTicks } = createLayout(values);

                expect(valueTicks.every(Number.isInteger)).toBe(true);
                expect(valueTicks[0]).toBeLessThanOrEqual(Math.min(...values));
                expect(valueTicks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
            })
        );
    });
});

describe('listLabelIndexes', () => {
    it.each([
        [1, [0]],
        [2, [0, 1]],
        [10, [0, 3, 6, 9]],
        [60, [14, 29, 44, 59]],
    ])('labels %d points at %j', (pointCount, expected) => {
        expect(listLabelIndexes(pointCount, 5)).toEqual(expected);
    });
});
