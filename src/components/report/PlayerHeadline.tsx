import type { ReactElement } from 'react';

import type { PlayerReport } from '@/domain/report/playerReport';
import { listPlayerHeadlineMetricIds } from '@/domain/report/reportMetrics';
import { hasPlayed } from '@/domain/stats/totals';
import { formatPlayerDetails } from '@/i18n/reportText/playerText';

import { useLocalizer } from './useLocalizer';
import { HeaderTitle } from '../common/HeaderTitle';
import { MetricRow } from '../common/KpiRow';
import { PlayerBadge } from '../common/PlayerBadge';

/** The name and the main numbers of player, for a navy background. */
export function PlayerHeadline({ player }: { player: PlayerReport }): ReactElement {
    const localizer = useLocalizer();
    const { participant, totals } = player;
    return (
        <>
            <HeaderTitle
                title={participant.name}
                details={formatPlayerDetails(localizer, player)}
                leading={<PlayerBadge player={participant} size={56} isHighlighted />}
                isCompact
            />
            {hasPlayed(totals) && (
                <MetricRow metricIds={listPlayerHeadlineMetricIds(player)} totals={totals} testIDPrefix="headline" isOnHeader />
            )}
        </>
    );
}
