import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getSquadFormInput, squadFormSchema, type SquadFormOutput } from '@/domain/forms/squadForms';
import { LIMITS, type SquadMode, squadModeSchema } from '@/domain/schemas/fields';
import type { SquadDocument } from '@/domain/schemas/squad';
import { getModeLock, updateSquadDetails } from '@/domain/squad/roster';
import { useGuardedForm } from '@/hooks/useGuardedForm';
import { useAppDispatch } from '@/hooks/useStore';
import { navigateBack, routes } from '@/navigation/routes';
import { createSquad, deleteSquad, updateSquad } from '@/state/squads/squadThunks';

import { PlayerFields } from './PlayerFields';
import { Card } from '../common/Card';
import { ChoiceField } from '../forms/ChoiceField';
import { DeleteButton } from '../forms/DeleteButton';
import { FormScreen } from '../forms/FormScreen';
import { StepperField } from '../forms/StepperField';
import { TextField } from '../forms/TextField';

interface SquadFormScreenProps {
    initialMode: SquadMode;
    /** The squad to edit. Without it the form creates one. */
    squadDocument?: SquadDocument;
}

export function SquadFormScreen({ initialMode, squadDocument }: SquadFormScreenProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { form, submitForm, completeForm } = useGuardedForm(squadFormSchema, getSquadFormInput(initialMode, squadDocument));
    const { control } = form;
    const mode = useWatch({ control, name: 'mode' });
    const modeLock = squadDocument ? getModeLock(squadDocument) : null;

    function saveSquad({ details, athlete }: SquadFormOutput): void {
        if (squadDocument) {
            dispatch(
                updateSquad(squadDocument.squad.id, (document, context) => updateSquadDetails(document, details, athlete, context))
            );
            navigateBack();
        } else {
            const squadId = dispatch(createSquad(details, athlete));
            router.replace(routes.squad(squadId, athlete ? 'matches' : 'players'));
        }
    }

    function deleteAndGoHome(squadId: string): void {
        router.dismissTo(routes.home);
        dispatch(deleteSquad(squadId));
    }

    return (
        <FormScreen
            title={t(`squad.squadForm.${squadDocument ? 'editTitles' : 'newTitles'}.${mode}`)}
            onSave={() => submitForm(saveSquad)}
        >
            <Card>
                <ChoiceField
                    control={control}
                    name="mode"
                    label={t('squad.squadForm.mode')}
                    hint={modeLock ? t(`squad.squadForm.modeLocks.${modeLock}`) : t(`squad.modeDescriptions.${mode}`)}
                    choices={squadModeSchema.options.map((value) => ({ value, label: t(`common.modes.${value}`) }))}
                    isLocked={modeLock !== null}
                />
                <TextField
                    control={control}
                    name="name"
                    label={t(`squad.squadForm.names.${mode}`)}
                    autoCapitalize="words"
                    testID="squad-name-input"
                />
                <TextField
                    control={control}
                    name="ageGroup"
                    label={t('common.optional', { label: t('squad.squadForm.ageGroup') })}
                    placeholder={t('squad.squadForm.ageGroupExample')}
                />
                {mode === 'single' && (
                    <FormProvider {...form}>
                        <PlayerFields />
                    </FormProvider>
                )}
            </Card>
            <Card title={t('squad.squadForm.format')}>
                <StepperField
                    control={control}
                    name="periodCount"
                    label={t('squad.squadForm.periodCount')}
                    range={LIMITS.periodCount}
                />
                <TextField
                    control={control}
                    name="periodMinutes"
                    label={t('squad.squadForm.periodMinutes')}
                    hint={modeLock === 'hasMatches' ? t('squad.squadForm.formatHint') : undefined}
                    keyboardType="number-pad"
                />
            </Card>
            {squadDocument && (
                <DeleteButton
                    title={t('squad.deleteTitle', { name: squadDocument.squad.name })}
                    message={t('squad.squadForm.deleteMessage')}
                    testID="delete-squad"
                    onConfirm={() => completeForm(() => deleteAndGoHome(squadDocument.squad.id))}
                />
            )}
        </FormScreen>
    );
}
