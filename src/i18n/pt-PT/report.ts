import type { report as source } from '../en';
import type { TranslationOverlay } from '../translation';

export const report: TranslationOverlay<typeof source> = {};
