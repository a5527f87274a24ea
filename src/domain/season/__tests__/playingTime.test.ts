import type { MatchDocument } from '@/domain/schemas/match';
import { updatePlayer } from '@/domain/squad/roster';
import { createTeam, getPlayerId } from '@test/support/factories';
import { buildBallBalanceSeason, buildWeeklyMatch, createSeasonMatches } from '@test/support/seasonBuilder';

import { listPlayingTimes } from '../playingTime';

const team = createTeam();
const teamWithArchivedPlayer = updatePlayer(team, getPlayerId(7), { archived: true });

function findPlayingTime(documents: MatchDocument[], { players } = team) {
    return listPlayingTimes(createSeasonMatches(documents), players).find(({ player }) => player.number === 7);
}

function buildSubstitutionMatch(time: string) {
    return buildWeeklyMatch(team, 1).setClock(time).substitutePlayers([7], [8]).finishMatch().document;
}

describe('listPlayingTimes', () => {
    it('counts a match on the bench against the share', () => {
        expect(findPlayingTime(buildBallBalanceSeason(team, [1, 'bench']))).toMatchObject({ playedMatchCount: 1, share: 0.5 });
    });

    it('does not count an absence against the share', () => {
        expect(findPlayingTime(buildBallBalanceSeason(team, [1, 'absent'])).share).toBe(1);
    });

    it('has no share for a player who attended no match', () => {
        expect(findPlayingTime(buildBallBalanceSeason(team, ['absent']))).toMatchObject({ share: null, isLow: false });
    });

    it.each([
        ['9:59', true],
        ['10:00', false],
    ])('with an even split of 20 minutes, %s on court sets isLow to %s', (time, expected) => {
        expect(findPlayingTime([buildSubstitutionMatch(time)]).isLow).toBe(expected);
    });

    it('orders by share, then by shirt number', () => {
        const playingTimes = listPlayingTimes(createSeasonMatches([buildSubstitutionMatch('10:00')]), team.players);

        expect(playingTimes.map(({ player }) => player.number)).toEqual([1, 4, 9, 10, 8, 7, 5, 6, 11, 12]);
    });

    it('keeps an archived player who attended a match', () => {
        expect(findPlayingTime(buildBallBalanceSeason(team, [1]), teamWithArchivedPlayer).playingTimeMs).toBe(2_400_000);
    });

    it('leaves out an archived player who attended none', () => {
        expect(findPlayingTime(buildBallBalanceSeason(team, ['absent']), teamWithArchivedPlayer)).toBeUndefined();
    });
});
