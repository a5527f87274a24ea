import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
    getDefaultComparator,
    getNewImprovementGoalFormInput,
    type ImprovementGoalFormInput,
    improvementGoalFormSchema,
} from '@/domain/forms/improvementGoalForm';
import { LIMITS } from '@/domain/schemas/fields';
import { comparatorSchema, type ImprovementGoal, type SquadDocument } from '@/domain/schemas/squad';
import {
    addImprovementGoal,
    type ImprovementGoalDetails,
    removeImprovementGoal,
    updateImprovementGoal,
} from '@/domain/season/improvementGoals';
import { findSubjectId } from '@/domain/season/subject';
import { DEFAULT_TREND_QUERY } from '@/domain/season/trend';
import { useGuardedForm } from '@/hooks/useGuardedForm';
import { useOverlays } from '@/hooks/useOverlays';
import { useAppDispatch } from '@/hooks/useStore';
import { navigateBack } from '@/navigation/routes';
import { updateSquad } from '@/state/squads/squadThunks';

import { ImprovementGoalTargetField } from './ImprovementGoalTargetField';
import { useMetricChoices, useSubjectChoices } from './useChoices';
import { COMPARATOR_SYMBOLS, useImprovementGoalFormatters } from './useImprovementGoalFormatters';
import { Card } from '../common/Card';
import { ChoiceField } from '../forms/ChoiceField';
import { DeleteButton } from '../forms/DeleteButton';
import { FormScreen } from '../forms/FormScreen';
import { SelectField } from '../forms/SelectField';
import { StepperField } from '../forms/StepperField';

interface ImprovementGoalFormScreenProps {
    squadDocument: SquadDocument;
    /** The goal to edit. Without it the form creates one. */
    goal?: ImprovementGoal;
    /** Prefills a new goal. An unknown playerId or metric is ignored. */
    defaults?: { playerId?: string; metric?: string };
}

export function ImprovementGoalFormScreen({ squadDocument, goal, defaults }: ImprovementGoalFormScreenProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { showSnackbar } = useOverlays();
    const { formatTarget, formatImprovementGoal } = useImprovementGoalFormatters();
    const { squad, players } = squadDocument;
    const metricChoices = useMetricChoices();
    const defaultMetricId = metricChoices.find(({ value }) => value === defaults?.metric)?.value ?? DEFAULT_TREND_QUERY.metricId;
    const initialInput: ImprovementGoalFormInput = goal
        ? { ...goal, playerId: findSubjectId(squadDocument, goal.playerId), target: formatTarget(goal) }
        : getNewImprovementGoalFormInput(findSubjectId(squadDocument, defaults?.playerId), defaultMetricId);
    const { form, submitForm, completeForm } = useGuardedForm(improvementGoalFormSchema, initialInput);
    const { control } = form;
    const subjectChoices = useSubjectChoices(players.filter(({ id, archived }) => !archived || id === initialInput.playerId));
    const comparatorChoices = comparatorSchema.options.map((value) => ({
        value,
        label: `${COMPARATOR_SYMBOLS[value]} ${t(`season.improvementGoalForm.comparators.${value}`)}`,
    }));

    function applyMetricDefaults(metricId: string): void {
        form.setValue('comparator', getDefaultComparator(metricId), { shouldDirty: true });
        form.clearErrors('target');
    }

    function saveImprovementGoal(details: ImprovementGoalDetails): void {
        dispatch(
            updateSquad(squad.id, (document, context) =>
                goal ? updateImprovementGoal(document, goal.id, details) : addImprovementGoal(document, details, context)
            )
        );
        showSnackbar({ message: t('season.improvementGoalForm.saved', { goal: formatImprovementGoal(details) }) });
        navigateBack();
    }

    function deleteImprovementGoal(goalId: string): void {
        navigateBack();
        dispatch(updateSquad(squad.id, (document) => removeImprovementGoal(document, goalId)));
    }

    return (
        <FormScreen
            title={t(goal ? 'season.improvementGoalForm.editTitle' : 'season.improvementGoalForm.newTitle')}
            onSave={() => submitForm(saveImprovementGoal)}
        >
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
                    label={t('season.improvementGoalForm.comparator')}
                    choices={comparatorChoices}
                />
                <ImprovementGoalTargetField form={form} squadDocument={squadDocument} />
                <StepperField
                    control={control}
                    name="window"
                    label={t('season.improvementGoalForm.window')}
                    hint={t('season.improvementGoalForm.windowHint')}
                    range={LIMITS.improvementGoalWindow}
                />
            </Card>
            {goal && (
                <DeleteButton
                    title={t('season.improvementGoalForm.deleteTitle')}
                    message={t('season.improvementGoalForm.deleteMessage', { goal: formatImprovementGoal(goal) })}
                    testID="delete-improvement-goal"
                    onConfirm={() => completeForm(() => deleteImprovementGoal(goal.id))}
                />
            )}
        </FormScreen>
    );
}
