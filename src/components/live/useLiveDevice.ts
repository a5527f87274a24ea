import { useFocusEffect, useNavigation } from 'expo-router';
import type { NativeStackNavigationProp } from 'expo-router/native-stack';
import type { ParamListBase } from 'expo-router/react-navigation';
import { setStatusBarHidden } from 'expo-status-bar';
import { useCallback } from 'react';

import { useServices } from '@/hooks/useServices';

/** While the screen is focused: locks landscape, keeps the display awake and hides the status bar. */
export function useLiveDevice(): void {
    const { setLandscapeLock, setKeepAwake } = useServices();
    const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();

    useFocusEffect(
        useCallback(() => {
            function setLiveMode(isLive: boolean): void {
                setLandscapeLock(isLive);
                setKeepAwake(isLive);
                setStatusBarHidden(isLive);
            }

            setLiveMode(true);
            // A lock requested during the screen transition can be lost.
            const removeListener = navigation.addListener('transitionEnd', ({ data }) => !data.closing && setLandscapeLock(true));
            return () => {
                removeListener();
                setLiveMode(false);
            };
        }, [navigation, setKeepAwake, setLandscapeLock])
    );
}
