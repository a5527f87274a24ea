import { getPeriod, updatePeriod } from './matchTime';
import type { AttackDirection, MatchDocument, MatchEvent } from '../schemas/match';

/** Both coordinates run from 0 to 1. */
export interface CourtLocation {
    x: number;
    y: number;
}

/** Four decimals are 4 mm on a 40 m court. */
function roundCoordinate(value: number): number {
    return Math.round(Math.min(Math.max(value, 0), 1) * 10_000) / 10_000;
}

export function getEventLocation({ x, y }: Pick<MatchEvent, 'x' | 'y'>): CourtLocation | null {
    return x === null || y === null ? null : { x, y };
}

/** Converts a screen location to a stored location, or back: attacking left rotates both axes. */
export function orientLocation({ x, y }: CourtLocation, direction: AttackDirection): CourtLocation {
    return direction === 'right'
        ? { x: roundCoordinate(x), y: roundCoordinate(y) }
        : { x: roundCoordinate(1 - x), y: roundCoordinate(1 - y) };
}

function getOppositeDirection(direction: AttackDirection): AttackDirection {
    return direction === 'right' ? 'left' : 'right';
}

/** Reverses the direction of period and rotates its locations. Flipping the current period also flips those not yet played. */
export function flipPeriodDirection(document: MatchDocument, period: number): MatchDocument {
    let { match } = document;
    const lastPeriod = period === match.currentPeriod ? match.periods.length : period;
    for (let flippedPeriod = period; flippedPeriod <= lastPeriod; flippedPeriod += 1) {
        const attackDirection = getOppositeDirection(getPeriod(match, flippedPeriod).attackDirection);
        match = updatePeriod(match, flippedPeriod, { attackDirection });
    }
    const events = document.events.map((event) => {
        const location = getEventLocation(event);
        return location && event.period === period ? { ...event, ...orientLocation(location, 'left') } : event;
    });
    return { ...document, match, events };
}
