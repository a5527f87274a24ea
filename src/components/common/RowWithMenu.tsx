import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/dimensions';

import { MenuButton } from './MenuButton';
import type { MenuItem } from './MenuSheet';

interface RowWithMenuProps {
    menuTitle: string;
    menuItems: MenuItem[];
    children: ReactNode;
}

/** Adds a button that opens a MenuSheet to the end of a ListCard row. */
export function RowWithMenu({ menuTitle, menuItems, children }: RowWithMenuProps): ReactElement {
    const { t } = useTranslation();
    return (
        <View style={styles.row}>
            <View style={styles.content}>{children}</View>
            <MenuButton
                title={menuTitle}
                items={menuItems}
                label={`${t('common.moreOptions')}: ${menuTitle}`}
                tone="muted"
                testID="row-menu"
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.lg },
    content: { flex: 1 },
});
