import { useId } from 'react';

import { useLiveMatch } from './LiveMatchContext';

const DOUBLE_TAP_WINDOW_MS = 300;
const DOUBLE_TAP_DISTANCE = 20;

/**
 * Returns a function that says whether the calling control should act on a tap at the given window coordinates.
 * It refuses the second tap of a double tap when the first one put this control under the finger.
 */
export function useTapFilter(): (x: number, y: number) => boolean {
    const controlId = useId();
    const { lastTapRef } = useLiveMatch();
    return (x, y) => {
        const lastTap = lastTapRef.current;
        const timestampMs = Date.now();
        const isUnintended =
            lastTap !== null &&
            lastTap.controlId !== controlId &&
            Math.abs(timestampMs - lastTap.timestampMs) < DOUBLE_TAP_WINDOW_MS &&
            Math.hypot(x - lastTap.x, y - lastTap.y) < DOUBLE_TAP_DISTANCE;
        if (!isUnintended) {
            lastTapRef.current = { controlId, timestampMs, x, y };
        }
        return !isUnintended;
    };
}
