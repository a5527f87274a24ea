import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { PlayerOrder } from '@/domain/report/reportMetrics';
import { MIN_TARGET_SIZE } from '@/styles/dimensions';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface SortHeadingProps {
    label: string;
    /** Defaults to label. */
    spokenLabel?: string;
    metricId: PlayerOrder['metricId'];
    order: PlayerOrder;
    style: StyleProp<ViewStyle>;
    onChange: (order: PlayerOrder) => void;
}

/** The first press sorts a metric highest first and the next reverses it. Shirt numbers always ascend. */
export function SortHeading({ label, spokenLabel = label, metricId, order, style, onChange }: SortHeadingProps): ReactElement {
    const { t } = useTranslation();
    const isSorted = order.metricId === metricId;
    const sortState = order.isAscending ? 'sortedAscending' : 'sortedDescending';
    return (
        <Touchable
            aria-label={t(`report.table.${isSorted ? sortState : 'sortBy'}`, { column: spokenLabel })}
            testID={`sort-${metricId ?? 'number'}`}
            style={[styles.heading, style]}
            onPress={() => onChange({ metricId, isAscending: metricId === null || (isSorted && !order.isAscending) })}
        >
            <AppText variant="labelSmall" tone={isSorted ? 'primary' : 'muted'} numberOfLines={1}>
                {label}
            </AppText>
            {isSorted && metricId !== null && (
                <View style={styles.arrow}>
                    <Icon name={order.isAscending ? 'menu-up' : 'menu-down'} size={18} tone="primary" />
                </View>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    heading: { height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
    arrow: { position: 'absolute', left: 0, right: 0, bottom: -1, alignItems: 'center' },
});
