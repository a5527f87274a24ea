import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ACCUMULATED_FOUL_LIMIT } from '@/domain/match/laws';
import { selectPeriodActionCount } from '@/state/live/liveSelectors';
import { liveColors } from '@/styles/colors';

import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { useLiveSelector } from '../LiveMatchContext';

/** One side's fouls in this period: ours are fouls committed, theirs are fouls won. From the limit on it is a warning. */
export function FoulDots({ actionTypeId }: { actionTypeId: 'foul_committed' | 'foul_won' }): ReactElement {
    const { t } = useTranslation();
    const count = useLiveSelector((state, matchId) => selectPeriodActionCount(state, matchId, actionTypeId));
    return (
        <View accessible role="img" aria-label={t(`live.fouls.${actionTypeId}`, { count })} style={styles.row}>
            {count < ACCUMULATED_FOUL_LIMIT ? (
                range(ACCUMULATED_FOUL_LIMIT).map((index) => (
                    <View key={index} style={[styles.dot, index < count && styles.filledDot]} />
                ))
            ) : (
                <>
                    <Icon name="alert" size={14} tone="negative" />
                    <AppText variant="labelSmall" tone="negative" numberOfLines={1}>
                        {t('common.counts.foulsCommitted', { count })}
                    </AppText>
                </>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 16 },
    dot: { width: 8, height: 8, borderRadius: 4, borderWidth: 1, borderColor: liveColors.inputOutline },
    filledDot: { borderColor: liveColors.accent, backgroundColor: liveColors.accent },
});
