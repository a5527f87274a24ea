import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { fixedColors } from '@/styles/colors';
import { radius, spacing } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';

import { AppText } from './AppText';
import { Caption } from './Caption';

export interface CardProps {
    title?: string;
    /** Shown opposite title. A string is set as a caption. */
    aside?: ReactNode;
    style?: StyleProp<ViewStyle>;
    testID?: string;
    children: ReactNode;
}

export function Card({ title, aside, style, testID, children }: CardProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.card, { backgroundColor: colors.surface }, style]} testID={testID}>
            {title !== undefined && <SectionHeading title={title} aside={aside} />}
            {children}
        </View>
    );
}

export function SectionHeading({ title, aside }: { title: string; aside?: ReactNode }): ReactElement {
    return (
        <View style={styles.heading}>
            <AppText variant="overline" tone="muted" role="heading" style={styles.title}>
                {title}
            </AppText>
            {typeof aside === 'string' ? <Caption>{aside}</Caption> : aside}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: radius.card, padding: spacing.lg, gap: spacing.md, boxShadow: `0 1px 3px ${fixedColors.cardShadow}` },
    heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
    title: { flexShrink: 1 },
});
