import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Fills its parent. While isInert, its children take no touches and are hidden from screen readers. */
export function InertView({
    isInert,
    style,
    children,
}: Pick<ViewProps, 'style' | 'children'> & { isInert: boolean }): ReactElement {
    return (
        <View
            collapsable={false}
            accessibilityElementsHidden={isInert}
            importantForAccessibility={isInert ? 'no-hide-descendants' : 'auto'}
            style={[styles.view, style, isInert && styles.inertView]}
        >
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    view: { flex: 1 },
    inertView: { pointerEvents: 'none' },
});
