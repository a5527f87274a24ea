import type { ActionTypeEffect } from '@/domain/actionTypes';
import { formatScore } from '@/domain/match/score';
import type { MatchDocument } from '@/domain/schemas/match';
import { computeMatchStats } from '@/domain/stats/matchStats';
import { computeMetric } from '@/domain/stats/metrics';

import { getPlayerId } from './factories';

export function getScoreText({ match }: MatchDocument) {
    return formatScore(match);
}

export function listActionTypeIds({ events }: MatchDocument) {
    return events.map((event) => event.actionTypeId);
}

export function getPlayerTotals(document: MatchDocument, shirtNumber: number) {
    return computeMatchStats(document, []).players[getPlayerId(shirtNumber)];
}

export function getPlayerMetric(document: MatchDocument, shirtNumber: number, metricId: string) {
    return computeMetric(metricId, getPlayerTotals(document, shirtNumber));
}

export function getTeamMetric(document: MatchDocument, metricId: string, customActionTypes: ActionTypeEffect[] = []) {
    return computeMetric(metricId, computeMatchStats(document, customActionTypes).team);
}
