import { groups } from 'd3-array';

import { isCardType, isScoringEvent } from '../actionTypes';
import { getElapsedMatchMs } from '../match/matchTime';
import type { Participant } from '../match/participants';
import { computeScore, type Score } from '../match/score';
import { type AttackType, attackTypeSchema, type MatchDocument, type MatchEvent } from '../schemas/match';
import { MINUTE_MS } from '../time';

/** A goal for either side, or a card. */
export interface KeyEvent {
    event: MatchEvent;
    /** The minute in progress, counted from kickoff: 2:10 is minute 3. */
    minute: number;
    /** The score after event. */
    score: Score;
    player: Participant | undefined;
    assister: Participant | undefined;
}

export interface Scorer {
    /** Undefined for team goals. */
    player: Participant | undefined;
    minutes: number[];
}

export interface AttackTypeScore extends Score {
    /** Null for goals logged without an attack type. */
    attackType: AttackType | null;
}

export function listKeyEvents({ match, events }: MatchDocument, participants: readonly Participant[]): KeyEvent[] {
    const goalsAndCards = events.filter((event) => isScoringEvent(event) || isCardType(event.actionTypeId));
    return goalsAndCards.map((event, index) => ({
        event,
        minute: Math.ceil(getElapsedMatchMs(match, { period: event.period, clockMs: Math.max(1, event.clockMs) }) / MINUTE_MS),
        score: computeScore(goalsAndCards.slice(0, index + 1)),
        player: participants.find(({ id }) => id === event.playerId),
        assister: participants.find(({ id }) => id === event.assistPlayerId),
    }));
}

/** Groups our goals by scorer, in the order of each scorer's first goal. */
export function listScorers(keyEvents: readonly KeyEvent[]): Scorer[] {
    const goals = keyEvents.filter(({ event }) => event.actionTypeId === 'goal');
    return groups(goals, (goal) => goal.player).map(([player, playerGoals]) => ({
        player,
        minutes: playerGoals.map((goal) => goal.minute),
    }));
}

/** Returns the score of each attack type that produced a goal, or an empty list when no goal has an attack type. */
export function listAttackTypeScores(goals: readonly MatchEvent[]): AttackTypeScore[] {
    if (goals.every((goal) => goal.attackType === null)) {
        return [];
    }
    return [...attackTypeSchema.options, null]
        .map((attackType) => ({ attackType, ...computeScore(goals.filter((goal) => goal.attackType === attackType)) }))
        .filter(({ scoreFor, scoreAgainst }) => scoreFor + scoreAgainst > 0);
}
