import type { TFunction } from 'i18next';

import type { Formatters } from '../formatters';

/** What the report's text functions need. The screens, the shared images and the PDF all print their results. */
export interface Localizer extends Formatters {
    t: TFunction;
}
