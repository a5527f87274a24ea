import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldError, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { decodeFieldMessage } from '@/domain/forms/fieldSchemas';
import { spacing } from '@/styles/dimensions';

import { AlertText } from '../common/AlertText';
import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';
import { Icon } from '../common/Icon';

/** Binds a field to the form value at name, whose type is Value. */
export interface FieldProps<Input extends FieldValues, Output, Value> {
    control: Control<Input, unknown, Output>;
    name: FieldPathByValue<Input, Value>;
    label: string;
    hint?: string;
}

interface FieldFrameProps {
    label: string;
    /** Shown while there is no error. */
    hint?: string;
    /** Its message comes from encodeFieldMessage. */
    error?: FieldError;
    children: ReactNode;
}

export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactElement {
    const { t } = useTranslation();
    const message = error?.message ? decodeFieldMessage(error.message) : null;
    return (
        <View testID="form-field" style={styles.field}>
            <AppText variant="label" tone="muted">
                {label}
            </AppText>
            {children}
            {message && (
                <View style={styles.error}>
                    <Icon name="alert-circle" size={16} tone="negative" />
                    <AlertText variant="caption" tone="negative" style={styles.errorText}>
                        {t(message.key, { ...message.values, defaultValue: message.key })}
                    </AlertText>
                </View>
            )}
            {!message && hint !== undefined && <Caption>{hint}</Caption>}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    error: { flexDirection: 'row', gap: spacing.xs },
    errorText: { flex: 1 },
});
