import type { season as source } from '../en';
import type { Translation } from '../translation';

export const season: Translation<typeof source> = {};
