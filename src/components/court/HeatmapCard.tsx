import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLegendLabels } from '@/domain/stats/heatmap';
import { heatmapColors } from '@/styles/colors';
import { spacing } from '@/styles/dimensions';

import { AttackDirectionLabel } from './AttackDirectionLabel';
import { HeatmapCourt, type HeatmapProps } from './HeatmapCourt';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';

/** A heatmap with its legend and the count of events that have no location. */
export function HeatmapCard({ title, heatmap, view = 'all' }: HeatmapProps & { title: string }): ReactElement {
    const { t } = useTranslation();
    const { locatedCount, unlocatedCount } = heatmap;
    return (
        <Card title={title} aside={<AttackDirectionLabel />}>
            <HeatmapCourt heatmap={heatmap} view={view} />
            {locatedCount + unlocatedCount > 0 && (
                <View style={styles.footer}>
                    {locatedCount > 0 && <HeatmapLegend {...getLegendLabels(heatmap, view)} />}
                    {unlocatedCount > 0 && <Caption>{t('common.court.withoutLocation', { count: unlocatedCount })}</Caption>}
                </View>
            )}
        </Card>
    );
}

function HeatmapLegend({ low, high }: { low: string; high: string }): ReactElement {
    return (
        <View aria-hidden style={styles.legend}>
            <Caption>{low}</Caption>
            {heatmapColors.levels.map(({ fill }) => (
                <View key={fill} style={[styles.swatch, { backgroundColor: fill }]} />
            ))}
            <Caption>{high}</Caption>
        </View>
    );
}

const styles = StyleSheet.create({
    footer: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.sm,
    },
    legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    swatch: { width: 20, height: 8, borderRadius: 3 },
});
