import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { APP_NAME, BRAND_MARK } from '@/styles/brand';

import { AppText } from './AppText';

/** The mark and the name, for a navy background. */
export function BrandLogo({ size = 32 }: { size?: number }): ReactElement {
    return (
        <View style={[styles.row, { gap: size * 0.3 }]}>
            <Svg width={size} height={size} viewBox={BRAND_MARK.viewBox} aria-hidden>
                {BRAND_MARK.dots.map(({ x, y, color }) => (
                    <Circle key={`${x},${y}`} cx={x} cy={y} r={BRAND_MARK.dotRadius} fill={color} />
                ))}
            </Svg>
            <AppText variant="headline" tone="onHeader" maxFontScale={1} style={{ fontSize: size, lineHeight: size * 1.25 }}>
                {APP_NAME}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
});
