import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OverlayAction } from '@/hooks/useOverlays';
import type { IconName } from '@/styles/actionAppearance';
import { spacing } from '@/styles/dimensions';

import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { Caption } from './Caption';
import { Card } from './Card';
import { IconTile } from './IconTile';

interface NoticeProps {
    icon?: IconName;
    title: string;
    message: string;
    actions: OverlayAction[];
}

/** A problem or a reminder shown among other content, with its next steps. */
export function Notice({ icon = 'alert-outline', title, message, actions }: NoticeProps): ReactElement {
    return (
        <Card style={styles.card}>
            <View style={styles.row}>
                <IconTile icon={icon} tone="warning" background="warningContainer" />
                <View style={styles.text}>
                    <AppText variant="subtitle">{title}</AppText>
                    <Caption>{message}</Caption>
                </View>
            </View>
            <View style={styles.actions}>
                {actions.map((action) => (
                    <AppButton key={action.label} variant="text" {...action} />
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingBottom: spacing.xs },
    row: { flexDirection: 'row', gap: spacing.md },
    text: { flex: 1 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', minHeight: spacing.md },
});
