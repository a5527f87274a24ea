import * as fc from 'fast-check';

import { BUILT_IN_ACTION_TYPE_IDS } from '@/domain/actionTypes';
import { deleteEntry, editEvent, moveLineupChange, undoNewestEntries } from '@/domain/match/corrections';
import { flipPeriodDirection } from '@/domain/match/location';
import { logAction } from '@/domain/match/logging';
import { endPeriod, reopenPeriod, returnToInterval, setClock, startNextPeriod } from '@/domain/match/periods';
import { MatchRuleError } from '@/domain/match/ruleError';
import { substitutePlayers, toggleAthleteOnCourt } from '@/domain/match/substitutions';
import { DEFAULT_SETTINGS } from '@/domain/schemas/settings';
import type { SquadDocument } from '@/domain/schemas/squad';
import type { MatchOperation } from '@/state/matches/matchThunks';

import { createAthlete, createCustomActionType, createTeam } from './factories';
import { buildMatch } from './matchBuilder';

const CUSTOM_ACTION_TYPE = createCustomActionType('Dribble');
const ACTION_TYPE_IDS = [...BUILT_IN_ACTION_TYPE_IDS, 'goal', 'yellow_card', CUSTOM_ACTION_TYPE.id];

const nameArbitrary = fc.string({ unit: fc.constantFrom(...'aZçãé 🦅⚽"\\/<&\u2028'), minLength: 1, maxLength: 10 });

const stepArbitrary = fc.record({
    operationIndex: fc.nat(),
    firstIndex: fc.nat(),
    secondIndex: fc.nat(),
    actionTypeId: fc.constantFrom(...ACTION_TYPE_IDS),
    clockMs: fc.nat(1_300_000),
    x: fc.double({ min: 0, max: 1, noNaN: true }),
});

type Step = ReturnType<typeof stepArbitrary.generate>['value'];

function pickItem<Item>(items: Item[], index: number) {
    return items[index % items.length];
}

/** Returns one of the operations that a user can apply to a match. One that the rules refuse changes nothing. */
function createOperation({ operationIndex, firstIndex, secondIndex, actionTypeId, clockMs, x }: Step): MatchOperation {
    return (document, context) => {
        const { playerId } = pickItem(document.appearances, firstIndex);
        const { playerId: otherPlayerId } = pickItem(document.appearances, secondIndex);
        const event = pickItem(document.events, secondIndex);
        const change = pickItem(document.lineupChanges, secondIndex);
        const substitution = { outgoingPlayerIds: [playerId], incomingPlayerIds: [otherPlayerId], goalkeeperId: null };
        const action = { actionTypeId, playerId: actionTypeId === 'goal_conceded' ? null : playerId };
        const operations = [
            ...Array(10).fill(() => logAction(document, action, context).document),
            ...Array(3).fill(() => setClock(document, clockMs)),
            ...Array(3).fill(() =>
                document.match.mode === 'team'
                    ? substitutePlayers(document, substitution, context)
                    : toggleAthleteOnCourt(document, context)
            ),
            () => event && editEvent(document, event.id, action, context),
            () => event && editEvent(document, event.id, { assistPlayerId: playerId, x, y: 1 - x }, context),
            () => event && editEvent(document, event.id, { clockMs }, context),
            () => event && deleteEntry(document, event.id, context),
            () => change && moveLineupChange(document, change.id, { period: change.period, clockMs }),
            () => undoNewestEntries(document, context),
            () => flipPeriodDirection(document, 1),
            () => endPeriod(document),
            () => startNextPeriod(document),
            () => reopenPeriod(document),
            () => returnToInterval(document),
        ];
        try {
            return pickItem(operations, operationIndex)() ?? document;
        } catch (error) {
            if (error instanceof MatchRuleError) {
                return document;
            }
            throw error;
        }
    };
}

function playMatch(squad: SquadDocument, opponent: string, steps: Step[]) {
    return steps.reduce((builder, step) => builder.applyOperation(createOperation(step)), buildMatch(squad, { opponent })).document;
}

/** Generates a team and an athlete, with matches made by random logging and corrections. */
export const historyArbitrary = fc
    .record({
        name: nameArbitrary,
        theme: fc.constantFrom('system', 'light', 'dark'),
        matches: fc.array(
            fc.record({
                squadIndex: fc.nat(1),
                opponent: nameArbitrary,
                steps: fc.array(stepArbitrary, { maxLength: 120, size: 'max' }),
            }),
            { maxLength: 4 }
        ),
    })
    .map(({ name, theme, matches }) => {
        const squads = [createTeam({ name }), createAthlete()];
        return {
            settings: { ...DEFAULT_SETTINGS, theme, customActionTypes: [{ ...CUSTOM_ACTION_TYPE, label: name }] },
            squads,
            matches: matches.map(({ squadIndex, opponent, steps }) => playMatch(squads[squadIndex], opponent, steps)),
        };
    });
