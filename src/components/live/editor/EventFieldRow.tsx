import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/dimensions';

import { ChoiceButton } from './ChoiceGrid';
import type { EventField } from './useEventFields';
import { LiveButton } from '../LiveButton';
import { PanelHeading } from '../panels/Panel';
import { useLiveLayout } from '../useLiveLayout';

interface EventFieldRowProps<Value> {
    field: EventField<Value> | null;
    onShowAll?: () => void;
}

/** One row of choices, each as wide as its label needs. The More button names the selected choice when it is behind it. */
export function EventFieldRow<Value>({ field, onShowAll }: EventFieldRowProps<Value>): ReactElement | null {
    const { t } = useTranslation();
    const { sizes } = useLiveLayout();
    if (!field) {
        return null;
    }
    const { label, choices, value, visibleCount = choices.length, onChange } = field;
    const hiddenChoices = choices.slice(visibleCount);
    const hiddenSelection = hiddenChoices.find((choice) => choice.value === value);
    return (
        <View style={styles.field}>
            <PanelHeading>{label}</PanelHeading>
            <View role="radiogroup" aria-label={label} style={[styles.row, { height: sizes.buttonHeight }]}>
                {choices.slice(0, visibleCount).map((choice) => (
                    <ChoiceButton
                        key={String(choice.value)}
                        choice={choice}
                        value={value}
                        style={styles.choice}
                        onChange={onChange}
                    />
                ))}
                {onShowAll && hiddenChoices.length > 0 && (
                    <LiveButton
                        label={`${hiddenSelection?.label ?? t('live.more')}…`}
                        isHighlighted={hiddenSelection !== undefined}
                        style={styles.choice}
                        onPress={onShowAll}
                    />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.xs, marginBottom: 2 },
    row: { flexDirection: 'row', gap: spacing.xs },
    choice: { flexShrink: 1, paddingHorizontal: 3 },
});
