import { type ReactElement, useState } from 'react';

import type { IconName } from '@/styles/actionAppearance';

import type { ChoiceProps } from '../common/choice';
import { ChoiceSheet } from '../common/ChoiceSheet';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

interface ChoiceRowProps<Value> extends ChoiceProps<Value> {
    icon: IconName;
    testID: string;
}

/** A row that shows the selected choice and opens a ChoiceSheet. */
export function ChoiceRow<Value>({ icon, testID, ...choiceProps }: ChoiceRowProps<Value>): ReactElement {
    const [isOpen, setIsOpen] = useState(false);
    const { label, choices, value } = choiceProps;
    return (
        <>
            <ListRow
                title={label}
                description={choices.find((choice) => choice.value === value)?.label}
                leading={<IconTile icon={icon} />}
                testID={testID}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && <ChoiceSheet {...choiceProps} onClose={() => setIsOpen(false)} />}
        </>
    );
}
