import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from './services';

function InlinePicker({ mode, value, locale, isDark, onChange }: DateTimePickerProps): ReactElement {
    return (
        <DateTimePicker
            mode={mode}
            value={value}
            display={mode === 'date' ? 'inline' : 'spinner'}
            // The app prints English dates day first and times in 24 hours.
            locale={locale === 'en' ? 'en-GB' : locale}
            style={{ alignSelf: 'center' }}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={(_event, date) => onChange(date)}
        />
    );
}

/** Uses the imperative API, because the library's component reopens its dialog whenever a callback changes identity. */
function DialogPicker({ mode, value, onChange, onClose }: DateTimePickerProps): null {
    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            mode,
            value,
            onDismiss: onClose,
            onValueChange: (_event, date) => {
                onClose();
                onChange(date);
            },
        })
    );
    useEffect(() => {
        openDialog();
    }, [mode]);
    return null;
}

export const DeviceDateTimePicker = Platform.OS === 'ios' ? InlinePicker : DialogPicker;
