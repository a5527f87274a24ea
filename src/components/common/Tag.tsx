import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/styles/colors';
import { spacing } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';

import { AppText } from './AppText';

interface TagProps {
    label: string;
    tone?: ColorRole;
    background?: ColorRole;
}

/** A small status chip. It is not pressable. */
export function Tag({ label, tone = 'muted', background = 'control' }: TagProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.tag, { backgroundColor: colors[background] }]}>
            <AppText variant="labelSmall" tone={tone} numberOfLines={1}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    tag: { borderRadius: 6, paddingHorizontal: spacing.sm, paddingVertical: 2 },
});
