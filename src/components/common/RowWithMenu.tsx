import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/dimensions';

import { IconButton } from './IconButton';
import { type MenuItem, MenuSheet } from './MenuSheet';

interface RowWithMenuProps {
    menuTitle: string;
    menuItems: MenuItem[];
    children: ReactNode;
}

/** Adds a button that opens a MenuSheet to the end of a ListCard row. */
export function RowWithMenu({ menuTitle, menuItems, children }: RowWithMenuProps): ReactElement {
    const { t } = useTranslation();
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    return (
        <View style={styles.row}>
            <View style={styles.content}>{children}</View>
            <IconButton
                icon="dots-vertical"
                tone="muted"
                label={`${t('common.moreOptions')}: ${menuTitle}`}
                testID="row-menu"
                onPress={() => setIsMenuOpen(true)}
            />
            {isMenuOpen && <MenuSheet title={menuTitle} items={menuItems} onClose={() => setIsMenuOpen(false)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.lg },
    content: { flex: 1 },
});
