import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { IconName } from '@/styles/actionAppearance';
import type { ColorRole } from '@/styles/colors';
import { useAppTheme } from '@/styles/theme';

interface IconProps {
    name: IconName;
    size?: number;
    tone?: ColorRole;
    /** Overrides tone. */
    color?: string;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, tone = 'text', color }: IconProps): ReactElement {
    const { colors } = useAppTheme();
    return <MaterialCommunityIcons name={name} size={size} color={color ?? colors[tone]} aria-hidden />;
}
