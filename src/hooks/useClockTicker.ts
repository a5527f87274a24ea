import { useEffect } from 'react';
import { AppState } from 'react-native';

import { SECOND_MS } from '@/domain/time';
import { selectCheckpoint } from '@/state/clock/clockSlice';
import { tickClock } from '@/state/clock/clockThunks';

import { useAppDispatch, useAppSelector } from './useStore';

/** Ticks the running clock on each full second of match time, and when the app leaves or enters the foreground. */
export function useClockTicker(): void {
    const dispatch = useAppDispatch();
    const isRunning = useAppSelector((state) => selectCheckpoint(state) !== null);

    useEffect(() => {
        if (!isRunning) {
            return undefined;
        }
        let timeout: ReturnType<typeof setTimeout>;

        function scheduleTicks(): void {
            const clockMs = dispatch(tickClock()) ?? 0;
            timeout = setTimeout(scheduleTicks, SECOND_MS - (clockMs % SECOND_MS));
        }

        scheduleTicks();
        const subscription = AppState.addEventListener('change', () => dispatch(tickClock()));
        return () => {
            clearTimeout(timeout);
            subscription.remove();
        };
    }, [dispatch, isRunning]);
}
