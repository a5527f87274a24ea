import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Rect } from 'react-native-svg';

import { getHeatmapCellBounds } from '@/domain/courtGeometry';
import {
    countEventsInThird,
    COURT_THIRDS,
    formatCellValue,
    getCellCenter,
    type Heatmap,
    type HeatmapView,
    listShadedCells,
    MIN_EFFECTIVENESS_EVENT_COUNT,
} from '@/domain/stats/heatmap';
import { getHeatmapLevel, heatmapColors } from '@/styles/colors';
import { spacing } from '@/styles/dimensions';

import { CourtAnchor } from './CourtAnchor';
import { CourtCanvas } from './CourtCanvas';
import { CourtMarkings } from './CourtMarkings';
import { AppText } from '../common/AppText';

export interface HeatmapProps {
    heatmap: Heatmap;
    view?: HeatmapView;
}

/** The 6 × 4 grid on the court, attacking to the right. */
export function HeatmapCourt({ heatmap, view = 'all' }: HeatmapProps): ReactElement {
    const { t } = useTranslation();
    const cells = listShadedCells(heatmap, view);
    const countsByThird = Object.fromEntries(COURT_THIRDS.map((third) => [third, countEventsInThird(heatmap, third, view)]));
    const valueLabels = cells.map((cell) => {
        const { fill, text } = getHeatmapLevel(cell.intensity);
        return (
            <CourtAnchor key={`${cell.column},${cell.row}`} location={getCellCenter(cell)}>
                <AppText
                    variant="bodyStrong"
                    maxFontScale={1}
                    testID="heatmap-cell"
                    style={[styles.value, { color: text, backgroundColor: fill }]}
                >
                    {formatCellValue(cell, view)}
                </AppText>
            </CourtAnchor>
        );
    });
    const emptyLabel = (
        <CourtAnchor location={{ x: 0.5, y: 0.5 }} size={240}>
            <AppText variant="label" tone="onHeader" style={styles.emptyLabel}>
                {heatmap.locatedCount === 0
                    ? t('common.court.noLocations')
                    : t('common.court.tooFewActions', { count: MIN_EFFECTIVENESS_EVENT_COUNT })}
            </AppText>
        </CourtAnchor>
    );
    return (
        <CourtCanvas
            floorColor={heatmapColors.floor}
            summary={t(`common.court.heatmapSummary.${view}`, countsByThird)}
            overlay={cells.length > 0 ? valueLabels : emptyLabel}
        >
            {cells.map((cell) => (
                <Rect
                    key={`${cell.column},${cell.row}`}
                    {...getHeatmapCellBounds(cell)}
                    rx={0.4}
                    fill={getHeatmapLevel(cell.intensity).fill}
                />
            ))}
            <CourtMarkings isFaint />
        </CourtCanvas>
    );
}

const styles = StyleSheet.create({
    value: { lineHeight: 18, paddingHorizontal: 2 },
    emptyLabel: { textAlign: 'center', padding: spacing.xs, backgroundColor: heatmapColors.floor },
});
