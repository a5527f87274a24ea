import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, type TextInputProps, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { radius, spacing } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';
import { fontFamilies } from '@/styles/typography';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { IconButton, type IconButtonProps } from '../common/IconButton';

type InputProps = Pick<TextInputProps, 'testID' | 'placeholder' | 'keyboardType' | 'autoCapitalize' | 'autoFocus' | 'multiline'>;

interface TextFieldProps<Input extends FieldValues, Output> extends FieldProps<Input, Output, string>, InputProps {
    /** A button beside the input. */
    action?: IconButtonProps;
}

export function TextField<Input extends FieldValues, Output>({
    control,
    name,
    label,
    hint,
    action,
    ...inputProps
}: TextFieldProps<Input, Output>): ReactElement {
    const { colors, maxFontScale } = useAppTheme();
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name });
    return (
        <FieldFrame label={label} hint={hint} error={error}>
            <View style={styles.row}>
                <View style={styles.inputFrame}>
                    <TextInput
                        ref={ref}
                        mode="outlined"
                        aria-label={label}
                        value={value}
                        error={error !== undefined}
                        // iOS scrolls a focused multiline field into view only when the field itself does not scroll.
                        scrollEnabled={!inputProps.multiline}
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
                </View>
                {action && <IconButton {...action} style={[styles.action, { backgroundColor: colors.control }]} />}
            </View>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    inputFrame: { flex: 1 },
    action: { width: 56, borderRadius: radius.control },
    input: { height: 48 },
    multilineInput: { minHeight: 88 },
    outline: { borderRadius: radius.control },
    content: { fontFamily: fontFamilies.medium },
});
