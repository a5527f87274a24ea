import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';

import { radius } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';
import { fontFamilies } from '@/styles/typography';

import { FieldFrame, type FieldProps } from './FieldFrame';

type InputProps = Pick<TextInputProps, 'testID' | 'placeholder' | 'keyboardType' | 'autoCapitalize' | 'autoFocus' | 'multiline'>;

export function TextField<Input extends FieldValues, Output>({
    control,
    name,
    label,
    hint,
    ...inputProps
}: FieldProps<Input, Output, string> & InputProps): ReactElement {
    const { colors, maxFontScale } = useAppTheme();
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name });
    return (
        <FieldFrame label={label} hint={hint} error={error}>
            <TextInput
                ref={ref}
                mode="outlined"
                aria-label={label}
                value={value}
                error={error !== undefined}
                autoCorrect={inputProps.multiline === true}
                maxFontSizeMultiplier={maxFontScale}
                outlineColor={colors.inputOutline}
                outlineStyle={styles.outline}
                contentStyle={styles.content}
                style={[inputProps.multiline ? styles.multilineInput : styles.input, { backgroundColor: colors.surface }]}
                onChangeText={onChange}
                onBlur={onBlur}
                {...inputProps}
            />
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    input: { height: 48 },
    multilineInput: { minHeight: 88 },
    outline: { borderRadius: radius.control },
    content: { fontFamily: fontFamilies.medium },
});
