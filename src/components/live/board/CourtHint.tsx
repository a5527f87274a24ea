import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { hasOutcome } from '@/domain/actionTypes';
import { ACCUMULATED_FOUL_LIMIT } from '@/domain/match/laws';
import { formatClock } from '@/domain/time';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
    selectCurrentPeriod,
    selectIsGuided,
    selectIsPeriodLengthReached,
    selectLineup,
    selectPeriodActionCount,
    selectPromptEvent,
} from '@/state/live/liveSelectors';
import { noticeChanged, selectNotice, selectPanel, selectPrompt, selectSelectedPlayerId } from '@/state/live/liveSlice';
import { selectLoadedMatchDocument } from '@/state/matches/matchSelectors';

import { type Hint, HintPill } from '../HintPill';
import { useLiveMatch, useLiveSelector } from '../LiveMatchContext';
import { useLiveText } from '../useLiveText';

const NOTICE_DURATION_MS = 3000;
/** The reasons given in a panel are longer to read. */
const PANEL_NOTICE_DURATION_MS = 7000;

/** Also expires the notice while an open panel shows it instead. */
function useNoticeHint(): Hint | null {
    const dispatch = useAppDispatch();
    const { describeNotice } = useLiveText();
    const notice = useAppSelector(selectNotice);
    const isInPanel = useAppSelector((state) => selectPanel(state) !== null);
    useEffect(() => {
        if (!notice) {
            return undefined;
        }
        const timeout = setTimeout(() => dispatch(noticeChanged(null)), isInPanel ? PANEL_NOTICE_DURATION_MS : NOTICE_DURATION_MS);
        return () => clearTimeout(timeout);
    }, [dispatch, isInPanel, notice]);
    if (!notice || isInPanel) {
        return null;
    }
    return { text: describeNotice(notice), emphasis: notice.kind === 'refused' ? 'warning' : 'info' };
}

function usePromptHint(): Hint | null {
    const { t } = useTranslation();
    const { participantsById } = useLiveMatch();
    const prompt = useAppSelector(selectPrompt);
    const event = useLiveSelector(selectPromptEvent);
    if (!prompt || !event) {
        return null;
    }
    const key = prompt.kind === 'location' && hasOutcome(event.actionTypeId) ? 'shotLocation' : prompt.kind;
    return {
        text: t(`live.prompts.${key}`, { name: event.playerId && participantsById[event.playerId].shortName }),
        emphasis: 'question',
    };
}

function usePeriodHint(): Hint | null {
    const { t } = useTranslation();
    const { plannedMs, hasStarted } = useLiveSelector(selectCurrentPeriod);
    const isLengthReached = useLiveSelector(selectIsPeriodLengthReached);
    if (isLengthReached) {
        return { text: t('live.hints.periodLength', { time: formatClock(plannedMs) }), emphasis: 'question' };
    }
    return hasStarted ? null : { text: t('live.hints.kickoff'), emphasis: 'info' };
}

/** Shows while the latest event is a foul that reached the limit. */
function useFoulHint(): Hint | null {
    const { t } = useTranslation();
    const foulTypeId = useLiveSelector((state, matchId) => {
        const actionTypeId = selectLoadedMatchDocument(state, matchId).events.at(-1)?.actionTypeId;
        const isFoul = actionTypeId === 'foul_committed' || actionTypeId === 'foul_won';
        return isFoul && selectPeriodActionCount(state, matchId, actionTypeId) >= ACCUMULATED_FOUL_LIMIT ? actionTypeId : null;
    });
    return (
        foulTypeId && {
            text: t(`live.hints.foulLimit.${foulTypeId}`),
            emphasis: foulTypeId === 'foul_committed' ? 'warning' : 'info',
        }
    );
}

function useGoalkeeperHint(): Hint | null {
    const { t } = useTranslation();
    const { mode } = useLiveMatch();
    const hasGoalkeeper = useLiveSelector((state, matchId) => selectLineup(state, matchId).goalkeeperId !== null);
    return mode === 'team' && !hasGoalkeeper ? { text: t('live.hints.noGoalkeeper'), emphasis: 'warning' } : null;
}

function useGuideHint(): Hint | null {
    const { t } = useTranslation();
    const { mode, participants, participantsById } = useLiveMatch();
    const isGuided = useLiveSelector(selectIsGuided);
    const playerId = useAppSelector((state) => (mode === 'single' ? participants[0].id : selectSelectedPlayerId(state)));
    if (!isGuided) {
        return null;
    }
    const text = playerId ? t('live.hints.pickAction', { name: participantsById[playerId].shortName }) : t('live.hints.pickPlayer');
    return { text, emphasis: 'info' };
}

/** Shows the most urgent hint. */
export function CourtHint(): ReactElement | null {
    const hint = [useNoticeHint(), usePromptHint(), usePeriodHint(), useFoulHint(), useGoalkeeperHint(), useGuideHint()].find(
        Boolean
    );
    return hint ? <HintPill {...hint} /> : null;
}
