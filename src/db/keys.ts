/** Holds the generation whose keys are in use. A backup import fills the next generation, then switches to it. */
export const GENERATION_KEY = 'quinteto/generation';
export const INITIAL_GENERATION = 0;

/** Written with every value: on iOS only a short value forces the manifest that lists the long ones to disk. */
export const REVISION_KEY = 'quinteto/revision';

const DATA_KEY_PREFIX = 'quinteto/data/';

export interface MatchReference {
    squadId: string;
    id: string;
}

export interface GenerationKeys {
    prefix: string;
    settings: string;
    clockCheckpoint: string;
    getSquadKey: (squadId: string) => string;
    /** Holds a copy of the name, to say which squad is affected when its document is unreadable. */
    getSquadNameKey: (squadId: string) => string;
    getMatchKey: (match: MatchReference) => string;
    listSquadIds: (allKeys: readonly string[]) => string[];
    listMatches: (allKeys: readonly string[]) => MatchReference[];
    /** Returns the name key and the match keys of each squad that isIncluded accepts. */
    listSquadChildKeys: (allKeys: readonly string[], isIncluded: (squadId: string) => boolean) => string[];
}

function listKeySuffixes(allKeys: readonly string[], prefix: string): string[] {
    return allKeys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

export function getGenerationKeys(generation: number): GenerationKeys {
    const prefix = `${DATA_KEY_PREFIX}${generation}/`;
    const keys: GenerationKeys = {
        prefix,
        settings: `${prefix}settings`,
        clockCheckpoint: `${prefix}clock`,
        getSquadKey: (squadId) => `${prefix}squad/${squadId}`,
        getSquadNameKey: (squadId) => `${prefix}squad-name/${squadId}`,
        getMatchKey: ({ squadId, id }) => `${prefix}match/${squadId}/${id}`,
        listSquadIds: (allKeys) => listKeySuffixes(allKeys, `${prefix}squad/`),
        listMatches: (allKeys) =>
            listKeySuffixes(allKeys, `${prefix}match/`).map((suffix) => {
                const [squadId, id] = suffix.split('/');
                return { squadId, id };
            }),
        listSquadChildKeys: (allKeys, isIncluded) => [
            ...listKeySuffixes(allKeys, `${prefix}squad-name/`).filter(isIncluded).map(keys.getSquadNameKey),
            ...keys
                .listMatches(allKeys)
                .filter((match) => isIncluded(match.squadId))
                .map(keys.getMatchKey),
        ],
    };
    return keys;
}

/** Returns the data keys that belong to any generation but keys. */
export function listInactiveKeys(allKeys: readonly string[], keys: GenerationKeys): string[] {
    return allKeys.filter((key) => key.startsWith(DATA_KEY_PREFIX) && !key.startsWith(keys.prefix));
}
