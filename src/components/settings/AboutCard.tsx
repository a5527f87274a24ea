import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';

import packageManifest from '../../../package.json';
import { AppText } from '../common/AppText';
import { BrandLogo } from '../common/BrandLogo';
import { Card } from '../common/Card';

export function AboutCard(): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    return (
        <Card style={{ backgroundColor: colors.header }}>
            <View style={styles.heading}>
                <BrandLogo size={24} />
                <AppText variant="caption" tone="onHeaderMuted">
                    {t('settings.about.version', { version: packageManifest.version })}
                </AppText>
            </View>
            <AppText tone="onHeader">{t('settings.about.privacy')}</AppText>
        </Card>
    );
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
});
