import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@/i18n/formatters';
import { spacing } from '@/styles/dimensions';

import { ChoiceButton } from './ChoiceGrid';
import type { ChoiceProps } from '../../common/choice';
import { LiveButton } from '../LiveButton';
import { PanelHeading } from '../panels/Panel';
import { useLiveLayout } from '../useLiveLayout';

export interface EditorField<Value> extends ChoiceProps<Value> {
    /** The choices after this many are behind a More button. Defaults to all. */
    visibleCount?: number;
}

interface EditorFieldRowProps<Value> {
    field: EditorField<Value> | null;
    onShowAll?: () => void;
}

/** One row of choices, each as wide as its label needs. The heading names a selected choice that is behind More. */
export function EditorFieldRow<Value>({ field, onShowAll }: EditorFieldRowProps<Value>): ReactElement | null {
    const { t } = useTranslation();
    const { sizes } = useLiveLayout();
    if (!field || field.choices.length === 0) {
        return null;
    }
    const { label, choices, value, visibleCount = choices.length, onChange } = field;
    const hiddenChoices = choices.slice(visibleCount);
    const hiddenSelection = hiddenChoices.find((choice) => choice.value === value);
    return (
        <View style={styles.field}>
            <PanelHeading>{joinDetails([label, hiddenSelection?.label])}</PanelHeading>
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
                        label={`${t('live.more')}…`}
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
