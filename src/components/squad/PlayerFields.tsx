import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PlayerFormInput } from '@/domain/forms/squadForms';
import { positionSchema } from '@/domain/schemas/squad';

import { ChoiceField } from '../forms/ChoiceField';
import { TextField } from '../forms/TextField';

/** The number, position and note fields of the enclosing FormProvider: the player form or the single-mode squad form. */
export function PlayerFields(): ReactElement {
    const { t } = useTranslation();
    const { control } = useFormContext<PlayerFormInput>();
    const positions = positionSchema.options.map((value) => ({
        value,
        label: t(`common.positions.${value}`),
        testID: `position-${value}`,
    }));
    return (
        <>
            <TextField
                control={control}
                name="number"
                label={t('squad.playerForm.number')}
                placeholder="0–99"
                keyboardType="number-pad"
                testID="player-number-input"
            />
            <ChoiceField control={control} name="position" label={t('squad.playerForm.position')} choices={positions} />
            <TextField
                control={control}
                name="note"
                label={t('common.optional', { label: t('squad.playerForm.note') })}
                multiline
            />
        </>
    );
}
