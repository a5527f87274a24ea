import { type ActionTypeEffect, isCardType, isEffectiveEvent } from '../actionTypes';
import type { MatchEvent } from '../schemas/match';

/** Additive counts of a player or a team over any stretch of play. Every metric is a function of these. */
export interface StatTotals {
    /** Time on court for a player; match time for a team. */
    playingTimeMs: number;
    /** Event count by action type id. Leaves out team goals and conceded goals, which have no player. */
    actionCounts: Record<string, number | undefined>;
    /** Shot events with outcome "on_target". Excludes goals. */
    onTargetOutcomeCount: number;
    effectiveCount: number;
    /** Goals for and against while on court; the score for a team. */
    goalsFor: number;
    goalsAgainst: number;
    /** Goals against while in goal; every goal against for a team. */
    goalsConceded: number;
}

export function createTotals(): StatTotals {
    return {
        playingTimeMs: 0,
        actionCounts: {},
        onTargetOutcomeCount: 0,
        effectiveCount: 0,
        goalsFor: 0,
        goalsAgainst: 0,
        goalsConceded: 0,
    };
}

export function getActionCount(totals: StatTotals, actionTypeId: string): number {
    return totals.actionCounts[actionTypeId] ?? 0;
}

/** Adds an event that has a player to totals, in place. */
export function addPlayerEvent(totals: StatTotals, event: MatchEvent, customActionTypes: readonly ActionTypeEffect[]): void {
    totals.actionCounts[event.actionTypeId] = getActionCount(totals, event.actionTypeId) + 1;
    if (event.outcome === 'on_target') {
        totals.onTargetOutcomeCount += 1;
    }
    if (isEffectiveEvent(event, customActionTypes)) {
        totals.effectiveCount += 1;
    }
}

export function sumTotals(parts: readonly StatTotals[]): StatTotals {
    const totals = createTotals();
    for (const part of parts) {
        totals.playingTimeMs += part.playingTimeMs;
        totals.onTargetOutcomeCount += part.onTargetOutcomeCount;
        totals.effectiveCount += part.effectiveCount;
        totals.goalsFor += part.goalsFor;
        totals.goalsAgainst += part.goalsAgainst;
        totals.goalsConceded += part.goalsConceded;
        for (const actionTypeId of Object.keys(part.actionCounts)) {
            totals.actionCounts[actionTypeId] = getActionCount(totals, actionTypeId) + getActionCount(part, actionTypeId);
        }
    }
    return totals;
}

/** True with any time on court or any action other than a card, which a bench player can get. */
export function hasPlayed(totals: StatTotals): boolean {
    return totals.playingTimeMs > 0 || Object.keys(totals.actionCounts).some((actionTypeId) => !isCardType(actionTypeId));
}
