import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { AppText } from '../common/AppText';
import type { Choice } from '../common/choice';
import { Touchable } from '../common/Touchable';

interface ChoiceFieldProps<Input extends FieldValues, Output, Value> extends FieldProps<Input, Output, Value> {
    choices: readonly Choice<Value>[];
    /** Disables every choice but the selected one. */
    isLocked?: boolean;
}

/** Shows every choice at once. Use it for up to about five. */
export function ChoiceField<Input extends FieldValues, Output, Value>({
    control,
    name,
    label,
    hint,
    choices,
    isLocked,
}: ChoiceFieldProps<Input, Output, Value>): ReactElement {
    const { colors } = useAppTheme();
    const { field, fieldState } = useController({ control, name });
    return (
        <FieldFrame label={label} hint={hint} error={fieldState.error}>
            <View role="radiogroup" aria-label={label} style={styles.choices}>
                {choices.map((choice) => {
                    const isSelected = choice.value === field.value;
                    return (
                        <Touchable
                            key={String(choice.value)}
                            role="radio"
                            aria-checked={isSelected}
                            disabled={isLocked && !isSelected}
                            testID={choice.testID}
                            style={[styles.choice, { backgroundColor: isSelected ? colors.primary : colors.control }]}
                            onPress={() => field.onChange(choice.value)}
                        >
                            <AppText variant="label" tone={isSelected ? 'onPrimary' : 'text'}>
                                {choice.label}
                            </AppText>
                        </Touchable>
                    );
                })}
            </View>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    choice: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.lg,
        borderRadius: radius.control,
    },
});
