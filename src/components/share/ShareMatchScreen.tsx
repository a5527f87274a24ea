import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { createFileBaseName } from '@/domain/report/fileName';
import { listHeadlineMetricIds } from '@/domain/report/reportMetrics';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { formatMatchDetails, formatScorers, formatSummary } from '@/i18n/reportText/matchText';
import { renderReportHtml } from '@/pdf/reportHtml';
import { loadFeedbackCards } from '@/state/report/reportThunks';

import { ShareScreen } from './ShareScreen';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { MetricRow } from '../common/KpiRow';
import { HeatmapCourt } from '../court/HeatmapCourt';
import { PlayerHeadline } from '../report/PlayerHeadline';
import type { LoadedReport } from '../report/ReportLoader';
import { ScoreHeadline } from '../report/ScoreHeadline';
import { useLocalizer } from '../report/useLocalizer';

export function ShareMatchScreen({ report, squad }: LoadedReport): ReactElement {
    const localizer = useLocalizer();
    const { t } = localizer;
    const dispatch = useAppDispatch();
    const { printPdf } = useServices();
    const { match, athlete, heatmap } = report;

    async function createPdf(): Promise<string> {
        const feedbackCards = await dispatch(loadFeedbackCards(report));
        return printPdf(renderReportHtml({ localizer, report, squad, feedbackCards, platform: Platform.OS }));
    }

    return (
        <ShareScreen
            title={t('share.matchTitle')}
            hint={t('share.matchHint')}
            fileBaseName={createFileBaseName(squad.name, match)}
            imageCaption={formatMatchDetails(localizer, { match, halfTimeScore: null })}
            createPdf={createPdf}
        >
            <ScoreHeadline match={match} squad={squad} caption={formatScorers(localizer, report)} maxCaptionLineCount={8} />
            {athlete ? (
                <PlayerHeadline player={athlete} />
            ) : (
                <MetricRow metricIds={listHeadlineMetricIds(report)} totals={report.totals} isOnHeader />
            )}
            {heatmap.locatedCount > 0 ? (
                <HeatmapCourt heatmap={heatmap} />
            ) : (
                <Card>
                    <AppText>{formatSummary(localizer, report)}</AppText>
                </Card>
            )}
        </ShareScreen>
    );
}
