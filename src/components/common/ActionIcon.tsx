import type { ReactElement } from 'react';

import { getActionAppearance } from '@/styles/actionAppearance';
import { useAppTheme } from '@/styles/theme';

import { Icon } from './Icon';

export function ActionIcon({ actionTypeId }: { actionTypeId: string }): ReactElement {
    const { dark: isDark } = useAppTheme();
    const { icon, fill, tint } = getActionAppearance(actionTypeId);
    return <Icon name={icon} color={isDark ? tint : fill} />;
}
