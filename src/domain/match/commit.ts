import { buildLineupTimeline, getLineupAt, type LineupSegment } from './lineup';
import { MatchRuleError } from './ruleError';
import { computeScore } from './score';
import type { MatchDocument, MatchEvent } from '../schemas/match';

function assertValidAssister(goal: MatchEvent, playerId: string, document: MatchDocument, timeline: LineupSegment[]): void {
    if (playerId === goal.playerId) {
        throw new MatchRuleError('assisterIsScorer', { playerId, clockMs: goal.clockMs });
    }
    if (document.match.mode === 'team' && !getLineupAt(timeline, goal).slots.includes(playerId)) {
        throw new MatchRuleError('assisterNotOnCourt', { playerId, clockMs: goal.clockMs });
    }
}

/** Throws MatchRuleError for an impossible lineup change, an invalid assister or an action after a red card. */
export function assertMatchRules(document: MatchDocument): void {
    const timeline = buildLineupTimeline(document);
    const sentOffPlayerIds = new Set<string>();
    for (const event of document.events) {
        const { actionTypeId, playerId, assistPlayerId, clockMs } = event;
        // An assist is checked here, at the position of its goal.
        if (assistPlayerId !== null) {
            assertValidAssister(event, assistPlayerId, document, timeline);
        }
        if (playerId !== null && sentOffPlayerIds.has(playerId) && actionTypeId !== 'assist') {
            throw new MatchRuleError('playerSentOff', { playerId, clockMs });
        }
        if (playerId !== null && actionTypeId === 'red_card') {
            sentOffPlayerIds.add(playerId);
        }
    }
}

/** The last step of every operation on entries: checks the rules, refreshes the score and advances the sequence. */
export function commitEntries(document: MatchDocument): MatchDocument {
    assertMatchRules(document);
    return {
        ...document,
        match: { ...document.match, ...computeScore(document.events) },
        nextSequenceNumber: document.nextSequenceNumber + 1,
    };
}
