import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatScore } from '@/domain/match/score';
import type { Match } from '@/domain/schemas/match';
import type { Season, SquadDocument } from '@/domain/schemas/squad';
import { computeSeasonRecord } from '@/domain/season/seasonRecord';
import { listFinishedMatches } from '@/domain/squad/squadDocument';
import { useDeleteMatch } from '@/hooks/useDeleteMatch';
import { useAppSelector } from '@/hooks/useStore';
import { getMatchRoute, routes } from '@/navigation/routes';
import { selectMatchDocument } from '@/state/matches/matchSelectors';

import { Card } from '../common/Card';
import { KpiRow } from '../common/KpiRow';
import { ListCard } from '../common/ListCard';
import { MatchRow } from '../common/MatchRow';
import type { MenuItem } from '../common/MenuSheet';
import { RowWithMenu } from '../common/RowWithMenu';
import { StatusView } from '../common/StatusView';

export function MatchesTab({ squadDocument, season }: { squadDocument: SquadDocument; season: Season }): ReactElement {
    const { t } = useTranslation();
    const finishedMatches = listFinishedMatches(squadDocument, season.id).reverse();
    const openMatches = squadDocument.matches.filter((match) => match.seasonId === season.id && match.status !== 'finished');
    const canMove = squadDocument.seasons.length > 1;

    function renderMatch(match: Match): ReactElement {
        return <EditableMatchRow key={match.id} listedMatch={match} canMove={canMove} />;
    }

    if (finishedMatches.length + openMatches.length === 0) {
        const message = t(season.isCurrent ? 'squad.matches.emptyMessage' : 'squad.matches.emptyPastMessage');
        return <StatusView icon="soccer-field" title={t('squad.matches.emptyTitle')} message={message} />;
    }
    return (
        <>
            {finishedMatches.length > 0 && <RecordCard matches={finishedMatches} />}
            {openMatches.length > 0 && <ListCard title={t('squad.matches.open')}>{openMatches.map(renderMatch)}</ListCard>}
            {finishedMatches.length > 0 && <ListCard>{finishedMatches.map(renderMatch)}</ListCard>}
        </>
    );
}

function RecordCard({ matches }: { matches: Match[] }): ReactElement {
    const { t } = useTranslation();
    const record = computeSeasonRecord(matches);
    const resultTiles = (['win', 'draw', 'loss'] as const).map((result) => ({
        label: t(`squad.matches.record.${result}`),
        value: String(record[result]),
    }));
    return (
        <Card testID="season-record">
            <KpiRow tiles={[...resultTiles, { label: t('common.metrics.goals'), value: formatScore(record) }]} />
        </Card>
    );
}

function EditableMatchRow({ listedMatch, canMove }: { listedMatch: Match; canMove: boolean }): ReactElement {
    const { t } = useTranslation();
    const confirmDeleteMatch = useDeleteMatch();
    const match = useAppSelector((state) => selectMatchDocument(state, listedMatch.id)?.match ?? listedMatch);
    const nextStep =
        match.status === 'draft' ? t('squad.matches.draftStep') : t('squad.matches.resumeStep', { score: formatScore(match) });
    const menuItems: MenuItem[] = [
        {
            icon: 'pencil-outline',
            label: t(canMove ? 'squad.matches.editOrMove' : 'squad.matchForm.editTitle'),
            onPress: () => router.navigate(routes.editMatch(match.id)),
        },
        {
            icon: 'trash-can-outline',
            label: t('common.deleteMatch.label'),
            isDestructive: true,
            onPress: () => confirmDeleteMatch(match),
        },
    ];
    return (
        <RowWithMenu menuTitle={t('common.versus', { opponent: match.opponent })} menuItems={menuItems}>
            <MatchRow
                match={match}
                description={match.status === 'finished' ? undefined : nextStep}
                onPress={() => router.navigate(getMatchRoute(match))}
            />
        </RowWithMenu>
    );
}
