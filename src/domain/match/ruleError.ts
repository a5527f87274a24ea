export type MatchRuleCode =
    | 'playerRequired'
    | 'playerNotOnCourt'
    | 'playerAlreadyOnCourt'
    | 'playerSentOff'
    | 'courtFull'
    | 'assistWithoutGoal'
    | 'assisterIsScorer'
    | 'assisterNotOnCourt'
    | 'timeNotPlayed';

interface MatchRuleDetails {
    playerId?: string;
    /** Clock time of the entry that breaks the rule. */
    clockMs?: number;
}

/** Thrown by a match operation that would break a rule. The input document stays unchanged. */
export class MatchRuleError extends Error {
    readonly code: MatchRuleCode;
    readonly details: MatchRuleDetails;

    constructor(code: MatchRuleCode, details: MatchRuleDetails = {}) {
        super(`Match rule ${code} violated: ${JSON.stringify(details)}`);
        this.code = code;
        this.details = details;
    }
}
