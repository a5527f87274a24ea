import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/dimensions';

import { AppText } from './AppText';

/** A longer title is set smaller, so that 40 characters fit on a 360-point screen. */
const MAX_HEADLINE_LENGTH = 18;

interface HeaderTitleProps {
    title: string;
    details: string;
    leading?: ReactNode;
    trailing?: ReactNode;
    /** Fits a long title in two smaller lines, for the width of a shared image. */
    isCompact?: boolean;
}

/** The name of a squad or a player, with a line of details, for a navy background. */
export function HeaderTitle({ title, details, leading, trailing, isCompact }: HeaderTitleProps): ReactElement {
    const longTitleVariant = isCompact ? 'numberSmall' : 'number';
    return (
        <View style={styles.row}>
            {leading}
            <View style={styles.text}>
                <AppText
                    variant={title.length > MAX_HEADLINE_LENGTH ? longTitleVariant : 'headline'}
                    tone="onHeader"
                    role="heading"
                    numberOfLines={isCompact ? 2 : 3}
                >
                    {title}
                </AppText>
                <AppText variant="caption" tone="onHeaderMuted">
                    {details}
                </AppText>
            </View>
            {trailing}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1 },
});
