import { type Context, use } from 'react';

/** Throws when no provider of context is mounted above the caller. */
export function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
    const value = use(context);
    if (value === null) {
        throw new Error(`${contextName} has no provider`);
    }
    return value;
}
