import { MINUTE_MS } from '../time';

/** Each foul after this many in a period gives a direct free kick from 10 m. */
export const ACCUMULATED_FOUL_LIMIT = 5;

/** How long a team plays short after a red card, unless it concedes first. */
export const SHORT_HANDED_MS = 2 * MINUTE_MS;
