import type { TFunction } from 'i18next';

import { isBuiltInActionType, isTeamGoal } from '@/domain/actionTypes';
import type { Match, MatchEvent } from '@/domain/schemas/match';
import type { CustomActionType } from '@/domain/schemas/settings';
import type { Squad } from '@/domain/schemas/squad';
import { computeMetric, isBuiltInMetric } from '@/domain/stats/metrics';
import type { StatTotals } from '@/domain/stats/totals';
import { MINUTE_MS } from '@/domain/time';

import type { AppLocale } from './createI18n';
import { createValueFormatters, type ValueFormatters } from './valueFormatters';

type CountedMetricId = 'goals' | 'assists' | 'shots' | 'recoveries' | 'losses' | 'saves' | 'foulsWon';

/** Turns domain values into the user's language, for screens, shared images and the PDF alike. */
export interface Formatters extends ValueFormatters {
    locale: AppLocale;
    /** Returns "14 min". */
    formatMinutes: (durationMs: number) => string;
    /** Returns "2 goals". */
    formatMetricCount: (metricId: CountedMetricId, totals: StatTotals) => string;
    /** Returns "1st". */
    getPeriodOrdinal: (period: number) => string;
    /** Returns "1st half" in a match of two periods and "1st period" otherwise. */
    getPeriodLabel: (match: Pick<Match, 'periods'>, period: number) => string;
    getActionLabel: (actionTypeId: string) => string;
    /** Like getActionLabel, but names a shot's outcome and a team goal. */
    getEventLabel: (event: Pick<MatchEvent, 'actionTypeId' | 'playerId' | 'outcome'>, mode: Match['mode']) => string;
    getMetricLabel: (metricId: string) => string;
    /** For tiles and table headers. */
    getShortMetricLabel: (metricId: string) => string;
    /** Returns the name on our side of a scoreboard: "Us" in single mode. */
    getTeamName: (squad: Pick<Squad, 'name' | 'mode'>) => string;
}

const PERIOD_KEYS = ['first', 'second', 'third', 'fourth'] as const;

export function createFormatters(t: TFunction, locale: AppLocale, customActionTypes: readonly CustomActionType[]): Formatters {
    const valueFormatters = createValueFormatters(locale);

    function getPeriodOrdinal(period: number): string {
        return t(`common.periods.ordinals.${PERIOD_KEYS[period - 1]}`);
    }

    function getActionLabel(actionTypeId: string): string {
        return isBuiltInActionType(actionTypeId)
            ? t(`common.actionTypes.${actionTypeId}`)
            : (customActionTypes.find(({ id }) => id === actionTypeId)?.label ?? t('common.customAction'));
    }

    return {
        ...valueFormatters,
        locale,
        getPeriodOrdinal,
        getActionLabel,
        formatMinutes: (durationMs) => t('common.minutes', { value: valueFormatters.formatNumber(durationMs / MINUTE_MS) }),
        formatMetricCount: (metricId, totals) => t(`common.counts.${metricId}`, { count: computeMetric(metricId, totals) ?? 0 }),
        getPeriodLabel(match, period) {
            if (match.periods.length === 2) {
                return t(period === 1 ? 'common.periods.firstHalf' : 'common.periods.secondHalf');
            }
            return t('common.periods.numbered', { position: getPeriodOrdinal(period) });
        },
        getEventLabel(event, mode) {
            if (isTeamGoal(event)) {
                return t(`common.teamGoals.${mode}`);
            }
            return event.actionTypeId === 'shot' ? t(`common.shots.${event.outcome}`) : getActionLabel(event.actionTypeId);
        },
        getMetricLabel: (metricId) => (isBuiltInMetric(metricId) ? t(`common.metrics.${metricId}`) : getActionLabel(metricId)),
        getShortMetricLabel: (metricId) =>
            isBuiltInMetric(metricId) ? t(`common.shortMetrics.${metricId}`) : getActionLabel(metricId),
        getTeamName: (squad) => (squad.mode === 'single' ? t('common.us') : squad.name),
    };
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
    return parts.filter(Boolean).join(' · ');
}
