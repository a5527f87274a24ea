import type { PlatformOSType } from 'react-native';

import type { FeedbackCards } from '@/domain/report/feedbackCard';
import type { MatchReport } from '@/domain/report/matchReport';
import type { Squad } from '@/domain/schemas/squad';
import type { Localizer } from '@/i18n/reportText/localizer';
import { formatFixture } from '@/i18n/reportText/matchText';

import { renderHeatmaps } from './heatmapSections';
import { html } from './html';
import { renderColumns, renderGrid, renderSection } from './layout';
import { renderFeedbackCard, renderOutfieldLineups, renderPlayerTables, renderRotation } from './playerSections';
import { renderStylesheet } from './stylesheet';
import {
    renderAttackTypes,
    renderKeyEvents,
    renderKpiTable,
    renderScoreboard,
    renderSummary,
    renderTimeBands,
} from './summarySections';

interface ReportHtmlSource {
    localizer: Localizer;
    report: MatchReport;
    squad: Squad;
    feedbackCards: FeedbackCards;
    platform: PlatformOSType;
}

/** Returns a self-contained HTML document for Services.printPdf. */
export function renderReportHtml({ localizer, report, squad, feedbackCards, platform }: ReportHtmlSource): string {
    const cards = report.players.flatMap((player) => {
        const card = feedbackCards.get(player.participant.id);
        return card ? [renderFeedbackCard(localizer, player, card)] : [];
    });
    const feedbackTitle = localizer.t('report.feedback.title');
    const sideColumn = [
        report.athlete && cards.length > 0 && renderSection(feedbackTitle, cards),
        renderTimeBands(localizer, report),
        renderAttackTypes(localizer, report),
        renderOutfieldLineups(localizer, report),
    ];
    const sections = [
        renderScoreboard(localizer, report, squad),
        renderSummary(localizer, report),
        renderColumns([renderKpiTable(localizer, report), html`${sideColumn}`]),
        renderKeyEvents(localizer, report),
        !report.athlete && renderPlayerTables(localizer, report),
        renderRotation(localizer, report),
        renderHeatmaps(localizer, report),
        !report.athlete && renderGrid(feedbackTitle, cards),
    ];
    return html`<!doctype html>
        <html lang="${localizer.locale}">
            <head>
                <meta charset="utf-8" />
                <title>${squad.name} ${formatFixture(localizer, report.match)}</title>
                ${renderStylesheet(platform)}
            </head>
            <body>
                ${sections}
            </body>
        </html>`.source;
}
