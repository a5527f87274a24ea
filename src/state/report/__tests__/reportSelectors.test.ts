import { createTeam, getPlayerId } from '@test/support/factories';
import { launchStore } from '@test/support/fakeServices';
import { buildMatch } from '@test/support/matchBuilder';
import { createSeededStorage } from '@test/support/seededStorage';

import { selectMatchReport } from '../reportSelectors';
import { loadFeedbackCards } from '../reportThunks';

const team = createTeam();
const { document } = buildMatch(team, { kickoff: '2026-09-12T10:00:00.000Z' }).finishMatch();

async function launchWithEarlierMatch(matchOptions = {}) {
    const matches = [buildMatch(team, matchOptions).finishMatch().document, document];
    const { store } = await launchStore(await createSeededStorage({ squads: [team], matches }));
    return { store, report: selectMatchReport(store.getState(), document, team) };
}

it('keeps the report cached while other matches load', async () => {
    const { store, report } = await launchWithEarlierMatch();

    await store.dispatch(loadFeedbackCards(report));

    expect(selectMatchReport(store.getState(), document, team)).toBe(report);
});

it.each([
    ['played in the earlier match', {}, false],
    ['was absent from the earlier match', { absentNumbers: [7] }, true],
    ['played earlier only in another season', { seasonId: 'other-season' }, true],
])('sets isFirstMatch for a player who %s', async (_description, matchOptions, expected) => {
    const { store, report } = await launchWithEarlierMatch(matchOptions);

    const cards = await store.dispatch(loadFeedbackCards(report));

    expect(cards.get(getPlayerId(7)).isFirstMatch).toBe(expected);
});
