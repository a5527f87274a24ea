import { pauseClock } from '@/domain/match/clock';
import { editEvent, type EventDetails } from '@/domain/match/corrections';
import { logAction } from '@/domain/match/logging';
import { getElapsedMatchMs, getPeriod } from '@/domain/match/matchTime';
import { endPeriod, setClock, startNextPeriod } from '@/domain/match/periods';
import { startMatch } from '@/domain/match/setup';
import { substitutePlayers } from '@/domain/match/substitutions';
import type { MatchDocument } from '@/domain/schemas/match';
import type { MatchOperation } from '@/state/matches/matchThunks';

import { createContext, createDraft, createTeam, getPlayerId, type MatchOptions, parseClock } from './factories';

/** Plays a match through the real domain operations. Players are named by shirt number; wall time follows the clock. */
class MatchBuilder {
    document: MatchDocument;

    constructor(document: MatchDocument) {
        this.document = document;
    }

    applyOperation(operation: MatchOperation) {
        const { match } = this.document;
        const elapsedMs = getElapsedMatchMs(match, { period: match.currentPeriod, clockMs: match.clockMs });
        const document = operation(this.document, createContext(Date.parse(match.kickoff) + elapsedMs));
        this.document = { ...document, match: pauseClock(document.match) };
        return this;
    }

    setClock(time: string) {
        return this.applyOperation((document) => setClock(document, parseClock(time)));
    }

    /** A null shirtNumber logs a team goal or a conceded goal. */
    logAction(actionTypeId: string, shirtNumber: number | null = null, details?: Partial<EventDetails>) {
        return this.applyOperation((source, context) => {
            const playerId = shirtNumber === null ? null : getPlayerId(shirtNumber);
            const { document, event } = logAction(source, { actionTypeId, playerId }, context);
            return details ? editEvent(document, event.id, details, context) : document;
        });
    }

    logActions(count: number, actionTypeId: string, shirtNumber: number | null = null, details?: Partial<EventDetails>) {
        for (let index = 0; index < count; index += 1) {
            this.logAction(actionTypeId, shirtNumber, details);
        }
        return this;
    }

    substitutePlayers(outgoingNumbers: number[], incomingNumbers: number[]) {
        const substitution = {
            outgoingPlayerIds: outgoingNumbers.map(getPlayerId),
            incomingPlayerIds: incomingNumbers.map(getPlayerId),
            goalkeeperId: null,
        };
        return this.applyOperation((document, context) => substitutePlayers(document, substitution, context));
    }

    /** time defaults to the period length. */
    endPeriod(time?: string) {
        const { match } = this.document;
        const endMs = time ? parseClock(time) : getPeriod(match, match.currentPeriod).plannedMs;
        return this.applyOperation((document) => endPeriod(document, endMs));
    }

    startNextPeriod() {
        return this.applyOperation(startNextPeriod);
    }

    /** Ends every remaining period at its length. */
    finishMatch() {
        while (this.document.match.status !== 'finished') {
            this.startNextPeriod().endPeriod();
        }
        return this;
    }
}

/** Starts a match of squadDocument, paused at 0:00. */
export function buildMatch(squadDocument = createTeam(), options: MatchOptions = {}) {
    return new MatchBuilder(startMatch(createDraft(squadDocument, options)));
}
