import { mean } from 'd3-array';

import { listPlayedTotals, type SeasonMatch } from './seasonMatches';
import { findSubjectId } from './subject';
import { getIsoTimestamp, type OperationContext } from '../operationContext';
import type { ImprovementGoal, SquadDocument } from '../schemas/squad';
import { computeMetric } from '../stats/metrics';

/** Absorbs floating-point error: the mean of 0.7, 0.7 and 0.7 is computed as 0.6999999999999998. */
const COMPARISON_TOLERANCE = 1e-9;

export type ImprovementGoalDetails = Pick<ImprovementGoal, 'playerId' | 'metric' | 'comparator' | 'target' | 'window'>;

interface RecentMean {
    /** The count of matches used, at most window. */
    matchCount: number;
    /** Null when no match has a defined value. */
    mean: number | null;
}

export interface ImprovementGoalProgress extends RecentMean {
    status: 'notEnoughMatches' | 'inProgress' | 'reached';
    /** From 0 to 1. */
    fraction: number;
}

export function addImprovementGoal(
    document: SquadDocument,
    details: ImprovementGoalDetails,
    context: OperationContext
): SquadDocument {
    const goal = { id: context.createId(), squadId: document.squad.id, ...details, createdAt: getIsoTimestamp(context) };
    return { ...document, improvementGoals: [...document.improvementGoals, goal] };
}

export function updateImprovementGoal(document: SquadDocument, goalId: string, details: ImprovementGoalDetails): SquadDocument {
    const improvementGoals = document.improvementGoals.map((goal) => (goal.id === goalId ? { ...goal, ...details } : goal));
    return { ...document, improvementGoals };
}

export function removeImprovementGoal(document: SquadDocument, goalId: string): SquadDocument {
    return { ...document, improvementGoals: document.improvementGoals.filter(({ id }) => id !== goalId) };
}

/** Returns the goals with playerId set to their subject, so that in single mode a squad's goal is the athlete's. */
export function listImprovementGoals(document: SquadDocument): ImprovementGoal[] {
    return document.improvementGoals.map((goal) => ({ ...goal, playerId: findSubjectId(document, goal.playerId) }));
}

/** Averages metric over the last window matches that playerId played. Undefined ratios are left out of the mean. */
export function computeRecentMean(
    matches: readonly SeasonMatch[],
    { playerId, metric, window }: Pick<ImprovementGoalDetails, 'playerId' | 'metric' | 'window'>
): RecentMean {
    const recentTotals = listPlayedTotals(matches, playerId).slice(-window);
    return { matchCount: recentTotals.length, mean: mean(recentTotals, (totals) => computeMetric(metric, totals)) ?? null };
}

function computeUnmetFraction({ comparator, target }: ImprovementGoalDetails, meanValue: number): number {
    if (target <= 0) {
        return 1 / (1 + Math.abs(target - meanValue));
    }
    return comparator === 'gte' ? Math.max(0, meanValue / target) : target / meanValue;
}

export function computeImprovementGoalProgress(
    matches: readonly SeasonMatch[],
    goal: ImprovementGoalDetails
): ImprovementGoalProgress {
    const recent = computeRecentMean(matches, goal);
    if (recent.matchCount < goal.window) {
        return { ...recent, mean: null, status: 'notEnoughMatches', fraction: 0 };
    }
    if (recent.mean === null) {
        return { ...recent, status: 'inProgress', fraction: 0 };
    }
    const shortfall = goal.comparator === 'gte' ? goal.target - recent.mean : recent.mean - goal.target;
    return shortfall <= COMPARISON_TOLERANCE
        ? { ...recent, status: 'reached', fraction: 1 }
        : { ...recent, status: 'inProgress', fraction: computeUnmetFraction(goal, recent.mean) };
}
