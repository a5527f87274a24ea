import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Participant } from '@/domain/match/participants';
import type { MatchReport } from '@/domain/report/matchReport';
import { listPlayerTableMetricIds, type PlayerOrder, sortPlayers } from '@/domain/report/reportMetrics';
import type { StatTotals } from '@/domain/stats/totals';
import type { ValueBasis } from '@/domain/stats/valueBasis';
import { routes } from '@/navigation/routes';
import { MIN_TARGET_SIZE, spacing } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';

import { SortHeading } from './SortHeading';
import { useLocalizer } from './useLocalizer';
import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { PlayerBadge } from '../common/PlayerBadge';
import { SegmentedControl } from '../common/SegmentedControl';
import { Touchable } from '../common/Touchable';

const HEADING_CHARACTER_WIDTH = 6.5;
const SHIRT_NUMBER_ORDER: PlayerOrder = { metricId: null, isAscending: true };

/** Every metric of every player. The names stay in place while the columns scroll, so all rows share one fixed height. */
export function PlayerTable({ report }: { report: MatchReport }): ReactElement {
    const { t, formatMetric, getMetricLabel, getShortMetricLabel } = useLocalizer();
    const { colors, maxFontScale } = useAppTheme();
    const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale);
    const [basis, setBasis] = useState<ValueBasis>('total');
    const [order, setOrder] = useState(SHIRT_NUMBER_ORDER);
    const players = sortPlayers(report.players, order, basis);
    const rowStyle = [styles.row, { borderColor: colors.outline }];
    const columns = listPlayerTableMetricIds(report).map((metricId) => {
        const label = getShortMetricLabel(metricId);
        const width = Math.max(MIN_TARGET_SIZE, (label.length * HEADING_CHARACTER_WIDTH + spacing.lg) * fontScale);
        return { metricId, label, spokenLabel: getMetricLabel(metricId), width };
    });

    function openPlayer({ id }: Participant): void {
        router.navigate(routes.contribution(report.match.id, id));
    }

    /** An undefined participant renders the team's row. */
    function renderValueRow(totals: StatTotals, participant?: Participant): ReactElement {
        const values = columns.map(({ metricId }) => formatMetric(metricId, totals, basis));
        const spokenValues = columns.map(({ spokenLabel }, index) => `${spokenLabel} ${values[index]}`);
        const label = `${participant?.shortName ?? t('report.table.team')}: ${spokenValues.join(', ')}`;
        const cells = columns.map(({ metricId, width }, index) => (
            <AppText
                key={metricId}
                variant={!participant || metricId === order.metricId ? 'bodyStrong' : 'body'}
                numberOfLines={1}
                testID={participant && `${metricId}-${participant.number}`}
                style={[styles.value, { width }]}
            >
                {values[index]}
            </AppText>
        ));
        return participant ? (
            <Touchable key={participant.id} aria-label={label} style={rowStyle} onPress={() => openPlayer(participant)}>
                {cells}
            </Touchable>
        ) : (
            <View accessible role="group" aria-label={label} style={rowStyle}>
                {cells}
            </View>
        );
    }

    return (
        <>
            <SegmentedControl<ValueBasis>
                label={t('report.table.basis')}
                choices={[
                    { value: 'total', label: t('report.table.totals') },
                    { value: 'per40', label: t('report.kpis.ratesTitle'), testID: 'basis-rate' },
                ]}
                value={basis}
                onChange={setBasis}
            />
            <Caption>{t('report.table.hint')}</Caption>
            <Card style={styles.card}>
                <View style={[styles.nameColumn, { borderColor: colors.outline }]}>
                    <SortHeading
                        label={t('report.table.player')}
                        metricId={null}
                        order={order}
                        style={styles.nameHeading}
                        onChange={setOrder}
                    />
                    {players.map(({ participant }) => (
                        <Touchable
                            key={participant.id}
                            aria-label={participant.name}
                            testID={`contribution-${participant.number}`}
                            style={[rowStyle, styles.nameCell]}
                            onPress={() => openPlayer(participant)}
                        >
                            <PlayerBadge player={participant} size={28} />
                            <AppText variant="label" numberOfLines={1} style={styles.name}>
                                {participant.shortName}
                            </AppText>
                        </Touchable>
                    ))}
                    <View aria-hidden style={[rowStyle, styles.nameCell]}>
                        <AppText variant="bodyStrong">{t('report.table.team')}</AppText>
                    </View>
                </View>
                <ScrollView horizontal persistentScrollbar style={styles.valueColumns}>
                    <View>
                        <View style={styles.headings}>
                            {columns.map(({ width, ...column }) => (
                                <SortHeading
                                    key={column.metricId}
                                    {...column}
                                    order={order}
                                    style={{ width }}
                                    onChange={setOrder}
                                />
                            ))}
                        </View>
                        {players.map(({ totals, participant }) => renderValueRow(totals, participant))}
                        {renderValueRow(report.totals)}
                    </View>
                </ScrollView>
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', gap: 0, padding: 0, paddingVertical: spacing.xs },
    nameColumn: { maxWidth: '42%', borderRightWidth: 1 },
    nameHeading: { alignItems: 'flex-start', paddingLeft: spacing.md },
    nameCell: { gap: spacing.sm, paddingHorizontal: spacing.md },
    name: { flexShrink: 1 },
    valueColumns: { flex: 1 },
    headings: { flexDirection: 'row' },
    row: { height: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', borderTopWidth: 1 },
    value: { textAlign: 'center' },
});
