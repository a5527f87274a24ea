type MatchRuleCode =
    | 'playerRequired'
    | 'playerNotOnCourt'
    | 'playerAlreadyOnCourt'
    | 'playerSentOff'
    | 'courtFull'
    | 'assistWithoutGoal'
    | 'assisterIsScorer'
    | 'assisterNotOnCourt'
    | 'actionOffCourt'
    | 'endNotAfterStart'
    | 'timeNotPlayed';

export interface MatchRuleViolation {
    code: MatchRuleCode;
    playerId?: string;
    /** Clock time of the entry that breaks the rule. */
    clockMs?: number;
}

/** Thrown by a match operation that would break a rule. The input document stays unchanged. */
export class MatchRuleError extends Error {
    readonly violation: MatchRuleViolation;

    constructor(code: MatchRuleCode, details: Omit<MatchRuleViolation, 'code'> = {}) {
        super(`Match rule ${code} violated: ${JSON.stringify(details)}`);
        this.violation = { code, ...details };
    }
}
