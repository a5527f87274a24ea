import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/dimensions';

import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

interface BarRowProps {
    label: string;
    /** From 0 to 1. */
    fraction: number;
    value: string;
}

export function BarRow({ label, fraction, value }: BarRowProps): ReactElement {
    return (
        <View accessible style={styles.row}>
            <AppText style={styles.label}>{label}</AppText>
            <View aria-hidden style={styles.bar}>
                <ProgressBar fraction={fraction} label={label} />
            </View>
            <AppText variant="bodyStrong" style={styles.value}>
                {value}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    label: { flex: 4 },
    bar: { flex: 3.5 },
    value: { flex: 2.2, textAlign: 'right' },
});
