import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { attackTypeSchema } from '@/domain/schemas/match';
import { formatClock } from '@/domain/time';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { interruptionDismissed, selectInterruption } from '@/state/clock/clockSlice';
import { shiftClock } from '@/state/clock/clockThunks';
import { flipDirection } from '@/state/live/entryThunks';
import { selectCurrentPeriod, selectMatch } from '@/state/live/liveSelectors';
import { selectPrompt } from '@/state/live/liveSlice';
import { answerPrompt } from '@/state/live/loggingThunks';
import { liveColors } from '@/styles/colors';
import { spacing } from '@/styles/dimensions';

import { AppText } from '../../common/AppText';
import { AttackDirectionLabel } from '../../court/AttackDirectionLabel';
import { CellGrid } from '../CellGrid';
import { LiveButton } from '../LiveButton';
import { useLiveMatch, useLiveSelector } from '../LiveMatchContext';

/** The buttons drawn on the court. None shows while a tap on the court would set a location. */
export function CourtControls(): ReactElement {
    const { matchId } = useLiveMatch();
    const promptKind = useAppSelector((state) => selectPrompt(state)?.kind);
    const interruption = useAppSelector(selectInterruption);
    const { hasStarted } = useLiveSelector(selectCurrentPeriod);
    const missedMs = interruption?.matchId === matchId ? interruption.missedMs : null;
    return (
        <View style={[StyleSheet.absoluteFill, styles.controls]}>
            {promptKind === 'attackType' && <AttackTypeChips />}
            {missedMs !== null && <MissedTimeOffer missedMs={missedMs} />}
            {!hasStarted && <DirectionChoice />}
        </View>
    );
}

function AttackTypeChips(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { matchId } = useLiveMatch();
    return (
        <CellGrid columnCount={2} style={styles.chips}>
            {attackTypeSchema.options.map((attackType) => (
                <LiveButton
                    key={attackType}
                    label={t(`common.attackTypes.${attackType}`)}
                    fill={liveColors.background}
                    testID={`attack-type-${attackType}`}
                    hasOwnHaptic
                    onPress={() => dispatch(answerPrompt(matchId, 'attackType', { attackType }))}
                />
            ))}
        </CellGrid>
    );
}

function MissedTimeOffer({ missedMs }: { missedMs: number }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { matchId } = useLiveMatch();
    const time = formatClock(missedMs);
    return (
        <>
            <AppText variant="subtitle" tone="onColor">
                {t('live.missedTime.message', { time })}
            </AppText>
            <View style={styles.buttons}>
                <LiveButton
                    layout="inline"
                    label={t('live.missedTime.add', { time })}
                    isHighlighted
                    onPress={() => dispatch(shiftClock(matchId, missedMs))}
                />
                <LiveButton
                    layout="inline"
                    label={t('live.missedTime.dismiss')}
                    fill={liveColors.raisedControl}
                    onPress={() => dispatch(interruptionDismissed())}
                />
            </View>
        </>
    );
}

function DirectionChoice(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { attackDirection } = useLiveSelector(selectCurrentPeriod);
    const match = useLiveSelector(selectMatch);
    return (
        <>
            <AttackDirectionLabel direction={attackDirection} variant="headline" tone="onColor" iconSize={40} />
            <LiveButton
                layout="inline"
                icon="swap-horizontal"
                label={t('live.switchSides')}
                fill={liveColors.raisedControl}
                testID="switch-sides"
                onPress={() => dispatch(flipDirection(match.id, match.currentPeriod))}
            />
        </>
    );
}

const styles = StyleSheet.create({
    controls: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingTop: spacing.xxl,
        pointerEvents: 'box-none',
    },
    chips: { width: '72%', minHeight: '46%' },
    buttons: { flexDirection: 'row', gap: spacing.sm },
});
