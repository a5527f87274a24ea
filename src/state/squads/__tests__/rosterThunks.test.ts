import type { MatchDocument } from '@/domain/schemas/match';
import { createDraft, createTeam, getPlayerId } from '@test/support/factories';
import { launchStore } from '@test/support/fakeServices';
import { buildMatch } from '@test/support/matchBuilder';
import { addDefaultImprovementGoal } from '@test/support/seasonBuilder';
import { createSeededStorage } from '@test/support/seededStorage';
import { readStoredMatches, readStoredSquads } from '@test/support/storedData';

import { retrySave } from '../../storage/storageThunks';
import { archivePlayer, deletePlayer } from '../rosterThunks';

const team = addDefaultImprovementGoal(createTeam(), { playerId: getPlayerId(8) });
const benchPlayer = team.players.find(({ number }) => number === 8);

async function launchTeam(match: MatchDocument) {
    return launchStore(await createSeededStorage({ squads: [team], matches: [match] }));
}

describe('deletePlayer', () => {
    it.each([
        ['playing time and no event', buildMatch(team).setClock('5:00').substitutePlayers([7], [8]).finishMatch(), 'hasHistory'],
        ['a card on the bench', buildMatch(team).logAction('yellow_card', 8).finishMatch(), 'hasHistory'],
        ['an appearance in an unfinished match', buildMatch(team), 'matchInProgress'],
    ])('refuses a player with %s', async (_history, { document }, expected) => {
        const { store } = await launchTeam(document);

        expect(await store.dispatch(deletePlayer(benchPlayer))).toBe(expected);
    });

    it('refuses while a match cannot be read', async () => {
        const { store, storage } = await launchTeam(buildMatch(team).finishMatch().document);
        storage.unreadableKeyPattern = /\/match\//;

        expect(await store.dispatch(deletePlayer(benchPlayer))).toBe('unreadableMatch');
    });

    it.each([
        ['stayed on the bench', buildMatch(team).finishMatch().document],
        ['starts in a draft', createDraft(team, { starterNumbers: [8] })],
    ])('leaves no stored reference to a player who %s', async (_history, match) => {
        const { store, storage } = await launchTeam(match);

        await store.dispatch(deletePlayer(benchPlayer));
        await store.dispatch(retrySave());

        expect(JSON.stringify([readStoredSquads(storage), readStoredMatches(storage)])).not.toContain(benchPlayer.id);
    });
});

describe('archivePlayer', () => {
    it('accepts a player who is only in a draft', async () => {
        const { store } = await launchTeam(createDraft(team));

        expect(store.dispatch(archivePlayer(benchPlayer))).toBe(true);
    });
});
