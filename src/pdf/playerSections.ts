import { formatParticipant, getShirtLabel } from '@/domain/match/participants';
import { formatScore } from '@/domain/match/score';
import type { FeedbackCard } from '@/domain/report/feedbackCard';
import { getTimePercentage, type MatchReport } from '@/domain/report/matchReport';
import type { PlayerReport } from '@/domain/report/playerReport';
import { listPlayerHeadlineMetricIds, listPlayerTableMetricIds } from '@/domain/report/reportMetrics';
import type { StatTotals } from '@/domain/stats/totals';
import type { Localizer } from '@/i18n/reportText/localizer';
import { formatMinuteMark } from '@/i18n/reportText/matchText';
import { describeFocus, describeStrengths, type FeedbackText, formatPlayerDetails } from '@/i18n/reportText/playerText';

import { html, type Markup } from './html';
import { renderRow, renderSection, renderTable, splitIntoChunks } from './layout';
import { renderTiles } from './summarySections';

const MAX_TABLE_COLUMN_COUNT = 10;

/** Spreads the columns evenly over as many tables as the page width needs. */
export function renderPlayerTables({ t, formatMetric, getShortMetricLabel }: Localizer, report: MatchReport): Markup[] {
    const allMetricIds = listPlayerTableMetricIds(report);
    const tableCount = Math.ceil(allMetricIds.length / MAX_TABLE_COLUMN_COUNT);
    return splitIntoChunks(allMetricIds, Math.ceil(allMetricIds.length / tableCount)).map((metricIds, index) => {
        function formatValues(totals: StatTotals): string[] {
            return metricIds.map((metricId) => formatMetric(metricId, totals));
        }

        const headings = [t('report.table.player'), ...metricIds.map(getShortMetricLabel)];
        const rows = [
            ...report.players.map(({ participant, totals }) => renderRow(formatParticipant(participant), formatValues(totals))),
            renderRow(t('report.table.team'), formatValues(report.totals), 'total'),
        ];
        const title = `${t('report.tabs.players')} (${index + 1}/${tableCount})`;
        return renderSection(title, html`<div class="players">${renderTable(headings, rows)}</div>`);
    });
}

export function renderRotation({ t }: Localizer, report: MatchReport): Markup | null {
    const rows = report.players
        .filter(({ stints }) => stints.length > 0)
        .map(({ participant, stints }) => {
            const bars = stints.map(({ startMs, endMs }) => {
                const left = getTimePercentage(report, startMs);
                const width = getTimePercentage(report, endMs - startMs);
                return html`<div class="stint" style="left: ${left}%; width: ${width}%"></div>`;
            });
            return renderRow(formatParticipant(participant), [html`<div class="track">${bars}</div>`], 'rotation');
        });
    const title = t(report.athlete ? 'report.stints.title' : 'report.stints.rotationTitle');
    const headings = ['', `${formatMinuteMark(0)} – ${formatMinuteMark(report.durationMs)}`];
    return rows.length === 0 ? null : renderSection(title, renderTable(headings, rows));
}

export function renderOutfieldLineups({ t, formatMinutes }: Localizer, { outfieldLineups }: MatchReport): Markup | null {
    const headings = ['', '', t('report.outfieldLineups.score')];
    const rows = outfieldLineups.map(({ players, playingTimeMs, ...score }) =>
        renderRow(players.map(({ shortName }) => shortName).join(', '), [formatMinutes(playingTimeMs), formatScore(score)])
    );
    return rows.length === 0 ? null : renderSection(t('report.outfieldLineups.title'), renderTable(headings, rows));
}

function renderFeedbackItem({ title, description }: FeedbackText, className: 'strength' | 'focus'): Markup {
    return html`<p class="${className}"><b>${title}</b><small>${description}</small></p>`;
}

export function renderFeedbackCard(localizer: Localizer, player: PlayerReport, card: FeedbackCard): Markup {
    return html`<article class="card">
        <div class="identity">
            <b class="badge">${getShirtLabel(player.participant)}</b>
            <div>
                <h3>${player.participant.name}</h3>
                <small>${formatPlayerDetails(localizer, player)}</small>
            </div>
        </div>
        ${renderTiles(localizer, listPlayerHeadlineMetricIds(player), player.totals)}
        ${describeStrengths(localizer, card).map((strength) => renderFeedbackItem(strength, 'strength'))}
        ${renderFeedbackItem(describeFocus(localizer, card), 'focus')}
        ${card.isFirstMatch && html`<small>${localizer.t('report.feedback.firstMatch')}</small>`}
    </article>`;
}
