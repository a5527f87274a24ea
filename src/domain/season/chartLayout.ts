import { minIndex, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

const VALUE_TICK_COUNT = 4;
/** The smallest spans of the value axis whose ticks are whole numbers and whole percentages. */
const MIN_VALUE_SPAN = 3;
const MIN_PERCENT_SPAN = 0.2;

export interface PlotBounds {
    left: number;
    right: number;
    top: number;
    bottom: number;
}

interface ChartInput {
    /** Null leaves a gap in the line. */
    values: readonly (number | null)[];
    /** The values of horizontal lines, which the value axis must include. */
    referenceValues: readonly number[];
    isPercent: boolean;
    bounds: PlotBounds;
}

export interface ChartLayout {
    getX: (index: number) => number;
    getY: (value: number) => number;
    valueTicks: number[];
    linePath: string;
    /** Returns the index of the value nearest to x, or -1 when every value is null. */
    findNearestIndex: (x: number) => number;
}

/** The value axis always includes 0. A single value is centred horizontally. */
export function computeChartLayout({ values, referenceValues, isPercent, bounds }: ChartInput): ChartLayout {
    const axisValues = [0, ...referenceValues, ...values.filter((value) => value !== null)];
    const minValue = Math.min(...axisValues);
    const maxValue = Math.max(...axisValues, minValue + (isPercent ? MIN_PERCENT_SPAN : MIN_VALUE_SPAN));
    const getX = scaleLinear([0, values.length - 1], [bounds.left, bounds.right]);
    const getY = scaleLinear([minValue, maxValue], [bounds.bottom, bounds.top]).nice(VALUE_TICK_COUNT);
    const buildPath = line<number | null>()
        .defined((value) => value !== null)
        .x((_value, index) => getX(index))
        .y((value) => getY(value ?? 0));
    return {
        getX,
        getY,
        valueTicks: getY.ticks(VALUE_TICK_COUNT),
        linePath: buildPath(values) ?? '',
        findNearestIndex: (x) => minIndex(values, (value, index) => (value === null ? null : Math.abs(getX(index) - x))),
    };
}

/** Returns at most maxLabelCount equally spaced indexes that end at the last point. */
export function listLabelIndexes(pointCount: number, maxLabelCount: number): number[] {
    const lastIndex = pointCount - 1;
    const step = Math.max(1, Math.ceil(lastIndex / Math.max(1, maxLabelCount - 1)));
    return range(lastIndex % step, pointCount, step);
}
