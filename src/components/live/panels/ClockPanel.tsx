import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { clampClockMs } from '@/domain/match/clock';
import { SECOND_MS } from '@/domain/time';
import { useAppDispatch } from '@/hooks/useStore';
import { selectClockMs } from '@/state/clock/clockSelectors';
import { shiftClock } from '@/state/clock/clockThunks';
import { selectCurrentPeriod } from '@/state/live/liveSelectors';
import { panelClosed } from '@/state/live/liveSlice';
import { readCurrentDocument } from '@/state/matches/matchThunks';
import type { RootState } from '@/state/store';
import type { ColorRole } from '@/styles/colors';
import { spacing } from '@/styles/dimensions';

import { Panel, PanelFooter, PanelHeading } from './Panel';
import { TimeSteppers } from './TimeSteppers';
import { useClampConfirmation } from './useClampConfirmation';
import { AppText } from '../../common/AppText';
import { useLiveMatch, useLiveSelector } from '../LiveMatchContext';
import { type DurationSelector, RunningTime } from '../RunningTime';

/** Edits an offset, so a running clock can be matched to a running hall clock. */
export function ClockPanel(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const confirmClamp = useClampConfirmation();
    const { matchId } = useLiveMatch();
    const { plannedMs } = useLiveSelector(selectCurrentPeriod);
    const [offsetMs, setOffsetMs] = useState(0);

    function selectPlayedMs(state: RootState): number {
        return clampClockMs(selectClockMs(state, matchId) + offsetMs);
    }

    function selectRemainingMs(state: RootState): number {
        return Math.max(0, plannedMs - Math.floor(selectPlayedMs(state) / SECOND_MS) * SECOND_MS);
    }

    function stepOffset(stepMs: number): void {
        const { clockMs } = dispatch(readCurrentDocument(matchId)).match;
        setOffsetMs(clampClockMs(clockMs + offsetMs + stepMs) - clockMs);
    }

    function applyOffset(): void {
        dispatch(panelClosed());
        dispatch(shiftClock(matchId, offsetMs));
    }

    function saveOffset(): void {
        const { currentPeriod, clockMs } = dispatch(readCurrentDocument(matchId)).match;
        confirmClamp({ period: currentPeriod, clockMs: clampClockMs(clockMs + offsetMs) }, applyOffset);
    }

    return (
        <Panel>
            <PanelHeading>{t('live.clock.edit')}</PanelHeading>
            <View style={styles.readings}>
                <ClockReading label={t('live.clock.played')} tone="accent" selectDurationMs={selectPlayedMs} />
                <ClockReading label={t('live.clock.remaining')} tone="muted" selectDurationMs={selectRemainingMs} />
            </View>
            <TimeSteppers onStep={stepOffset} />
            <PanelFooter onSave={saveOffset} />
        </Panel>
    );
}

function ClockReading({
    label,
    ...timeProps
}: {
    label: string;
    tone: ColorRole;
    selectDurationMs: DurationSelector;
}): ReactElement {
    return (
        <View accessible style={styles.reading}>
            <RunningTime variant="clock" maxFontScale={1} {...timeProps} />
            <AppText tone="muted">{label}</AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    readings: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        justifyContent: 'center',
        gap: spacing.lg,
    },
    reading: { minWidth: 200, alignItems: 'center' },
});
