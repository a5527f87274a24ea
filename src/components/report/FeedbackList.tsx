import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { FeedbackCard, FeedbackMetricId } from '@/domain/report/feedbackCard';
import { describeFocus, describeStrengths, type FeedbackText } from '@/i18n/reportText/playerText';
import { getActionAppearance, type IconName } from '@/styles/actionAppearance';
import { spacing } from '@/styles/dimensions';

import { useLocalizer } from './useLocalizer';
import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';
import { IconTile } from '../common/IconTile';

/** Few losses and few fouls have icons of their own, since the icons of those actions mean a mistake. */
const STRENGTH_ICONS: Record<FeedbackMetricId, IconName> = {
    goals: getActionAppearance('goal').icon,
    assists: getActionAppearance('assist').icon,
    shotsOnTarget: getActionAppearance('shot').icon,
    recoveries: getActionAppearance('recovery').icon,
    foulsWon: getActionAppearance('foul_won').icon,
    saves: getActionAppearance('save').icon,
    losses: 'magnet',
    foulsCommitted: 'handshake',
};

/** The strengths and the focus of card, as children of a Card. */
export function FeedbackList({ card }: { card: FeedbackCard }): ReactElement {
    const localizer = useLocalizer();
    return (
        <>
            {describeStrengths(localizer, card).map(({ metricId, title, description }) => (
                <FeedbackRow key={metricId} title={title} description={description}>
                    <IconTile icon={STRENGTH_ICONS[metricId]} tone="positive" background="positiveContainer" />
                </FeedbackRow>
            ))}
            {card.strengths.length > 0 && <Divider bold />}
            <FeedbackRow {...describeFocus(localizer, card)}>
                <IconTile icon="sprout" tone="warning" background="warningContainer" />
            </FeedbackRow>
            {card.isFirstMatch && <Caption>{localizer.t('report.feedback.firstMatch')}</Caption>}
        </>
    );
}

function FeedbackRow({ title, description, children }: FeedbackText & { children: ReactNode }): ReactElement {
    return (
        <View accessible style={styles.row}>
            {children}
            <View style={styles.text}>
                <AppText variant="subtitle">{title}</AppText>
                <Caption>{description}</Caption>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md },
    text: { flex: 1 },
});
