import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/app/AppProviders';
import type { AppData } from '@/domain/schemas/appData';

import { createFakeServices } from './fakeServices';
import { FakeStorage } from './fakeStorage';
import { createSeededStorage } from './seededStorage';

interface RenderOptions extends Partial<AppData> {
    url?: string;
    /** Used as it is, in place of settings, squads and matches. */
    storage?: FakeStorage;
    languageTags?: string[];
}

/** Runs the timers and promises that fall due within durationMs. */
export async function advanceTime(durationMs: number) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the real routes and providers on fake services and fake timers. */
export async function renderApp({ url = '/', storage, languageTags, ...data }: RenderOptions = {}) {
    const isFreshInstall = Object.keys(data).length === 0;
    const services = createFakeServices(
        storage ?? (isFreshInstall ? new FakeStorage() : await createSeededStorage(data)),
        languageTags
    );
    const { getPathname } = renderRouter('./app', {
        initialUrl: url,
        wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
    });
    await advanceTime(0);
    return { services, storage: services.storage, getPathname };
}

/** Kills the app and launches it on what storage holds at this moment. */
export function restartApp(storage: FakeStorage) {
    const storageAtKill = storage.clone();
    screen.unmount();
    return renderApp({ storage: storageAtKill });
}

export async function pressElement(element) {
    fireEvent.press(element);
    await advanceTime(0);
}

export function pressControl(role: string, name: string | RegExp) {
    return pressElement(screen.getByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
    return pressControl('button', name);
}

export function pressTestId(testId: string) {
    return pressElement(screen.getByTestId(testId));
}

export function confirmDialog() {
    return pressTestId('dialog-confirm');
}

export async function enterText(label: string | RegExp, text: string) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime(0);
}

export async function pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) {
        await pressButton(name);
    }
}
