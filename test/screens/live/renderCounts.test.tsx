import { screen } from '@testing-library/react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { CourtMarkings } from '@/components/court/CourtMarkings';
import { createTeam } from '@test/support/factories';
import { advanceTime, pressButton } from '@test/support/interactions';
import { pressPlayer, renderLiveMatch, tapCourt } from '@test/support/liveScreen';
import { buildMatch } from '@test/support/matchBuilder';

// Each mock renders the real component and records its calls.
jest.mock('@/components/common/AppText', () => ({ AppText: jest.fn(jest.requireActual('@/components/common/AppText').AppText) }));
jest.mock('@/components/common/Touchable', () => ({
    Touchable: jest.fn(jest.requireActual('@/components/common/Touchable').Touchable),
}));
jest.mock('@/components/court/CourtMarkings', () => ({
    CourtMarkings: jest.fn(jest.requireActual('@/components/court/CourtMarkings').CourtMarkings),
}));

function listRenderedProps(component) {
    return component.mock.calls.map(([props]) => props);
}

beforeEach(async () => {
    const squad = createTeam();
    await renderLiveMatch({ squad, document: buildMatch(squad).logActions(300, 'loss', 9).setClock('5:00').document });
    await pressButton('Start the clock');
    expect(CourtMarkings).toHaveBeenCalled();
    jest.clearAllMocks();
});

it("renders only the clock, the five stint times and the time on Home's Resume card on a tick", async () => {
    await advanceTime(1000);

    expect(listRenderedProps(AppText).map(({ children }) => children)).toEqual([
        'Live · 1st half · 5:01',
        ...Array(6).fill('5:01'),
    ]);
    expect(Touchable).not.toHaveBeenCalled();
});

it('does not render the court markings when an action is logged', async () => {
    await pressPlayer(4);
    await pressButton('Recovery');
    await tapCourt(0.5, 0.5);

    expect(CourtMarkings).not.toHaveBeenCalled();
});

it('renders only the new feed row when an action is logged', async () => {
    await pressButton('Them goal');

    expect(listRenderedProps(Touchable).filter(({ testID }) => testID === 'feed-entry')).toHaveLength(1);
    expect(listRenderedProps(AppText).filter(({ children }) => children === '0:00 · 9 Theo')).toEqual([]);
});

it('mounts only a window of a feed of 300 entries', () => {
    expect(screen.getAllByTestId('feed-entry')).toHaveLength(8);
});
