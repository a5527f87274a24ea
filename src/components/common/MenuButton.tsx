import { type ReactElement, useState } from 'react';

import { IconButton, type IconButtonProps } from './IconButton';
import { type MenuItem, MenuSheet } from './MenuSheet';

export interface Menu {
    title: string;
    items: MenuItem[];
    /** Goes on the button. */
    testID: string;
}

/** The three-dot button that opens a MenuSheet. */
export function MenuButton({ title, items, ...buttonProps }: Menu & Pick<IconButtonProps, 'label' | 'tone'>): ReactElement {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <IconButton icon="dots-vertical" onPress={() => setIsOpen(true)} {...buttonProps} />
            {isOpen && <MenuSheet title={title} items={items} onClose={() => setIsOpen(false)} />}
        </>
    );
}
