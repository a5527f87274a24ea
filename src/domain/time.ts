export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

/** Formats durationMs as m:ss, rounding down to the second. */
export function formatClock(durationMs: number): string {
    const minutes = Math.floor(durationMs / MINUTE_MS);
    const seconds = Math.floor((durationMs % MINUTE_MS) / SECOND_MS);
    return `${minutes}:${String(seconds).padStart(2, '0')}`;
}
