import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Appearance, Dimensions, Platform } from 'react-native';

import { TABLET_MIN_SIZE } from '@/styles/dimensions';

import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { captureView, pickFile, printPdf, shareFile } from './deviceFiles';
import type { HapticPattern, Services } from './services';

const KEEP_AWAKE_TAG = 'live-logging';

const HAPTIC_PLAYERS: Record<HapticPattern, () => Promise<void>> = {
    // On Android, selectionAsync runs the motor for 50 ms.
    selection: () =>
        Platform.OS === 'android'
            ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
            : Haptics.selectionAsync(),
    action: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
    goal: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    undo: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
    error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** For requests that a device may refuse and that logging does not depend on. */
function ignoreRejection(request: Promise<unknown>): void {
    request.catch(() => undefined);
}

/** Outside live logging a phone stays upright and a tablet rotates freely. */
function getDefaultOrientationLock(): OrientationLock {
    const { width, height } = Dimensions.get('screen');
    return Math.min(width, height) >= TABLET_MIN_SIZE ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP;
}

export const deviceServices: Services = {
    storage: AsyncStorage,
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    shareFile,
    pickFile,
    printPdf,
    captureView,
    playHaptic: (pattern) => ignoreRejection(HAPTIC_PLAYERS[pattern]()),
    setLandscapeLock: (isLocked) => ignoreRejection(lockAsync(isLocked ? OrientationLock.LANDSCAPE : getDefaultOrientationLock())),
    setKeepAwake: (isAwake) =>
        ignoreRejection(isAwake ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG)),
    setColorScheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    DateTimePicker: DeviceDateTimePicker,
};
