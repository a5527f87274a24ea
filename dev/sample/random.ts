import { bisectRight, cumsum } from 'd3-array';
import { randomLcg } from 'd3-random';
import { v4 as createUuid } from 'uuid';

export interface Random {
    getNumber: (min: number, max: number) => number;
    getBoolean: (probability: number) => boolean;
    /** Picks with a probability proportional to getWeight, or uniformly without it. */
    pickItem: <Item>(items: readonly Item[], getWeight?: (item: Item) => number) => Item;
    createId: () => string;
}

/** The same seed gives the same sequence. */
export function createRandom(seed: number): Random {
    const getFraction = randomLcg(seed);
    return {
        getNumber: (min, max) => min + getFraction() * (max - min),
        getBoolean: (probability) => getFraction() < probability,
        pickItem(items, getWeight = () => 1) {
            const cumulativeWeights = cumsum(items, getWeight);
            return items[bisectRight(cumulativeWeights, getFraction() * cumulativeWeights[items.length - 1])];
        },
        createId: () => createUuid({ random: Uint8Array.from({ length: 16 }, () => getFraction() * 256) }),
    };
}
