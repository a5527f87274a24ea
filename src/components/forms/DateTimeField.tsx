import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import type { DateTimePickerProps } from '@/services/services';
import { spacing } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';

const PARTS = [
    { mode: 'date', icon: 'calendar-blank-outline', pattern: 'full' },
    { mode: 'time', icon: 'clock-outline', pattern: 'time' },
] as const;

/** Edits an ISO timestamp with the system's date and time picker. */
export function DateTimeField<Input extends FieldValues, Output>({
    control,
    name,
    label,
}: Omit<FieldProps<Input, Output, string>, 'hint'>): ReactElement {
    const { t } = useTranslation();
    const { dark: isDark } = useAppTheme();
    const { formatDate, locale } = useFormatters();
    const { DateTimePicker } = useServices();
    const { value, onChange } = useController({ control, name }).field;
    const [openMode, setOpenMode] = useState<DateTimePickerProps['mode'] | null>(null);

    function togglePicker(mode: DateTimePickerProps['mode']): void {
        Keyboard.dismiss();
        setOpenMode(mode === openMode ? null : mode);
    }

    return (
        <FieldFrame label={label}>
            <View style={styles.row}>
                {PARTS.map(({ mode, icon, pattern }) => (
                    <PickerButton
                        key={mode}
                        label={t(`common.${mode}`)}
                        value={formatDate(value, pattern)}
                        icon={icon}
                        isOpen={mode === openMode}
                        onPress={() => togglePicker(mode)}
                    />
                ))}
            </View>
            {openMode && (
                <DateTimePicker
                    mode={openMode}
                    value={new Date(value)}
                    locale={locale}
                    isDark={isDark}
                    accessibilityLabel={t(`common.${openMode}`)}
                    onChange={(date) => onChange(date.toISOString())}
                    onClose={() => setOpenMode(null)}
                />
            )}
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
