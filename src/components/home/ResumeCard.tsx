import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatScore } from '@/domain/match/score';
import type { Match } from '@/domain/schemas/match';
import { formatClock } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { joinDetails } from '@/i18n/formatters';
import { getMatchRoute } from '@/navigation/routes';
import { selectClockMs } from '@/state/clock/clockSelectors';
import { selectMatchDocument } from '@/state/matches/matchSelectors';
import { courtColors } from '@/styles/colors';
import { spacing } from '@/styles/dimensions';

import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { UnreadableMatchNotice } from '../common/UnreadableMatchNotice';

export function ResumeCard({ listedMatch, squadName }: { listedMatch: Match; squadName: string }): ReactElement {
    const { t } = useTranslation();
    const match = useAppSelector((state) => selectMatchDocument(state, listedMatch.id)?.match);
    if (!match) {
        return <UnreadableMatchNotice match={listedMatch} />;
    }
    return (
        <Card style={styles.card}>
            <MatchProgress match={match} />
            <View style={styles.row}>
                <View style={styles.summary}>
                    <AppText variant="display" tone="onColor">
                        {formatScore(match)}
                    </AppText>
                    <AppText variant="subtitle" tone="onColor" numberOfLines={3}>
                        {squadName} {t('common.versus', { opponent: match.opponent })}
                    </AppText>
                </View>
                <AppButton
                    label={t('squad.home.resume')}
                    icon="play"
                    testID="resume-match"
                    onPress={() => router.navigate(getMatchRoute(match))}
                />
            </View>
        </Card>
    );
}

function MatchProgress({ match }: { match: Match }): ReactElement {
    const { t } = useTranslation();
    const { getPeriodLabel } = useFormatters();
    const clock = useAppSelector((state) => formatClock(selectClockMs(state, match.id)));
    return (
        <AppText variant="overline" tone="onColor">
            {joinDetails([t(`common.statuses.${match.status}`), getPeriodLabel(match, match.currentPeriod), clock])}
        </AppText>
    );
}

const styles = StyleSheet.create({
    card: { backgroundColor: courtColors.floor, gap: spacing.xs },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    summary: { flex: 1 },
});
