import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { IconName } from '@/styles/actionAppearance';
import { spacing } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';

import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface StatusViewProps {
    icon: IconName;
    title: string;
    message: string;
    /** The buttons for the next step. */
    children?: ReactNode;
}

/** An empty, error or not-found state. It fills and centres in the space that its parent has left. */
export function StatusView({ icon, title, message, children }: StatusViewProps): ReactElement {
    return (
        <View style={styles.container}>
            <IconTile icon={icon} size={72} tone="accent" background="badge" />
            <AppText variant="number" role="heading" style={styles.text}>
                {title}
            </AppText>
            <AppText tone="muted" style={styles.text}>
                {message}
            </AppText>
            {children !== undefined && <View style={styles.actions}>{children}</View>}
        </View>
    );
}

interface ErrorViewProps extends Omit<StatusViewProps, 'icon'> {
    onRetry: () => void;
}

export function ErrorView({ title, message, onRetry, children }: ErrorViewProps): ReactElement {
    const { t } = useTranslation();
    return (
        <StatusView icon="alert-circle-outline" title={title} message={message}>
            <AppButton label={t('common.retry')} icon="refresh" onPress={onRetry} />
            {children}
        </StatusView>
    );
}

export function LoadingView(): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    return (
        <View style={styles.container}>
            <ActivityIndicator size="large" color={colors.primary} accessibilityLabel={t('common.loading')} />
            <AppText tone="muted">{t('common.loading')}</AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.lg },
    text: { textAlign: 'center', maxWidth: 340 },
    actions: { width: '100%', maxWidth: 340, gap: spacing.sm, marginTop: spacing.sm },
});
