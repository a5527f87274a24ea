import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type HeatmapView, MIN_EFFECTIVENESS_EVENT_COUNT } from '@/domain/stats/heatmap';

import { Caption } from '../common/Caption';
import { SegmentedControl } from '../common/SegmentedControl';

const VIEWS: HeatmapView[] = ['all', 'effective'];

interface HeatmapViewSwitchProps {
    view: HeatmapView;
    onChange: (view: HeatmapView) => void;
    /** The heatmaps that show view. */
    children: ReactNode;
}

/** Puts the choice of view above children and, in the effective view, its explanation below them. */
export function HeatmapViewSwitch({ view, onChange, children }: HeatmapViewSwitchProps): ReactElement {
    const { t } = useTranslation();
    const choices = VIEWS.map((value) => ({ value, label: t(`report.heatmap.views.${value}`), testID: `view-${value}` }));
    return (
        <>
            <SegmentedControl label={t('report.heatmap.view')} choices={choices} value={view} onChange={onChange} />
            {children}
            {view === 'effective' && (
                <Caption>{t('report.heatmap.effectiveHint', { count: MIN_EFFECTIVENESS_EVENT_COUNT })}</Caption>
            )}
        </>
    );
}
