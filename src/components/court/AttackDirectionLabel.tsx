import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AttackDirection } from '@/domain/schemas/match';

import { AppText, type AppTextProps } from '../common/AppText';
import { Icon } from '../common/Icon';

interface AttackDirectionLabelProps extends Pick<AppTextProps, 'variant' | 'tone'> {
    direction?: AttackDirection;
    iconSize?: number;
}

export function AttackDirectionLabel({
    direction = 'right',
    variant = 'caption',
    tone = 'muted',
    iconSize = 16,
}: AttackDirectionLabelProps): ReactElement {
    const { t } = useTranslation();
    return (
        <View
            accessible
            role="img"
            aria-label={t(`common.court.directions.${direction}`)}
            style={[styles.row, direction === 'left' && styles.reversedRow]}
        >
            <AppText variant={variant} tone={tone}>
                {t('common.court.attackDirection')}
            </AppText>
            <Icon name={`chevron-triple-${direction}`} size={iconSize} tone={tone} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
    reversedRow: { flexDirection: 'row-reverse' },
});
