import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';

/** Small muted text that explains the content beside it. Renders nothing when children is null. */
export function Caption({ children }: { children: ReactNode }): ReactElement | null {
    if (children === null) {
        return null;
    }
    return (
        <AppText variant="caption" tone="muted">
            {children}
        </AppText>
    );
}
