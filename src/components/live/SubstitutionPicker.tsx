import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCourtPlayerIds } from '@/domain/match/lineup';
import { resolveSubstitution, type Substitution, type SubstitutionSelection } from '@/domain/match/substitutions';

import { useLiveMatch } from './LiveMatchContext';
import { PlayerTileGrid } from './PlayerTileGrid';
import { useLineup } from './useLineup';
import { AppText } from '../common/AppText';

const EMPTY_SELECTION: SubstitutionSelection = { incomingPlayerIds: [], outgoingPlayerIds: [] };

/** Calls onComplete as soon as the picked players make a substitution. */
export function SubstitutionPicker({ onComplete }: { onComplete: (substitution: Substitution) => void }): ReactElement {
    const { t } = useTranslation();
    const { participants } = useLiveMatch();
    const { lineup, benchIds } = useLineup();
    const [selection, setSelection] = useState(EMPTY_SELECTION);
    const missingIncomingCount = selection.outgoingPlayerIds.length - selection.incomingPlayerIds.length;

    function togglePlayer(side: keyof SubstitutionSelection, playerId: string): void {
        const playerIds = selection[side].includes(playerId)
            ? selection[side].filter((id) => id !== playerId)
            : [...selection[side], playerId];
        const nextSelection = { ...selection, [side]: playerIds };
        const rosterGoalkeeperIds = participants.filter(({ position }) => position === 'goalkeeper').map(({ id }) => id);
        const substitution = resolveSubstitution(lineup, nextSelection, rosterGoalkeeperIds);
        setSelection(substitution ? EMPTY_SELECTION : nextSelection);
        if (substitution) {
            onComplete(substitution);
        }
    }

    return (
        <>
            <SideHeading title={t('live.substitution.outgoing')} missingCount={-missingIncomingCount} />
            <PlayerTileGrid
                playerIds={getCourtPlayerIds(lineup)}
                selectedIds={selection.outgoingPlayerIds}
                onPress={(playerId) => togglePlayer('outgoingPlayerIds', playerId)}
            />
            <SideHeading title={t('live.substitution.incoming')} missingCount={missingIncomingCount} />
            <PlayerTileGrid
                playerIds={benchIds}
                selectedIds={selection.incomingPlayerIds}
                onPress={(playerId) => togglePlayer('incomingPlayerIds', playerId)}
            />
        </>
    );
}

function SideHeading({ title, missingCount }: { title: string; missingCount: number }): ReactElement {
    const { t } = useTranslation();
    return (
        <AppText variant="overline" tone="muted" role="heading">
            {title}
            {missingCount > 0 && (
                <AppText variant="overline" tone="warning">
                    {` · ${t('live.substitution.pickMore', { count: missingCount })}`}
                </AppText>
            )}
        </AppText>
    );
}
