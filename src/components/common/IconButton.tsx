import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/styles/actionAppearance';
import type { ColorRole } from '@/styles/colors';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Pick<TouchableProps, 'testID' | 'disabled' | 'style'> {
    icon: IconName;
    label: string;
    tone?: ColorRole;
    onPress: () => void;
}

export function IconButton({ icon, label, tone, style, ...touchableProps }: IconButtonProps): ReactElement {
    return (
        <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
            <Icon name={icon} size={24} tone={tone} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center' },
});
