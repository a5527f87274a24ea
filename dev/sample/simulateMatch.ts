import { sort } from 'd3-array';

import { pauseClock } from '@/domain/match/clock';
import { editEvent, type EventDetails } from '@/domain/match/corrections';
import { listBenchPlayerIds, getCurrentLineup, getOutfieldPlayerIds, type Lineup } from '@/domain/match/lineup';
import { orientLocation } from '@/domain/match/location';
import { logAction } from '@/domain/match/logging';
import { endPeriod, startNextPeriod } from '@/domain/match/periods';
import { startMatch } from '@/domain/match/setup';
import { substitutePlayers, toggleAthleteOnCourt } from '@/domain/match/substitutions';
import type { OperationContext } from '@/domain/operationContext';
import type { AttackType, MatchDocument, MatchEvent, Outcome } from '@/domain/schemas/match';
import type { Player, Position } from '@/domain/schemas/squad';
import { hasAppearance } from '@/domain/squad/roster';
import { MINUTE_MS } from '@/domain/time';

import type { Random } from './random';

interface ActionProfile {
    actionTypeId: string;
    actor: 'outfield' | 'goalkeeper' | 'nobody';
    /** Relative frequency by squad mode. */
    weights: { team: number; single: number };
    xRange: [number, number];
    /** Players in this position do the action twice as often. */
    typicalPosition?: Position;
}

const ACTION_PROFILES: ActionProfile[] = [
    {
        actionTypeId: 'recovery',
        actor: 'outfield',
        weights: { team: 38, single: 26 },
        xRange: [0.08, 0.72],
        typicalPosition: 'defender',
    },
    { actionTypeId: 'loss', actor: 'outfield', weights: { team: 34, single: 20 }, xRange: [0.2, 0.9], typicalPosition: 'winger' },
    { actionTypeId: 'shot', actor: 'outfield', weights: { team: 24, single: 16 }, xRange: [0.6, 0.92], typicalPosition: 'winger' },
    { actionTypeId: 'goal', actor: 'outfield', weights: { team: 4.5, single: 4 }, xRange: [0.74, 0.97], typicalPosition: 'pivot' },
    { actionTypeId: 'foul_won', actor: 'outfield', weights: { team: 6, single: 5 }, xRange: [0.3, 0.95], typicalPosition: 'pivot' },
    { actionTypeId: 'foul_committed', actor: 'outfield', weights: { team: 4.5, single: 3 }, xRange: [0.1, 0.8] },
    { actionTypeId: 'yellow_card', actor: 'outfield', weights: { team: 0.6, single: 0.2 }, xRange: [0, 1] },
    { actionTypeId: 'save', actor: 'goalkeeper', weights: { team: 9, single: 9 }, xRange: [0, 0.1] },
    { actionTypeId: 'goal_conceded', actor: 'nobody', weights: { team: 3, single: 5 }, xRange: [0, 1] },
    { actionTypeId: 'goal', actor: 'nobody', weights: { team: 0.1, single: 5 }, xRange: [0, 1] },
];

const SHOT_OUTCOMES: Outcome[] = ['on_target', 'on_target', 'off_target', 'off_target', 'blocked'];
const ATTACK_TYPES: AttackType[] = ['built_attack', 'built_attack', 'counter_attack', 'counter_attack', 'set_piece', 'power_play'];
const PERIOD_WALL_TIME_MS = 40 * MINUTE_MS;

export interface SimulationOptions {
    players: readonly Player[];
    /** The approximate number of actions. In single mode those that fall while the athlete is on the bench are skipped. */
    actionCount: number;
    random: Random;
}

function getPosition({ players }: SimulationOptions, playerId: string): Position | undefined {
    return players.find(({ id }) => id === playerId)?.position;
}

function listActorIds(profile: ActionProfile, lineup: Lineup): (string | null)[] {
    if (profile.actor === 'goalkeeper') {
        return lineup.goalkeeperId ? [lineup.goalkeeperId] : [];
    }
    return profile.actor === 'outfield' ? getOutfieldPlayerIds(lineup) : [null];
}

