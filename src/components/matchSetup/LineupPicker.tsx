import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { TEAM_SLOT_COUNT } from '@/domain/match/lineup';
import {
    getLineupRole,
    getSelectedGoalkeeperId,
    type LineupRole,
    type LineupSelection,
    restoreSelection,
    setLineupRole,
} from '@/domain/match/lineupSelection';
import type { Appearance } from '@/domain/schemas/match';
import type { SquadDocument } from '@/domain/schemas/squad';
import { listActivePlayers } from '@/domain/squad/roster';
import { useOverlays } from '@/hooks/useOverlays';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectMatchDocument } from '@/state/matches/matchSelectors';
import { loadMatchDocuments } from '@/state/matches/matchThunks';

import { FormationCourt } from './FormationCourt';
import { LineupRow } from './LineupRow';
import { AppButton } from '../common/AppButton';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { ListCard } from '../common/ListCard';

export interface LineupPickerProps {
    squadDocument: SquadDocument;
    selection: LineupSelection;
    onChange: (selection: LineupSelection) => void;
}

/** Loads the appearances of the latest match that was started. */
function useLastAppearances({ matches }: SquadDocument): Appearance[] | undefined {
    const dispatch = useAppDispatch();
    const lastMatch = matches.findLast((match) => match.status !== 'draft');
    useEffect(() => {
        if (lastMatch) {
            void dispatch(loadMatchDocuments([lastMatch]));
        }
    }, [dispatch, lastMatch]);
    return useAppSelector((state) => lastMatch && selectMatchDocument(state, lastMatch.id)?.appearances);
}

export function LineupPicker({ squadDocument, selection, onChange }: LineupPickerProps): ReactElement {
    const { t } = useTranslation();
    const { showSnackbar } = useOverlays();
    const lastAppearances = useLastAppearances(squadDocument);
    const players = listActivePlayers(squadDocument.players);
    const starters = players.filter(({ id }) => selection.starterIds.includes(id));

    function changeRole(playerId: string, role: LineupRole): void {
        if (role === 'starter' && starters.length === TEAM_SLOT_COUNT) {
            showSnackbar({ message: t('squad.lineup.full') });
        } else {
            onChange(setLineupRole(selection, playerId, role));
        }
    }

    /** Takes the starters and the goalkeeper. Who was absent that day is not carried over. */
    function applyLastLineup(appearances: Appearance[]): void {
        const lastSelection = restoreSelection(appearances, players);
        onChange({ ...lastSelection, absentIds: selection.absentIds.filter((id) => !lastSelection.starterIds.includes(id)) });
    }

    return (
        <>
            <Card title={t('squad.lineup.title')} aside={t('common.partOf', { value: starters.length, total: TEAM_SLOT_COUNT })}>
                <FormationCourt
                    starters={starters}
                    goalkeeperId={getSelectedGoalkeeperId(selection, players)}
                    onPickGoalkeeper={(namedGoalkeeperId) => onChange({ ...selection, namedGoalkeeperId })}
                />
                <Caption>{t('squad.lineup.hint')}</Caption>
                {lastAppearances && (
                    <AppButton
                        variant="secondary"
                        icon="history"
                        label={t('squad.lineup.useLast')}
                        testID="use-last-lineup"
                        onPress={() => applyLastLineup(lastAppearances)}
                    />
                )}
            </Card>
            <ListCard>
                {players.map((player) => (
                    <LineupRow
                        key={player.id}
                        player={player}
                        lineupRole={getLineupRole(selection, player.id)}
                        onChange={(role) => changeRole(player.id, role)}
                    />
                ))}
            </ListCard>
        </>
    );
}
