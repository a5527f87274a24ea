import { max } from 'd3-array';

import type { TimeBand } from './timeBands';
import { countNegativeActions } from '../stats/metrics';

interface Bar {
    count: number;
    height: number;
}

interface BandColumn {
    band: TimeBand;
    /** The relative width, so that columns line up with a linear time axis. */
    weight: number;
    isAfterInterval: boolean;
    /** Effective actions, drawn upwards. */
    positive: Bar;
    /** Losses and fouls committed, drawn downwards. */
    negative: Bar;
}

interface BandChart {
    columns: BandColumn[];
    /** The height of the tallest upward bar. */
    positiveHeight: number;
}

/** Scales both directions alike, so that the tallest upward and the tallest downward bar add up to totalHeight. */
export function layOutBandChart(bands: readonly TimeBand[], totalHeight: number): BandChart {
    const maxPositiveCount = max(bands, ({ totals }) => totals.effectiveCount) ?? 0;
    const maxNegativeCount = max(bands, ({ totals }) => countNegativeActions(totals)) ?? 0;

    function createBar(count: number): Bar {
        return { count, height: (count * totalHeight) / Math.max(1, maxPositiveCount + maxNegativeCount) };
    }

    return {
        positiveHeight: createBar(maxPositiveCount).height,
        columns: bands.map((band, index) => ({
            band,
            weight: Math.max(1, band.endMs - band.startMs),
            isAfterInterval: index > 0 && bands[index - 1].period !== band.period,
            positive: createBar(band.totals.effectiveCount),
            negative: createBar(countNegativeActions(band.totals)),
        })),
    };
}

export function hasBars({ columns }: BandChart): boolean {
    return columns.some(({ positive, negative }) => positive.count + negative.count > 0);
}
