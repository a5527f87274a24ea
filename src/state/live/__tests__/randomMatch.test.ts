import { groups } from 'd3-array';
import * as fc from 'fast-check';

import { SHOT_OUTCOMES } from '@/domain/actionTypes';
import { assertMatchIntegrity } from '@/domain/backup/integrity';
import { pauseClock } from '@/domain/match/clock';
import { addMissedEvent, deleteEntry, editEvent, getEditableEvent, moveLineupChange } from '@/domain/match/corrections';
import { getButtonId } from '@/domain/match/entryFlow';
import { createEventDraft, resolveEventDraft } from '@/domain/match/eventDraft';
import { buildLineupTimeline, getCourtPlayerIds, getLineupAt } from '@/domain/match/lineup';
import { getPlayedMs } from '@/domain/match/matchTime';
import { addMissedSubstitution } from '@/domain/match/missedSubstitution';
import { endPeriod, isPeriodOpen, movePeriodEnd, reopenPeriod, returnToInterval, startNextPeriod } from '@/domain/match/periods';
import { deriveStints, getStintDurationMs } from '@/domain/match/stints';
import { createAthlete, createTeam, START_TIME_MS } from '@test/support/factories';
import { launchStore } from '@test/support/fakeServices';
import { buildMatch } from '@test/support/matchBuilder';
import { createSeededStorage } from '@test/support/seededStorage';

import { shiftClock, tickClock, toggleClock } from '../../clock/clockThunks';
import { loadMatchDocuments, readCurrentDocument, updateMatch } from '../../matches/matchThunks';
import { retrySave } from '../../storage/storageThunks';
import { changeEntries, logSubstitution, pressOnCourtSwitch, undoLastEntry } from '../entryThunks';
import { logButtonAction } from '../loggingThunks';

const BUTTON_IDS = ['goal', 'goal', 'assist', 'assist', 'shot', 'recovery', 'loss', 'save', 'goal_conceded', 'team_goal'];
const CARD_IDS = ['yellow_card', 'yellow_card', 'yellow_card', 'red_card'];

function pickPlayerId({ appearances }, pickItem) {
    return pickItem(appearances).playerId;
}

function pickCourtPlayerId(document, pickItem) {
    return pickItem(getCourtPlayerIds(buildLineupTimeline(document).at(-1).lineup)) ?? pickPlayerId(document, pickItem);
}

function pickTime({ match }, pickItem) {
    const period = pickItem([1, match.currentPeriod]);
    return { period, clockMs: Math.round(getPlayedMs(match, period) * pickItem([0, 0.25, 0.5, 1])) };
}

function pickDraftChanges(document, pickItem) {
    return pickItem([
        { buttonId: pickItem([...BUTTON_IDS, ...CARD_IDS]) },
        { playerId: pickPlayerId(document, pickItem) },
        { assistPlayerId: pickItem([null, pickCourtPlayerId(document, pickItem)]) },
        { outcome: pickItem(SHOT_OUTCOMES) },
        pickTime(document, pickItem),
    ]);
}

/** Each returns a thunk for the open period of document, or a falsy value when it does not apply. */
const PERIOD_COMMANDS = {
    log: (document, pickItem) => logButtonAction(document.match.id, pickItem(BUTTON_IDS), pickCourtPlayerId(document, pickItem)),
    card: (document, pickItem) =>
        logButtonAction(document.match.id, pickItem(CARD_IDS), pickItem(document.appearances.slice(-7, 6)).playerId),
    substitute(document, pickItem) {
        const outgoingPlayerIds = pickItem([[], [pickCourtPlayerId(document, pickItem)], [pickCourtPlayerId(document, pickItem)]]);
        const substitution = { outgoingPlayerIds, incomingPlayerIds: [pickPlayerId(document, pickItem)], goalkeeperId: null };
        return document.match.mode === 'team'
            ? logSubstitution(document.match.id, substitution)
            : pressOnCourtSwitch(document.match.id);
    },
    edit(document, pickItem) {
        const event = document.events.length > 0 && getEditableEvent(document, pickItem(document.events));
        const details =
            event &&
            resolveEventDraft(document, { ...event, buttonId: getButtonId(event), ...pickDraftChanges(document, pickItem) });
        return details && changeEntries(document.match.id, (source, context) => editEvent(source, event.id, details, context));
    },
    addMissed(document, pickItem) {
        const draft = { ...createEventDraft(pickTime(document, pickItem)), playerId: pickPlayerId(document, pickItem) };
        const details = resolveEventDraft(document, { ...draft, ...pickDraftChanges(document, pickItem) });
        return changeEntries(document.match.id, (source, context) => addMissedEvent(source, details, context));
    },
    addMissedSubstitution(document, pickItem) {
        const start = pickTime(document, pickItem);
        const courtIds = getCourtPlayerIds(getLineupAt(buildLineupTimeline(document), { ...start, sequenceNumber: Infinity }));
        const benchIds = document.appearances.map(({ playerId }) => playerId).filter((playerId) => !courtIds.includes(playerId));
        const swap = { outgoingPlayerId: pickItem(courtIds) ?? null, incomingPlayerId: pickItem(benchIds) ?? null };
        const missed = { ...swap, start, end: pickItem([null, pickTime(document, pickItem)]) };
        return changeEntries(document.match.id, (source, context) => addMissedSubstitution(source, missed, context));
    },
    movePeriodEnd: ({ match }) =>
        match.currentPeriod > 1 && changeEntries(match.id, (source) => movePeriodEnd(source, { period: 1, clockMs: 40_000 })),
    moveSubstitution(document, pickItem) {
        const change = pickItem(document.lineupChanges);
        return (
            change && changeEntries(document.match.id, (source) => moveLineupChange(source, change.id, pickTime(source, pickItem)))
        );
    },
    delete({ match, events, lineupChanges }, pickItem) {
        const entry = pickItem([...events, ...lineupChanges]);
        return entry && changeEntries(match.id, (source, context) => deleteEntry(source, entry.id, context));
    },
    undo: ({ match }) => undoLastEntry(match.id),
    toggleClock: ({ match }) => toggleClock(match.id),
    editClock: ({ match }, pickItem) => shiftClock(match.id, pickItem([-600_000, -20_000, 60_000])),
    endPeriod: ({ match }, pickItem) => updateMatch(match.id, (source) => endPeriod(source, pickItem([match.clockMs, 30_000]))),
    returnToInterval: ({ match }) => updateMatch(match.id, returnToInterval),
};

