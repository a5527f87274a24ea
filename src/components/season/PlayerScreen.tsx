import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Player } from '@/domain/schemas/squad';
import { listImprovementGoals } from '@/domain/season/improvementGoals';
import { listPlayedTotals } from '@/domain/season/seasonMatches';
import { DEFAULT_TREND_QUERY, type TrendQuery } from '@/domain/season/trend';

import { ImprovementGoalsCard } from './ImprovementGoalsCard';
import { PlayerHeader } from './PlayerHeader';
import { PlayerMatchesCard } from './PlayerMatchesCard';
import { PlayerSummaryCard, PlayerTotalsCard } from './PlayerTotalsCards';
import { SeasonHeatmaps } from './SeasonHeatmaps';
import { type LoadedSeason, SeasonLoader } from './SeasonLoader';
import { NoMinutesCard } from './SeasonStatusCards';
import { TrendSection } from './TrendSection';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import type { LoadedPlayer } from '../common/PlayerLoader';
import { Screen } from '../common/Screen';

/** A player's page: the totals, trend, goals, heatmap and matches of the selected season. */
export function PlayerScreen({ squadDocument, player }: LoadedPlayer): ReactElement {
    const { t } = useTranslation();
    return (
        <Screen header={<PlayerHeader squadDocument={squadDocument} player={player} />}>
            {player.note !== null && (
                <Card title={t('squad.playerForm.note')}>
                    <AppText>{player.note}</AppText>
                </Card>
            )}
            <SeasonLoader squadDocument={squadDocument}>
                {(loadedSeason) => <PlayerSeason {...loadedSeason} player={player} />}
            </SeasonLoader>
        </Screen>
    );
}

function PlayerSeason({ player, ...loadedSeason }: LoadedSeason & { player: Player }): ReactElement {
    const { t } = useTranslation();
    const { squadDocument, matches } = loadedSeason;
    const playerId = player.id;
    const isGoalkeeper = player.position === 'goalkeeper';
    const metricId = isGoalkeeper ? 'saves' : DEFAULT_TREND_QUERY.metricId;
    const [query, setQuery] = useState<TrendQuery>({ ...DEFAULT_TREND_QUERY, playerId, metricId });
    const events = useMemo(() => matches.flatMap((seasonMatch) => seasonMatch.events), [matches]);
    const matchTotals = listPlayedTotals(matches, playerId);
    const goals = listImprovementGoals(squadDocument).filter((goal) => goal.playerId === playerId);
    const goalsCard = <ImprovementGoalsCard {...loadedSeason} goals={goals} query={query} />;

    if (matchTotals.length === 0) {
        return (
            <>
                <NoMinutesCard />
                {goalsCard}
            </>
        );
    }
    return (
        <>
            <PlayerSummaryCard matchTotals={matchTotals} isGoalkeeper={isGoalkeeper} />
            <TrendSection {...loadedSeason} query={query} onQueryChange={setQuery} />
            {goalsCard}
            <PlayerTotalsCard matchTotals={matchTotals} />
            <SeasonHeatmaps sources={[{ title: t('season.player.heatmap'), events }]} playerId={playerId} />
            <PlayerMatchesCard matches={matches} playerId={playerId} />
        </>
    );
}
