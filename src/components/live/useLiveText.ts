import { useTranslation } from 'react-i18next';

import { isTeamGoal } from '@/domain/actionTypes';
import { isLineupChange, type MatchEntry } from '@/domain/match/entries';
import { TEAM_GOAL_BUTTON_ID } from '@/domain/match/entryFlow';
import { formatParticipant } from '@/domain/match/participants';
import type { LineupChange, MatchEvent } from '@/domain/schemas/match';
import { formatClock } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/formatters';
import type { LiveNotice } from '@/state/live/liveSlice';

import { useLiveMatch } from './LiveMatchContext';

interface EntryText {
    title: string;
    /** Who the entry is about. Empty when nobody is. */
    subject: string;
}

interface LiveText {
    getButtonLabel: (buttonId: string) => string;
    describeEntry: (entry: MatchEntry) => EntryText;
    describeNotice: (notice: LiveNotice) => string;
}

export function useLiveText(): LiveText {
    const { t } = useTranslation();
    const { getActionLabel, getEventLabel } = useFormatters();
    const { mode, participantsById } = useLiveMatch();

    function formatPlayers(playerIds: string[]): string {
        const participants = playerIds.map((playerId) => participantsById[playerId]);
        return participants
            .map((participant) => (mode === 'team' ? formatParticipant(participant) : participant.shortName))
            .join(', ');
    }

    function describeEvent(event: MatchEvent): EntryText {
        const subject = joinDetails([
            event.playerId && formatPlayers([event.playerId]),
            mode === 'single' && isTeamGoal(event) && t('live.feed.teammate'),
            event.attackType && t(`common.attackTypes.${event.attackType}`),
        ]);
        return { title: getEventLabel(event, mode), subject };
    }

    function describeLineupChange({ incomingPlayerIds, outgoingPlayerIds, goalkeeperId }: LineupChange): EntryText {
        const incoming = formatPlayers(incomingPlayerIds);
        const outgoing = formatPlayers(outgoingPlayerIds);
        if (incoming && outgoing) {
            return { title: t('live.substitution.title'), subject: t('live.feed.replacement', { incoming, outgoing }) };
        }
        if (incoming || outgoing) {
            return { title: t(incoming ? 'live.feed.cameOn' : 'live.feed.wentOff'), subject: incoming || outgoing };
        }
        return { title: t('live.feed.inGoal'), subject: formatPlayers(goalkeeperId ? [goalkeeperId] : []) };
    }

    function describeEntry(entry: MatchEntry): EntryText {
        return isLineupChange(entry) ? describeLineupChange(entry) : describeEvent(entry);
    }

    function describeNotice(notice: LiveNotice): string {
        if (notice.kind === 'flipped') {
            return t('live.hints.flipped');
        }
        if (notice.kind === 'undone') {
            const { title, subject } = describeEntry(notice.entry);
            return t('live.hints.undone', { entry: joinDetails([title, subject]) });
        }
        const { code, playerId, clockMs = 0 } = notice.violation;
        return t(`live.violations.${code}`, { name: playerId && participantsById[playerId].shortName, time: formatClock(clockMs) });
    }

    return {
        getButtonLabel: (buttonId) => (buttonId === TEAM_GOAL_BUTTON_ID ? t(`common.teamGoals.${mode}`) : getActionLabel(buttonId)),
        describeEntry,
        describeNotice,
    };
}
