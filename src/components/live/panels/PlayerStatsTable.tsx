import { sort } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getShirtLabel } from '@/domain/match/participants';
import { useFormatters } from '@/hooks/useFormatters';
import { selectLineup, selectLiveStats, selectPlayingTimeMs, type StatsScope } from '@/state/live/liveSelectors';
import { getActionAppearance } from '@/styles/actionAppearance';
import { liveColors } from '@/styles/colors';

import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { useLiveMatch, useLiveSelector } from '../LiveMatchContext';
import { RunningTime } from '../RunningTime';
import { useLiveLayout } from '../useLiveLayout';

const TIME_COLUMN = { id: 'time', icon: 'timer-outline' } as const;
const COLUMNS = [
    { id: 'goals', metricIds: ['goals'], icon: getActionAppearance('goal').icon },
    { id: 'assists', metricIds: ['assists'], icon: getActionAppearance('assist').icon },
    { id: 'shots', metricIds: ['shotsOnTarget', 'shots'], icon: getActionAppearance('shot').icon },
    { id: 'recoveries', metricIds: ['recoveries'], icon: getActionAppearance('recovery').icon },
    { id: 'losses', metricIds: ['losses'], icon: getActionAppearance('loss').icon },
    { id: 'plusMinus', metricIds: ['plusMinus'], icon: 'plus-minus-variant' },
] as const;

/** One row for each player, with those on court above a line. */
export function PlayerStatsTable({ scope }: { scope: StatsScope }): ReactElement {
    const { t } = useTranslation();
    const { formatMetric, getMetricLabel } = useFormatters();
    const { participants } = useLiveMatch();
    const { isPortrait, isTablet } = useLiveLayout();
    const { slots } = useLiveSelector(selectLineup);
    const stats = useLiveSelector((state, matchId) => selectLiveStats(state, matchId, scope));
    const orderedParticipants = sort(participants, ({ id }) => !slots.includes(id));
    const firstBenchPlayer = orderedParticipants.find(({ id }) => !slots.includes(id));
    const variant = isTablet ? 'title' : 'label';
    return (
        <View style={styles.table}>
            <View aria-hidden style={styles.headerRow}>
                <View style={styles.player} />
                {[TIME_COLUMN, ...COLUMNS].map(({ id, icon }) => (
                    <AppText key={id} variant="footnote" tone="muted" numberOfLines={1} style={styles.cell}>
                        {isPortrait && !isTablet ? <Icon name={icon} size={14} tone="muted" /> : t(`live.stats.columns.${id}`)}
                    </AppText>
                ))}
            </View>
            <ScrollView tabIndex={0}>
                {orderedParticipants.map((participant) => (
                    <View
                        key={participant.id}
                        accessible
                        testID={`live-stats-${participant.number}`}
                        style={[styles.row, isTablet && styles.tabletRow, participant === firstBenchPlayer && styles.firstBenchRow]}
                    >
                        <View style={styles.player}>
                            <AppText
                                variant="numberSmall"
                                tone={slots.includes(participant.id) ? 'accent' : 'muted'}
                                style={styles.number}
                            >
                                {getShirtLabel(participant)}
                            </AppText>
                            <AppText variant={variant} numberOfLines={1} style={styles.name}>
                                {participant.shortName}
                            </AppText>
                        </View>
                        <RunningTime
                            variant={variant}
                            style={styles.cell}
                            selectDurationMs={(state, matchId) => selectPlayingTimeMs(state, matchId, participant.id, scope)}
                        />
                        {COLUMNS.map(({ id, metricIds }) => {
                            const value = metricIds
                                .map((metricId) => formatMetric(metricId, stats.players[participant.id]))
                                .join('/');
                            const hasNonZeroDigit = /[1-9]/.test(value);
                            return (
                                <AppText
                                    key={id}
                                    variant={variant}
                                    tone={hasNonZeroDigit ? 'text' : 'muted'}
                                    accessibilityLabel={`${getMetricLabel(id)} ${value}`}
                                    style={styles.cell}
                                >
                                    {value}
                                </AppText>
                            );
                        })}
                    </View>
                ))}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    table: { flex: 2.1 },
    headerRow: { flexDirection: 'row', paddingVertical: 4 },
    row: { flexDirection: 'row', alignItems: 'center', height: 38, borderTopWidth: 1, borderColor: liveColors.outline },
    tabletRow: { height: 48 },
    firstBenchRow: { borderTopWidth: 2, borderColor: liveColors.inputOutline },
    player: { flex: 2.1, flexDirection: 'row', alignItems: 'center' },
    number: { width: 26 },
    name: { flex: 1 },
    cell: { flex: 1, textAlign: 'right' },
});
