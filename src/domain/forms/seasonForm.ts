import { z } from 'zod';

import { createTextFieldSchema, encodeFieldMessage } from './fieldSchemas';
import { LIMITS } from '../schemas/fields';
import type { Season } from '../schemas/squad';
import { isSeasonLabelTaken } from '../season/seasons';

export type SeasonFormValues = Pick<Season, 'label'>;

/** The label must differ from that of every season in otherSeasons. */
export function createSeasonFormSchema(otherSeasons: readonly Season[]): z.ZodType<SeasonFormValues, SeasonFormValues> {
    return z.object({
        label: createTextFieldSchema(LIMITS.seasonLabelLength).refine(
            (label) => !isSeasonLabelTaken(otherSeasons, label),
            encodeFieldMessage('season.form.labelTaken')
        ),
    });
}
