import { ascending } from 'd3-array';

import type { Appearance } from '../schemas/match';
import type { Player } from '../schemas/squad';

/** A player as shown for one match, with the number worn that day. */
export interface Participant extends Pick<Player, 'id' | 'name' | 'number' | 'position'> {
    /** The first name, with as much more as it takes to tell teammates apart. */
    shortName: string;
}

/** Orders by shirt number, then by name. Players with no number go last. */
export function comparePlayers(first: Pick<Player, 'name' | 'number'>, second: Pick<Player, 'name' | 'number'>): number {
    return ascending(first.number ?? Infinity, second.number ?? Infinity) || first.name.localeCompare(second.name);
}

function getInitial(word: string): string {
    return Array.from(word)[0]?.toUpperCase() ?? '';
}

/** Returns the shirt number, or the initial of a player with no number. */
export function getShirtLabel({ name, number }: Pick<Player, 'name' | 'number'>): string {
    return number === null ? getInitial(name) : String(number);
}

/** Returns the first name, then with the last initial, then with the last name. Words with no letter are skipped. */
function listNameForms(name: string): string[] {
    const [firstName = name, ...laterNames] = name.split(' ').filter((word) => word.toLowerCase() !== word.toUpperCase());
    const lastName = laterNames.at(-1);
    return lastName ? [firstName, `${firstName} ${getInitial(lastName)}.`, `${firstName} ${lastName}`] : [firstName];
}

/** Returns the shortest form of name that no other of allNames has. allNames includes name. */
export function getShortName(name: string, allNames: readonly string[]): string {
    const otherForms = allNames.filter((otherName) => otherName !== name).flatMap(listNameForms);
    return listNameForms(name).find((form) => !otherForms.includes(form)) ?? name;
}

export function listParticipants(appearances: readonly Appearance[], players: readonly Player[]): Participant[] {
    const participants = appearances.flatMap(({ playerId, number }) => {
        const player = players.find(({ id }) => id === playerId);
        return player ? [{ id: playerId, name: player.name, number, position: player.position }] : [];
    });
    const names = participants.map((participant) => participant.name);
    return participants
        .map((participant) => ({ ...participant, shortName: getShortName(participant.name, names) }))
        .sort(comparePlayers);
}

/** Returns "7 Bia", or "Bia" for a player with no number. */
export function formatParticipant({ number, shortName }: Pick<Participant, 'number' | 'shortName'>): string {
    return number === null ? shortName : `${number} ${shortName}`;
}
