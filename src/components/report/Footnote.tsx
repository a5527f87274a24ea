import type { ReactElement } from 'react';

import { AppText } from '../common/AppText';

/** An explanation under a card's content. Renders nothing when text is null. */
export function Footnote({ text }: { text: string | null }): ReactElement | null {
    return text === null ? null : (
        <AppText variant="caption" tone="muted">
            {text}
        </AppText>
    );
}
