import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE_MS, SECOND_MS } from '@/domain/time';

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
