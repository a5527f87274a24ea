import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';

import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({ label, choices, value, onChange }: ChoiceProps<Value>): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.control }]}>
            {choices.map((choice) => {
                const isSelected = choice.value === value;
                return (
                    <Touchable
                        key={String(choice.value)}
                        role="radio"
                        aria-checked={isSelected}
                        testID={choice.testID}
                        style={[
                            styles.segment,
                            isSelected && { backgroundColor: colors.surface, borderColor: colors.inputOutline },
                        ]}
                        onPress={() => onChange(choice.value)}
                    >
                        <AppText variant="label" tone={isSelected ? 'text' : 'muted'} style={styles.label}>
                            {choice.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: radius.control, padding: 2 },
    segment: {
        flex: 1,
        justifyContent: 'center',
        paddingHorizontal: spacing.xs,
        borderRadius: radius.control - 2,
        borderWidth: 1,
        borderColor: 'transparent',
    },
    label: { textAlign: 'center' },
});
