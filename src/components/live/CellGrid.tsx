import { range } from 'd3-array';
import { Children, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/styles/dimensions';

/** Lays children out in equal columns. columnCount defaults to one row. Rows share any height that style gives the grid. */
export function CellGrid({ columnCount, children, style, ...viewProps }: ViewProps & { columnCount?: number }): ReactElement {
    const cells = Children.toArray(children);
    const rowLength = columnCount ?? cells.length;
    return (
        <View style={[styles.grid, style]} {...viewProps}>
            {range(0, cells.length, rowLength).map((firstIndex) => (
                <View key={firstIndex} style={styles.row}>
                    {range(firstIndex, firstIndex + rowLength).map((index) => (
                        <View key={index} style={styles.cell}>
                            {cells[index]}
                        </View>
                    ))}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { gap: spacing.xs },
    row: { flexGrow: 1, flexDirection: 'row', gap: spacing.xs },
    cell: { flex: 1 },
});
