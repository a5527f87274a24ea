import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatParticipant } from '@/domain/match/participants';
import { getTimePercentage, type MatchReport } from '@/domain/report/matchReport';
import { MINUTE_MS } from '@/domain/time';
import { spacing } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';

import type { PlayerReportProps } from './ReportLoader';
import { TimeAxis } from './TimeAxis';
import { useLocalizer } from './useLocalizer';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

const NAME_WIDTH = 84;

/** One player's time on court. */
export function StintsCard({ report, player }: PlayerReportProps): ReactElement {
    const { t } = useLocalizer();
    return (
        <Card title={t('report.stints.title')} aside={t('report.stints.count', { count: player.stints.length })}>
            <View style={styles.chart}>
                <StintTrack report={report} player={player} />
                <TimeAxis report={report} />
            </View>
        </Card>
    );
}

/** Everyone's time on court. Renders nothing when no time was played. */
export function RotationCard({ report }: { report: MatchReport }): ReactElement | null {
    const { t } = useLocalizer();
    const players = report.players.filter(({ stints }) => stints.length > 0);
    if (players.length === 0) {
        return null;
    }
    return (
        <Card title={t('report.stints.rotationTitle')} aside={t('common.counts.players', { count: players.length })}>
            <View style={styles.chart}>
                {players.map((player) => (
                    <View key={player.participant.id} style={styles.row}>
                        <AppText aria-hidden variant="labelSmall" numberOfLines={1} style={styles.name}>
                            {formatParticipant(player.participant)}
                        </AppText>
                        <View style={styles.trackCell}>
                            <StintTrack report={report} player={player} />
                        </View>
                    </View>
                ))}
                <View style={styles.rotationAxis}>
                    <TimeAxis report={report} />
                </View>
            </View>
        </Card>
    );
}

function StintTrack({ report, player }: PlayerReportProps): ReactElement {
    const { t, formatNumber } = useLocalizer();
    const { colors } = useAppTheme();
    const spokenStints = player.stints.map(({ startMs, endMs }) =>
        t('report.stints.spokenStint', { start: formatNumber(startMs / MINUTE_MS), end: formatNumber(endMs / MINUTE_MS) })
    );
    return (
        <View
            accessible
            role="img"
            aria-label={`${player.participant.shortName}: ${spokenStints.join(', ')}`}
            style={[styles.track, { backgroundColor: colors.control }]}
        >
            {player.stints.map(({ startMs, endMs }) => (
                <View
                    key={startMs}
                    style={[
                        styles.stint,
                        {
                            left: `${getTimePercentage(report, startMs)}%`,
                            width: `${getTimePercentage(report, endMs - startMs)}%`,
                            backgroundColor: colors.primary,
                        },
                    ]}
                />
            ))}
            {report.periodSpans.slice(1).map(({ period, startMs }) => (
                <View
                    key={period}
                    style={[
                        styles.intervalGap,
                        { left: `${getTimePercentage(report, startMs)}%`, backgroundColor: colors.surface },
                    ]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { gap: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center' },
    name: { width: NAME_WIDTH, paddingRight: spacing.sm },
    trackCell: { flex: 1 },
    rotationAxis: { marginLeft: NAME_WIDTH },
    track: { height: 10, borderRadius: 5 },
    stint: { position: 'absolute', height: '100%', minWidth: 2, borderRadius: 5 },
    intervalGap: { position: 'absolute', height: '100%', width: 2, marginLeft: -1 },
});
