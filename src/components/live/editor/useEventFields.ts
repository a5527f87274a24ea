import { useTranslation } from 'react-i18next';

import { BUILT_IN_ACTION_TYPE_IDS, isScoringEvent, SHOT_OUTCOMES } from '@/domain/actionTypes';
import { createActionInput, isPlayerButton, TEAM_GOAL_BUTTON_ID } from '@/domain/match/entryFlow';
import type { EventDraft } from '@/domain/match/eventDraft';
import { getCourtPlayerIds, getLineupAt } from '@/domain/match/lineup';
import { formatParticipant } from '@/domain/match/participants';
import { attackTypeSchema, type AttackType, type Outcome } from '@/domain/schemas/match';
import { useAppSelector } from '@/hooks/useStore';
import { selectLineupTimeline } from '@/state/live/liveSelectors';
import { selectCustomActionTypes } from '@/state/settings/settingsSlice';

import type { EditorField } from './EditorFieldRow';
import type { Choice } from '../../common/choice';
import { useLiveMatch, useLiveSelector } from '../LiveMatchContext';
import { useLiveText } from '../useLiveText';

const VISIBLE_ACTION_COUNT = 4;

export interface EventDraftProps {
    draft: EventDraft;
    onChange: (changes: Partial<EventDraft>) => void;
}

/** A field is null when the drafted action does not have it. */
interface EventFields {
    player: EditorField<string | null> | null;
    action: EditorField<string> | null;
    outcome: EditorField<Outcome> | null;
    assister: EditorField<string | null> | null;
    attackType: EditorField<AttackType | null> | null;
}

/** The players offered first are those on court at the drafted time. sequenceNumber settles a tie with a substitution. */
export function useEventFields({ draft, onChange }: EventDraftProps, sequenceNumber: number): EventFields {
    const { t } = useTranslation();
    const { mode, participants, participantsById } = useLiveMatch();
    const { getButtonLabel } = useLiveText();
    const customActionTypes = useAppSelector(selectCustomActionTypes);
    const timeline = useLiveSelector(selectLineupTimeline);
    const { buttonId } = draft;

    const courtIds = getCourtPlayerIds(getLineupAt(timeline, { ...draft, sequenceNumber }));
    const playerIds = [...new Set([...courtIds, ...participants.map(({ id }) => id)])];
    const assisterIds =
        mode === 'single'
            ? playerIds
            : playerIds.filter((id) => id === draft.assistPlayerId || (courtIds.includes(id) && id !== draft.playerId));
    const buttonIds = [
        ...BUILT_IN_ACTION_TYPE_IDS.filter((id) => id !== 'assist'),
        TEAM_GOAL_BUTTON_ID,
        ...customActionTypes.map(({ id }) => id),
    ];

    function createPlayerChoice(playerId: string): Choice<string | null> {
        return { value: playerId, label: formatParticipant(participantsById[playerId]) };
    }

    const player: EventFields['player'] = {
        label: t(buttonId === 'assist' ? 'common.actionTypes.assist' : 'live.editor.player'),
        choices: playerIds.map(createPlayerChoice),
        visibleCount: courtIds.length,
        value: draft.playerId,
        onChange: (playerId) =>
            onChange({ playerId, assistPlayerId: draft.assistPlayerId === playerId ? null : draft.assistPlayerId }),
    };
    const action: EventFields['action'] = {
        label: t('live.editor.action'),
        choices: buttonIds.map((value) => ({ value, label: getButtonLabel(value) })),
        visibleCount: VISIBLE_ACTION_COUNT,
        value: buttonId,
        onChange: (value) => onChange({ buttonId: value }),
    };
    const outcome: EventFields['outcome'] = {
        label: t('live.editor.outcome'),
        choices: SHOT_OUTCOMES.map((value) => ({ value, label: t(`common.outcomes.${value}`) })),
        value: draft.outcome === 'goal' ? 'none' : draft.outcome,
        onChange: (value) => onChange(value === 'goal' ? { buttonId: 'goal' } : { outcome: value }),
    };
    const assister: EventFields['assister'] = {
        label: t('common.actionTypes.assist'),
        choices: [...assisterIds.map(createPlayerChoice), { value: null, label: t('live.editor.none') }],
        value: draft.assistPlayerId,
        onChange: (assistPlayerId) => onChange({ assistPlayerId }),
    };
    const attackType: EventFields['attackType'] = {
        label: t('live.editor.attackType'),
        choices: attackTypeSchema.options.map((value) => ({ value, label: t(`common.attackTypes.${value}`) })),
        value: draft.attackType,
        onChange: (value) => onChange({ attackType: value === draft.attackType ? null : value }),
    };

    return {
        player: mode === 'team' && isPlayerButton(buttonId) ? player : null,
        action: buttonId === 'assist' ? null : action,
        outcome: buttonId === 'shot' ? outcome : null,
        assister: buttonId === (mode === 'team' ? 'goal' : TEAM_GOAL_BUTTON_ID) ? assister : null,
        attackType: isScoringEvent(createActionInput(buttonId, null)) ? attackType : null,
    };
}
