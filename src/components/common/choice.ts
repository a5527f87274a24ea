export interface Choice<Value> {
    value: Value;
    label: string;
    testID?: string;
}

export interface ChoiceProps<Value> {
    /** The accessible name of the group. */
    label: string;
    choices: readonly Choice<Value>[];
    value: Value;
    onChange: (value: Value) => void;
}
