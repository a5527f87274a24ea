import { createAthlete, createContext, getPlayerId, parseClock } from '@test/support/factories';
import { buildMatch } from '@test/support/matchBuilder';
import { getPlayerMetric, getScoreText, listActionTypeIds } from '@test/support/matchQueries';

import { addMissedEvent, deleteEntry, editEvent, moveLineupChange, undoNewestEntries } from '../corrections';
import { createEventDraft, resolveEventDraft } from '../eventDraft';
import { getCurrentLineup } from '../lineup';

function buildAssistedGoal() {
    return buildMatch()
        .setClock('10:00')
        .logAction('goal', 7, { assistPlayerId: getPlayerId(10), attackType: 'set_piece' }).document;
}

function editFirstEvent(document, changes) {
    return editEvent(document, document.events[0].id, changes, createContext());
}

describe('editEvent', () => {
    it('turns a shot with outcome goal into a goal', () => {
        const document = editFirstEvent(buildMatch().logAction('shot', 7).document, { outcome: 'goal' });

        expect(listActionTypeIds(document)).toEqual(['goal']);
        expect(getScoreText(document)).toBe('1–0');
    });

    it('turns a goal with another outcome into a shot with no assist', () => {
        const document = editFirstEvent(buildAssistedGoal(), { outcome: 'blocked' });

        expect(document.events).toMatchObject([
            { actionTypeId: 'shot', outcome: 'blocked', assistPlayerId: null, attackType: null },
        ]);
        expect(getScoreText(document)).toBe('0–0');
    });

    it('clears the player and the location of an event that becomes a conceded goal', () => {
        const document = editFirstEvent(buildMatch().logAction('save', 1, { x: 0.1, y: 0.5 }).document, {
            actionTypeId: 'goal_conceded',
        });

        expect(document.events).toMatchObject([{ playerId: null, x: null, y: null, againstUs: true }]);
    });

    it('moves the assist with its goal', () => {
        const document = editFirstEvent(buildAssistedGoal(), { clockMs: 60_000 });

        expect(document.events.map((event) => event.clockMs)).toEqual([60_000, 60_000]);
    });

    it('mirrors a change of the assist event on the goal', () => {
        const source = buildAssistedGoal();

        const document = editEvent(source, source.events[1].id, { playerId: getPlayerId(4) }, createContext());

        expect(document.events[0].assistPlayerId).toBe('player-4');
    });

    it('refuses the scorer as assister', () => {
        expect(() => editFirstEvent(buildAssistedGoal(), { assistPlayerId: getPlayerId(7) })).toThrow('assisterIsScorer');
    });

    it('checks the assister against the lineup at the edited time', () => {
        const { document } = buildMatch()
            .setClock('5:00')
            .substitutePlayers([4], [5])
            .setClock('6:00')
            .logAction('goal', 7, { assistPlayerId: getPlayerId(5) });

        expect(() => editFirstEvent(document, { clockMs: parseClock('4:00') })).toThrow('assisterNotOnCourt');
    });

    it('refuses a player who was on the bench', () => {
        expect(() => editFirstEvent(buildAssistedGoal(), { playerId: getPlayerId(5) })).toThrow('actionOffCourt');
    });

    it("refuses a red card before one of the player's actions", () => {
        const { document } = buildMatch().logAction('foul_committed', 7).setClock('1:00').logAction('shot', 7);

        expect(() => editFirstEvent(document, { actionTypeId: 'red_card' })).toThrow('playerSentOff');
    });

    it("refuses to turn a bench player's card into an action on court", () => {
        const { document } = buildMatch().logAction('yellow_card', 5);

        expect(() => editFirstEvent(document, { actionTypeId: 'shot' })).toThrow('actionOffCourt');
    });

    it('turns a red card into a foul by the player that it sent off', () => {
        const document = editFirstEvent(buildMatch().logAction('red_card', 7).document, { actionTypeId: 'foul_committed' });

        expect(listActionTypeIds(document)).toEqual(['foul_committed']);
    });

    it('refuses a time that has not been played', () => {
        expect(() => editFirstEvent(buildAssistedGoal(), { clockMs: parseClock('10:01') })).toThrow('timeNotPlayed');
    });
});

