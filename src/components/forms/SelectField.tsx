import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';
import type { Choice } from '../common/choice';
import { ChoiceSheet } from '../common/ChoiceSheet';

interface SelectFieldProps<Input extends FieldValues, Output, Value> extends FieldProps<Input, Output, Value> {
    choices: readonly Choice<Value>[];
    testID?: string;
    /** Runs after the form has taken a different value. */
    onValueChange?: (value: Value) => void;
}

/** Shows the selected choice and opens a ChoiceSheet. Use it when there are too many choices for a ChoiceField. */
export function SelectField<Input extends FieldValues, Output, Value>({
    control,
    name,
    label,
    hint,
    choices,
    testID,
    onValueChange,
}: SelectFieldProps<Input, Output, Value>): ReactElement {
    const { field } = useController({ control, name });
    const [isOpen, setIsOpen] = useState(false);
    const selectedLabel = choices.find((choice) => choice.value === field.value)?.label ?? '';

    function selectValue(value: Value): void {
        if (value !== field.value) {
            field.onChange(value);
            onValueChange?.(value);
        }
    }

    return (
        <FieldFrame label={label} hint={hint}>
            <PickerButton
                label={label}
                value={selectedLabel}
                icon="chevron-down"
                isOpen={isOpen}
                testID={testID}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <ChoiceSheet
                    label={label}
                    choices={choices}
                    value={field.value}
                    onChange={selectValue}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </FieldFrame>
    );
}
