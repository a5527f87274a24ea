import type { MatchDocument } from './match';
import type { Settings } from './settings';
import type { SquadDocument } from './squad';

/** Every document that the app stores. */
export interface AppData {
    settings: Settings;
    squads: SquadDocument[];
    matches: MatchDocument[];
}
