import { launchApp } from '@/state/storage/storageThunks';
import { createStore } from '@/state/store';

import { FakeStorage } from './fakeStorage';

/** Every function is a Jest mock. */
export function createFakeServices(storage = new FakeStorage(), languageTags = ['en-GB']) {
    return {
        storage,
        getLanguageTags: jest.fn(() => languageTags),
        shareFile: jest.fn().mockResolvedValue(undefined),
        pickFile: jest.fn().mockResolvedValue(null),
        printPdf: jest.fn().mockResolvedValue('file:///cache/print.pdf'),
        captureView: jest.fn().mockResolvedValue('file:///cache/capture.png'),
        playHaptic: jest.fn(),
        setLandscapeLock: jest.fn(),
        setKeepAwake: jest.fn(),
        setColorScheme: jest.fn(),
        DateTimePicker: jest.fn(() => null),
    };
}

/** Launches the real store, with no screens. */
export async function launchStore(storage = new FakeStorage()) {
    const services = createFakeServices(storage);
    const store = createStore(services);
    await store.dispatch(launchApp());
    return { store, services, storage };
}
