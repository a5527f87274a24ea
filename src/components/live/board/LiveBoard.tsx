import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectLiveStats } from '@/state/live/liveSelectors';
import { liveColors } from '@/styles/colors';
import { radius, spacing } from '@/styles/dimensions';

import { ActionGrid } from './ActionGrid';
import { AthleteStrip } from './AthleteStrip';
import { FeedColumn } from './FeedColumn';
import { LiveCourt } from './LiveCourt';
import { MoreActionsHost } from './MoreActions';
import { PlayerStrip } from './PlayerStrip';
import { SideRail } from './SideRail';
import { MetricRow } from '../../common/KpiRow';
import { useLiveMatch, useLiveSelector } from '../LiveMatchContext';
import { LIVE_GAP, useLiveLayout } from '../useLiveLayout';

const TABLET_METRIC_IDS = ['shots', 'shotAccuracy', 'conversion', 'recoveries', 'losses', 'ballBalance'];

export function LiveBoard(): ReactElement {
    const { isPortrait, isTablet, gridWidth, sizes } = useLiveLayout();
    const Strip = useLiveMatch().mode === 'team' ? PlayerStrip : AthleteStrip;
    if (isPortrait) {
        return (
            <View style={styles.column}>
                <MoreActionsHost style={styles.column}>
                    <View>
                        <LiveCourt />
                    </View>
                    <View style={[styles.row, styles.fill]}>
                        <SideRail />
                        <FeedColumn />
                    </View>
                </MoreActionsHost>
                <Strip style={{ height: sizes.stripHeight }} />
                <ActionGrid style={{ height: sizes.gridHeight }} />
            </View>
        );
    }
    return (
        <View style={styles.column}>
            <MoreActionsHost style={styles.row}>
                <SideRail />
                <View style={styles.courtColumn}>
                    <LiveCourt />
                    {isTablet && <RunningKpis />}
                </View>
                <FeedColumn />
            </MoreActionsHost>
            <View style={[styles.row, { height: sizes.gridHeight }]}>
                <Strip style={styles.fill} />
                <ActionGrid style={{ width: gridWidth }} />
            </View>
        </View>
    );
}

function RunningKpis(): ReactElement {
    const totals = useLiveSelector((state, matchId) => selectLiveStats(state, matchId).team);
    const { sizes } = useLiveLayout();
    return (
        <View style={[styles.kpis, { height: sizes.kpiRowHeight - LIVE_GAP }]}>
            <MetricRow metricIds={TABLET_METRIC_IDS} totals={totals} />
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    column: { flex: 1, gap: LIVE_GAP },
    row: { flexDirection: 'row', gap: LIVE_GAP },
    courtColumn: { gap: LIVE_GAP },
    kpis: {
        justifyContent: 'center',
        paddingHorizontal: spacing.xl,
        borderRadius: radius.control,
        backgroundColor: liveColors.surface,
    },
});
