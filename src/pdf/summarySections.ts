import { isScoringEvent } from '@/domain/actionTypes';
import { formatScore } from '@/domain/match/score';
import { hasBars, layOutBandChart } from '@/domain/report/bandChart';
import type { MatchReport } from '@/domain/report/matchReport';
import { listHeadlineMetricIds } from '@/domain/report/reportMetrics';
import type { Squad } from '@/domain/schemas/squad';
import { getMetric, hasRate } from '@/domain/stats/metrics';
import type { StatTotals } from '@/domain/stats/totals';
import { buildKpiTable } from '@/i18n/reportText/kpiTable';
import type { Localizer } from '@/i18n/reportText/localizer';
import {
    describeKeyEvent,
    formatMatchDetails,
    formatMatchMinute,
    formatMinuteMark,
    formatScorers,
    formatSummary,
    formatTeamGoalNote,
    getAttackTypeLabel,
} from '@/i18n/reportText/matchText';
import { APP_NAME, BRAND_MARK } from '@/styles/brand';

import { html, type Markup } from './html';
import { renderGrid, renderRow, renderSection, renderTable, splitIntoChunks } from './layout';

const BARS_HEIGHT_PX = 100;
const COUNT_HEIGHT_PX = 16;
const MAX_KEY_EVENTS_PER_COLUMN = 20;

export function renderScoreboard(localizer: Localizer, report: MatchReport, squad: Squad): Markup {
    const dots = BRAND_MARK.dots.map(
        ({ x, y, color }) => html`<circle cx="${x}" cy="${y}" r="${BRAND_MARK.dotRadius}" fill="${color}" />`
    );
    return html`<header>
        <div class="spread">
            <b class="brand"><svg width="18" height="18" viewBox="${BRAND_MARK.viewBox}">${dots}</svg> ${APP_NAME}</b>
            <small>${formatMatchDetails(localizer, report)}</small>
        </div>
        <h1 class="spread">
            <span class="team">${localizer.getTeamName(squad)}</span>
            <span class="score">${formatScore(report.match)}</span>
            <span class="team">${report.match.opponent}</span>
        </h1>
        <small>${formatScorers(localizer, report)}</small>
    </header>`;
}

export function renderTiles({ formatMetric, getShortMetricLabel }: Localizer, metricIds: string[], totals: StatTotals): Markup {
    const tiles = metricIds.map(
        (id) => html`<div><b>${formatMetric(id, totals)}</b><small>${getShortMetricLabel(id)}</small></div>`
    );
    return html`<div class="tiles">${tiles}</div>`;
}

export function renderSummary(localizer: Localizer, report: MatchReport): Markup {
    return renderSection(localizer.t('report.summary.title'), [
        html`<p class="summary">${formatSummary(localizer, report)}</p>`,
        renderTiles(localizer, listHeadlineMetricIds(report), report.totals),
        html`<small>${formatTeamGoalNote(localizer, report)}</small>`,
    ]);
}

export function renderKpiTable(localizer: Localizer, report: MatchReport): Markup {
    const { t } = localizer;
    const { periodLabels, groups } = buildKpiTable(localizer, report, report.athlete !== undefined);
    const headings = ['', ...periodLabels, t('report.kpis.total'), t('report.kpis.rate')];
    const tableRows = groups.flatMap(({ title, rows }) => [
        html`<tr class="group">
            <th colspan="${headings.length}">${title}</th>
        </tr>`,
        ...rows.map(({ metricId, label, periodValues, total }) => {
            const rate = hasRate(getMetric(metricId)) ? localizer.formatMetric(metricId, report.totals, 'per40') : '';
            return renderRow(label, [...periodValues, html`<b>${total}</b>`, rate]);
        }),
    ]);
    return renderSection(t('report.kpis.title'), renderTable(headings, tableRows));
}

export function renderTimeBands({ t, getShortMetricLabel }: Localizer, report: MatchReport): Markup | null {
    const chart = layOutBandChart(report.timeBands, BARS_HEIGHT_PX);
    if (!hasBars(chart)) {
        return null;
    }
    const columns = chart.columns.map(
        ({ weight, isAfterInterval, positive, negative }) =>
            html`<div class="${isAfterInterval && 'after-interval'}" style="flex: ${weight}">
                <div class="upper" style="height: ${chart.positiveHeight + COUNT_HEIGHT_PX}px">
                    ${positive.count > 0 && positive.count}
                    <div class="bar" style="height: ${positive.height}px"></div>
                </div>
                <div class="bar" style="height: ${negative.height}px"></div>
                ${negative.count > 0 && negative.count}
            </div>`
    );
    return renderSection(t('report.bands.title'), [
        html`<div class="bands">${columns}</div>`,
        html`<div class="spread">
            <small>${formatMinuteMark(0)}</small>
            <small>▲ ${getShortMetricLabel('effectiveActions')} ▼ ${getShortMetricLabel('negativeActions')}</small>
            <small>${formatMinuteMark(report.durationMs)}</small>
        </div>`,
    ]);
}

export function renderAttackTypes(localizer: Localizer, { attackTypeScores }: MatchReport): Markup | null {
    const { t } = localizer;
    const headings = ['', t('report.attackTypes.for'), t('report.attackTypes.against')];
    const rows = attackTypeScores.map(({ attackType, scoreFor, scoreAgainst }) =>
        renderRow(getAttackTypeLabel(localizer, attackType), [scoreFor, scoreAgainst])
    );
    return rows.length === 0 ? null : renderSection(t('report.attackTypes.title'), renderTable(headings, rows));
}

/** Runs down the left column, then down the right one. */
export function renderKeyEvents(localizer: Localizer, { match, keyEvents }: MatchReport): Markup | null {
    const rows = keyEvents.map((keyEvent) => {
        const { title, description } = describeKeyEvent(localizer, match, keyEvent);
        return renderRow(html`${formatMatchMinute(keyEvent.minute)} <b>${title}</b> <span class="detail">${description}</span>`, [
            html`<b>${isScoringEvent(keyEvent.event) && formatScore(keyEvent.score)}</b>`,
        ]);
    });
    const columns = splitIntoChunks(rows, Math.min(MAX_KEY_EVENTS_PER_COLUMN, Math.ceil(rows.length / 2)));
    return renderGrid(
        localizer.t('report.keyEvents.title'),
        columns.map((columnRows) => renderTable([], columnRows))
    );
}
