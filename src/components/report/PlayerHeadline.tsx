import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlayerReport } from '@/domain/report/playerReport';
import { listPlayerHeadlineMetricIds } from '@/domain/report/reportMetrics';
import { hasPlayed } from '@/domain/stats/totals';
import { formatPlayerDetails } from '@/i18n/reportText/playerText';
import { spacing } from '@/styles/dimensions';

import { useLocalizer } from './useLocalizer';
import { AppText } from '../common/AppText';
import { MetricRow } from '../common/KpiRow';
import { PlayerBadge } from '../common/PlayerBadge';

const MAX_LARGE_NAME_LENGTH = 18;

/** The name and the main numbers of player, for a navy background. */
export function PlayerHeadline({ player }: { player: PlayerReport }): ReactElement {
    const localizer = useLocalizer();
    const { participant, totals } = player;
    return (
        <>
            <View style={styles.row}>
                <PlayerBadge player={participant} size={56} isHighlighted />
                <View style={styles.text}>
                    <AppText
                        variant={participant.name.length > MAX_LARGE_NAME_LENGTH ? 'numberSmall' : 'headline'}
                        tone="onHeader"
                        role="heading"
                        numberOfLines={2}
                    >
                        {participant.name}
                    </AppText>
                    <AppText variant="caption" tone="onHeaderMuted">
                        {formatPlayerDetails(localizer, player)}
                    </AppText>
                </View>
            </View>
            {hasPlayed(totals) && (
                <MetricRow metricIds={listPlayerHeadlineMetricIds(player)} totals={totals} testIDPrefix="headline" isOnHeader />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1 },
});
