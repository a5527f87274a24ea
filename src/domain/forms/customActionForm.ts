import { z } from 'zod';

import { createTextFieldSchema, encodeFieldMessage } from './fieldSchemas';
import { LIMITS } from '../schemas/fields';
import type { CustomActionType } from '../schemas/settings';

export type CustomActionDetails = Pick<CustomActionType, 'label' | 'effective'>;

/** The label must differ from each of otherLabels, ignoring case. */
export function createCustomActionFormSchema(otherLabels: readonly string[]): z.ZodType<CustomActionDetails, CustomActionDetails> {
    return z.object({
        label: createTextFieldSchema(LIMITS.actionLabelLength).refine(
            (label) => otherLabels.every((otherLabel) => otherLabel.toLowerCase() !== label.toLowerCase()),
            encodeFieldMessage('settings.actionForm.labelTaken')
        ),
        effective: z.boolean(),
    });
}
