import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE } from '@/styles/dimensions';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** A Pressable with a button role, the minimum target size and visible pressed and disabled states. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactElement {
    return (
        <Pressable
            role="button"
            disabled={disabled}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.4 },
});
