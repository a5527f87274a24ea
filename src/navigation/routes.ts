import { router } from 'expo-router';

import type { SquadMode } from '@/domain/schemas/fields';
import type { Match } from '@/domain/schemas/match';

export type SquadTab = 'players' | 'matches' | 'season';

/** Each route, as a path or a function of its parameters. */
export const routes = {
    home: '/',
    settings: '/settings',
    customActions: '/settings/actions',
    newCustomAction: '/settings/actions/new',
    editCustomAction: (actionTypeId: string): string => `/settings/actions/${encodeURIComponent(actionTypeId)}`,
    newSquad: (mode: SquadMode): string => `/squad/new?mode=${mode}`,
    squad: (squadId: string, tab: SquadTab): string => `/squad/${squadId}?tab=${tab}`,
    editSquad: (squadId: string): string => `/squad/${squadId}/edit`,
    newPlayer: (squadId: string): string => `/squad/${squadId}/player/new`,
    player: (squadId: string, playerId: string): string => `/squad/${squadId}/player/${playerId}`,
    editPlayer: (squadId: string, playerId: string): string => `/squad/${squadId}/player/${playerId}/edit`,
    restorePlayer: (squadId: string, playerId: string): string => `/squad/${squadId}/player/${playerId}/restore`,
    newImprovementGoal: (squadId: string, defaults: { playerId?: string; metric?: string } = {}): string =>
        `/squad/${squadId}/goal/new?${new URLSearchParams(defaults)}`,
    editImprovementGoal: (squadId: string, goalId: string): string => `/squad/${squadId}/goal/${goalId}`,
    newSeason: (squadId: string): string => `/squad/${squadId}/season/new`,
    editSeason: (squadId: string, seasonId: string): string => `/squad/${squadId}/season/${seasonId}`,
    comparison: (squadId: string, playerId: string | null): string => `/squad/${squadId}/compare?playerId=${playerId ?? ''}`,
    newMatch: (squadId: string): string => `/squad/${squadId}/match/new`,
    editMatch: (matchId: string): string => `/match/${matchId}/edit`,
    live: (matchId: string): string => `/match/${matchId}/live`,
    periodSummary: (matchId: string): string => `/match/${matchId}/summary`,
    report: (matchId: string): string => `/match/${matchId}/report`,
    shareMatch: (matchId: string): string => `/match/${matchId}/share`,
    contribution: (matchId: string, playerId: string): string => `/match/${matchId}/player/${playerId}`,
    shareFeedback: (matchId: string, playerId: string): string => `/match/${matchId}/player/${playerId}/share`,
};

const MATCH_ROUTES_BY_STATUS: Record<Match['status'], (matchId: string) => string> = {
    draft: routes.editMatch,
    live: routes.live,
    paused: routes.live,
    interval: routes.periodSummary,
    finished: routes.report,
};

/** Returns the screen that belongs to the status of match. */
export function getMatchRoute({ id, status }: Pick<Match, 'id' | 'status'>): string {
    return MATCH_ROUTES_BY_STATUS[status](id);
}

export function navigateBack(): void {
    if (router.canGoBack()) {
        router.back();
    } else {
        router.replace(routes.home);
    }
}
