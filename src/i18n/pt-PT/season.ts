import type { season as source } from '../en';
import type { TranslationOverlay } from '../translation';

export const season: TranslationOverlay<typeof source> = {};
