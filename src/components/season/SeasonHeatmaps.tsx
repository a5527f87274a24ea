import { memo, type ReactElement, useState } from 'react';

import type { MatchEvent } from '@/domain/schemas/match';
import { buildHeatmap, filterEvents, type HeatmapView } from '@/domain/stats/heatmap';
import { useAppSelector } from '@/hooks/useStore';
import { selectCustomActionTypes } from '@/state/settings/settingsSlice';

import { HeatmapCard } from '../court/HeatmapCard';
import { HeatmapViewSwitch } from '../court/HeatmapViewSwitch';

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
    const [view, setView] = useState<HeatmapView>('all');
    return (
        <HeatmapViewSwitch view={view} onChange={setView}>
            {sources.map((source, index) => (
                <SourceHeatmap key={index} {...source} playerId={playerId} view={view} />
            ))}
        </HeatmapViewSwitch>
    );
}
