import type { ReactElement } from 'react';
import { type GestureResponderEvent, StyleSheet } from 'react-native';

import { useAppDispatch } from '@/hooks/useStore';
import { playHaptic } from '@/state/settings/settingsThunks';
import { radius } from '@/styles/dimensions';

import { useTapFilter } from './useTapFilter';
import { Touchable, type TouchableProps } from '../common/Touchable';

export interface LiveTouchableProps extends Omit<TouchableProps, 'onPress'> {
    /** Set when onPress plays a more specific haptic. */
    hasOwnHaptic?: boolean;
    onPress: () => void;
}

/** A rounded Touchable with centred content that answers each press with a haptic. */
export function LiveTouchable({ hasOwnHaptic, onPress, style, ...touchableProps }: LiveTouchableProps): ReactElement {
    const dispatch = useAppDispatch();
    const filterTap = useTapFilter();

    function handlePress({ nativeEvent }: GestureResponderEvent): void {
        if (!filterTap(nativeEvent.pageX, nativeEvent.pageY)) {
            return;
        }
        if (!hasOwnHaptic) {
            dispatch(playHaptic('selection'));
        }
        onPress();
    }

    return <Touchable style={[styles.touchable, style]} onPress={handlePress} {...touchableProps} />;
}

const styles = StyleSheet.create({
    touchable: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
