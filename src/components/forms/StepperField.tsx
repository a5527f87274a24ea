import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NumberRange } from '@/domain/schemas/fields';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radius } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

/** A whole number within range, set with no keyboard. */
export function StepperField<Input extends FieldValues, Output>({
    control,
    name,
    label,
    hint,
    range,
}: FieldProps<Input, Output, number> & { range: NumberRange }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { value, onChange } = useController({ control, name }).field;
    useAnnouncement(String(value), String(value));
    const buttonStyle = [styles.button, { backgroundColor: colors.control }];
    return (
        <FieldFrame label={label} hint={hint}>
            <View style={styles.row}>
                <IconButton
                    icon="minus"
                    label={t('common.decrease', { label })}
                    disabled={value <= range.min}
                    style={buttonStyle}
                    onPress={() => onChange(value - 1)}
                />
                <AppText variant="number" style={styles.value}>
                    {value}
                </AppText>
                <IconButton
                    icon="plus"
                    label={t('common.increase', { label })}
                    disabled={value >= range.max}
                    style={buttonStyle}
                    onPress={() => onChange(value + 1)}
                />
            </View>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    button: { flex: 1, borderRadius: radius.control },
    value: { flex: 2, textAlign: 'center' },
});
