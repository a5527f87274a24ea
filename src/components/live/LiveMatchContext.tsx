import { createContext, type ReactElement, type ReactNode, type RefObject, useMemo, useRef } from 'react';
import type { EqualityFn } from 'react-redux';

import type { Participant } from '@/domain/match/participants';
import type { SquadMode } from '@/domain/schemas/fields';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useAppSelector } from '@/hooks/useStore';
import { selectMatch } from '@/state/live/liveSelectors';
import { selectLoadedMatchDocument, selectParticipants } from '@/state/matches/matchSelectors';
import type { RootState } from '@/state/store';

/** The facts of a match that logging never changes, so reading them causes no render. */
interface LiveMatch {
    matchId: string;
    mode: SquadMode;
    participants: Participant[];
    participantsById: Record<string, Participant>;
    /** The last tap on any control, for useTapFilter. */
    lastTapRef: RefObject<{ controlId: string; timestampMs: number; x: number; y: number } | null>;
}

const LiveMatchContext = createContext<LiveMatch | null>(null);

export function LiveMatchProvider({ matchId, children }: { matchId: string; children: ReactNode }): ReactElement {
    const mode = useAppSelector((state) => selectMatch(state, matchId).mode);
    const participants = useAppSelector((state) => selectParticipants(state, selectLoadedMatchDocument(state, matchId)));
    const lastTapRef: LiveMatch['lastTapRef'] = useRef(null);
    const liveMatch = useMemo(() => {
        const participantsById = Object.fromEntries(participants.map((participant) => [participant.id, participant]));
        return { matchId, mode, participants, participantsById, lastTapRef };
    }, [matchId, mode, participants]);
    return <LiveMatchContext value={liveMatch}>{children}</LiveMatchContext>;
}

export function useLiveMatch(): LiveMatch {
    return useRequiredContext(LiveMatchContext, 'LiveMatchContext');
}

export function useLiveSelector<Value>(selector: (state: RootState, matchId: string) => Value, isEqual?: EqualityFn<Value>): Value {
    const { matchId } = useLiveMatch();
    return useAppSelector((state) => selector(state, matchId), isEqual);
}
