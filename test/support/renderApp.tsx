import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/app/AppProviders';
import type { AppData } from '@/domain/schemas/appData';
import type { MatchDocument } from '@/domain/schemas/match';
import type { SquadDocument } from '@/domain/schemas/squad';
import { routes, type SquadTab } from '@/navigation/routes';

import { createFakeServices } from './fakeServices';
import { FakeStorage } from './fakeStorage';
import { advanceTime } from './interactions';
import { createSeededStorage } from './seededStorage';

interface RenderOptions extends Partial<AppData> {
    url?: string;
    /** Used as it is, in place of settings, squads and matches. */
    storage?: FakeStorage;
    languageTags?: string[];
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

export function renderSquadTab(tab: SquadTab, squadDocument: SquadDocument, matches: MatchDocument[] = []) {
    return renderApp({ url: routes.squad(squadDocument.squad.id, tab), squads: [squadDocument], matches });
}

/** Launches the app at /match/<id>/<path>, with document as the only match unless options says otherwise. */
export function renderMatchRoute(
    path: string,
    squadDocument: SquadDocument,
    { document }: { document: MatchDocument },
    options: RenderOptions = {}
) {
    return renderApp({ url: `/match/${document.match.id}/${path}`, squads: [squadDocument], matches: [document], ...options });
}
