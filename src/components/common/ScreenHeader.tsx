import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/navigation/routes';
import { spacing } from '@/styles/dimensions';

import { AppText } from './AppText';
import { IconButton, type IconButtonProps } from './IconButton';
import { type Menu, MenuButton } from './MenuButton';

export interface ScreenHeaderProps {
    title?: string;
    actions?: IconButtonProps[];
    /** Opened by a button after actions. */
    menu?: Menu;
    /** Shown under the title bar. Use the "onHeader" tones. */
    children?: ReactNode;
    /** A HeaderTabs element. */
    tabs?: ReactNode;
}

export function ScreenHeader({ title, actions = [], menu, children, tabs }: ScreenHeaderProps): ReactElement {
    const { t } = useTranslation();
    return (
        <>
            <View style={styles.bar}>
                <IconButton
                    icon="arrow-left"
                    label={t('common.back')}
                    tone="onHeader"
                    testID="navigate-back"
                    onPress={navigateBack}
                />
                <View style={styles.title}>
                    {title !== undefined && (
                        <AppText variant="title" tone="onHeader" role="heading" numberOfLines={1}>
                            {title}
                        </AppText>
                    )}
                </View>
                {actions.map((action) => (
                    <IconButton key={action.label} tone="onHeader" {...action} />
                ))}
                {menu && <MenuButton {...menu} label={t('common.moreOptions')} tone="onHeader" />}
            </View>
            {children !== undefined && (
                <View style={[styles.content, tabs !== undefined && styles.contentAboveTabs]}>{children}</View>
            )}
            {tabs}
        </>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: spacing.xs },
    title: { flex: 1, paddingHorizontal: spacing.xs },
    content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.md },
    contentAboveTabs: { paddingBottom: spacing.xs },
});
