import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { COURT_BOUNDS, getCourtPoint } from '@/domain/courtGeometry';
import type { MatchDocument } from '@/domain/schemas/match';
import type { Settings } from '@/domain/schemas/settings';
import type { SquadDocument } from '@/domain/schemas/squad';

import { createTeam } from './factories';
import { advanceTime, pressButton, pressControl } from './interactions';
import { buildMatch } from './matchBuilder';
import { renderApp } from './renderApp';
import { readStoredMatches } from './storedData';

interface LiveOptions {
    squad?: SquadDocument;
    /** Defaults to a new match of squad. */
    document?: MatchDocument;
    settings?: Settings;
    windowSize?: { width: number; height: number };
}

/** Opens live logging. getStoredMatch returns what storage holds at the time of the call. */
export async function renderLiveMatch(options: LiveOptions = {}) {
    const {
        squad = createTeam(),
        document = buildMatch(squad).document,
        settings,
        windowSize = { width: 844, height: 390 },
    } = options;
    Dimensions.set({ window: { ...windowSize, scale: 3, fontScale: 1 } });
    const app = await renderApp({ url: `/match/${document.match.id}/live`, squads: [squad], matches: [document], settings });
    return { ...app, getStoredMatch: () => readStoredMatches(app.storage)[0] };
}

export function pressPlayer(shirtNumber: number) {
    return pressControl('radio', new RegExp(`^${shirtNumber} `));
}

export async function pickSubstitutionPlayers(...shirtNumbers: number[]) {
    for (const shirtNumber of shirtNumbers) {
        await pressControl('checkbox', new RegExp(`^${shirtNumber} `));
    }
}

/** x and y are fractions of the playing area, as seen on the screen. */
export async function tapCourt(x: number, y: number, testId = 'court') {
    const scale = screen.getByTestId(`${testId}-bounds`).props.style.width / COURT_BOUNDS.width;
    const point = getCourtPoint({ x, y });
    act(() =>
        fireGestureHandler(getByGestureTestId(testId), [
            { x: (point.x - COURT_BOUNDS.x) * scale, y: (point.y - COURT_BOUNDS.y) * scale },
        ])
    );
    await advanceTime(0);
}

function listTexts(element) {
    return element.children.flatMap((child) => {
        if (typeof child === 'string') {
            return child;
        }
        return child.props['aria-hidden'] ? [] : listTexts(child);
    });
}

/** Returns each visible feed row as "title / details", latest first. */
export function listFeedRows() {
    return screen.queryAllByTestId('feed-entry').map((row) => listTexts(row).join(' / '));
}

export function listStripNumbers() {
    return screen.getAllByTestId(/^player-\d+$/).map((tile) => Number(tile.props.testID.replace('player-', '')));
}

export async function logPlayerAction(shirtNumber: number, buttonName: string) {
    await pressPlayer(shirtNumber);
    await pressButton(buttonName);
}
