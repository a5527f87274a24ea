import { z } from 'zod';

import type { NumberRange } from '../schemas/fields';

/** A translation key and its interpolation values. zod carries it as JSON in the message of an issue. */
interface FieldMessage {
    key: string;
    values: Record<string, string | number>;
}

export function encodeFieldMessage(key: string, values: FieldMessage['values'] = {}): string {
    return JSON.stringify({ key, values });
}

export function decodeFieldMessage(message: string): FieldMessage {
    return JSON.parse(message);
}

/** Composes accents, collapses runs of white space and trims. */
function normalizeText(text: string): string {
    return text
        .normalize('NFC')
        .replace(/[\s\u200B]+/g, ' ')
        .trim();
}

/** Parses one line of text. With a range.min of 0, blank text is valid. */
export function createTextFieldSchema({ min, max }: NumberRange): z.ZodString {
    return z
        .string()
        .overwrite(normalizeText)
        .min(min, encodeFieldMessage('common.validation.required'))
        .max(max, encodeFieldMessage('common.validation.tooLong', { max }));
}

/** Parses a whole number, allowing surrounding spaces and leading zeros. */
export function createIntegerFieldSchema({ min, max }: NumberRange): z.ZodType<number, string> {
    const message = encodeFieldMessage('common.validation.integerRange', { min, max });
    return z.string().trim().regex(/^\d+$/, message).transform(Number).pipe(z.number(message).min(min, message).max(max, message));
}
