import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findPlayedTotals, listAttendedMatches, type SeasonMatch } from '@/domain/season/seasonMatches';
import { computeMetric } from '@/domain/stats/metrics';
import type { StatTotals } from '@/domain/stats/totals';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/formatters';
import { routes } from '@/navigation/routes';

import { ListCard } from '../common/ListCard';
import { MatchRow } from '../common/MatchRow';

/** A row shows the first of these that are above zero. */
const HIGHLIGHT_METRIC_IDS = ['goals', 'assists', 'saves', 'recoveries'] as const;
const HIGHLIGHT_COUNT = 2;

interface PlayerMatchesCardProps {
    matches: SeasonMatch[];
    playerId: string;
}

/** The matches that the player attended, newest first. Memoized, since it does not depend on the chart's query. */
export const PlayerMatchesCard = memo(function PlayerMatchesCard({ matches, playerId }: PlayerMatchesCardProps): ReactElement {
    const { t } = useTranslation();
    const { formatMetricCount, formatMinutes } = useFormatters();

    function describeTotals(totals: StatTotals | null): string {
        if (totals === null) {
            return t('season.player.stayedOnBench');
        }
        const metricIds = HIGHLIGHT_METRIC_IDS.filter((metricId) => computeMetric(metricId, totals) !== 0);
        const highlights = metricIds.slice(0, HIGHLIGHT_COUNT).map((metricId) => formatMetricCount(metricId, totals));
        return joinDetails([formatMinutes(totals.playingTimeMs), ...highlights]);
    }

    return (
        <ListCard title={t('squad.tabs.matches')} testID="player-matches">
            {listAttendedMatches(matches, playerId)
                .reverse()
                .map((seasonMatch) => (
                    <MatchRow
                        key={seasonMatch.match.id}
                        match={seasonMatch.match}
                        description={describeTotals(findPlayedTotals(seasonMatch, playerId))}
                        onPress={() => router.navigate(routes.contribution(seasonMatch.match.id, playerId))}
                    />
                ))}
        </ListCard>
    );
});
