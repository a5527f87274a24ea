import { createAthlete, createContext, getPlayerId } from '@test/support/factories';
import { buildMatch } from '@test/support/matchBuilder';
import { getPlayerMetric, listActionTypeIds } from '@test/support/matchQueries';

import { computeMatchStats } from '../../stats/matchStats';
import { computeRate } from '../../stats/metrics';
import { deleteEntry, undoNewestEntries } from '../corrections';
import { buildLineupTimeline, getCurrentLineup } from '../lineup';
import { deriveStints } from '../stints';
import {
    createEmptySlotSubstitution,
    createGoalkeeperChange,
    listRecentOutfieldLineups,
    resolveSubstitution,
    substitutePlayers,
    toggleAthleteOnCourt,
} from '../substitutions';

function resolveSelection(builder, outgoingNumbers, incomingNumbers) {
    const selection = { outgoingPlayerIds: outgoingNumbers.map(getPlayerId), incomingPlayerIds: incomingNumbers.map(getPlayerId) };
    return resolveSubstitution(getCurrentLineup(builder.document), selection, ['player-1', 'player-12']);
}

describe('substitutions', () => {
    it('puts the replacement in the slot of the outgoing player', () => {
        const { document } = buildMatch().substitutePlayers([7], [5]);

        expect(getCurrentLineup(document).slots).toEqual(['player-1', 'player-4', 'player-5', 'player-10', 'player-9']);
    });

    it('closes one stint and opens another', () => {
        const stints = deriveStints(buildMatch().setClock('12:00').substitutePlayers([4], [5]).endPeriod().document);

        expect(stints.filter(({ playerId }) => ['player-4', 'player-5'].includes(playerId))).toMatchObject([
            { playerId: 'player-4', inMs: 0, outMs: 720_000 },
            { playerId: 'player-5', inMs: 720_000, outMs: null },
        ]);
    });

    it('applies a change made at the interval from 0:00', () => {
        const { document } = buildMatch().endPeriod().substitutePlayers([4], [5]).finishMatch();

        expect(document.lineupChanges).toMatchObject([{ period: 2, clockMs: 0 }]);
        expect(getPlayerMetric(document, 5, 'minutes')).toBe(20);
    });

    it('waits until the counts match', () => {
        expect(resolveSelection(buildMatch(), [4, 7], [5])).toBeNull();
    });

    it('replaces the outfield players with four bench players', () => {
        expect(resolveSelection(buildMatch(), [], [5, 8, 11, 6]).outgoingPlayerIds).toEqual([
            'player-4',
            'player-7',
            'player-10',
            'player-9',
        ]);
    });

    it('has no four-player shortcut while the team is short', () => {
        expect(resolveSelection(buildMatch().logAction('red_card', 7), [], [5, 8, 11, 6])).toBeNull();
    });
});

describe('recent outfield lineups', () => {
    it('lists earlier lineups, most recent first', () => {
        const { document } = buildMatch().substitutePlayers([4], [5]).substitutePlayers([7], [8]);

        expect(listRecentOutfieldLineups(buildLineupTimeline(document))).toEqual([
            ['player-10', 'player-5', 'player-7', 'player-9'],
            ['player-10', 'player-4', 'player-7', 'player-9'],
        ]);
    });

    it('lists none while the team is short', () => {
        const { document } = buildMatch().substitutePlayers([4], [5]).logAction('red_card', 5);

        expect(listRecentOutfieldLineups(buildLineupTimeline(document))).toEqual([]);
    });

    it('leaves out a lineup with a sent-off player', () => {
        const { document } = buildMatch().logAction('red_card', 4).substitutePlayers([], [5]);

        expect(listRecentOutfieldLineups(buildLineupTimeline(document))).toEqual([]);
    });
});

describe('the goalkeeper role', () => {
    it('passes to whoever replaces the goalkeeper', () => {
        expect(getCurrentLineup(buildMatch().substitutePlayers([1], [8]).document).goalkeeperId).toBe('player-8');
    });

    it('goes to the reserve goalkeeper among several incoming players', () => {
        expect(resolveSelection(buildMatch(), [1, 4], [5, 12]).goalkeeperId).toBe('player-12');
    });

    it('goes to the player who fills the slot of a sent-off goalkeeper', () => {
        const lineup = getCurrentLineup(buildMatch().logAction('red_card', 1).document);

        expect(createEmptySlotSubstitution(lineup, 'player-12').goalkeeperId).toBe('player-12');
    });

    it('gives a conceded goal to the player who was put in goal', () => {
        const { document } = buildMatch()
            .applyOperation((source, context) => substitutePlayers(source, createGoalkeeperChange('player-9'), context))
            .logAction('goal_conceded');

        expect([getPlayerMetric(document, 9, 'goalsConceded'), getPlayerMetric(document, 1, 'goalsConceded')]).toEqual([1, 0]);
    });
});

describe('cards', () => {
    it('adds a linked red card to a second yellow', () => {
        const { events } = buildMatch().logActions(2, 'yellow_card', 7).document;

        expect(events[2]).toMatchObject({ actionTypeId: 'red_card', playerId: 'player-7', linkedEventId: events[1].id });
    });

    it.each([0, 1, 2])('reverses the sending-off when card %i of the three is deleted', (index) => {
        const source = buildMatch().logActions(2, 'yellow_card', 7).document;

        const document = deleteEntry(source, source.events[index].id, createContext());

        expect(listActionTypeIds(document)).toEqual(['yellow_card']);
        expect(getCurrentLineup(document).slots).toContain('player-7');
    });

    it('undoes a second yellow and its red card together', () => {
        const { document } = buildMatch().logActions(2, 'yellow_card', 7).applyOperation(undoNewestEntries);

        expect(listActionTypeIds(document)).toEqual(['yellow_card']);
    });

    it('ends the stint at a red card', () => {
        const { document } = buildMatch()
            .setClock('5:00')
            .substitutePlayers([4], [5])
            .setClock('8:00')
            .logAction('red_card', 5)
            .finishMatch();

        expect(getPlayerMetric(document, 5, 'minutes')).toBe(3);
    });

    it('refuses to bring a sent-off player back', () => {
        expect(() => buildMatch().logAction('red_card', 7).substitutePlayers([], [7])).toThrow('playerSentOff');
    });

    it('keeps the five after a red card for a bench player', () => {
        const { document } = buildMatch().setClock('5:00').logAction('red_card', 5);

        expect(getCurrentLineup(document).slots).not.toContain(null);
        expect(getPlayerMetric(document, 5, 'minutes')).toBe(0);
    });

    it('refuses to delete a red card whose slot was filled', () => {
        const { document } = buildMatch().logAction('red_card', 7).substitutePlayers([], [5]);

        expect(() => deleteEntry(document, document.events[0].id, createContext())).toThrow('courtFull');
    });
});

describe('time on court', () => {
    it('settles plus/minus at equal times by the logging order', () => {
        const { document } = buildMatch()
            .setClock('5:00')
            .logAction('goal', 7)
            .substitutePlayers([4], [5])
            .logAction('goal_conceded');

        expect([4, 5, 7].map((shirtNumber) => getPlayerMetric(document, shirtNumber, 'plusMinus'))).toEqual([1, -1, 0]);
    });

    it("rates an athlete's 2 goals in 14 minutes as 5.7 per 40", () => {
        const { document } = buildMatch(createAthlete())
            .logActions(2, 'goal', 7)
            .setClock('14:00')
            .applyOperation(toggleAthleteOnCourt)
            .finishMatch();

        expect(computeRate('goals', computeMatchStats(document, []).players['player-7'])).toBeCloseTo(5.7, 1);
    });
});
