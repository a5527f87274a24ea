import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/styles/actionAppearance';
import type { ColorRole } from '@/styles/colors';
import { useAppTheme } from '@/styles/theme';

import { Icon } from './Icon';

interface IconTileProps {
    icon: IconName;
    size?: number;
    tone?: ColorRole;
    background?: ColorRole;
}

/** An icon on a rounded square. */
export function IconTile({ icon, size = 36, tone = 'primary', background = 'control' }: IconTileProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.28, backgroundColor: colors[background] }]}>
            <Icon name={icon} size={Math.round(size * 0.56)} tone={tone} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center' },
});
