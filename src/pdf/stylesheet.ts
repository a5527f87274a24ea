import type { PlatformOSType } from 'react-native';

import { heatmapColors, lightColors as colors } from '@/styles/colors';
import { PDF_PAGE } from '@/styles/pdfPage';

import type { Markup } from './html';

const PAGE_RULE = `@page { size: A4; margin: ${PDF_PAGE.margin}pt; }`;

const RULES = `
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
    font: 11px/1.35 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
    font-variant-numeric: tabular-nums; color: ${colors.text}; overflow-wrap: break-word; -webkit-text-size-adjust: none;
}
h2 { margin-bottom: 6px; font-size: 11px; letter-spacing: 0.06em; text-transform: uppercase; color: ${colors.muted}; }
h3 { font-size: 14px; }
small { display: block; font-size: 10px; font-weight: normal; color: ${colors.muted}; }
.detail { margin-left: 4px; font-size: 10px; color: ${colors.muted}; }
section { padding-top: 18px; }
section, tr, .unbroken { break-inside: avoid; page-break-inside: avoid; }
.columns { display: flex; justify-content: space-between; }
.columns > div { width: 48.5%; }
.spread { display: flex; align-items: center; justify-content: space-between; gap: 8px; }

header { padding: 14px 18px; border-radius: 12px; text-align: center; color: ${colors.onHeader}; background: ${colors.header}; }
header small { font-size: 11px; color: ${colors.onHeaderMuted}; }
.brand { display: flex; align-items: center; gap: 6px; font-size: 15px; }
.team { flex: 1; min-width: 0; font-size: 17px; }
.score { padding: 0 12px; font-size: 44px; white-space: nowrap; }
.summary { font-size: 13px; }
.tiles { display: flex; gap: 8px; margin: 10px 0 4px; }
.tiles > div { flex: 1; padding: 8px 12px; border-radius: 10px; background: ${colors.background}; }
.tiles b { font-size: 24px; }

table { width: 100%; border-collapse: collapse; }
th, td { padding: 3px 4px; text-align: right; font-weight: normal; border-bottom: 1px solid ${colors.outline}; }
th:first-child { padding-left: 0; text-align: left; overflow-wrap: anywhere; }
td { white-space: nowrap; }
thead th { font-size: 9px; vertical-align: bottom; color: ${colors.muted}; }
.group th { padding-top: 8px; font-weight: bold; color: ${colors.primary}; }
.total > * { font-weight: bold; }
.players table { table-layout: fixed; }
.players th, .players td { padding-left: 0; padding-right: 0; }
.players thead th:first-child { width: 13%; }

.bands { margin-bottom: 4px; display: flex; font-size: 9px; text-align: center; color: ${colors.muted}; }
.bands > div { min-width: 0; }
.after-interval { border-left: 1px solid ${colors.inputOutline}; }
.upper { display: flex; flex-direction: column; justify-content: flex-end; border-bottom: 1px solid ${colors.outline}; }
.bar { margin: 1px 12%; border-radius: 3px; background: ${colors.negative}; }
.upper .bar { background: ${colors.positive}; }
.rotation th { width: 24%; white-space: nowrap; }
.track { position: relative; height: 8px; border-radius: 4px; background: ${colors.control}; }
.stint { position: absolute; height: 100%; border-radius: 4px; background: ${colors.primary}; }

figure { padding-bottom: 10px; }
.court { display: block; width: 100%; margin: 3px 0; border-radius: 8px; background: ${heatmapColors.floor}; }
.swatch { display: inline-block; width: 14px; height: 6px; margin: 0 1px; border-radius: 2px; }
.card { height: calc(100% - 12px); margin-bottom: 12px; padding: 12px; border: 1px solid ${colors.outline}; border-radius: 12px; }
.identity { display: flex; align-items: center; gap: 10px; overflow-wrap: anywhere; }
.badge { flex: none; width: 36px; font-size: 18px; line-height: 36px; text-align: center; border-radius: 10px; background: ${colors.accent}; }
.card .tiles { gap: 4px; }
.card .tiles > div { flex: auto; padding: 4px 8px; }
.card .tiles b { font-size: 15px; }
.strength, .focus { margin: 6px 0; padding-left: 8px; border-left: 3px solid ${colors.positive}; }
.focus { border-color: ${colors.accent}; }
`;

/** iOS takes its margins from printPdf. It gets no @page rule, which a WebKit that supports one would add to them. */
export function renderStylesheet(platform: PlatformOSType): Markup {
    return { source: `<style>${platform === 'ios' ? '' : PAGE_RULE}${RULES}</style>` };
}
