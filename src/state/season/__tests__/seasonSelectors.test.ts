import type { MatchDocument } from '@/domain/schemas/match';
import { addSeason } from '@/domain/season/seasons';
import { createContext, createDraft, createTeam } from '@test/support/factories';
import { launchStore } from '@test/support/fakeServices';
import { buildBallBalanceSeason, buildWeeklyMatch } from '@test/support/seasonBuilder';
import { createSeededStorage } from '@test/support/seededStorage';

import { updateMatchDetails } from '../../matches/setupThunks';
import { selectSquadDocument } from '../../squads/squadSelectors';
import { selectSeasonMatches } from '../seasonSelectors';
import { loadSeason, startSeason } from '../seasonThunks';

const team = addSeason(createTeam(), '2027', createContext());
const [pastSeason, currentSeason] = team.seasons;
const seasonDocuments = buildBallBalanceSeason(team, [1, 2, 3]);

async function launchSeason(matches: MatchDocument[]) {
    const { store, storage } = await launchStore(await createSeededStorage({ squads: [team], matches }));
    const getSquadDocument = () => selectSquadDocument(store.getState(), team.squad.id);
    const getMatches = () => selectSeasonMatches(store.getState(), getSquadDocument(), currentSeason.id);
    return {
        store,
        storage,
        getMatches,
        listOpponents: () => getMatches().map(({ match }) => match.opponent),
        loadMatches: () => store.dispatch(loadSeason(getSquadDocument(), currentSeason.id)),
    };
}

describe('opening a season', () => {
    it('reads each of its finished matches once, and no other match', async () => {
        const pastMatch = buildWeeklyMatch(team, 1, { seasonId: pastSeason.id }).finishMatch().document;
        const { storage, loadMatches } = await launchSeason([pastMatch, ...seasonDocuments]);
        const launchReadCount = storage.readKeys.length;

        await loadMatches();
        await loadMatches();

        expect(storage.readKeys.slice(launchReadCount)).toEqual(seasonDocuments.map(({ match }) => storage.findKey(match.id)));
    });

    it('publishes the matches once, after the last read', async () => {
        const { store, getMatches, loadMatches } = await launchSeason(seasonDocuments);
        const results = new Set();
        store.subscribe(() => results.add(getMatches()?.length ?? null));

        await loadMatches();

        expect([...results]).toEqual([null, 3]);
    });

    it('leaves out drafts and unfinished matches', async () => {
        const { listOpponents, loadMatches } = await launchSeason([
            seasonDocuments[0],
            createDraft(team),
            buildWeeklyMatch(team, 4).document,
        ]);

        await loadMatches();

        expect(listOpponents()).toEqual(['Rival 1']);
    });

    it('keeps the identity of its result through an unrelated change', async () => {
        const { store, getMatches, loadMatches } = await launchSeason(seasonDocuments);
        await loadMatches();
        const matches = getMatches();

        store.dispatch(startSeason(team.squad.id, '2028'));

        expect(getMatches()).toBe(matches);
    });

    it('orders the matches by kickoff after one is corrected', async () => {
        const { store, listOpponents, loadMatches } = await launchSeason(seasonDocuments);
        const { match } = seasonDocuments[0];
        await loadMatches();

        store.dispatch(updateMatchDetails(match.id, { ...match, kickoff: '2026-12-01T10:00:00.000Z' }));

        expect(listOpponents()).toEqual(['Rival 2', 'Rival 3', 'Rival 1']);
    });
});
