import { groups } from 'd3-array';

import type { OperationContext } from '../operationContext';
import { createEntryHeader, createEvent, insertEntry, mergeEntries, replaceEntry } from './entries';
import type { MatchDocument, MatchEvent } from '../schemas/match';

export function findAssist(document: MatchDocument, goalId: string): MatchEvent | undefined {
    return document.events.findLast((event) => event.linkedEventId === goalId && event.actionTypeId === 'assist');
}

/** Stores goal, and adds, moves or removes its assist event to mirror goal.assistPlayerId and the time of goal. */
export function replaceEventWithAssist(document: MatchDocument, goal: MatchEvent, context: OperationContext): MatchDocument {
    const previousAssist = findAssist(document, goal.id);
    const events = replaceEntry(document.events, goal).filter((event) => event !== previousAssist);
    if (goal.assistPlayerId === null) {
        return { ...document, events };
    }
    const assist: MatchEvent = {
        ...(previousAssist ?? createEvent(createEntryHeader(document, goal, context), 'assist', goal.assistPlayerId)),
        playerId: goal.assistPlayerId,
        period: goal.period,
        clockMs: goal.clockMs,
        linkedEventId: goal.id,
    };
    return { ...document, events: insertEntry(events, assist) };
}

export function isLinkedRedCard(event: MatchEvent): boolean {
    return event.actionTypeId === 'red_card' && event.linkedEventId !== null;
}

/** Gives each second yellow card one linked red card at the same position, and removes every other linked red card. */
export function syncLinkedRedCards(document: MatchDocument, context: OperationContext): MatchDocument {
    const yellowCards = document.events.filter((event) => event.actionTypeId === 'yellow_card');
    const secondYellowCards = groups(yellowCards, (card) => card.playerId).flatMap(([, cards]) => cards.slice(1, 2));
    const previousRedCards = document.events.filter(isLinkedRedCard);
    const redCards = secondYellowCards.map((yellowCard) => ({
        ...yellowCard,
        id: previousRedCards.find((card) => card.linkedEventId === yellowCard.id)?.id ?? context.createId(),
        actionTypeId: 'red_card',
        linkedEventId: yellowCard.id,
    }));
    const otherEvents = document.events.filter((event) => !isLinkedRedCard(event));
    return { ...document, events: mergeEntries(otherEvents, redCards) };
}
