import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SquadDocument } from '@/domain/schemas/squad';
import { COMPARED_MATCH_COUNT, getDefaultComparison, replaceComparedMatch } from '@/domain/season/comparison';
import { findPlayedTotals } from '@/domain/season/seasonMatches';
import { findSubjectId } from '@/domain/season/subject';
import type { ValueBasis } from '@/domain/stats/valueBasis';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/formatters';
import { routes } from '@/navigation/routes';
import { spacing } from '@/styles/dimensions';

import { ComparedMatchPicker } from './ComparedMatchPicker';
import { ComparisonTable } from './ComparisonTable';
import { BasisChip, SubjectChip } from './SeasonChips';
import { SeasonHeatmaps } from './SeasonHeatmaps';
import { type LoadedSeason, UnreadableSeasonNotices } from './SeasonLoader';
import { useSeasonMatches } from './useSeasonMatches';
import { AppButton } from '../common/AppButton';
import { FilterChipRow } from '../common/FilterChip';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { LoadingView, StatusView } from '../common/StatusView';

interface ComparisonScreenProps {
    squadDocument: SquadDocument;
    initialPlayerId?: string;
}

/** Compares two finished matches of the selected season. */
export function ComparisonScreen({ squadDocument, initialPlayerId }: ComparisonScreenProps): ReactElement {
    const { t } = useTranslation();
    const matches = useSeasonMatches(squadDocument);
    if (matches && matches.length >= COMPARED_MATCH_COUNT) {
        return <LoadedComparison squadDocument={squadDocument} matches={matches} initialPlayerId={initialPlayerId} />;
    }
    return (
        <Screen header={<ScreenHeader title={t('season.comparison.title')} />}>
            <UnreadableSeasonNotices squadDocument={squadDocument} />
            {matches ? (
                <StatusView
                    icon="compare-horizontal"
                    title={t('season.comparison.emptyTitle')}
                    message={t('season.comparison.emptyMessage')}
                >
                    <AppButton
                        label={t('season.comparison.openMatches')}
                        onPress={() => router.dismissTo(routes.squad(squadDocument.squad.id, 'matches'))}
                    />
                </StatusView>
            ) : (
                <LoadingView />
            )}
        </Screen>
    );
}

function LoadedComparison({ squadDocument, matches, initialPlayerId }: ComparisonScreenProps & LoadedSeason): ReactElement {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const [playerId, setPlayerId] = useState(findSubjectId(squadDocument, initialPlayerId));
    const [basis, setBasis] = useState<ValueBasis>('total');
    const [pickedMatchIds, setPickedMatchIds] = useState<string[] | null>(null);
    const matchIds = pickedMatchIds ?? getDefaultComparison(matches, playerId).map(({ match }) => match.id);
    const comparedMatches = matchIds.flatMap((matchId) => matches.filter(({ match }) => match.id === matchId));
    const comparedTotals = comparedMatches.map((seasonMatch) => findPlayedTotals(seasonMatch, playerId));
    const heatmapSources = comparedMatches.map(({ match, events }) => ({
        title: joinDetails([t('common.versus', { opponent: match.opponent }), formatDate(match.kickoff, 'dayMonth')]),
        events,
    }));

    // The pickers stay in the header, where they label the two columns while the table scrolls.
    const header = (
        <ScreenHeader title={t('season.comparison.title')}>
            <View style={styles.pickers}>
                {comparedMatches.map(({ match }, index) => (
                    <ComparedMatchPicker
                        key={index}
                        label={t(index === 0 ? 'season.comparison.firstMatch' : 'season.comparison.secondMatch')}
                        match={match}
                        hasPlayed={comparedTotals[index] !== null}
                        matches={matches}
                        onChange={(matchId) => setPickedMatchIds(replaceComparedMatch(matchIds, index, matchId))}
                    />
                ))}
            </View>
        </ScreenHeader>
    );

    return (
        <Screen header={header}>
            <UnreadableSeasonNotices squadDocument={squadDocument} />
            <FilterChipRow>
                <SubjectChip squadDocument={squadDocument} value={playerId} onChange={setPlayerId} />
                <BasisChip value={basis} onChange={setBasis} />
            </FilterChipRow>
            <ComparisonTable opponents={comparedMatches.map(({ match }) => match.opponent)} totals={comparedTotals} basis={basis} />
            <SeasonHeatmaps sources={heatmapSources} playerId={playerId} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    pickers: { flexDirection: 'row', gap: spacing.sm },
});