describe('addMissedEvent', () => {
    it('inserts the event in an earlier period', () => {
        const source = buildMatch().endPeriod().startNextPeriod().logAction('loss', 4).document;
        const draft = { ...createEventDraft({ period: 1, clockMs: 90_000 }), playerId: getPlayerId(9) };

        const document = addMissedEvent(source, resolveEventDraft(source, draft), createContext());

        expect(listActionTypeIds(document)).toEqual(['goal', 'loss']);
        expect(getScoreText(document)).toBe('1–0');
    });

    it("adds an athlete's assist as a team goal with an assister", () => {
        const source = buildMatch(createAthlete()).document;
        const draft = { ...createEventDraft({ period: 1, clockMs: 0 }), buttonId: 'team_goal', assistPlayerId: getPlayerId(7) };

        const document = addMissedEvent(source, resolveEventDraft(source, draft), createContext());

        expect([getPlayerMetric(document, 7, 'assists'), getPlayerMetric(document, 7, 'goals')]).toEqual([1, 0]);
    });
});

describe('deleteEntry', () => {
    it('deletes the assist with its goal', () => {
        const source = buildAssistedGoal();

        const document = deleteEntry(source, source.events[0].id, createContext());

        expect(document.events).toEqual([]);
        expect(getScoreText(document)).toBe('0–0');
    });

    it('keeps the goal of a deleted assist', () => {
        const source = buildAssistedGoal();

        expect(deleteEntry(source, source.events[1].id, createContext()).events).toMatchObject([
            { actionTypeId: 'goal', assistPlayerId: null },
        ]);
    });

    it('refuses to delete a substitution that a later one depends on', () => {
        const { document } = buildMatch().substitutePlayers([4], [5]).substitutePlayers([5], [8]);

        expect(() => deleteEntry(document, document.lineupChanges[0].id, createContext())).toThrow('playerNotOnCourt');
    });
});

describe('undoNewestEntries', () => {
    it('removes the assist before its goal', () => {
        expect(listActionTypeIds(undoNewestEntries(buildAssistedGoal(), createContext()))).toEqual(['goal']);
    });

    it('reverses a substitution', () => {
        const { document } = buildMatch().logAction('loss', 4).substitutePlayers([4], [5]).applyOperation(undoNewestEntries);

        expect(getCurrentLineup(document).slots).toContain('player-4');
        expect(listActionTypeIds(document)).toEqual(['loss']);
    });

    it('removes the entry logged last, whatever its time', () => {
        const { document } = buildMatch().setClock('9:00').logAction('loss', 4).logAction('shot', 7, { clockMs: 1000 });

        expect(listActionTypeIds(undoNewestEntries(document, createContext()))).toEqual(['loss']);
    });
});

describe('moveLineupChange', () => {
    it('moves the minutes with the substitution', () => {
        const source = buildMatch().setClock('12:00').substitutePlayers([4], [5]).endPeriod().document;

        const document = moveLineupChange(source, source.lineupChanges[0].id, { period: 1, clockMs: parseClock('9:00') });

        expect([getPlayerMetric(document, 4, 'minutes'), getPlayerMetric(document, 5, 'minutes')]).toEqual([9, 11]);
    });

    it('names the later change that it contradicts', () => {
        const { document } = buildMatch()
            .setClock('5:00')
            .substitutePlayers([4], [5])
            .setClock('8:00')
            .substitutePlayers([5], [8])
            .setClock('10:00');

        expect(() => moveLineupChange(document, document.lineupChanges[0].id, { period: 1, clockMs: parseClock('9:00') })).toThrow(
            'playerNotOnCourt violated: {"playerId":"player-5","clockMs":480000}'
        );
    });
});
