import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardTypeId } from '@/domain/actionTypes';
import type { MatchTime } from '@/domain/match/entries';
import { getCourtPlayerIds, getOutfieldPlayerIds } from '@/domain/match/lineup';
import { createEmptySlotSubstitution, createGoalkeeperChange } from '@/domain/match/substitutions';
import { useAppDispatch } from '@/hooks/useStore';
import { logSubstitution } from '@/state/live/entryThunks';
import { logButtonAction } from '@/state/live/loggingThunks';

import { Panel, PanelBody, PanelFooter, PanelHeading } from './Panel';
import { useLiveMatch } from '../LiveMatchContext';
import { PlayerTileGrid } from '../PlayerTileGrid';
import { useLineup } from '../useLineup';

function PlayerPickerPanel({ title, children }: { title: string; children: ReactNode }): ReactElement {
    return (
        <Panel>
            <PanelBody>
                <PanelHeading>{title}</PanelHeading>
                {children}
            </PanelBody>
            <PanelFooter />
        </Panel>
    );
}

export function GoalkeeperPanel({ time }: { time: MatchTime }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { matchId } = useLiveMatch();
    const { lineup } = useLineup();
    return (
        <PlayerPickerPanel title={t('live.pickers.goalkeeper')}>
            <PlayerTileGrid
                playerIds={getOutfieldPlayerIds(lineup)}
                onPress={(playerId) => dispatch(logSubstitution(matchId, createGoalkeeperChange(playerId), time))}
            />
        </PlayerPickerPanel>
    );
}

export function EmptySlotPanel({ time }: { time: MatchTime }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { matchId } = useLiveMatch();
    const { lineup, benchIds } = useLineup();
    return (
        <PlayerPickerPanel title={t(lineup.goalkeeperId === null ? 'live.pickers.goalkeeper' : 'live.pickers.emptySlot')}>
            <PlayerTileGrid
                playerIds={benchIds}
                onPress={(playerId) => dispatch(logSubstitution(matchId, createEmptySlotSubstitution(lineup, playerId), time))}
            />
        </PlayerPickerPanel>
    );
}

export function CardRecipientPanel({ cardTypeId }: { cardTypeId: CardTypeId }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { matchId } = useLiveMatch();
    const { lineup, benchIds } = useLineup();

    function logCard(playerId: string): void {
        dispatch(logButtonAction(matchId, cardTypeId, playerId));
    }

    return (
        <PlayerPickerPanel title={t(`live.pickers.${cardTypeId}`)}>
            <PlayerTileGrid playerIds={getCourtPlayerIds(lineup)} testIDPrefix="card-player" onPress={logCard} />
            <PanelHeading>{t('live.athlete.bench')}</PanelHeading>
            <PlayerTileGrid playerIds={benchIds} testIDPrefix="card-player" onPress={logCard} />
        </PlayerPickerPanel>
    );
}
