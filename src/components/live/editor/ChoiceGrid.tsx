import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import type { Choice, ChoiceProps } from '../../common/choice';
import { CellGrid } from '../CellGrid';
import { LiveButton } from '../LiveButton';

interface ChoiceButtonProps<Value> extends Pick<ChoiceProps<Value>, 'value' | 'onChange'>, Pick<ViewProps, 'style'> {
    choice: Choice<Value>;
}

export function ChoiceButton<Value>({ choice, value, style, onChange }: ChoiceButtonProps<Value>): ReactElement {
    const isSelected = choice.value === value;
    return (
        <LiveButton
            role="radio"
            aria-checked={isSelected}
            label={choice.label}
            isHighlighted={isSelected}
            style={style}
            onPress={() => onChange(choice.value)}
        />
    );
}

interface ChoiceGridProps<Value> extends ChoiceProps<Value>, Pick<ViewProps, 'style'> {
    columnCount?: number;
}

/** A radio group of equal cells. */
export function ChoiceGrid<Value>({ label, choices, value, onChange, ...gridProps }: ChoiceGridProps<Value>): ReactElement {
    return (
        <CellGrid role="radiogroup" aria-label={label} {...gridProps}>
            {choices.map((choice) => (
                <ChoiceButton key={String(choice.value)} choice={choice} value={value} onChange={onChange} />
            ))}
        </CellGrid>
    );
}
