import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BUILT_IN_ACTION_TYPE_IDS } from '@/domain/actionTypes';
import { createCustomActionFormSchema, type CustomActionDetails } from '@/domain/forms/customActionForm';
import type { CustomActionType } from '@/domain/schemas/settings';
import { useFormatters } from '@/hooks/useFormatters';
import { useGuardedForm } from '@/hooks/useGuardedForm';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { navigateBack } from '@/navigation/routes';
import { selectCustomActionTypes } from '@/state/settings/settingsSlice';
import { addCustomActionType, updateCustomActionType } from '@/state/settings/settingsThunks';

import { SwitchRow } from './SwitchRow';
import { Card } from '../common/Card';
import { ListCard } from '../common/ListCard';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';

/** Edits actionType, or adds a custom action type when it is not given. */
export function CustomActionFormScreen({ actionType }: { actionType?: CustomActionType }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { getActionLabel } = useFormatters();
    const otherActionTypes = useAppSelector(selectCustomActionTypes).filter(({ id }) => id !== actionType?.id);
    const otherLabels = [...BUILT_IN_ACTION_TYPE_IDS.map(getActionLabel), ...otherActionTypes.map(({ label }) => label)];
    const { form, submitForm } = useGuardedForm(createCustomActionFormSchema(otherLabels), {
        label: actionType?.label ?? '',
        effective: actionType?.effective ?? false,
    });
    const { field: effectiveField } = useController({ control: form.control, name: 'effective' });

    function saveActionType(details: CustomActionDetails): void {
        dispatch(actionType ? updateCustomActionType(actionType.id, details) : addCustomActionType(details));
        navigateBack();
    }

    return (
        <FormScreen
            title={t(actionType ? 'settings.actionForm.editTitle' : 'settings.actionForm.newTitle')}
            onSave={() => submitForm(saveActionType)}
        >
            <Card>
                <TextField
                    control={form.control}
                    name="label"
                    label={t('settings.actionForm.label')}
                    placeholder={t('settings.actionForm.labelExample')}
                    hint={t(actionType ? 'settings.actionForm.renameHint' : 'settings.actionForm.labelHint')}
                    autoCapitalize="sentences"
                    autoFocus={!actionType}
                    testID="custom-action-label-input"
                />
            </Card>
            <ListCard>
                <SwitchRow
                    icon="thumb-up-outline"
                    title={t('settings.actionForm.effective')}
                    description={t('settings.actionForm.effectiveHint')}
                    isOn={effectiveField.value}
                    onChange={effectiveField.onChange}
                />
            </ListCard>
        </FormScreen>
    );
}
