import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectLiveStats, selectMatch, type StatsScope } from '@/state/live/liveSelectors';
import { panelClosed } from '@/state/live/liveSlice';
import { selectCustomActionTypes } from '@/state/settings/settingsSlice';
import { spacing } from '@/styles/dimensions';

import { Panel, PanelBody } from './Panel';
import { PlayerStatsTable } from './PlayerStatsTable';
import { KpiTile } from '../../common/KpiRow';
import { CellGrid } from '../CellGrid';
import { ChoiceGrid } from '../editor/ChoiceGrid';
import { LiveButton } from '../LiveButton';
import { useLiveMatch, useLiveSelector } from '../LiveMatchContext';
import { useLiveLayout } from '../useLiveLayout';

const KEY_METRIC_IDS = ['shots', 'shotAccuracy', 'conversion', 'ballBalance', 'saves'];
/** Shown where there is room: on a tablet, or with no player table. */
const EXTENDED_METRIC_IDS = ['goals', 'assists', ...KEY_METRIC_IDS, 'recoveries', 'losses', 'effectiveActions', 'plusMinus'];

export function StatsPanel(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { getPeriodLabel } = useFormatters();
    const { isPortrait } = useLiveLayout();
    const match = useLiveSelector(selectMatch);
    const [scope, setScope] = useState<StatsScope>('period');
    return (
        <Panel>
            <View style={styles.toolbar}>
                <ChoiceGrid<StatsScope>
                    label={t('live.stats.title')}
                    choices={[
                        { value: 'period', label: getPeriodLabel(match, match.currentPeriod) },
                        { value: 'match', label: t('common.periods.wholeMatch') },
                    ]}
                    value={scope}
                    style={styles.scopes}
                    onChange={setScope}
                />
                <LiveButton
                    layout={isPortrait ? 'icon' : 'inline'}
                    icon="close"
                    label={t('live.stats.close')}
                    testID="close-panel"
                    onPress={() => dispatch(panelClosed())}
                />
            </View>
            <View style={[styles.content, !isPortrait && styles.landscapeContent]}>
                <KpiGrid scope={scope} />
                {match.mode === 'team' && <PlayerStatsTable scope={scope} />}
            </View>
        </Panel>
    );
}

/** The team's numbers, or the athlete's in single mode. */
function KpiGrid({ scope }: { scope: StatsScope }): ReactElement {
    const { t } = useTranslation();
    const { formatMetric, getShortMetricLabel } = useFormatters();
    const { isPortrait, isTablet } = useLiveLayout();
    const { mode, participants } = useLiveMatch();
    const customActionTypes = useAppSelector(selectCustomActionTypes);
    const stats = useLiveSelector((state, matchId) => selectLiveStats(state, matchId, scope));
    const totals = mode === 'team' ? stats.team : stats.players[participants[0].id];
    const landscapeColumnCount = mode === 'team' ? 2 : 4;

    function renderMetric(metricId: string): ReactElement {
        return (
            <KpiTile
                key={metricId}
                label={getShortMetricLabel(metricId)}
                value={formatMetric(metricId, totals)}
                testID={`kpi-${metricId}`}
            />
        );
    }

    return (
        <View style={styles.kpis}>
            <PanelBody>
                <CellGrid columnCount={isPortrait ? 3 : landscapeColumnCount} style={styles.kpiGrid}>
                    {(mode === 'single' || isTablet ? EXTENDED_METRIC_IDS : KEY_METRIC_IDS).map(renderMetric)}
                    <KpiTile
                        label={t('live.stats.fouls')}
                        value={`${formatMetric('foulsCommitted', totals)} / ${formatMetric('foulsWon', totals)}`}
                    />
                    {customActionTypes.map(({ id }) => renderMetric(id))}
                </CellGrid>
            </PanelBody>
        </View>
    );
}

const styles = StyleSheet.create({
    toolbar: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
    scopes: { flex: 1, maxWidth: 300 },
    content: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.xs },
    landscapeContent: { flexDirection: 'row' },
    kpis: { flex: 1 },
    kpiGrid: { flexGrow: 1, maxHeight: 560 },
});
