import type { share as source } from '../en';
import type { TranslationOverlay } from '../translation';

export const share: TranslationOverlay<typeof source> = { matchTitle: 'Partilhar jogo', cardTitle: 'Partilhar feedback' };
