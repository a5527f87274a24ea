import { useState } from 'react';

/**
 * Returns value, or the last one that was defined. value must keep its identity between renders.
 * The router applies a navigation one render after the store changes, so a screen that deletes its own record and goes back
 * would otherwise slide out as "not found".
 */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
    const [lastValue, setLastValue] = useState(value);
    if (value !== undefined && value !== lastValue) {
        setLastValue(value);
    }
    return value ?? lastValue;
}
