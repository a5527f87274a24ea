import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useTabParam } from '@/hooks/useTabParam';
import { formatMatchDetails } from '@/i18n/reportText/matchText';
import { routes } from '@/navigation/routes';

import { ContributionCard } from './ContributionCards';
import { HeatmapTab, type HeatmapSelection } from './HeatmapTab';
import { PlayerCards } from './PlayerCards';
import { ReportHeader } from './ReportHeader';
import type { LoadedReport } from './ReportLoader';
import { ScoreHeadline } from './ScoreHeadline';
import { SummaryTab } from './SummaryTab';
import { TeamPlayersTab } from './TeamPlayersTab';
import { useLocalizer } from './useLocalizer';
import { AppButton } from '../common/AppButton';
import { HeaderTabs } from '../common/HeaderTabs';
import { Screen } from '../common/Screen';

const TABS = ['summary', 'players', 'heatmap'] as const;
const DEFAULT_HEATMAP_SELECTION: HeatmapSelection = { view: 'all', playerId: null, actionTypeId: null, period: null };

export function MatchReportScreen({ report, squad }: LoadedReport): ReactElement {
    const localizer = useLocalizer();
    const { t } = localizer;
    const [tab, setTab] = useTabParam(TABS);
    const [heatmapSelection, setHeatmapSelection] = useState(DEFAULT_HEATMAP_SELECTION);
    const { match, athlete } = report;
    const tabChoices = TABS.map((value) => ({
        value,
        label: t(`report.tabs.${athlete && value === 'players' ? 'athlete' : value}`),
    }));
    const shareAction = {
        icon: 'share-variant-outline',
        label: t('share.matchTitle'),
        onPress: () => router.navigate(routes.shareMatch(match.id)),
    } as const;
    const header = (
        <ReportHeader
            match={match}
            title={t('report.title')}
            actions={[{ ...shareAction, testID: 'share-match' }]}
            tabs={<HeaderTabs label={t('report.title')} choices={tabChoices} value={tab} onChange={setTab} />}
        >
            <ScoreHeadline match={match} squad={squad} caption={formatMatchDetails(localizer, report)} />
        </ReportHeader>
    );

    return (
        <Screen header={header} scrollKey={tab}>
            {tab === 'summary' && (
                <>
                    <SummaryTab report={report} />
                    <AppButton {...shareAction} label={t('share.summaryButton')} />
                </>
            )}
            {tab === 'players' && !athlete && <TeamPlayersTab report={report} />}
            {tab === 'players' && athlete && (
                <>
                    <ContributionCard report={report} />
                    <PlayerCards report={report} player={athlete} />
                </>
            )}
            {tab === 'heatmap' && <HeatmapTab report={report} selection={heatmapSelection} onChange={setHeatmapSelection} />}
        </Screen>
    );
}
