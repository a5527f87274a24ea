import { z } from 'zod';

import { CUSTOM_ACTION_ID_PREFIX } from '../actionTypes';
import { createTextSchema, dateTimeSchema, idSchema, LIMITS, SCHEMA_VERSION, schemaVersionSchema } from './fields';

const customActionTypeSchema = z.object({
    id: z.string().startsWith(CUSTOM_ACTION_ID_PREFIX),
    label: createTextSchema(LIMITS.actionLabelLength),
    builtIn: z.literal(false),
    hasOutcome: z.literal(false),
    effective: z.boolean(),
});

export const settingsSchema = z.object({
    schemaVersion: schemaVersionSchema,
    language: z.enum(['system', 'en', 'pt']),
    theme: z.enum(['system', 'light', 'dark']),
    isHapticsEnabled: z.boolean(),
    customActionTypes: z.array(customActionTypeSchema).max(LIMITS.customActionTypeCount.max),
    lastExportAt: dateTimeSchema.nullable(),
    /** The matches that were finished in the export of lastExportAt. */
    exportedMatchIds: z.array(idSchema),
});

export type CustomActionType = z.infer<typeof customActionTypeSchema>;
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
    schemaVersion: SCHEMA_VERSION,
    language: 'system',
    theme: 'system',
    isHapticsEnabled: true,
    customActionTypes: [],
    lastExportAt: null,
    exportedMatchIds: [],
};
