import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import type { ColorRole } from '@/styles/colors';
import { useAppTheme } from '@/styles/theme';

interface ProgressBarProps {
    /** From 0 to 1. */
    fraction: number;
    label: string;
    tone?: ColorRole;
}

export function ProgressBar({ fraction, label, tone = 'primary' }: ProgressBarProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(fraction * 100)}
        >
            <Bar
                progress={fraction}
                animated={false}
                width={null}
                height={8}
                borderWidth={0}
                color={colors[tone]}
                unfilledColor={colors.control}
            />
        </View>
    );
}
