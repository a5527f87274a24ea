import { type ReactElement, useMemo } from 'react';

import { BUILT_IN_ACTION_TYPE_IDS, isCardType } from '@/domain/actionTypes';
import { formatParticipant } from '@/domain/match/participants';
import type { MatchReport } from '@/domain/report/matchReport';
import {
    buildHeatmap,
    countEventsInThird,
    COURT_THIRDS,
    type EventFilter,
    filterEvents,
    type Heatmap,
    type HeatmapView,
} from '@/domain/stats/heatmap';
import { computeRatio } from '@/domain/stats/metrics';
import { useAppSelector } from '@/hooks/useStore';
import { selectCustomActionTypes } from '@/state/settings/settingsSlice';

import { useLocalizer } from './useLocalizer';
import { BarRow } from '../common/BarRow';
import { Card } from '../common/Card';
import { FilterChip, FilterChipRow } from '../common/FilterChip';
import { HeatmapCard } from '../court/HeatmapCard';
import { HeatmapViewSwitch } from '../court/HeatmapViewSwitch';

const LOCATABLE_ACTION_TYPE_IDS = BUILT_IN_ACTION_TYPE_IDS.filter((id) => id !== 'goal_conceded' && !isCardType(id));

export interface HeatmapSelection extends Required<EventFilter> {
    view: HeatmapView;
}

interface HeatmapTabProps {
    report: MatchReport;
    selection: HeatmapSelection;
    onChange: (selection: HeatmapSelection) => void;
}

export function HeatmapTab({ report, selection, onChange }: HeatmapTabProps): ReactElement {
    const { t } = useLocalizer();
    const customActionTypes = useAppSelector(selectCustomActionTypes);
    const { view, playerId, actionTypeId, period } = selection;
    const heatmap = useMemo(
        () => buildHeatmap(filterEvents(report.events, { playerId, actionTypeId, period }), customActionTypes),
        [report.events, playerId, actionTypeId, period, customActionTypes]
    );
    return (
        <>
            <HeatmapViewSwitch view={view} onChange={(value) => onChange({ ...selection, view: value })}>
                <HeatmapFilters report={report} selection={selection} onChange={onChange} />
                <HeatmapCard
                    title={t('common.counts.actions', { count: heatmap.locatedCount + heatmap.unlocatedCount })}
                    heatmap={heatmap}
                    view={view}
                />
            </HeatmapViewSwitch>
            {heatmap.locatedCount > 0 && <CourtThirdsCard heatmap={heatmap} view={view} />}
        </>
    );
}

function HeatmapFilters({ report, selection, onChange }: HeatmapTabProps): ReactElement {
    const { t, getActionLabel, getPeriodLabel } = useLocalizer();
    const customActionTypes = useAppSelector(selectCustomActionTypes);
    const { match, players, periodSpans } = report;
    const actionTypeIds = [...LOCATABLE_ACTION_TYPE_IDS, ...customActionTypes.map(({ id }) => id)];
    return (
        <FilterChipRow>
            {match.mode === 'team' && (
                <FilterChip
                    label={t('report.heatmap.player')}
                    choices={[
                        { value: null, label: t('report.heatmap.allPlayers') },
                        ...players.map(({ participant }) => ({ value: participant.id, label: formatParticipant(participant) })),
                    ]}
                    value={selection.playerId}
                    testID="filter-player"
                    onChange={(playerId) => onChange({ ...selection, playerId })}
                />
            )}
            <FilterChip
                label={t('report.heatmap.actionType')}
                choices={[
                    { value: null, label: t('report.heatmap.allActionTypes') },
                    ...actionTypeIds.map((value) => ({ value, label: getActionLabel(value) })),
                ]}
                value={selection.actionTypeId}
                testID="filter-action-type"
                onChange={(actionTypeId) => onChange({ ...selection, actionTypeId })}
            />
            {periodSpans.length > 1 && (
                <FilterChip
                    label={t('report.heatmap.period')}
                    choices={[
                        { value: null, label: t('common.periods.wholeMatch') },
                        ...periodSpans.map(({ period }) => ({ value: period, label: getPeriodLabel(match, period) })),
                    ]}
                    value={selection.period}
                    testID="filter-period"
                    onChange={(period) => onChange({ ...selection, period })}
                />
            )}
        </FilterChipRow>
    );
}

/** Each third's part of all located actions, or in the effective view the effective part of its own actions. */
function CourtThirdsCard({ heatmap, view }: { heatmap: Heatmap; view: HeatmapView }): ReactElement {
    const { t } = useLocalizer();
    return (
        <Card title={t('report.heatmap.thirdsTitle')}>
            {COURT_THIRDS.map((third) => {
                const value = countEventsInThird(heatmap, third, view);
                const total = view === 'all' ? heatmap.locatedCount : countEventsInThird(heatmap, third, 'all');
                return (
                    <BarRow
                        key={third}
                        label={t(`common.court.thirds.${third}`)}
                        fraction={computeRatio(value, total) ?? 0}
                        value={view === 'all' ? String(value) : t('common.partOf', { value, total })}
                    />
                );
            })}
        </Card>
    );
}
