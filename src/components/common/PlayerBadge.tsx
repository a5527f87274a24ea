import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getShirtLabel } from '@/domain/match/participants';
import type { Player } from '@/domain/schemas/squad';
import { useAppTheme } from '@/styles/theme';

import { AppText } from './AppText';

interface PlayerBadgeProps {
    player: Pick<Player, 'name' | 'number'>;
    size?: number;
    isHighlighted?: boolean;
}

export function PlayerBadge({ player, size = 36, isHighlighted = false }: PlayerBadgeProps): ReactElement {
    const { colors } = useAppTheme();
    const backgroundColor = isHighlighted ? colors.accent : colors.badge;
    return (
        <View style={[styles.badge, { width: size, height: size, borderRadius: size * 0.28, backgroundColor }]}>
            <AppText
                variant="number"
                tone={isHighlighted ? 'onAccent' : 'onHeader'}
                maxFontScale={1}
                style={{ fontSize: size * 0.55, lineHeight: size * 0.68 }}
            >
                {getShirtLabel(player)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { alignItems: 'center', justifyContent: 'center' },
});
