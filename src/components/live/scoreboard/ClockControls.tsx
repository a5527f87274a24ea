import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch } from '@/hooks/useStore';
import { selectClockMs } from '@/state/clock/clockSelectors';
import { toggleClock } from '@/state/clock/clockThunks';
import { selectIsClockRunning, selectMatch } from '@/state/live/liveSelectors';
import { panelOpened } from '@/state/live/liveSlice';
import { ignoreRepeatedTap } from '@/state/live/repeatedTapThunks';
import { actionColors } from '@/styles/colors';
import { spacing } from '@/styles/dimensions';

import { AppText } from '../../common/AppText';
import { LiveButton } from '../LiveButton';
import { useLiveMatch, useLiveSelector } from '../LiveMatchContext';
import { LiveTouchable } from '../LiveTouchable';
import { RunningTime } from '../RunningTime';
import { useLiveLayout } from '../useLiveLayout';

export function ClockControls(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { getPeriodLabel } = useFormatters();
    const { matchId } = useLiveMatch();
    const { isTablet } = useLiveLayout();
    const isRunning = useLiveSelector(selectIsClockRunning);
    const periods = useLiveSelector((state) => selectMatch(state, matchId).periods);
    const currentPeriod = useLiveSelector((state) => selectMatch(state, matchId).currentPeriod);
    return (
        <>
            <LiveTouchable
                accessibilityHint={t('live.clock.edit')}
                style={styles.clock}
                onPress={() => dispatch(panelOpened({ kind: 'clock' }))}
            >
                <AppText variant={isTablet ? 'subtitle' : 'caption'} tone="muted">
                    {getPeriodLabel({ periods }, currentPeriod)}
                </AppText>
                <RunningTime
                    selectDurationMs={selectClockMs}
                    variant={isTablet ? 'hero' : 'display'}
                    tone={isRunning ? 'accent' : 'muted'}
                    maxFontScale={1}
                    testID="clock"
                    style={[styles.time, isTablet && styles.tabletTime]}
                />
            </LiveTouchable>
            <LiveButton
                layout="icon"
                icon={isRunning ? 'pause' : 'play'}
                label={t(isRunning ? 'live.clock.pause' : 'live.clock.start')}
                fill={actionColors.green.fill}
                isHighlighted={isRunning}
                testID="toggle-clock"
                style={isTablet ? styles.tabletToggle : styles.toggle}
                onPress={() => dispatch(ignoreRepeatedTap('toggle-clock', toggleClock(matchId)))}
            />
        </>
    );
}

const styles = StyleSheet.create({
    clock: { flexDirection: 'row', gap: spacing.xs },
    // Wide enough for five characters, so nothing moves at 10:00.
    time: { minWidth: 82, textAlign: 'center' },
    tabletTime: { minWidth: 132 },
    toggle: { width: 56 },
    tabletToggle: { width: 96 },
});
