import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/styles/actionAppearance';
import { radius, spacing } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface PickerButtonProps {
    /** Precedes value in the accessible name. */
    label: string;
    value: string;
    icon: IconName;
    isOpen: boolean;
    testID?: string;
    onPress: () => void;
}

/** A button, outlined like a text field, that shows a value and opens its picker. */
export function PickerButton({ label, value, icon, isOpen, testID, onPress }: PickerButtonProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Touchable
            aria-label={`${label}: ${value}`}
            aria-expanded={isOpen}
            testID={testID}
            style={[styles.button, { borderColor: isOpen ? colors.primary : colors.inputOutline }]}
            onPress={onPress}
        >
            <AppText style={styles.value}>{value}</AppText>
            <Icon name={icon} tone="muted" />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm,
        minHeight: 48,
        paddingLeft: spacing.lg,
        paddingRight: spacing.md,
        borderWidth: 1,
        borderRadius: radius.control,
    },
    value: { flexShrink: 1 },
});
