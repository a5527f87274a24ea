import { z } from 'zod';

import {
    createIntegerSchema,
    dateTimeSchema,
    idSchema,
    LIMITS,
    nameSchema,
    schemaVersionSchema,
    shirtNumberSchema,
    squadModeSchema,
} from './fields';

const periodNumberSchema = createIntegerSchema(LIMITS.periodCount);
const clockMsSchema = createIntegerSchema(LIMITS.clockMs);
const countSchema = z.int().min(0);
const coordinateSchema = z.number().min(0).max(1).nullable();

export const venueSchema = z.enum(['home', 'away']);
export const competitionSchema = z.enum(['friendly', 'league', 'cup']);
export const attackTypeSchema = z.enum(['built_attack', 'counter_attack', 'set_piece', 'power_play']);

const matchPeriodSchema = z.object({
    plannedMs: clockMsSchema,
    /** Null until the period is ended. */
    endMs: clockMsSchema.nullable(),
    /** The side of the screen that the team attacks during live logging. */
    attackDirection: z.enum(['left', 'right']),
    hasStarted: z.boolean(),
});

export const matchSchema = z
    .object({
        id: idSchema,
        squadId: idSchema,
        seasonId: idSchema,
        mode: squadModeSchema,
        opponent: nameSchema,
        kickoff: dateTimeSchema,
        venue: venueSchema,
        competition: competitionSchema,
        status: z.enum(['draft', 'live', 'paused', 'interval', 'finished']),
        /** Starts at 1. While status is "interval", it is the period that just ended. */
        currentPeriod: periodNumberSchema,
        clockMs: clockMsSchema,
        /** Epoch time at which the clock read clockMs. Null unless status is "live". */
        clockStartedAtMs: z.number().nullable(),
        scoreFor: countSchema,
        scoreAgainst: countSchema,
        periods: z.array(matchPeriodSchema).min(LIMITS.periodCount.min).max(LIMITS.periodCount.max),
    })
    .refine((match) => match.currentPeriod <= match.periods.length, 'currentPeriod exceeds periods.length');

const appearanceSchema = z.object({
    id: idSchema,
    matchId: idSchema,
    playerId: idSchema,
    /** The shirt number worn in this match. */
    number: shirtNumberSchema,
    starter: z.boolean(),
    isGoalkeeper: z.boolean(),
});

const entryShape = {
    id: idSchema,
    matchId: idSchema,
    period: periodNumberSchema,
    clockMs: clockMsSchema,
    /** Orders entries with equal clockMs. Entries created by one tap share a value, so Undo removes them together. */
    sequenceNumber: countSchema,
    createdAt: dateTimeSchema,
};

const matchEventSchema = z.object({
    ...entryShape,
    /** Null for a team goal and for a conceded goal. */
    playerId: idSchema.nullable(),
    actionTypeId: idSchema,
    /** Position along the court, attacking towards x = 1. */
    x: coordinateSchema,
    y: coordinateSchema,
    outcome: z.enum(['on_target', 'off_target', 'blocked', 'goal', 'none']),
    assistPlayerId: idSchema.nullable(),
    againstUs: z.boolean(),
    attackType: attackTypeSchema.nullable(),
    /** The goal of an assist, or the second yellow card of a red card. */
    linkedEventId: idSchema.nullable(),
});

/** Events are most of the stored data, so their validator is compiled. z.lazy defers that to the first read of a match. */
const eventListSchema = z.lazy(() => z.compile(z.array(matchEventSchema)));

const lineupChangeSchema = z.object({
    ...entryShape,
    /** incomingPlayerIds[index] replaces outgoingPlayerIds[index], or fills an empty slot. */
    incomingPlayerIds: z.array(idSchema),
    outgoingPlayerIds: z.array(idSchema),
    /** The player put in goal. Null passes the role on to whoever replaces the goalkeeper. */
    goalkeeperId: idSchema.nullable(),
});

export const matchDocumentSchema = z.object({
    schemaVersion: schemaVersionSchema,
    match: matchSchema,
    appearances: z.array(appearanceSchema),
    /** Sorted by compareEntries. */
    lineupChanges: z.array(lineupChangeSchema),
    /** Sorted by compareEntries. */
    events: eventListSchema,
    nextSequenceNumber: countSchema,
});

export const clockCheckpointSchema = z.object({
    schemaVersion: schemaVersionSchema,
    matchId: idSchema,
    /** Match.clockStartedAtMs of the match revision that this checkpoint continues. */
    clockStartedAtMs: z.number(),
    clockMs: clockMsSchema,
    timestampMs: z.number(),
});

export type Match = z.infer<typeof matchSchema>;
export type MatchPeriod = z.infer<typeof matchPeriodSchema>;
export type Appearance = z.infer<typeof appearanceSchema>;
export type MatchEvent = z.infer<typeof matchEventSchema>;
export type LineupChange = z.infer<typeof lineupChangeSchema>;
export type MatchDocument = z.infer<typeof matchDocumentSchema>;
export type ClockCheckpoint = z.infer<typeof clockCheckpointSchema>;
export type AttackType = z.infer<typeof attackTypeSchema>;
export type AttackDirection = MatchPeriod['attackDirection'];
export type Outcome = MatchEvent['outcome'];
