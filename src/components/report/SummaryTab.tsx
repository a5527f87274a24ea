import type { ReactElement } from 'react';

import type { MatchReport } from '@/domain/report/matchReport';
import { listHeadlineMetricIds } from '@/domain/report/reportMetrics';
import type { BuiltInMetricId } from '@/domain/stats/metrics';
import { formatSummary, formatTeamGoalNote } from '@/i18n/reportText/matchText';

import { AttackTypesCard } from './AttackTypesCard';
import { ContributionCard } from './ContributionCards';
import { KeyEventsCard } from './KeyEventsCard';
import { KpiTableCard } from './KpiTableCard';
import { MetricGrid } from './MetricGrid';
import { TimeBandsCard } from './TimeBandsCard';
import { useLocalizer } from './useLocalizer';
import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { MetricRow } from '../common/KpiRow';

const RATE_COLUMNS: BuiltInMetricId[][] = [
    ['goals', 'recoveries'],
    ['assists', 'losses'],
    ['shots', 'saves'],
    ['shotsOnTarget', 'foulsCommitted'],
];

export function SummaryTab({ report }: { report: MatchReport }): ReactElement {
    const localizer = useLocalizer();
    const { t, formatMetric, formatMinutes } = localizer;
    const { totals, athlete } = report;
    const headlineMetricIds: string[] = listHeadlineMetricIds(report);
    return (
        <>
            {athlete && <ContributionCard report={report} />}
            <Card title={t('common.periods.fullTime')}>
                <MetricRow metricIds={headlineMetricIds} totals={totals} testIDPrefix="kpi" />
                <Caption>{formatTeamGoalNote(localizer, report)}</Caption>
            </Card>
            <Card title={t('report.summary.title')}>
                <AppText>{formatSummary(localizer, report)}</AppText>
            </Card>
            <TimeBandsCard report={report} />
            <KpiTableCard
                performance={report}
                isPlayer={athlete !== undefined}
                getTotalTestID={(metricId) => (headlineMetricIds.includes(metricId) ? undefined : `kpi-${metricId}`)}
            />
            <Card
                title={t('report.kpis.ratesTitle')}
                aside={t('report.kpis.ratesBasis', { minutes: formatMinutes(totals.playingTimeMs) })}
            >
                <MetricGrid
                    columns={RATE_COLUMNS}
                    formatValue={(metricId) => formatMetric(metricId, totals, 'per40')}
                    testIDPrefix="rate"
                />
            </Card>
            <KeyEventsCard report={report} />
            <AttackTypesCard report={report} />
        </>
    );
}
