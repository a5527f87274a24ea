import { router, Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { useClockTicker } from '@/hooks/useClockTicker';
import { useOverlays } from '@/hooks/useOverlays';
import { useSaveRetry } from '@/hooks/useSaveRetry';
import { useAppSelector } from '@/hooks/useStore';
import { routes } from '@/navigation/routes';
import { selectInterruption } from '@/state/clock/clockSlice';
import { selectIsSaved } from '@/state/storage/storageSlice';
import { liveColors } from '@/styles/colors';
import { useAppTheme } from '@/styles/theme';

function useSaveFailureSnackbar(): void {
    const isSaved = useAppSelector(selectIsSaved);
    const { hideSnackbar } = useOverlays();
    const { showSaveFailure } = useSaveRetry();
    useEffect(() => {
        if (isSaved) {
            return undefined;
        }
        showSaveFailure();
        return hideSnackbar;
    }, [hideSnackbar, isSaved, showSaveFailure]);
}

/** Opens the match whose clock was running when the app was killed. */
function useInterruptedMatchRedirect(): void {
    const matchId = useAppSelector((state) => selectInterruption(state)?.matchId);
    useEffect(() => {
        if (matchId) {
            router.navigate(routes.live(matchId));
        }
    }, [matchId]);
}

export function RootNavigator(): ReactElement {
    const { colors } = useAppTheme();
    useClockTicker();
    useSaveFailureSnackbar();
    useInterruptedMatchRedirect();
    return (
        <Stack screenOptions={{ headerShown: false, freezeOnBlur: true, contentStyle: { backgroundColor: colors.background } }}>
            <Stack.Screen name="index" />
            {/* A match moves between these screens as its status changes, and the display rotates each time. */}
            <Stack.Screen
                name="match/[matchId]/live"
                options={{ animation: 'fade', gestureEnabled: false, contentStyle: { backgroundColor: liveColors.background } }}
            />
            <Stack.Screen name="match/[matchId]/summary" options={{ animation: 'fade' }} />
        </Stack>
    );
}
