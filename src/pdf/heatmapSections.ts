import { COURT_PATHS, COURT_VIEW_BOX, getCourtPoint, getHeatmapCellBounds } from '@/domain/courtGeometry';
import { formatParticipant } from '@/domain/match/participants';
import type { MatchReport } from '@/domain/report/matchReport';
import {
    formatCellValue,
    getCellCenter,
    getLegendLabels,
    type Heatmap,
    type HeatmapView,
    listShadedCells,
    MIN_EFFECTIVENESS_EVENT_COUNT,
} from '@/domain/stats/heatmap';
import type { Localizer } from '@/i18n/reportText/localizer';
import { courtColors, getHeatmapLevel, heatmapColors } from '@/styles/colors';

import { html, type Markup } from './html';
import { renderGrid } from './layout';

function renderCourt(heatmap: Heatmap, view: HeatmapView): Markup {
    const cells = listShadedCells(heatmap, view);
    const rectangles = cells.map((cell) => {
        const { x, y, width, height } = getHeatmapCellBounds(cell);
        const { fill } = getHeatmapLevel(cell.intensity);
        return html`<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="0.4" fill="${fill}" />`;
    });
    const values = cells.map((cell) => {
        const { x, y } = getCourtPoint(getCellCenter(cell));
        const { fill, text } = getHeatmapLevel(cell.intensity);
        // Scaled down from a normal size, since Android's WebView raises a smaller font size to its minimum.
        const transform = `translate(${x} ${y}) scale(0.1)`;
        return html`<text transform="${transform}" y="6" fill="${text}" stroke="${fill}">${formatCellValue(cell, view)}</text>`;
    });
    return html`<svg class="court" viewBox="${COURT_VIEW_BOX}">
        ${rectangles}
        <path d="${COURT_PATHS.lines}" fill="none" stroke="${courtColors.faintLine}" stroke-width="0.15" />
        <path d="${COURT_PATHS.marks}" fill="${courtColors.faintLine}" />
        <g font-size="17" font-weight="bold" text-anchor="middle" stroke-width="5" paint-order="stroke">${values}</g>
    </svg>`;
}

function renderLegend({ t }: Localizer, heatmap: Heatmap, view: HeatmapView): Markup | string {
    if (heatmap.locatedCount === 0) {
        return t('common.court.noLocations');
    }
    if (listShadedCells(heatmap, view).length === 0) {
        return t('common.court.tooFewActions', { count: MIN_EFFECTIVENESS_EVENT_COUNT });
    }
    const swatches = heatmapColors.levels.map(({ fill }) => html`<span class="swatch" style="background: ${fill}"></span>`);
    const { low, high } = getLegendLabels(heatmap, view);
    return html`${low} ${swatches} ${high}`;
}

function renderFigure(localizer: Localizer, title: string, heatmap: Heatmap, view: HeatmapView = 'all'): Markup {
    const { t } = localizer;
    const { unlocatedCount } = heatmap;
    return html`<figure>
        <figcaption class="spread"><b>${title}</b><small>${t('common.court.attackDirection')} →</small></figcaption>
        ${renderCourt(heatmap, view)}
        <div class="spread">
            <small>${renderLegend(localizer, heatmap, view)}</small>
            <small>${unlocatedCount > 0 && t('common.court.withoutLocation', { count: unlocatedCount })}</small>
        </div>
    </figure>`;
}

/** The whole match in both views, each period and each player of a team. Returns null when no event has a location. */
export function renderHeatmaps(localizer: Localizer, report: MatchReport): Markup | null {
    const { t, getPeriodLabel } = localizer;
    if (report.heatmap.locatedCount === 0) {
        return null;
    }
    const periodHeatmaps = report.periodHeatmaps.length > 1 ? report.periodHeatmaps : [];
    const players = report.athlete ? [] : report.players.filter(({ heatmap }) => heatmap.locatedCount > 0);
    return renderGrid(t('report.tabs.heatmap'), [
        renderFigure(localizer, t('report.heatmap.views.all'), report.heatmap),
        renderFigure(localizer, t('report.heatmap.views.effective'), report.heatmap, 'effective'),
        ...periodHeatmaps.map((heatmap, index) => renderFigure(localizer, getPeriodLabel(report.match, index + 1), heatmap)),
        ...players.map(({ participant, heatmap }) => renderFigure(localizer, formatParticipant(participant), heatmap)),
    ]);
}
