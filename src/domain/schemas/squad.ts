import { z } from 'zod';

import {
    createIntegerSchema,
    createTextSchema,
    dateTimeSchema,
    idSchema,
    LIMITS,
    nameSchema,
    schemaVersionSchema,
    shirtNumberSchema,
    squadModeSchema,
} from './fields';
import { matchSchema } from './match';

export const positionSchema = z.enum(['goalkeeper', 'defender', 'winger', 'pivot', 'universal']);
export const comparatorSchema = z.enum(['gte', 'lte']);

const squadSchema = z.object({
    id: idSchema,
    name: nameSchema,
    mode: squadModeSchema,
    ageGroup: createTextSchema(LIMITS.ageGroupLength).nullable(),
    periodCount: createIntegerSchema(LIMITS.periodCount),
    periodMinutes: createIntegerSchema(LIMITS.periodMinutes),
    createdAt: dateTimeSchema,
});

const seasonSchema = z.object({
    id: idSchema,
    squadId: idSchema,
    label: createTextSchema(LIMITS.seasonLabelLength),
    startDate: z.iso.date(),
    isCurrent: z.boolean(),
});

const playerSchema = z.object({
    id: idSchema,
    squadId: idSchema,
    name: nameSchema,
    number: shirtNumberSchema,
    position: positionSchema,
    note: createTextSchema(LIMITS.noteLength).nullable(),
    archived: z.boolean(),
});

const improvementGoalSchema = z.object({
    id: idSchema,
    squadId: idSchema,
    /** Null for a goal of the whole squad. */
    playerId: idSchema.nullable(),
    /** A metric id or a custom action type id. */
    metric: idSchema,
    comparator: comparatorSchema,
    /** In the unit of the metric: 0 to 1 for a percentage. */
    target: z.number(),
    window: createIntegerSchema(LIMITS.improvementGoalWindow),
    createdAt: dateTimeSchema,
});

export const squadDocumentSchema = z.object({
    schemaVersion: schemaVersionSchema,
    squad: squadSchema,
    seasons: z
        .array(seasonSchema)
        .refine((seasons) => seasons.filter((season) => season.isCurrent).length === 1, 'Expected exactly one current season'),
    players: z.array(playerSchema),
    improvementGoals: z.array(improvementGoalSchema),
    /** A copy of each Match for lists. While a match is in progress, only its match document has the score and clock. */
    matches: z.array(matchSchema),
});

export type Squad = z.infer<typeof squadSchema>;
export type Season = z.infer<typeof seasonSchema>;
export type Player = z.infer<typeof playerSchema>;
export type Position = z.infer<typeof positionSchema>;
export type ImprovementGoal = z.infer<typeof improvementGoalSchema>;
export type SquadDocument = z.infer<typeof squadDocumentSchema>;
