import { max, range, sum } from 'd3-array';

import { type ActionTypeEffect, canHaveLocation, isEffectiveEvent } from '../actionTypes';
import type { CourtLocation } from '../match/location';
import type { MatchEvent } from '../schemas/match';

export const HEATMAP_COLUMN_COUNT = 6;
export const HEATMAP_ROW_COUNT = 4;
export const MIN_EFFECTIVENESS_EVENT_COUNT = 3;

export const COURT_THIRDS = ['defensive', 'middle', 'attacking'] as const;
type CourtThird = (typeof COURT_THIRDS)[number];
export type HeatmapView = 'all' | 'effective';

interface HeatmapCell {
    column: number;
    row: number;
    eventCount: number;
    effectiveCount: number;
}

export interface Heatmap {
    /** Every cell, row by row. */
    cells: HeatmapCell[];
    locatedCount: number;
    unlocatedCount: number;
}

interface ShadedCell extends HeatmapCell {
    /** From 0 to 1: eventCount / maximum eventCount, or effectiveCount / eventCount in the effective view. */
    intensity: number;
}

/** A missing or null field matches every event. */
export interface EventFilter {
    playerId?: string | null;
    actionTypeId?: string | null;
    period?: number | null;
}

/** The "shot" filter includes goals, as the shots metric does. */
export function filterEvents(events: readonly MatchEvent[], { playerId, actionTypeId, period }: EventFilter): MatchEvent[] {
    return events.filter(
        (event) =>
            (!playerId || event.playerId === playerId) &&
            (!period || event.period === period) &&
            (!actionTypeId || event.actionTypeId === actionTypeId || (actionTypeId === 'shot' && event.actionTypeId === 'goal'))
    );
}

function getCellIndex(x: number, y: number): number {
    const column = Math.min(HEATMAP_COLUMN_COUNT - 1, Math.floor(HEATMAP_COLUMN_COUNT * x));
    const row = Math.min(HEATMAP_ROW_COUNT - 1, Math.floor(HEATMAP_ROW_COUNT * y));
    return row * HEATMAP_COLUMN_COUNT + column;
}

/** Ignores events that cannot have a location: they count as neither located nor unlocated. */
export function buildHeatmap(events: readonly MatchEvent[], customActionTypes: readonly ActionTypeEffect[]): Heatmap {
    const cells = range(HEATMAP_COLUMN_COUNT * HEATMAP_ROW_COUNT).map((index) => ({
        column: index % HEATMAP_COLUMN_COUNT,
        row: Math.floor(index / HEATMAP_COLUMN_COUNT),
        eventCount: 0,
        effectiveCount: 0,
    }));
    const locatableEvents = events.filter(canHaveLocation);
    for (const event of locatableEvents) {
        if (event.x !== null && event.y !== null) {
            const cell = cells[getCellIndex(event.x, event.y)];
            cell.eventCount += 1;
            cell.effectiveCount += Number(isEffectiveEvent(event, customActionTypes));
        }
    }
    const locatedCount = sum(cells, (cell) => cell.eventCount);
    return { cells, locatedCount, unlocatedCount: locatableEvents.length - locatedCount };
}

function getMaxEventCount({ cells }: Heatmap): number {
    return max(cells, (cell) => cell.eventCount) ?? 0;
}

export function listShadedCells(heatmap: Heatmap, view: HeatmapView): ShadedCell[] {
    if (view === 'effective') {
        return heatmap.cells
            .filter((cell) => cell.eventCount >= MIN_EFFECTIVENESS_EVENT_COUNT)
            .map((cell) => ({ ...cell, intensity: cell.effectiveCount / cell.eventCount }));
    }
    const maxEventCount = getMaxEventCount(heatmap);
    return heatmap.cells
        .filter((cell) => cell.eventCount > 0)
        .map((cell) => ({ ...cell, intensity: cell.eventCount / maxEventCount }));
}

export function countEventsInThird({ cells }: Heatmap, third: CourtThird, view: HeatmapView): number {
    const columnsPerThird = HEATMAP_COLUMN_COUNT / COURT_THIRDS.length;
    const thirdCells = cells.filter((cell) => COURT_THIRDS[Math.floor(cell.column / columnsPerThird)] === third);
    return sum(thirdCells, (cell) => (view === 'all' ? cell.eventCount : cell.effectiveCount));
}

export function getCellCenter({ column, row }: HeatmapCell): CourtLocation {
    return { x: (column + 0.5) / HEATMAP_COLUMN_COUNT, y: (row + 0.5) / HEATMAP_ROW_COUNT };
}

export function formatCellValue(cell: ShadedCell, view: HeatmapView): string {
    return view === 'all' ? String(cell.eventCount) : `${Math.round((100 * cell.effectiveCount) / cell.eventCount)}%`;
}

/** Returns the values at the two ends of the colour scale. */
export function getLegendLabels(heatmap: Heatmap, view: HeatmapView): { low: string; high: string } {
    const maxEventCount = getMaxEventCount(heatmap);
    return view === 'all' ? { low: maxEventCount > 1 ? '1' : '0', high: String(maxEventCount) } : { low: '0%', high: '100%' };
}
