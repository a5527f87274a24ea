import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDefaultComparator, getNewGoalFormInput, type GoalFormInput, goalFormSchema } from '@/domain/forms/goalForm';
import { LIMITS } from '@/domain/schemas/fields';
import { comparatorSchema, type ImprovementGoal, type SquadDocument } from '@/domain/schemas/squad';
import { addGoal, type GoalDetails, removeGoal, updateGoal } from '@/domain/season/improvementGoals';
import { findSubjectId } from '@/domain/season/subject';
import { DEFAULT_TREND_QUERY } from '@/domain/season/trend';
import { useGuardedForm } from '@/hooks/useGuardedForm';
import { useOverlays } from '@/hooks/useOverlays';
import { useAppDispatch } from '@/hooks/useStore';
import { navigateBack } from '@/navigation/routes';
import { updateSquad } from '@/state/squads/squadThunks';

import { GoalTargetField } from './GoalTargetField';
import { useMetricChoices, useSubjectChoices } from './useChoices';
import { COMPARATOR_SYMBOLS, useGoalFormatters } from './useGoalFormatters';
import { Card } from '../common/Card';
import { ChoiceField } from '../forms/ChoiceField';
import { DeleteButton } from '../forms/DeleteButton';
import { FormScreen } from '../forms/FormScreen';
import { SelectField } from '../forms/SelectField';
import { StepperField } from '../forms/StepperField';

interface GoalFormScreenProps {
    squadDocument: SquadDocument;
    /** The goal to edit. Without it the form creates one. */
    goal?: ImprovementGoal;
    /** Prefills a new goal. An unknown playerId or metric is ignored. */
    defaults?: { playerId?: string; metric?: string };
}

export function GoalFormScreen({ squadDocument, goal, defaults }: GoalFormScreenProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { showSnackbar } = useOverlays();
    const { formatTarget, formatGoal } = useGoalFormatters();
    const { squad, players } = squadDocument;
    const metricChoices = useMetricChoices();
    const defaultMetricId = metricChoices.find(({ value }) => value === defaults?.metric)?.value ?? DEFAULT_TREND_QUERY.metricId;
    const initialInput: GoalFormInput = goal
        ? { ...goal, playerId: findSubjectId(squadDocument, goal.playerId), target: formatTarget(goal) }
        : getNewGoalFormInput(findSubjectId(squadDocument, defaults?.playerId), defaultMetricId);
    const { form, submitForm, completeForm } = useGuardedForm(goalFormSchema, initialInput);
    const { control } = form;
    const subjectChoices = useSubjectChoices(players.filter(({ id, archived }) => !archived || id === initialInput.playerId));
    const comparatorChoices = comparatorSchema.options.map((value) => ({
        value,
        label: `${COMPARATOR_SYMBOLS[value]} ${t(`season.goalForm.comparators.${value}`)}`,
    }));

    function applyMetricDefaults(metricId: string): void {
        form.setValue('comparator', getDefaultComparator(metricId), { shouldDirty: true });
        form.clearErrors('target');
    }

    function saveGoal(details: GoalDetails): void {
        dispatch(
            updateSquad(squad.id, (document, context) =>
                goal ? updateGoal(document, goal.id, details) : addGoal(document, details, context)
            )
        );
        showSnackbar({ message: t('season.goalForm.saved', { goal: formatGoal(details) }) });
        navigateBack();
    }

    function deleteGoal(goalId: string): void {
        navigateBack();
        dispatch(updateSquad(squad.id, (document) => removeGoal(document, goalId)));
    }

    return (
        <FormScreen title={t(goal ? 'season.goalForm.editTitle' : 'season.goalForm.newTitle')} onSave={() => submitForm(saveGoal)}>
            <Card>
                {squad.mode === 'team' && (
                    <SelectField
                        control={control}
                        name="playerId"
                        label={t('season.subject')}
                        choices={subjectChoices}
                        testID="improvement-goal-subject"
                    />
                )}
                <SelectField
                    control={control}
                    name="metric"
                    label={t('season.metric')}
                    choices={metricChoices}
                    testID="improvement-goal-metric"
                    onValueChange={applyMetricDefaults}
                />
                <ChoiceField
                    control={control}
                    name="comparator"
                    label={t('season.goalForm.comparator')}
                    choices={comparatorChoices}
                />
                <GoalTargetField form={form} squadDocument={squadDocument} />
                <StepperField
                    control={control}
                    name="window"
                    label={t('season.goalForm.window')}
                    hint={t('season.goalForm.windowHint')}
                    range={LIMITS.goalWindow}
                />
            </Card>
            {goal && (
                <DeleteButton
                    title={t('season.goalForm.deleteTitle')}
                    message={t('season.goalForm.deleteMessage', { goal: formatGoal(goal) })}
                    testID="delete-improvement-goal"
                    onConfirm={() => completeForm(() => deleteGoal(goal.id))}
                />
            )}
        </FormScreen>
    );
}
