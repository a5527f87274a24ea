import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatClock, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from '../../common/AppText';
import { CellGrid } from '../CellGrid';
import { LiveButton } from '../LiveButton';
import { useLiveLayout } from '../useLiveLayout';

const STEPS_MS = [-MINUTE_MS, -10 * SECOND_MS, -SECOND_MS, SECOND_MS, 10 * SECOND_MS, MINUTE_MS];

interface TimeSteppersProps {
    onStep: (stepMs: number) => void;
}

export function TimeStepButton({ stepMs, onStep }: TimeSteppersProps & { stepMs: number }): ReactElement {
    const { t } = useTranslation();
    const sign = stepMs < 0 ? '−' : '+';
    const magnitudeMs = Math.abs(stepMs);
    const amount =
        magnitudeMs < MINUTE_MS
            ? t('live.clock.seconds', { value: magnitudeMs / SECOND_MS })
            : t('common.minutes', { value: magnitudeMs / MINUTE_MS });
    return <LiveButton label={sign + amount} onPress={() => onStep(stepMs)} />;
}

export function TimeSteppers({ onStep }: TimeSteppersProps): ReactElement {
    const { sizes } = useLiveLayout();
    return (
        <CellGrid style={{ height: sizes.gridHeight / 2 }}>
            {STEPS_MS.map((stepMs) => (
                <TimeStepButton key={stepMs} stepMs={stepMs} onStep={onStep} />
            ))}
        </CellGrid>
    );
}

/** A large time above the steppers. onChange receives a value that the caller must limit. */
export function SteppedTime({ clockMs, onChange }: { clockMs: number; onChange: (clockMs: number) => void }): ReactElement {
    useAnnouncement(formatClock(clockMs));
    return (
        <>
            <View style={styles.reading}>
                <AppText variant="clock" tone="accent" maxFontScale={1}>
                    {formatClock(clockMs)}
                </AppText>
            </View>
            <TimeSteppers onStep={(stepMs) => onChange(clockMs + stepMs)} />
        </>
    );
}

const styles = StyleSheet.create({
    reading: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
