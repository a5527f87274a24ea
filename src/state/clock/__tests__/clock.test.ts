import { createTeam, START_TIME_MS } from '@test/support/factories';
import { launchStore } from '@test/support/fakeServices';
import { buildMatch } from '@test/support/matchBuilder';
import { createSeededStorage } from '@test/support/seededStorage';

import { selectMatch } from '../../live/liveSelectors';
import { retrySave } from '../../storage/storageThunks';
import { selectClockMs } from '../clockSelectors';
import { selectInterruption } from '../clockSlice';
import { shiftClock, tickClock, toggleClock } from '../clockThunks';

const team = createTeam();
const matches = [buildMatch(team).document, buildMatch(team).document];
const [matchId, otherMatchId] = matches.map(({ match }) => match.id);

let store;
let storage;

function tickAfter(durationMs) {
    jest.setSystemTime(Date.now() + durationMs);
    store.dispatch(tickClock());
}

async function relaunchAfter(durationMs) {
    await store.dispatch(retrySave());
    jest.setSystemTime(Date.now() + durationMs);
    return (await launchStore(storage.clone())).store.getState();
}

beforeEach(async () => {
    jest.useFakeTimers({ now: START_TIME_MS, doNotFake: ['setTimeout', 'setImmediate'] });
    ({ store, storage } = await launchStore(await createSeededStorage({ squads: [team], matches })));
    store.dispatch(toggleClock(matchId));
});

describe('the running clock', () => {
    it('counts the time spent in the background with no ticks', () => {
        tickAfter(300_000);

        expect(selectClockMs(store.getState(), matchId)).toBe(300_000);
    });

    it('runs past the period length', () => {
        tickAfter(1_260_000);

        expect(selectClockMs(store.getState(), matchId)).toBe(1_260_000);
    });

    it('counts no time while paused', () => {
        tickAfter(5000);
        store.dispatch(toggleClock(matchId));
        tickAfter(60_000);

        expect(selectClockMs(store.getState(), matchId)).toBe(5000);
    });

    it('continues from its reading when the device clock moves backwards', () => {
        tickAfter(60_000);
        tickAfter(-3_600_000);
        tickAfter(1000);

        expect(selectClockMs(store.getState(), matchId)).toBe(61_000);
    });

    it('pauses when the clock of another match starts', () => {
        jest.setSystemTime(Date.now() + 4000);

        store.dispatch(toggleClock(otherMatchId));

        expect(selectMatch(store.getState(), matchId)).toMatchObject({ status: 'paused', clockMs: 4000 });
    });
});

describe('after a kill', () => {
    it('pauses the match at the last checkpoint', async () => {
        tickAfter(42_000);

        expect(selectMatch(await relaunchAfter(90_000), matchId)).toMatchObject({ status: 'paused', clockMs: 42_000 });
    });

    it('ignores a checkpoint older than the last clock edit', async () => {
        tickAfter(42_000);
        store.dispatch(shiftClock(matchId, -30_000));

        expect(selectMatch(await relaunchAfter(0), matchId).clockMs).toBe(12_000);
    });

    it('offers the missed time when less than a period has passed', async () => {
        tickAfter(42_000);

        expect(selectInterruption(await relaunchAfter(90_000))).toEqual({ matchId, missedMs: 90_000 });
    });

    it('offers no time when a period has passed', async () => {
        expect(selectInterruption(await relaunchAfter(1_200_000))).toEqual({ matchId, missedMs: null });
    });
});
