import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';

import { FORMATION_LOCATIONS, getCourtPoint } from '@/domain/courtGeometry';
import { routes } from '@/navigation/routes';
import { fixedColors } from '@/styles/colors';
import { spacing } from '@/styles/dimensions';

import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import type { MenuItem } from '../common/MenuSheet';
import { Court } from '../court/Court';

/** The empty state of Home. addItems are the two ways to add a squad. */
export function WelcomeView({ addItems }: { addItems: MenuItem[] }): ReactElement {
    const { t } = useTranslation();
    return (
        <View style={styles.container}>
            <Court hasFaintLines>
                {FORMATION_LOCATIONS.map(getCourtPoint).map(({ x, y }, index) => (
                    <Circle
                        key={index}
                        cx={x}
                        cy={y}
                        r={1.3}
                        fill={index === FORMATION_LOCATIONS.length - 1 ? fixedColors.accent : fixedColors.onHeader}
                    />
                ))}
            </Court>
            <View style={styles.introduction}>
                <AppText variant="headline" role="heading" style={styles.centered}>
                    {t('squad.home.emptyTitle')}
                </AppText>
                <AppText tone="muted" style={styles.centered}>
                    {t('squad.home.emptyMessage')}
                </AppText>
            </View>
            {addItems.map(({ icon, label, description, testID, onPress }) => (
                <Card key={label} style={styles.option}>
                    <ListRow
                        title={label}
                        description={description}
                        aria-label={label}
                        accessibilityHint={description}
                        testID={testID}
                        leading={<IconTile icon={icon} size={48} tone="onAccent" background="accent" />}
                        onPress={onPress}
                    />
                </Card>
            ))}
            <AppButton variant="text" label={t('squad.home.restoreBackup')} onPress={() => router.navigate(routes.settings)} />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
    introduction: { gap: spacing.xs, paddingVertical: spacing.sm },
    centered: { textAlign: 'center' },
    option: { paddingVertical: spacing.xs },
});
