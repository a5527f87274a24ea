import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/styles/colors';
import { spacing } from '@/styles/dimensions';

import { AppText } from './AppText';
import { Caption } from './Caption';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
    title: string;
    titleTone?: ColorRole;
    /** Text, or nested AppText elements. */
    description?: ReactNode;
    leading?: ReactNode;
    /** A pressable row shows a chevron unless trailing is given; null shows nothing. */
    trailing?: ReactNode;
}

export function ListRow({
    title,
    titleTone,
    description,
    leading,
    trailing,
    style,
    ...touchableProps
}: ListRowProps): ReactElement {
    const content = (
        <>
            {leading}
            <View style={styles.text}>
                <AppText variant="subtitle" tone={titleTone} numberOfLines={2}>
                    {title}
                </AppText>
                {Boolean(description) && <Caption>{description}</Caption>}
            </View>
            {trailing}
        </>
    );
    if (!touchableProps.onPress) {
        return (
            <View style={[styles.row, style]} testID={touchableProps.testID}>
                {content}
            </View>
        );
    }
    return (
        <Touchable style={[styles.row, style]} {...touchableProps}>
            {content}
            {trailing === undefined && <Icon name="chevron-right" tone="muted" />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 56, paddingVertical: spacing.sm },
    text: { flex: 1 },
});