function createThunk(commandName, document, pickItem) {
    const { match } = document;
    if (isPeriodOpen(match) || (match.status === 'interval' && commandName === 'substitute')) {
        return PERIOD_COMMANDS[commandName](document, pickItem);
    }
    return updateMatch(match.id, pickItem([startNextPeriod, startNextPeriod, reopenPeriod]));
}

function expectScoreToMatchEvents({ match, events }) {
    expect(match.scoreFor).toBe(events.filter((event) => event.outcome === 'goal').length);
    expect(match.scoreAgainst).toBe(events.filter((event) => event.againstUs).length);
}

function expectLinksToResolve({ events }) {
    const assistedGoals = events.filter((event) => event.assistPlayerId !== null && event.actionTypeId === 'goal');
    const assists = events.filter((event) => event.actionTypeId === 'assist');
    expect(assists.map((assist) => [assist.linkedEventId, assist.playerId, assist.period, assist.clockMs]).sort()).toEqual(
        assistedGoals.map((goal) => [goal.id, goal.assistPlayerId, goal.period, goal.clockMs]).sort()
    );
    const yellowCards = events.filter((event) => event.actionTypeId === 'yellow_card');
    const secondYellowIds = groups(yellowCards, (card) => card.playerId).flatMap(([, cards]) => cards.slice(1).map(({ id }) => id));
    const linkedRedCards = events.filter((event) => event.actionTypeId === 'red_card' && event.linkedEventId !== null);
    expect(linkedRedCards.map((card) => card.linkedEventId).sort()).toEqual(secondYellowIds.sort());
}

function expectValidStints(document) {
    const stints = deriveStints(document).map((stint) => ({
        ...stint,
        endMs: stint.inMs + getStintDurationMs(document.match, stint),
    }));
    for (const { period, inMs, endMs } of stints) {
        const playerIds = stints
            .filter((other) => other.period === period && other.inMs <= inMs && inMs < other.endMs)
            .map((other) => other.playerId);
        expect(inMs >= 0 && inMs < endMs && endMs <= getPlayedMs(document.match, period)).toBe(true);
        expect(new Set(playerIds).size).toBe(playerIds.length);
        expect(playerIds.length).toBeLessThanOrEqual(5);
    }
}

async function restartAndExpectSameMatch({ store, storage }, matchId) {
    const document = store.dispatch(readCurrentDocument(matchId));
    await store.dispatch(retrySave());
    const restartedApp = await launchStore(storage.clone());
    await restartedApp.store.dispatch(loadMatchDocuments([document.match]));
    expect(restartedApp.store.dispatch(readCurrentDocument(matchId))).toEqual({ ...document, match: pauseClock(document.match) });
    return restartedApp;
}

const stepArbitrary = fc.record({
    commandName: fc.constantFrom('restart', 'log', 'log', 'log', 'edit', 'substitute', ...Object.keys(PERIOD_COMMANDS)),
    delayMs: fc.constantFrom(0, 500, 6000, 45_000),
    choiceIndexes: fc.array(fc.nat(1000), { minLength: 16, maxLength: 16 }),
});

it.each([
    ['team', createTeam()],
    ['single', createAthlete()],
])('keeps a %s match consistent through random operations', async (_mode, squadDocument) => {
    const { document: initialDocument } = buildMatch(squadDocument);
    const matchId = initialDocument.match.id;
    const initialStorage = await createSeededStorage({ squads: [squadDocument], matches: [initialDocument] });

    const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 80, size: 'max' }), async (steps) => {
        jest.useFakeTimers({ now: START_TIME_MS, doNotFake: ['setTimeout', 'setImmediate'] });
        let app = await launchStore(initialStorage.clone());
        for (const { commandName, delayMs, choiceIndexes } of steps) {
            jest.setSystemTime(Date.now() + delayMs);
            app.store.dispatch(tickClock());
            if (commandName === 'restart') {
                app = await restartAndExpectSameMatch(app, matchId);
                continue;
            }
            const remainingIndexes = [...choiceIndexes];
            const thunk = createThunk(
                commandName,
                app.store.dispatch(readCurrentDocument(matchId)),
                (items) => items[remainingIndexes.pop() % items.length]
            );
            if (thunk) {
                app.store.dispatch(thunk);
            }
            const document = app.store.dispatch(readCurrentDocument(matchId));
            expectScoreToMatchEvents(document);
            expectLinksToResolve(document);
            expectValidStints(document);
            expect(() => assertMatchIntegrity(document, squadDocument)).not.toThrow();
        }
    });

    await fc.assert(property, { seed: 20_260_905, numRuns: 200 });
});
