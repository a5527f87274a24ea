import { useTranslation } from 'react-i18next';

import { listMetrics } from '@/domain/stats/metrics';
import { useAppSelector } from '@/hooks/useStore';
import { groupMetricsByPhase, type MetricGroup } from '@/i18n/metricGroups';
import { selectCustomActionTypes } from '@/state/settings/settingsSlice';

/** Returns every metric by game phase, custom action types included. */
export function useMetricGroups(): MetricGroup[] {
    const { t } = useTranslation();
    const metrics = listMetrics(useAppSelector(selectCustomActionTypes));
    return groupMetricsByPhase(t, metrics);
}
