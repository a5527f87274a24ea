import { formatScore } from '@/domain/match/score';
import type { KeyEvent } from '@/domain/report/keyEvents';
import type { MatchReport } from '@/domain/report/matchReport';
import type { SummaryFact } from '@/domain/report/summaryFacts';
import type { AttackType, Match } from '@/domain/schemas/match';
import { hasPlayed, type StatTotals } from '@/domain/stats/totals';
import { MINUTE_MS } from '@/domain/time';

import type { Localizer } from './localizer';
import { listHighlights } from './playerText';
import { joinDetails } from '../formatters';

/** Uses an apostrophe, since Barlow sets the prime sign as wide as a digit. */
export function formatMatchMinute(minute: number): string {
    return `${minute}’`;
}

/** Returns "20’" for a position on a time axis. */
export function formatMinuteMark(elapsedMs: number): string {
    return formatMatchMinute(Math.round(elapsedMs / MINUTE_MS));
}

/** Returns "vs Vila Nova · 5–3". */
export function formatFixture({ t }: Localizer, match: Match): string {
    return joinDetails([t('common.versus', { opponent: match.opponent }), formatScore(match)]);
}

/** Returns "League · Home · 12 Dec 2026 · Half-time 3–1". */
export function formatMatchDetails(
    { t, formatDate }: Localizer,
    { match, halfTimeScore }: Pick<MatchReport, 'match' | 'halfTimeScore'>
): string {
    return joinDetails([
        t(`common.competitions.${match.competition}`),
        t(`common.venues.${match.venue}`),
        formatDate(match.kickoff, 'full'),
        halfTimeScore && `${t('common.periods.halfTime')} ${formatScore(halfTimeScore)}`,
    ]);
}

/** Returns "Bia 3’ 13’ · Léo 12’". No-break spaces keep each name with its minutes. */
export function formatScorers({ t }: Localizer, { match, scorers }: MatchReport): string {
    return joinDetails(
        scorers.map(({ player, minutes }) => {
            const name = player?.shortName ?? t(`common.teamGoals.${match.mode}`);
            return [name, ...minutes.map(formatMatchMinute)].join('\u00a0');
        })
    );
}

function formatAthleteSentence(localizer: Localizer, name: string, totals: StatTotals): string {
    const { t, formatMinutes } = localizer;
    if (!hasPlayed(totals)) {
        return t('report.summary.athleteOnBench', { name });
    }
    const minutes = formatMinutes(totals.playingTimeMs);
    const highlights = listHighlights(localizer, totals, 3).join(', ');
    return highlights
        ? t('report.summary.athleteWithHighlights', { name, minutes, highlights })
        : t('report.summary.athlete', { name, minutes });
}

function formatFact(localizer: Localizer, { match, totals }: MatchReport, fact: SummaryFact): string {
    const { t, formatMetric, formatMetricCount } = localizer;
    switch (fact.kind) {
        case 'result':
            return t(`report.summary.results.${fact.result}`, { opponent: match.opponent, score: formatScore(match) });
        case 'athlete':
            return formatAthleteSentence(localizer, fact.player.shortName, totals);
        case 'shooting': {
            const values = { shots: formatMetricCount('shots', totals), onTarget: formatMetric('shotsOnTarget', totals) };
            if (!fact.leader) {
                return t('report.summary.shooting', values);
            }
            const goals = t('common.counts.goals', { count: fact.leader.goalInvolvement });
            return t('report.summary.shootingWithLeader', { ...values, name: fact.leader.player.shortName, goals });
        }
        case 'possession':
            return t(`report.summary.possession.${fact.balance}`, {
                recoveries: formatMetricCount('recoveries', totals),
                losses: formatMetricCount('losses', totals),
            });
        case 'noDetail':
            return t('report.summary.noDetail');
    }
}

export function formatSummary(localizer: Localizer, report: MatchReport): string {
    return report.summaryFacts.map((fact) => formatFact(localizer, report, fact)).join(' ');
}

/** Explains why the goals metric is lower than the score. Returns null when they agree. */
export function formatTeamGoalNote({ t }: Localizer, { match, teamGoalCount }: MatchReport): string | null {
    return teamGoalCount === 0 ? null : t(`report.teamGoalNotes.${match.mode}`, { count: teamGoalCount });
}

export function getAttackTypeLabel({ t }: Localizer, attackType: AttackType | null): string {
    return attackType ? t(`common.attackTypes.${attackType}`) : t('report.attackTypes.unspecified');
}

export function describeKeyEvent(
    localizer: Localizer,
    match: Match,
    { event, player, assister }: KeyEvent
): { title: string; description: string } {
    const { t, getActionLabel, getEventLabel } = localizer;
    const name = event.againstUs ? match.opponent : player?.shortName;
    const eventLabel = event.againstUs ? getActionLabel('goal') : getEventLabel(event, match.mode);
    return {
        title: name ?? eventLabel,
        description: joinDetails([
            name && eventLabel,
            assister && t('report.keyEvents.assist', { name: assister.shortName }),
            event.attackType && getAttackTypeLabel(localizer, event.attackType),
        ]),
    };
}
