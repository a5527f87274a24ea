import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match, MatchDocument } from '@/domain/schemas/match';
import type { SquadDocument } from '@/domain/schemas/squad';
import { useDeleteMatch } from '@/hooks/useDeleteMatch';
import { useLastDefined } from '@/hooks/useLastDefined';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { getMatchRoute, navigateBack } from '@/navigation/routes';
import { selectMatchDocument, selectMatchFailure } from '@/state/matches/matchSelectors';
import { loadMatchDocuments } from '@/state/matches/matchThunks';
import { selectListedMatch, selectSquadDocument } from '@/state/squads/squadSelectors';

import { AppButton } from './AppButton';
import { NotFoundScreen } from './NotFoundScreen';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ErrorView, LoadingView } from './StatusView';

export interface LoadedMatch {
    document: MatchDocument;
    squadDocument: SquadDocument;
}

interface MatchLoaderProps {
    /** A match in any other status is redirected to its own screen, so a status change needs no navigation call. */
    statuses?: readonly Match['status'][];
    children: (loadedMatch: LoadedMatch) => ReactElement;
}

/** Loads the match of the route's matchId and renders children, or its loading, error or not-found state. */
export function MatchLoader({ statuses, children }: MatchLoaderProps): ReactElement {
    const { matchId } = useLocalSearchParams<{ matchId: string }>();
    const listedMatch = useLastDefined(useAppSelector((state) => selectListedMatch(state, matchId)));
    const squadDocument = useAppSelector((state) => listedMatch && selectSquadDocument(state, listedMatch.squadId));
    const document = useAppSelector((state) => selectMatchDocument(state, matchId));
    if (!listedMatch || !squadDocument) {
        return <NotFoundScreen />;
    }
    if (!document) {
        return <UnloadedMatchScreen match={listedMatch} />;
    }
    if (statuses && !statuses.includes(document.match.status)) {
        return <Redirect href={getMatchRoute(document.match)} />;
    }
    return children({ document, squadDocument });
}

function UnloadedMatchScreen({ match }: { match: Match }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const confirmDeleteMatch = useDeleteMatch();
    const failure = useAppSelector((state) => selectMatchFailure(state, match.id));
    const { opponent } = match;

    useEffect(() => {
        void dispatch(loadMatchDocuments([match]));
    }, [dispatch, match]);

    return (
        <Screen header={<ScreenHeader title={t('common.versus', { opponent })} />}>
            {failure ? (
                <ErrorView
                    title={t('common.storage.unreadableMatch', { opponent })}
                    message={t(`common.storage.failures.${failure}`)}
                    onRetry={() => dispatch(loadMatchDocuments([match]))}
                >
                    <AppButton
                        variant="destructive"
                        label={t('common.deleteMatch.label')}
                        onPress={() => confirmDeleteMatch(match, navigateBack)}
                    />
                </ErrorView>
            ) : (
                <LoadingView />
            )}
        </Screen>
    );
}
