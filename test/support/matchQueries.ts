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

export function getPlayerMetric(document: MatchDocument, shirtNumber: number, metricId: string) {
    return computeMetric(metricId, computeMatchStats(document, []).players[getPlayerId(shirtNumber)]);
}

export function getTeamMetric(document: MatchDocument, metricId: string) {
    return computeMetric(metricId, computeMatchStats(document, []).team);
}
