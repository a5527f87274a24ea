import type { ReactElement } from 'react';

import { createActionInput, isPlayerButton } from '@/domain/match/entryFlow';
import { useAppDispatch } from '@/hooks/useStore';
import { pressActionButton } from '@/state/live/loggingThunks';
import { getActionAppearance } from '@/styles/actionAppearance';

import { LiveButton } from '../LiveButton';
import { useLiveMatch } from '../LiveMatchContext';
import { useLiveText } from '../useLiveText';

/** A player's action has the colour of its type; one that only moves the score is neutral. */
export function ActionButton({ buttonId }: { buttonId: string }): ReactElement {
    const dispatch = useAppDispatch();
    const { matchId } = useLiveMatch();
    const { getButtonLabel } = useLiveText();
    const { icon, fill, tint } = getActionAppearance(createActionInput(buttonId, null).actionTypeId);
    const isYellow = buttonId === 'yellow_card';
    const actionFill = isYellow ? tint : fill;
    return (
        <LiveButton
            label={getButtonLabel(buttonId)}
            icon={icon}
            fill={isPlayerButton(buttonId) ? actionFill : undefined}
            tone={isYellow ? 'onAccent' : undefined}
            hasOwnHaptic
            testID={`action-${buttonId}`}
            onPress={() => dispatch(pressActionButton(matchId, buttonId))}
        />
    );
}
