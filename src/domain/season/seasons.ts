import type { OperationContext } from '../operationContext';
import type { Season, SquadDocument } from '../schemas/squad';
import { createSeason } from '../squad/squadDocument';

export function setCurrentSeason(document: SquadDocument, seasonId: string): SquadDocument {
    return { ...document, seasons: document.seasons.map((season) => ({ ...season, isCurrent: season.id === seasonId })) };
}

/** The new season becomes the current one. */
export function addSeason(document: SquadDocument, label: string, context: OperationContext): SquadDocument {
    const season = createSeason(document.squad.id, label, context);
    return setCurrentSeason({ ...document, seasons: [...document.seasons, season] }, season.id);
}

export function renameSeason(document: SquadDocument, seasonId: string, label: string): SquadDocument {
    return { ...document, seasons: document.seasons.map((season) => (season.id === seasonId ? { ...season, label } : season)) };
}

/** Counts matches of every status. */
export function countSeasonMatches({ matches }: SquadDocument, seasonId: string): number {
    return matches.filter((match) => match.seasonId === seasonId).length;
}

/** Returns why the season cannot be deleted, or null when it can. */
export function findSeasonDeletionRefusal(document: SquadDocument, seasonId: string): 'hasMatches' | 'onlySeason' | null {
    if (document.seasons.length === 1) {
        return 'onlySeason';
    }
    return countSeasonMatches(document, seasonId) > 0 ? 'hasMatches' : null;
}

/** Removing the current season makes the newest remaining one current. */
export function removeSeason(source: SquadDocument, seasonId: string): SquadDocument {
    const refusal = findSeasonDeletionRefusal(source, seasonId);
    if (refusal) {
        throw new Error(`Cannot remove seasonId ${seasonId}: ${refusal}`);
    }
    const seasons = source.seasons.filter(({ id }) => id !== seasonId);
    const currentSeason = seasons.find((season) => season.isCurrent) ?? seasons[seasons.length - 1];
    return setCurrentSeason({ ...source, seasons }, currentSeason.id);
}

export function isSeasonLabelTaken(seasons: readonly Season[], label: string): boolean {
    return seasons.some((season) => season.label.toLowerCase() === label.toLowerCase());
}

/** Increments each number in the newest label: "2026/27" gives "2027/28". Returns "" when that label is taken. */
export function suggestSeasonLabel(seasons: readonly Season[]): string {
    const newestLabel = seasons[seasons.length - 1].label;
    const label = newestLabel.replace(/\d+/g, (digits) => String(Number(digits) + 1).padStart(digits.length, '0'));
    return isSeasonLabelTaken(seasons, label) ? '' : label;
}
