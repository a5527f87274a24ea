import { max, sort } from 'd3-array';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Participant } from '@/domain/match/participants';
import type { MatchReport } from '@/domain/report/matchReport';
import { getPeriodTotals } from '@/domain/report/playerReport';
import { countNegativeActions } from '@/domain/stats/metrics';
import { hasPlayed, type StatTotals } from '@/domain/stats/totals';
import { joinDetails } from '@/i18n/formatters';
import { listHighlights } from '@/i18n/reportText/playerText';
import { routes } from '@/navigation/routes';
import { spacing } from '@/styles/dimensions';

import { DivergingBar, DivergingLegend } from './DivergingBar';
import { useLocalizer } from './useLocalizer';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';
import { PlayerBadge } from '../common/PlayerBadge';
import { Touchable } from '../common/Touchable';

/** The athlete, or everyone who has played, with the numbers of period. A null period is the whole match. */
export function ContributionCard({ report, period = null }: { report: MatchReport; period?: number | null }): ReactElement | null {
    const { t, getShortMetricLabel } = useLocalizer();
    const players = report.athlete ? [report.athlete] : report.players.filter(({ totals }) => hasPlayed(totals));
    if (players.length === 0) {
        return null;
    }
    const rows = players.map((player) => {
        const totals = getPeriodTotals(player, period);
        return {
            participant: player.participant,
            totals,
            counts: { positive: totals.effectiveCount, negative: countNegativeActions(totals) },
        };
    });
    const maxCount = max(rows, ({ counts }) => Math.max(counts.positive, counts.negative)) ?? 0;
    const labels = { positive: getShortMetricLabel('effectiveActions'), negative: getShortMetricLabel('negativeActions') };
    return (
        <ListCard title={t('report.contribution.title')} aside={<DivergingLegend labels={labels} />}>
            {sort(rows, ({ counts }) => -counts.positive).map(({ participant, totals, counts }) => (
                <PlayerRow
                    key={participant.id}
                    matchId={report.match.id}
                    participant={participant}
                    totals={totals}
                    bar={<DivergingBar counts={counts} labels={labels} maxCount={maxCount} />}
                />
            ))}
        </ListCard>
    );
}

/** Renders nothing in single mode, or when everyone has played. */
export function UnusedPlayersCard({ report }: { report: MatchReport }): ReactElement | null {
    const { t } = useLocalizer();
    const players = report.players.filter(({ totals }) => !hasPlayed(totals));
    if (report.athlete || players.length === 0) {
        return null;
    }
    return (
        <ListCard
            title={t('report.contribution.notPlayedYet')}
            aside={t('common.counts.players', { count: players.length })}
            testID="unused-players"
        >
            {players.map(({ participant, totals }) => (
                <PlayerRow key={participant.id} matchId={report.match.id} participant={participant} totals={totals} />
            ))}
        </ListCard>
    );
}

interface PlayerRowProps {
    matchId: string;
    participant: Participant;
    totals: StatTotals;
    bar?: ReactNode;
}

function PlayerRow({ matchId, participant, totals, bar }: PlayerRowProps): ReactElement {
    const localizer = useLocalizer();
    const { t, formatMetric } = localizer;
    return (
        <Touchable
            testID={`contribution-${participant.number}`}
            style={styles.row}
            onPress={() => router.navigate(routes.contribution(matchId, participant.id))}
        >
            <PlayerBadge player={participant} />
            <View style={styles.flexible}>
                <View style={styles.nameLine}>
                    <AppText variant="subtitle" numberOfLines={1} style={styles.flexible}>
                        {participant.shortName}
                    </AppText>
                    {bar}
                </View>
                <View style={styles.detailLine}>
                    <AppText variant="caption" tone="muted" testID={`minutes-${participant.number}`}>
                        {formatMetric('minutes', totals)}
                    </AppText>
                    <AppText variant="caption" tone="muted" style={styles.flexible}>
                        {` ${joinDetails([t('report.minuteUnit'), ...listHighlights(localizer, totals, 2)])}`}
                    </AppText>
                </View>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 6 },
    nameLine: { flexDirection: 'row', alignItems: 'center' },
    detailLine: { flexDirection: 'row' },
    flexible: { flex: 1 },
});
