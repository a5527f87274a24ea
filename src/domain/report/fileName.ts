import { formatISO } from 'date-fns/formatISO';

import type { Match } from '../schemas/match';

/** Two names, the date and an extension then fit the 255 bytes that a file system allows. */
const MAX_NAME_SIZE_BYTES = 110;

/** Every ASCII character but letters, digits and "&'()_-", since file systems or Android's URI parser reject many of them. */
const UNSAFE_CHARACTERS = /[^\w&'()\u00a1-\uffff-]+/g;

function sanitizeName(name: string): string {
    const encoder = new TextEncoder();
    const characters = Array.from(name.replace(UNSAFE_CHARACTERS, ' '));
    while (encoder.encode(characters.join('')).length > MAX_NAME_SIZE_BYTES) {
        characters.pop();
    }
    return characters.join('').trim();
}

/** Returns "2026-12-12 Falcões vs Vila Nova", with the local date of kickoff. subjectName is the squad or the player. */
export function createFileBaseName(subjectName: string, { kickoff, opponent }: Pick<Match, 'kickoff' | 'opponent'>): string {
    const date = formatISO(kickoff, { representation: 'date' });
    return [date, sanitizeName(subjectName), 'vs', sanitizeName(opponent)].filter(Boolean).join(' ');
}