/** editEvent drops the details that the action type cannot have. */
function pickDetails(event: MatchEvent, profile: ActionProfile, lineup: Lineup, random: Random): Partial<EventDetails> {
    const x = random.getNumber(...profile.xRange);
    const y = profile.actor === 'goalkeeper' ? random.getNumber(0.4, 0.6) : random.getNumber(0, 0.7) + random.getNumber(0, 0.3);
    const teammateIds = getOutfieldPlayerIds(lineup).filter((playerId) => playerId !== event.playerId);
    return {
        ...(random.getBoolean(0.96) && orientLocation({ x, y }, 'right')),
        outcome: event.actionTypeId === 'shot' ? random.pickItem(SHOT_OUTCOMES) : event.outcome,
        assistPlayerId: teammateIds.length > 0 && random.getBoolean(0.6) ? random.pickItem(teammateIds) : null,
        attackType: random.pickItem(ATTACK_TYPES),
    };
}

function simulateAction(document: MatchDocument, options: SimulationOptions, context: OperationContext): MatchDocument {
    const { random } = options;
    const lineup = getCurrentLineup(document);
    const profile = random.pickItem(ACTION_PROFILES, ({ weights }) => weights[document.match.mode]);
    const actorIds = listActorIds(profile, lineup);
    if (actorIds.length === 0) {
        return document;
    }
    const playerId = random.pickItem(actorIds, (id) => (id && getPosition(options, id) === profile.typicalPosition ? 2 : 1));
    const logged = logAction(document, { actionTypeId: profile.actionTypeId, playerId }, context);
    return editEvent(logged.document, logged.event.id, pickDetails(logged.event, profile, lineup, random), context);
}

/** Players earlier in the roster come on more often. */
function simulateSubstitution(document: MatchDocument, options: SimulationOptions, context: OperationContext): MatchDocument {
    const { random } = options;
    const lineup = getCurrentLineup(document);
    if (document.match.mode === 'single') {
        return lineup.sentOffPlayerIds.length > 0 ? document : toggleAthleteOnCourt(document, context);
    }
    const benchIds = listBenchPlayerIds(lineup, options.players).filter(
        (id) => getPosition(options, id) !== 'goalkeeper' && hasAppearance(document, id)
    );
    const outfieldIds = sort(getOutfieldPlayerIds(lineup), () => random.getNumber(0, 1));
    const count = Math.min(random.pickItem([2, 4, 4]), benchIds.length, outfieldIds.length);
    const incomingPlayerIds = sort(benchIds, (id) => benchIds.indexOf(id) + random.getNumber(0, 1.5 * benchIds.length)).slice(
        0,
        count
    );
    const substitution = { incomingPlayerIds, outgoingPlayerIds: outfieldIds.slice(0, count), goalkeeperId: null };
    return count === 0 ? document : substitutePlayers(document, substitution, context);
}

/** Plays the current period from its clock time to untilMs, and leaves it open. */
export function simulatePlay(source: MatchDocument, untilMs: number, options: SimulationOptions): MatchDocument {
    const { random, actionCount } = options;
    const { kickoff, currentPeriod, periods, clockMs: startMs } = source.match;
    const meanGapMs = (periods.length * periods[0].plannedMs) / actionCount;
    let document = source;
    let substitutionMs = startMs + random.getNumber(3, 5) * MINUTE_MS;
    for (let clockMs = startMs + 8000; clockMs < untilMs; clockMs += Math.round(random.getNumber(0.2, 1.8) * meanGapMs)) {
        const context = {
            nowMs: Date.parse(kickoff) + (currentPeriod - 1) * PERIOD_WALL_TIME_MS + clockMs,
            createId: random.createId,
        };
        document = { ...document, match: { ...document.match, clockMs } };
        if (clockMs >= substitutionMs && clockMs < periods[0].plannedMs - 2 * MINUTE_MS) {
            document = simulateSubstitution(document, options, context);
            substitutionMs += random.getNumber(3, 5) * MINUTE_MS;
        }
        document = simulateAction(document, options, context);
    }
    return { ...document, match: { ...pauseClock(document.match), clockMs: untilMs } };
}

/** Plays a draft to full time through the app's own logging operations. */
export function simulateMatch(draft: MatchDocument, options: SimulationOptions): MatchDocument {
    let document = startMatch(draft);
    for (const { plannedMs } of draft.match.periods) {
        document = startNextPeriod(endPeriod(simulatePlay(document, plannedMs, options)));
    }
    return document;
}
