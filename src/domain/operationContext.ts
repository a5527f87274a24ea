/** The time and id sources of a domain operation. The caller passes them in, so every operation is deterministic. */
export interface OperationContext {
    nowMs: number;
    createId: () => string;
}

export function getIsoTimestamp({ nowMs }: OperationContext): string {
    return new Date(nowMs).toISOString();
}
