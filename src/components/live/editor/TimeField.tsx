import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatClock, SECOND_MS } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { selectMatch } from '@/state/live/liveSelectors';
import { liveColors } from '@/styles/colors';

import type { TimeEditorProps } from './TimeEditor';
import { AppText } from '../../common/AppText';
import { useLiveSelector } from '../LiveMatchContext';
import { LiveTouchable } from '../LiveTouchable';
import { usePlayedTimeClamp } from './usePlayedTimeClamp';
import { TimeStepButton } from '../panels/TimeSteppers';

const STEP_MS = 10 * SECOND_MS;

/** Three buttons for a row: the time, which calls onExpand, between two steppers. */
export function TimeField({
    time: { period, clockMs },
    onChange,
    onExpand,
}: TimeEditorProps & { onExpand: () => void }): ReactElement {
    const { t } = useTranslation();
    const { getPeriodLabel } = useFormatters();
    const clampTime = usePlayedTimeClamp();
    const match = useLiveSelector(selectMatch);

    function stepTime(stepMs: number): void {
        onChange(clampTime({ period, clockMs: clockMs + stepMs }));
    }

    return (
        <>
            <TimeStepButton stepMs={-STEP_MS} onStep={stepTime} />
            <LiveTouchable accessibilityHint={t('live.editor.time')} testID="edit-time" style={styles.time} onPress={onExpand}>
                <AppText variant="numberSmall">{formatClock(clockMs)}</AppText>
                <AppText variant="footnote" tone="muted">
                    {getPeriodLabel(match, period)}
                </AppText>
            </LiveTouchable>
            <TimeStepButton stepMs={STEP_MS} onStep={stepTime} />
        </>
    );
}

const styles = StyleSheet.create({
    time: { flexGrow: 2, backgroundColor: liveColors.control },
});
