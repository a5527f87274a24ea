import { startMatch } from '@/domain/match/setup';
import type { SquadDocument } from '@/domain/schemas/squad';

import { createRandom } from '../../dev/sample/random';
import { createSampleDraft } from '../../dev/sample/sampleData';
import { simulatePlay } from '../../dev/sample/simulateMatch';
import { parseClock } from '../../test/support/factories';

/** Returns the URL and the data of a match of squad that is paused at time in its first period. */
export function createLiveScenario(squad: SquadDocument, time: string, actionCount = 140) {
    const random = createRandom(3);
    const draft = createSampleDraft(squad, 0, { nowMs: Date.parse('2026-12-19T10:30:00Z'), createId: random.createId });
    const document = simulatePlay(startMatch(draft), parseClock(time), { players: squad.players, actionCount, random });
    return { url: `/match/${document.match.id}/live`, data: { squads: [{ ...squad, matches: [] }], matches: [document] } };
}
