import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/dimensions';

import { BrandLogo } from './BrandLogo';

/** The header of a screen that has no way back. children go opposite the logo. */
export function BrandHeader({ children }: { children?: ReactNode }): ReactElement {
    return (
        <View style={styles.header}>
            <BrandLogo />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        minHeight: 68,
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
    },
});
