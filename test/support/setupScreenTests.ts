import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// The library's own mock, which expo-router installs, has no useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
    ...jest.requireActual('react-native-reanimated/mock'),
    useReducedMotion: () => false,
}));

const consoleMessages: string[] = [];

beforeEach(() => {
    for (const method of ['error', 'warn'] as const) {
        jest.spyOn(console, method).mockImplementation((...values) => consoleMessages.push(format(...values)));
    }
});

// A console error or warning fails the test that caused it.
afterEach(() => {
    expect(consoleMessages.splice(0)).toEqual([]);
});
