import type { share as source } from '../en';
import type { Translation } from '../translation';

export const share: Translation<typeof source> = {};
