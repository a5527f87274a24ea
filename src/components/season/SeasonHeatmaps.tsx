import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MatchEvent } from '@/domain/schemas/match';
import { buildHeatmap, filterEvents, type HeatmapView, MIN_EFFECTIVENESS_EVENT_COUNT } from '@/domain/stats/heatmap';
import { useAppSelector } from '@/hooks/useStore';
import { selectCustomActionTypes } from '@/state/settings/settingsSlice';

import { SegmentedControl } from '../common/SegmentedControl';
import { HeatmapCard } from '../court/HeatmapCard';
import { Caption } from '../common/Caption';

const VIEWS: HeatmapView[] = ['all', 'effective'];

interface HeatmapSource {
    title: string;
    events: readonly MatchEvent[];
}

interface SeasonHeatmapsProps {
    sources: HeatmapSource[];
    /** Null for the whole team. */
    playerId: string | null;
}

/** Memoized, so that events are read again only when the heatmap itself changes. */
const SourceHeatmap = memo(function SourceHeatmap({
    title,
    events,
    playerId,
    view,
}: HeatmapSource & { playerId: string | null; view: HeatmapView }): ReactElement {
    const customActionTypes = useAppSelector(selectCustomActionTypes);
    return <HeatmapCard title={title} heatmap={buildHeatmap(filterEvents(events, { playerId }), customActionTypes)} view={view} />;
});

/** One heatmap for each of sources, under a shared switch between all actions and effective actions. */
export function SeasonHeatmaps({ sources, playerId }: SeasonHeatmapsProps): ReactElement {
    const { t } = useTranslation();
    const [view, setView] = useState<HeatmapView>('all');
    const choices = VIEWS.map((value) => ({ value, label: t(`report.heatmap.views.${value}`) }));
    return (
        <>
            <SegmentedControl label={t('report.heatmap.view')} choices={choices} value={view} onChange={setView} />
            {sources.map((source, index) => (
                <SourceHeatmap key={index} {...source} playerId={playerId} view={view} />
            ))}
            {view === 'effective' && (
                <Caption>{t('report.heatmap.effectiveHint', { count: MIN_EFFECTIVENESS_EVENT_COUNT })}</Caption>
            )}
        </>
    );
}
