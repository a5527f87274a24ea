import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { isAthleteOnCourt } from '@/domain/match/lineup';
import { getShirtLabel } from '@/domain/match/participants';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch } from '@/hooks/useStore';
import { joinDetails } from '@/i18n/formatters';
import { pressOnCourtSwitch } from '@/state/live/entryThunks';
import { selectLineup, selectLiveStats, selectPlayingTimeMs } from '@/state/live/liveSelectors';
import { liveColors } from '@/styles/colors';
import { radius, spacing } from '@/styles/dimensions';

import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { useLiveMatch, useLiveSelector } from '../LiveMatchContext';
import { LiveTouchable } from '../LiveTouchable';
import { RunningTime } from '../RunningTime';
import { useLiveLayout } from '../useLiveLayout';

const OUTFIELD_LINES = [['goals', 'assists'], ['shots'], ['recoveries', 'losses']] as const;
const GOALKEEPER_LINES = [['saves'], ['recoveries', 'losses']] as const;

const SWITCH_APPEARANCES = {
    onCourt: { icon: 'toggle-switch', tone: 'accent' },
    bench: { icon: 'toggle-switch-off-outline', tone: 'muted' },
    sentOff: { icon: 'cards', tone: 'negative' },
} as const;

/** Single mode's counterpart of the player strip. */
export function AthleteStrip({ style }: Pick<ViewProps, 'style'>): ReactElement {
    return (
        <View style={[styles.strip, style]}>
            <AthleteCard />
            <OnCourtSwitch />
        </View>
    );
}

function AthleteCard(): ReactElement {
    const { formatMetricCount } = useFormatters();
    const { isTablet } = useLiveLayout();
    const [athlete] = useLiveMatch().participants;
    const totals = useLiveSelector((state, matchId) => selectLiveStats(state, matchId).players[athlete.id]);
    const lines = athlete.position === 'goalkeeper' ? GOALKEEPER_LINES : OUTFIELD_LINES;
    return (
        <View accessible testID={`player-${athlete.number}`} style={styles.card}>
            <AppText variant={isTablet ? 'hero' : 'display'} tone="accent" maxFontScale={1} style={styles.shirtNumber}>
                {getShirtLabel(athlete)}
            </AppText>
            <View style={styles.numbers}>
                <AppText variant={isTablet ? 'number' : 'subtitle'} numberOfLines={1}>
                    {athlete.shortName}
                </AppText>
                {lines.map((metricIds) => (
                    <AppText key={metricIds[0]} variant={isTablet ? 'title' : 'footnote'} tone="muted">
                        {joinDetails(metricIds.map((metricId) => formatMetricCount(metricId, totals)))}
                    </AppText>
                ))}
            </View>
        </View>
    );
}

function OnCourtSwitch(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { isTablet, sizes } = useLiveLayout();
    const { matchId, participants } = useLiveMatch();
    const isOnCourt = useLiveSelector((state) => isAthleteOnCourt(selectLineup(state, matchId)));
    const isSentOff = useLiveSelector((state) => selectLineup(state, matchId).sentOffPlayerIds.length > 0);
    const offCourtStatus = isSentOff ? 'sentOff' : 'bench';
    const status = isOnCourt ? 'onCourt' : offCourtStatus;
    const { icon, tone } = SWITCH_APPEARANCES[status];
    return (
        <LiveTouchable
            role="switch"
            aria-checked={isOnCourt}
            aria-label={t('live.athlete.onCourt')}
            hasOwnHaptic
            testID="toggle-on-court"
            style={[styles.switch, { width: sizes.railWidth }, isOnCourt && styles.activeSwitch]}
            onPress={() => dispatch(pressOnCourtSwitch(matchId))}
        >
            <Icon name={icon} size={isTablet ? 56 : 36} tone={tone} />
            <AppText variant={isTablet ? 'title' : 'label'}>{t(`live.athlete.${status}`)}</AppText>
            <RunningTime
                variant={isTablet ? 'body' : 'footnote'}
                tone="muted"
                selectDurationMs={(state) => selectPlayingTimeMs(state, matchId, participants[0].id)}
            />
        </LiveTouchable>
    );
}

const styles = StyleSheet.create({
    strip: { flexDirection: 'row', gap: spacing.xs },
    card: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: radius.control,
        backgroundColor: liveColors.control,
    },
    shirtNumber: { flex: 1, textAlign: 'center' },
    numbers: { flex: 3 },
    switch: { borderWidth: 2, borderColor: liveColors.control, backgroundColor: liveColors.control },
    activeSwitch: { borderColor: liveColors.accent },
});
