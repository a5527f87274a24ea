import type { CourtLocation } from './match/location';
import { HEATMAP_COLUMN_COUNT, HEATMAP_ROW_COUNT } from './stats/heatmap';

/** Every length in this module is in metres, with the origin at the top-left corner of the playing area. */
const COURT_LENGTH = 40;
const COURT_WIDTH = 20;
export const COURT_MARGIN = 1;

const CENTER_X = COURT_LENGTH / 2;
const CENTER_Y = COURT_WIDTH / 2;
const CENTER_CIRCLE_RADIUS = 3;
const AREA_RADIUS = 6;
const AREA_LINE_LENGTH = 3.16;
const GOAL_DEPTH = 0.7;
const MARK_RADIUS = 0.2;
const POST_TOP_Y = CENTER_Y - AREA_LINE_LENGTH / 2;
const POST_BOTTOM_Y = CENTER_Y + AREA_LINE_LENGTH / 2;
const HEATMAP_CELL_GAP = 0.24;

interface Rectangle {
    x: number;
    y: number;
    width: number;
    height: number;
}

/** The playing area and its margin. */
export const COURT_BOUNDS: Rectangle = {
    x: -COURT_MARGIN,
    y: -COURT_MARGIN,
    width: COURT_LENGTH + 2 * COURT_MARGIN,
    height: COURT_WIDTH + 2 * COURT_MARGIN,
};
export const COURT_VIEW_BOX = `${COURT_BOUNDS.x} ${COURT_BOUNDS.y} ${COURT_BOUNDS.width} ${COURT_BOUNDS.height}`;
export const COURT_ASPECT_RATIO = COURT_BOUNDS.width / COURT_BOUNDS.height;

function createCirclePath(x: number, radius: number): string {
    const arc = `a${radius} ${radius} 0 1 0`;
    return `M${x - radius} ${CENTER_Y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

/** sign is 1 when the court lies to the right of goalLineX, and -1 when it lies to the left. */
function createAreaPath(goalLineX: number, sign: 1 | -1): string {
    const arc = `A${AREA_RADIUS} ${AREA_RADIUS} 0 0 ${sign === 1 ? 1 : 0}`;
    const frontX = goalLineX + sign * AREA_RADIUS;
    const start = `M${goalLineX} ${POST_TOP_Y - AREA_RADIUS}`;
    return `${start}${arc} ${frontX} ${POST_TOP_Y}V${POST_BOTTOM_Y}${arc} ${goalLineX} ${POST_BOTTOM_Y + AREA_RADIUS}`;
}

function createGoalPath(goalLineX: number, sign: 1 | -1): string {
    return `M${goalLineX} ${POST_TOP_Y}H${goalLineX - sign * GOAL_DEPTH}V${POST_BOTTOM_Y}H${goalLineX}`;
}

const AREAS_PATH = createAreaPath(0, 1) + createAreaPath(COURT_LENGTH, -1);

/** SVG path data, shared by the screens, the shared images and the PDF. */
export const COURT_PATHS = {
    /** Both penalty areas, to fill. */
    areas: AREAS_PATH,
    /** Every line, to stroke. */
    lines: [
        `M0 0H${COURT_LENGTH}V${COURT_WIDTH}H0Z`,
        `M${CENTER_X} 0V${COURT_WIDTH}`,
        createCirclePath(CENTER_X, CENTER_CIRCLE_RADIUS),
        AREAS_PATH,
        createGoalPath(0, 1),
        createGoalPath(COURT_LENGTH, -1),
        ...[10, 15, 25, 30].map((substitutionZoneX) => `M${substitutionZoneX} ${COURT_WIDTH - 0.4}v0.8`),
    ].join(''),
    /** The centre mark and the 6 m and 10 m marks, to fill. */
    marks: [6, 10, CENTER_X, COURT_LENGTH - 10, COURT_LENGTH - 6].map((x) => createCirclePath(x, MARK_RADIUS)).join(''),
};

export function getCourtPoint({ x, y }: CourtLocation): { x: number; y: number } {
    return { x: x * COURT_LENGTH, y: y * COURT_WIDTH };
}

/** Converts a point given as fractions of COURT_BOUNDS. A point in the margin gives a coordinate outside 0 to 1. */
export function getLocationInBounds(xFraction: number, yFraction: number): CourtLocation {
    return {
        x: (xFraction * COURT_BOUNDS.width - COURT_MARGIN) / COURT_LENGTH,
        y: (yFraction * COURT_BOUNDS.height - COURT_MARGIN) / COURT_WIDTH,
    };
}

export function getHeatmapCellBounds({ column, row }: { column: number; row: number }): Rectangle {
    const cellWidth = COURT_LENGTH / HEATMAP_COLUMN_COUNT;
    const cellHeight = COURT_WIDTH / HEATMAP_ROW_COUNT;
    return {
        x: column * cellWidth + HEATMAP_CELL_GAP / 2,
        y: row * cellHeight + HEATMAP_CELL_GAP / 2,
        width: cellWidth - HEATMAP_CELL_GAP,
        height: cellHeight - HEATMAP_CELL_GAP,
    };
}

/** A 1-2-1 formation from the goalkeeper forwards, as locations. */
export const FORMATION_LOCATIONS: CourtLocation[] = [
    { x: 0.09, y: 0.5 },
    { x: 0.33, y: 0.5 },
    { x: 0.57, y: 0.17 },
    { x: 0.57, y: 0.75 },
    { x: 0.79, y: 0.5 },
];
