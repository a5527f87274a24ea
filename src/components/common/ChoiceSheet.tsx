import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ChoiceProps } from './choice';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** A Sheet for picking one value. It closes on a pick. */
export function ChoiceSheet<Value>({
    label,
    choices,
    value,
    onChange,
    onClose,
}: ChoiceProps<Value> & { onClose: () => void }): ReactElement {
    return (
        <Sheet title={label} onClose={onClose}>
            <View role="radiogroup" aria-label={label}>
                {choices.map((choice) => {
                    const isSelected = choice.value === value;
                    return (
                        <ListRow
                            key={String(choice.value)}
                            role="radio"
                            aria-checked={isSelected}
                            title={choice.label}
                            titleTone={isSelected ? 'primary' : 'text'}
                            testID={choice.testID}
                            trailing={isSelected ? <Icon name="check" tone="primary" /> : null}
                            onPress={() => {
                                onClose();
                                onChange(choice.value);
                            }}
                        />
                    );
                })}
            </View>
        </Sheet>
    );
}
