import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { ImprovementGoal } from '@/domain/schemas/squad';
import type { Trend, TrendQuery } from '@/domain/season/trend';
import { isRate } from '@/domain/stats/valueBasis';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/formatters';
import { routes } from '@/navigation/routes';
import { spacing } from '@/styles/dimensions';

import { ReferenceLegend, type ReferenceLine } from './ReferenceLines';
import { TrendChart } from './TrendChart';
import { useImprovementGoalFormatters } from './useImprovementGoalFormatters';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { MatchRow } from '../common/MatchRow';

interface TrendCardProps {
    query: TrendQuery;
    /** Has at least one point whose match was played. */
    trend: Trend;
    /** Each is drawn as a target line. */
    goals: ImprovementGoal[];
}

/** A chart, the value of its selected point, and a row that names and opens that point's match. */
export function TrendCard({
    query: { playerId, metricId, basis },
    trend: { points, average },
    goals,
}: TrendCardProps): ReactElement {
    const { t } = useTranslation();
    const { formatDate, formatMetricValue, getMetricLabel } = useFormatters();
    const { formatCondition } = useImprovementGoalFormatters();
    const [pickedMatchId, setPickedMatchId] = useState<string | null>(null);
    const pickedIndex = points.findIndex((point) => point.match.id === pickedMatchId);
    const selectedIndex = pickedIndex >= 0 ? pickedIndex : points.findLastIndex((point) => point.hasPlayed);
    const isLastSelected = selectedIndex === points.length - 1;
    const { match, value, hasPlayed } = points[selectedIndex];
    const matchRoute = playerId !== null && hasPlayed ? routes.contribution(match.id, playerId) : routes.report(match.id);

    const title = joinDetails([getMetricLabel(metricId), isRate(metricId, basis) && t('season.bases.per40')]);
    const matchCountText = t('common.counts.matches', { count: points.filter((point) => point.hasPlayed).length });
    const valueText = formatMetricValue(metricId, value, isRate(metricId, basis) ? 1 : 0);
    const averageText = t('season.trend.average', { value: formatMetricValue(metricId, average, 1) });
    const matchText = joinDetails([t('common.versus', { opponent: match.opponent }), !hasPlayed && t('season.didNotPlay')]);
    const targetLines = goals.map((goal): ReferenceLine => ({
        kind: 'target',
        value: goal.target,
        label: t('season.trend.target', { condition: formatCondition(goal) }),
    }));
    const referenceLines: ReferenceLine[] =
        average === null ? targetLines : [{ kind: 'average', value: average, label: averageText }, ...targetLines];

    function selectIndex(index: number): void {
        if (index >= 0 && index < points.length) {
            setPickedMatchId(points[index].match.id);
        }
    }

    return (
        <Card title={title} aside={matchCountText} testID="trend-card" style={styles.card}>
            <View style={styles.headline}>
                <AppText variant="display" testID="trend-value">
                    {valueText}
                </AppText>
                <AppText variant="caption" tone="muted" numberOfLines={2} style={styles.caption}>
                    {isLastSelected && hasPlayed ? t('season.trend.lastMatch') : matchText}
                </AppText>
                <IconButton
                    icon="chevron-left"
                    label={t('season.trend.previous')}
                    disabled={selectedIndex === 0}
                    onPress={() => selectIndex(selectedIndex - 1)}
                />
                <IconButton
                    icon="chevron-right"
                    label={t('season.trend.next')}
                    disabled={isLastSelected}
                    onPress={() => selectIndex(selectedIndex + 1)}
                />
            </View>
            <TrendChart
                metricId={metricId}
                points={points}
                referenceLines={referenceLines}
                selectedIndex={selectedIndex}
                summary={joinDetails([t('season.trend.chart', { title }), matchCountText, averageText])}
                selectionSummary={joinDetails([hasPlayed && valueText, matchText, formatDate(match.kickoff, 'dayMonth')])}
                onSelectIndex={selectIndex}
            />
            <ReferenceLegend lines={referenceLines} />
            <View>
                <Divider bold />
                <MatchRow match={match} description={t('season.trend.openMatch')} onPress={() => router.navigate(matchRoute)} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm, paddingBottom: spacing.xs },
    headline: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
    caption: { flex: 1, marginLeft: spacing.sm, marginTop: spacing.sm },
});
