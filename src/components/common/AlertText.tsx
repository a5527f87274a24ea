import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText, type AppTextProps } from './AppText';

/** An error or a prompt that screen readers read out when it appears or changes. */
export function AlertText(textProps: AppTextProps & { children: string }): ReactElement {
    useAnnouncement(textProps.children);
    return <AppText role="alert" {...textProps} />;
}
