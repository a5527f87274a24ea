import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@/i18n/formatters';
import { spacing } from '@/styles/dimensions';

import { AppText } from '../common/AppText';

/** A longer title is set smaller, so that 40 characters fit on a 360-point screen. */
const MAX_HEADLINE_LENGTH = 18;

interface HeaderTitleProps {
    title: string;
    details: Parameters<typeof joinDetails>[0];
    leading?: ReactNode;
    trailing: ReactNode;
}

/** The name of a squad or a player, with a line of details, inside a ScreenHeader. */
export function HeaderTitle({ title, details, leading, trailing }: HeaderTitleProps): ReactElement {
    return (
        <View style={styles.row}>
            {leading}
            <View style={styles.text}>
                <AppText
                    variant={title.length > MAX_HEADLINE_LENGTH ? 'number' : 'headline'}
                    tone="onHeader"
                    role="heading"
                    numberOfLines={3}
                >
                    {title}
                </AppText>
                <AppText variant="caption" tone="onHeaderMuted">
                    {joinDetails(details)}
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
