import { z } from 'zod';

import { encodeFieldMessage } from './fieldSchemas';
import { createIntegerSchema, idSchema, LIMITS, type NumberRange } from '../schemas/fields';
import { comparatorSchema } from '../schemas/squad';
import type { ImprovementGoalDetails } from '../season/improvementGoals';
import { getMetric, type MetricFormat } from '../stats/metrics';

const DEFAULT_WINDOW = 3;

/** In the unit that the user types: 0 to 100 for a percentage. */
const TARGET_RANGES: Record<MetricFormat, NumberRange> = {
    count: { min: 0, max: 999 },
    signed: { min: -999, max: 999 },
    percent: { min: 0, max: 100 },
    minutes: { min: 0, max: LIMITS.periodCount.max * LIMITS.periodMinutes.max },
};

const MINUS_PATTERN = /^[-−–]\s*/;
const PLUS_PATTERN = /^\+\s*/;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?|\d*\.\d{1,2})$/;

/** Returns the factor from the stored unit of a target to the unit that the user types and reads. */
export function getTargetScale(metricId: string): number {
    return getMetric(metricId).format === 'percent' ? 100 : 1;
}

/** Returns null unless text is a number with at most two decimals. Only a percentage may end in "%". */
function parseTarget(text: string, format: MetricFormat): number | null {
    const signedText = text.trim().replace(MINUS_PATTERN, '-').replace(PLUS_PATTERN, '+').replace(',', '.');
    const numberText = format === 'percent' ? signedText.replace(/\s*%$/, '') : signedText;
    return DECIMAL_PATTERN.test(numberText) ? Number(numberText) : null;
}

/** Adds or removes the leading minus of text, for keypads that have no minus key. */
export function toggleSign(text: string): string {
    const trimmedText = text.trim();
    return MINUS_PATTERN.test(trimmedText) ? trimmedText.replace(MINUS_PATTERN, '') : `−${trimmedText.replace(PLUS_PATTERN, '')}`;
}

export const improvementGoalFormSchema = z
    .object({
        playerId: idSchema.nullable(),
        metric: idSchema,
        comparator: comparatorSchema,
        target: z.string(),
        window: createIntegerSchema(LIMITS.improvementGoalWindow),
    })
    .transform((values, context): ImprovementGoalDetails => {
        const { format } = getMetric(values.metric);
        const { min, max } = TARGET_RANGES[format];
        const target = parseTarget(values.target, format);
        if (target === null || target < min || target > max) {
            const key = target === null ? 'season.improvementGoalForm.targetInvalid' : 'season.improvementGoalForm.targetRange';
            context.addIssue({ code: 'custom', path: ['target'], message: encodeFieldMessage(key, { min, max }) });
            return z.NEVER;
        }
        return { ...values, target: target / getTargetScale(values.metric) };
    });

export type ImprovementGoalFormInput = z.input<typeof improvementGoalFormSchema>;

export function getDefaultComparator(metricId: string): ImprovementGoalDetails['comparator'] {
    return getMetric(metricId).isLowerBetter ? 'lte' : 'gte';
}

export function getNewImprovementGoalFormInput(playerId: string | null, metric: string): ImprovementGoalFormInput {
    return { playerId, metric, comparator: getDefaultComparator(metric), target: '', window: DEFAULT_WINDOW };
}
