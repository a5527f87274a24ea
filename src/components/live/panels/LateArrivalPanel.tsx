import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatParticipant } from '@/domain/match/participants';
import { addBenchAppearance } from '@/domain/match/setup';
import type { Player } from '@/domain/schemas/squad';
import { listActivePlayers } from '@/domain/squad/roster';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { routes } from '@/navigation/routes';
import { openTimedPanel } from '@/state/live/entryThunks';
import { selectMatch } from '@/state/live/liveSelectors';
import { updateMatch } from '@/state/matches/matchThunks';
import { selectSquadDocument } from '@/state/squads/squadSelectors';

import { Panel, PanelBody, PanelFooter, PanelHeading } from './Panel';
import { Caption } from '../../common/Caption';
import { CellGrid } from '../CellGrid';
import { LiveButton } from '../LiveButton';
import { useLiveMatch, useLiveSelector } from '../LiveMatchContext';
import { useLiveLayout } from '../useLiveLayout';

/** Puts a player who was absent at kickoff on the bench, then opens the substitution panel. */
export function LateArrivalPanel(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { isPortrait } = useLiveLayout();
    const { matchId, participantsById } = useLiveMatch();
    const { squadId } = useLiveSelector(selectMatch);
    const players = useAppSelector((state) => selectSquadDocument(state, squadId)?.players);
    const absentPlayers = listActivePlayers(players ?? []).filter(({ id }) => !(id in participantsById));

    function addToBench(player: Player): void {
        dispatch(updateMatch(matchId, (document, context) => addBenchAppearance(document, player, context)));
        dispatch(openTimedPanel(matchId, 'substitution'));
    }

    return (
        <Panel>
            <PanelBody>
                <PanelHeading>{t('live.lateArrival.question')}</PanelHeading>
                {absentPlayers.length === 0 && <Caption>{t('live.lateArrival.empty')}</Caption>}
                <CellGrid columnCount={isPortrait ? 2 : 4}>
                    {absentPlayers.map((player) => (
                        <LiveButton
                            key={player.id}
                            label={formatParticipant({ number: player.number, shortName: player.name })}
                            onPress={() => addToBench(player)}
                        />
                    ))}
                </CellGrid>
            </PanelBody>
            <PanelFooter>
                <LiveButton
                    layout="inline"
                    icon="plus"
                    label={t('squad.playerForm.titles.add')}
                    onPress={() => router.navigate(routes.newPlayer(squadId))}
                />
            </PanelFooter>
        </Panel>
    );
}
