import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type ImprovementGoalFormInput, toggleSign } from '@/domain/forms/improvementGoalForm';
import type { SquadDocument } from '@/domain/schemas/squad';
import { computeRecentMean, type ImprovementGoalDetails } from '@/domain/season/improvementGoals';
import { getMetric } from '@/domain/stats/metrics';
import { useFormatters } from '@/hooks/useFormatters';

import { useSeasonMatches } from './useSeasonMatches';
import type { IconButtonProps } from '../common/IconButton';
import { TextField } from '../forms/TextField';

interface ImprovementGoalTargetFieldProps {
    form: UseFormReturn<ImprovementGoalFormInput, unknown, ImprovementGoalDetails>;
    squadDocument: SquadDocument;
}

/** The target, with the recent average as a hint. A signed metric gets a sign button, since the iOS keypad has no minus. */
export function ImprovementGoalTargetField({ form, squadDocument }: ImprovementGoalTargetFieldProps): ReactElement {
    const { t } = useTranslation();
    const { formatMetricValue } = useFormatters();
    const matches = useSeasonMatches(squadDocument);
    const [playerId, metric, window] = useWatch({ control: form.control, name: ['playerId', 'metric', 'window'] });
    const { format } = getMetric(metric);
    const { mean, matchCount } = computeRecentMean(matches ?? [], { playerId, metric, window });
    const averageHint = t('season.improvementGoalForm.recentAverage', {
        count: matchCount,
        value: formatMetricValue(metric, mean, 1),
    });
    const signAction: IconButtonProps = {
        icon: 'plus-minus-variant',
        label: t('season.improvementGoalForm.toggleSign'),
        onPress: () =>
            form.setValue('target', toggleSign(form.getValues('target')), {
                shouldDirty: true,
                shouldValidate: form.formState.isSubmitted,
            }),
    };
    return (
        <TextField
            control={form.control}
            name="target"
            label={t(format === 'percent' ? 'season.improvementGoalForm.percentTarget' : 'season.improvementGoalForm.target')}
            hint={mean === null ? undefined : averageHint}
            keyboardType="decimal-pad"
            action={format === 'signed' ? signAction : undefined}
            testID="improvement-goal-target-input"
        />
    );
}
