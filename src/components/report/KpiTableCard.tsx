import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PerformanceReport } from '@/domain/report/playerReport';
import { buildKpiTable } from '@/i18n/reportText/kpiTable';
import { spacing } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';

import { useLocalizer } from './useLocalizer';
import { AppText, type AppTextProps } from '../common/AppText';
import { Card } from '../common/Card';

interface KpiTableCardProps {
    performance: PerformanceReport;
    isPlayer: boolean;
    getTotalTestID?: (metricId: string) => string | undefined;
}

/** Every metric by period and in total, grouped by game phase. */
export function KpiTableCard({ performance, isPlayer, getTotalTestID }: KpiTableCardProps): ReactElement {
    const localizer = useLocalizer();
    const { colors } = useAppTheme();
    const { periodLabels, groups } = buildKpiTable(localizer, performance, isPlayer);
    const totalLabel = localizer.t('report.kpis.total');
    const cellStyle = periodLabels.length > 2 ? styles.narrowCell : styles.cell;
    const columnHeadings = (
        <View aria-hidden style={styles.headings}>
            {[...periodLabels, totalLabel].map((label) => (
                <Cell key={label} variant="caption" tone="muted" style={cellStyle}>
                    {label}
                </Cell>
            ))}
        </View>
    );
    return (
        <Card title={localizer.t('report.kpis.title')} aside={columnHeadings}>
            {groups.map(({ title, rows }) => (
                <View key={title}>
                    <AppText variant="label" tone="primary" role="heading" style={styles.groupTitle}>
                        {title}
                    </AppText>
                    {rows.map(({ metricId, label, periodValues, total }) => (
                        <View
                            key={metricId}
                            accessible
                            role="group"
                            aria-label={[
                                `${label}: ${total}`,
                                ...periodValues.map((value, index) => `${periodLabels[index]}: ${value}`),
                            ].join(', ')}
                            style={[styles.row, { borderColor: colors.outline }]}
                        >
                            <AppText style={styles.label}>{label}</AppText>
                            {periodValues.map((value, index) => (
                                <Cell key={periodLabels[index]} tone="muted" style={cellStyle}>
                                    {value}
                                </Cell>
                            ))}
                            <Cell variant="bodyStrong" testID={getTotalTestID?.(metricId)} style={cellStyle}>
                                {total}
                            </Cell>
                        </View>
                    ))}
                </View>
            ))}
        </Card>
    );
}

function Cell(textProps: AppTextProps): ReactElement {
    return <AppText numberOfLines={1} maxFontScale={1.15} {...textProps} />;
}

const styles = StyleSheet.create({
    headings: { flexDirection: 'row' },
    groupTitle: { marginBottom: spacing.xs },
    row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6, borderTopWidth: StyleSheet.hairlineWidth },
    label: { flex: 1 },
    cell: { width: 46, textAlign: 'right' },
    narrowCell: { width: 38, textAlign: 'right', fontSize: 13 },
});
