import { z } from 'zod';

/** Version of every stored document and of the backup archive. */
export const SCHEMA_VERSION = 1;

export const LIMITS = {
    nameLength: { min: 1, max: 40 },
    ageGroupLength: { min: 0, max: 20 },
    seasonLabelLength: { min: 1, max: 20 },
    actionLabelLength: { min: 1, max: 20 },
    noteLength: { min: 0, max: 500 },
    periodCount: { min: 1, max: 4 },
    periodMinutes: { min: 5, max: 30 },
    shirtNumber: { min: 0, max: 99 },
    improvementGoalWindow: { min: 1, max: 10 },
    customActionTypeCount: { min: 0, max: 10 },
    /** The clock display ends at 99:59. */
    clockMs: { min: 0, max: 5_999_000 },
} as const;

export interface NumberRange {
    min: number;
    max: number;
}

export function createTextSchema({ min, max }: NumberRange): z.ZodString {
    return z.string().min(min).max(max);
}

export function createIntegerSchema({ min, max }: NumberRange): z.ZodNumber {
    return z.int().min(min).max(max);
}

export const idSchema = z.string().min(1);
export const dateTimeSchema = z.iso.datetime();
export const schemaVersionSchema = z.literal(SCHEMA_VERSION);
export const nameSchema = createTextSchema(LIMITS.nameLength);
export const shirtNumberSchema = createIntegerSchema(LIMITS.shirtNumber).nullable();
export const squadModeSchema = z.enum(['team', 'single']);

export type SquadMode = z.infer<typeof squadModeSchema>;

const newerVersionSchema = z.object({ schemaVersion: z.number().gt(SCHEMA_VERSION) });

export function hasNewerSchemaVersion(value: unknown): boolean {
    return newerVersionSchema.safeParse(value).success;
}
