import type { live as source } from '../en';
import type { TranslationOverlay } from '../translation';

export const live: TranslationOverlay<typeof source> = {};
