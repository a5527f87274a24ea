import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '@/services/services';

export function BrowserDateTimePicker({ mode, value, isDark, accessibilityLabel, onChange }: DateTimePickerProps): ReactElement {
    const parts = { date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') };

    function changePart(text: string): void {
        const editedParts = { ...parts, [mode]: text };
        const dateTime = new Date(`${editedParts.date}T${editedParts.time}`);
        if (isValid(dateTime)) {
            onChange(dateTime);
        }
    }

    return (
        <input
            key={mode}
            type={mode}
            aria-label={accessibilityLabel}
            defaultValue={parts[mode]}
            style={{ padding: 12, fontSize: 16, colorScheme: isDark ? 'dark' : 'light' }}
            onChange={(event) => changePart(event.target.value)}
        />
    );
}
