import type { ReactElement } from 'react';

import type { IconName } from '@/styles/actionAppearance';

import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuItem {
    icon: IconName;
    label: string;
    description?: string;
    isDestructive?: boolean;
    testID?: string;
    onPress: () => void;
}

/** A Sheet of commands. It closes when one is pressed. */
export function MenuSheet({ title, items, onClose }: Omit<SheetProps, 'children'> & { items: MenuItem[] }): ReactElement {
    return (
        <Sheet title={title} onClose={onClose}>
            {items.map(({ icon, label, description, isDestructive, testID, onPress }) => (
                <ListRow
                    key={label}
                    title={label}
                    titleTone={isDestructive ? 'negative' : 'text'}
                    description={description}
                    testID={testID}
                    leading={
                        isDestructive ? (
                            <IconTile icon={icon} tone="negative" background="negativeContainer" />
                        ) : (
                            <IconTile icon={icon} />
                        )
                    }
                    trailing={null}
                    onPress={() => {
                        onClose();
                        onPress();
                    }}
                />
            ))}
        </Sheet>
    );
}
