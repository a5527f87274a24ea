import type { report as source } from '../en';
import type { Translation } from '../translation';

export const report: Translation<typeof source> = {};
