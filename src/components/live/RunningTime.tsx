import type { ReactElement } from 'react';

import { formatClock } from '@/domain/time';
import type { RootState } from '@/state/store';

import { useLiveSelector } from './LiveMatchContext';
import { AppText, type AppTextProps } from '../common/AppText';

export type DurationSelector = (state: RootState, matchId: string) => number;

/** Shows a duration as m:ss. Keeping the clock subscription in this leaf means that a tick renders nothing else. */
export function RunningTime({
    selectDurationMs,
    ...textProps
}: AppTextProps & { selectDurationMs: DurationSelector }): ReactElement {
    const time = useLiveSelector((state, matchId) => formatClock(selectDurationMs(state, matchId)));
    return <AppText {...textProps}>{time}</AppText>;
}
