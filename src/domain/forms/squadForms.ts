import { z } from 'zod';

import { createIntegerFieldSchema, createTextFieldSchema, encodeFieldMessage } from './fieldSchemas';
import { createIntegerSchema, LIMITS, type SquadMode, squadModeSchema } from '../schemas/fields';
import { type Player, positionSchema, type SquadDocument } from '../schemas/squad';
import { findNumberHolder } from '../squad/roster';
import type { PlayerDetails } from '../squad/squadDocument';

const playerFormSchema = z.object({
    name: createTextFieldSchema(LIMITS.nameLength),
    number: z
        .string()
        .transform((text) => text.trim().replace(/^#/, '') || null)
        .pipe(createIntegerFieldSchema(LIMITS.shirtNumber).nullable()),
    position: positionSchema,
    note: z
        .string()
        .trim()
        .max(LIMITS.noteLength.max, encodeFieldMessage('common.validation.tooLong', LIMITS.noteLength))
        .transform((text) => text || null),
});

export type PlayerFormInput = z.input<typeof playerFormSchema>;

/** The shirt number must differ from that of every active player in otherPlayers. */
export function createPlayerFormSchema(otherPlayers: readonly Player[]): z.ZodType<PlayerDetails, PlayerFormInput> {
    const number = playerFormSchema.shape.number.superRefine((shirtNumber, context) => {
        const holder = findNumberHolder(otherPlayers, shirtNumber);
        if (holder) {
            context.addIssue(encodeFieldMessage('squad.playerForm.numberTaken', { name: holder.name }));
        }
    });
    return playerFormSchema.extend({ number });
}

export function getPlayerFormInput(player: Player | undefined): PlayerFormInput {
    return {
        name: player?.name ?? '',
        number: String(player?.number ?? ''),
        position: player?.position ?? 'universal',
        note: player?.note ?? '',
    };
}

const squadFieldsShape = {
    name: playerFormSchema.shape.name,
    ageGroup: createTextFieldSchema(LIMITS.ageGroupLength).transform((text) => text || null),
    periodCount: createIntegerSchema(LIMITS.periodCount),
    periodMinutes: createIntegerFieldSchema(LIMITS.periodMinutes),
};

/** In single mode name is the athlete's name too. In team mode the hidden athlete fields are not validated. */
export const squadFormSchema = z
    .discriminatedUnion('mode', [
        z.object({
            mode: squadModeSchema.extract(['team']),
            ...squadFieldsShape,
            number: z.string(),
            position: positionSchema,
            note: z.string(),
        }),
        z.object({ mode: squadModeSchema.extract(['single']), ...squadFieldsShape, ...playerFormSchema.shape }),
    ])
    .transform((values) => {
        const { mode, name, ageGroup, periodCount, periodMinutes } = values;
        return {
            details: { mode, name, ageGroup, periodCount, periodMinutes },
            athlete:
                values.mode === 'single' ? { name, number: values.number, position: values.position, note: values.note } : null,
        };
    });

export type SquadFormOutput = z.output<typeof squadFormSchema>;

/** Without document, returns the defaults of a new squad: two periods of 20 minutes. */
export function getSquadFormInput(mode: SquadMode, document: SquadDocument | undefined): z.input<typeof squadFormSchema> {
    const { name = '', ageGroup, periodCount = 2, periodMinutes = 20 } = document?.squad ?? {};
    return {
        ...getPlayerFormInput(document?.players.at(0)),
        mode,
        name,
        ageGroup: ageGroup ?? '',
        periodCount,
        periodMinutes: String(periodMinutes),
    };
}
