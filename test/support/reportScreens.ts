import type { MatchDocument } from '@/domain/schemas/match';
import type { SquadDocument } from '@/domain/schemas/squad';

import { renderApp } from './renderApp';

/** Launches the app at /match/<id>/<path>, with document as the only match unless options says otherwise. */
export function renderMatchRoute(
    path: string,
    squadDocument: SquadDocument,
    { document }: { document: MatchDocument },
    options: Parameters<typeof renderApp>[0] = {}
) {
    return renderApp({ url: `/match/${document.match.id}/${path}`, squads: [squadDocument], matches: [document], ...options });
}
