import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Season, SquadDocument } from '@/domain/schemas/squad';
import { COMPARED_MATCH_COUNT } from '@/domain/season/comparison';
import { listImprovementGoals } from '@/domain/season/improvementGoals';
import { findSubjectId } from '@/domain/season/subject';
import { DEFAULT_TREND_QUERY } from '@/domain/season/trend';
import { listFinishedMatches } from '@/domain/squad/squadDocument';
import { routes } from '@/navigation/routes';

import { ImprovementGoalsCard } from './ImprovementGoalsCard';
import { PlayingTimeCard } from './PlayingTimeCard';
import { SubjectChip } from './SeasonChips';
import { type LoadedSeason, SeasonLoader } from './SeasonLoader';
import { NoMatchesCard } from './SeasonStatusCards';
import { TrendSection } from './TrendSection';
import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

export function SeasonTab({ squadDocument, season }: { squadDocument: SquadDocument; season: Season }): ReactElement {
    const { t } = useTranslation();
    const [pickedQuery, setPickedQuery] = useState(DEFAULT_TREND_QUERY);
    const query = { ...pickedQuery, playerId: findSubjectId(squadDocument, pickedQuery.playerId) };
    const { squad } = squadDocument;
    const subjectChip = (
        <SubjectChip
            squadDocument={squadDocument}
            value={query.playerId}
            onChange={(playerId) => setPickedQuery({ ...query, playerId })}
        />
    );

    function renderSeason(loadedSeason: LoadedSeason): ReactElement {
        const matchCount = loadedSeason.matches.length;
        return (
            <>
                {listFinishedMatches(squadDocument, season.id).length === 0 && <NoMatchesCard />}
                {matchCount > 0 && (
                    <TrendSection {...loadedSeason} query={query} leadingChip={subjectChip} onQueryChange={setPickedQuery} />
                )}
                {matchCount >= COMPARED_MATCH_COUNT && (
                    <ListCard>
                        <ListRow
                            title={t('season.comparison.open')}
                            leading={<Icon name="compare-horizontal" size={24} tone="primary" />}
                            testID="open-comparison"
                            onPress={() => router.navigate(routes.comparison(squad.id, query.playerId))}
                        />
                    </ListCard>
                )}
                <ImprovementGoalsCard {...loadedSeason} goals={listImprovementGoals(squadDocument)} query={query} />
                {squad.mode === 'team' && matchCount > 0 && <PlayingTimeCard {...loadedSeason} />}
            </>
        );
    }

    return <SeasonLoader squadDocument={squadDocument}>{renderSeason}</SeasonLoader>;
}
