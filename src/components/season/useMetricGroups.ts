import { useTranslation } from 'react-i18next';

import { GAME_PHASES, listMetrics, type Metric } from '@/domain/stats/metrics';
import { useAppSelector } from '@/hooks/useStore';
import { selectCustomActionTypes } from '@/state/settings/settingsSlice';

interface MetricGroup {
    title: string;
    metrics: Metric[];
}

/** Returns every metric by game phase. The last group holds those with no phase, custom action types included. */
export function useMetricGroups(): MetricGroup[] {
    const { t } = useTranslation();
    const metrics = listMetrics(useAppSelector(selectCustomActionTypes));
    return [...GAME_PHASES, null].map((phase) => ({
        title: phase === null ? t('season.otherMetrics') : t(`common.phases.${phase}`),
        metrics: metrics.filter((metric) => metric.phase === phase),
    }));
}
