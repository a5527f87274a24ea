import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/styles/dimensions';

/** One line of chips that scrolls to the screen's edges, so that the chart below never moves when a label grows. */
export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            alwaysBounceHorizontal={false}
            style={styles.scroller}
            contentContainerStyle={styles.chips}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
    chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
