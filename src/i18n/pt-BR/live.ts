import type { live as source } from '../en';
import type { Translation } from '../translation';

export const live: Translation<typeof source> = {};
