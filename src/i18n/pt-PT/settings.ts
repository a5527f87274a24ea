import type { settings as source } from '../en';
import type { TranslationOverlay } from '../translation';

export const settings: TranslationOverlay<typeof source> = {};
