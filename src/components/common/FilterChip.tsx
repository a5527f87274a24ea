import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';

import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { ChoiceSheet } from './ChoiceSheet';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Shows the selected choice and opens a ChoiceSheet. */
export function FilterChip<Value>({ testID, ...choiceProps }: ChoiceProps<Value> & { testID?: string }): ReactElement {
    const { colors } = useAppTheme();
    const [isOpen, setIsOpen] = useState(false);
    const selectedLabel = choiceProps.choices.find((choice) => choice.value === choiceProps.value)?.label;
    return (
        <>
            <Touchable
                aria-label={`${choiceProps.label}: ${selectedLabel}`}
                aria-expanded={isOpen}
                testID={testID}
                style={[styles.chip, { backgroundColor: colors.surface, borderColor: colors.outline }]}
                onPress={() => setIsOpen(true)}
            >
                <AppText variant="label" numberOfLines={1} style={styles.label}>
                    {selectedLabel}
                </AppText>
                <Icon name="chevron-down" size={18} />
            </Touchable>
            {isOpen && <ChoiceSheet {...choiceProps} onClose={() => setIsOpen(false)} />}
        </>
    );
}

export function FilterChipRow({ children }: { children: ReactNode }): ReactElement {
    return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 2,
        maxWidth: '100%',
        paddingLeft: spacing.md,
        paddingRight: spacing.sm,
        borderWidth: 1,
        borderRadius: radius.pill,
    },
    label: { flexShrink: 1 },
});
