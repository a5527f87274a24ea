import { decodeFieldMessage } from '../fieldSchemas';
import { getNewImprovementGoalFormInput, improvementGoalFormSchema, toggleSign } from '../improvementGoalForm';

function parseTarget(metricId: string, target: string) {
    return improvementGoalFormSchema.safeParse({ ...getNewImprovementGoalFormInput(null, metricId), target });
}

function getTargetMessage(metricId: string, target: string) {
    return decodeFieldMessage(parseTarget(metricId, target).error.issues[0].message);
}

describe('the target of a goal', () => {
    it.each([
        ['goals', '2,5', 2.5],
        ['goals', '2.5', 2.5],
        ['goals', ',5', 0.5],
        ['goals', '3.', 3],
        ['goals', '  03 ', 3],
        ['losses', '0', 0],
        ['ballBalance', '+3', 3],
        ['ballBalance', '−2', -2],
        ['ballBalance', '-2', -2],
        ['ballBalance', '– 1,25', -1.25],
        ['shotAccuracy', '60', 0.6],
        ['shotAccuracy', '60%', 0.6],
        ['shotAccuracy', ' 62,5 % ', 0.625],
        ['shotAccuracy', '100', 1],
    ])('for %s parses "%s" as %d', (metricId, text, expected) => {
        expect(parseTarget(metricId, text).data.target).toBe(expected);
    });

    it.each(['', ' ', '−', ',', 'three', '1e2', '0x10', '1,2,3', '1 2', '1.000', '--2', '60%'])(
        'rejects "%s" for a count',
        (text) => {
            expect(getTargetMessage('ballBalance', text).key).toBe('season.improvementGoalForm.targetInvalid');
        }
    );

    it.each([
        ['goals', '-1', { min: 0, max: 999 }],
        ['ballBalance', '1000', { min: -999, max: 999 }],
        ['conversion', '101', { min: 0, max: 100 }],
        ['minutes', '121', { min: 0, max: 120 }],
    ])('for %s rejects "%s" as outside %j', (metricId, text, values) => {
        expect(getTargetMessage(metricId, text)).toEqual({ key: 'season.improvementGoalForm.targetRange', values });
    });
});

describe('toggleSign', () => {
    it.each([
        ['2', '−2'],
        ['+2', '−2'],
        ['−2', '2'],
        [' -2,5', '2,5'],
        ['', '−'],
    ])('turns "%s" into "%s"', (text, expected) => {
        expect(toggleSign(text)).toBe(expected);
    });
});
