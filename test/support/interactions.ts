import { act, fireEvent, screen, within } from '@testing-library/react-native';

/** Runs the timers and promises that fall due within durationMs. */
export async function advanceTime(durationMs: number) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** nativeEvent can give the position of the finger as pageX and pageY. */
export async function pressElement(element, nativeEvent = {}) {
    fireEvent.press(element, { nativeEvent });
    await advanceTime(0);
}

export function pressControl(role: string, name: string | RegExp) {
    return pressElement(screen.getByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
    return pressControl('button', name);
}

export async function pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) {
        await pressButton(name);
    }
}

export function pressTestId(testId: string) {
    return pressElement(screen.getByTestId(testId));
}

export function confirmDialog() {
    return pressTestId('dialog-confirm');
}

export async function enterText(label: string | RegExp, text: string) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime(0);
}

/** Opens the sheet of the chip or field named label, and picks choice. */
export async function selectChoice(label: string, choice: string | RegExp) {
    await pressButton(new RegExp(`^${label}: `));
    await pressControl('radio', choice);
}

export async function pressRowCommand(rowTitle: string, command: string) {
    await pressButton(`More options: ${rowTitle}`);
    await pressButton(command);
}

/** The second press lands before the first one's asynchronous work has run. */
export async function doublePressButton(name: string) {
    const button = screen.getByRole('button', { name });
    fireEvent.press(button, { nativeEvent: {} });
    fireEvent.press(button, { nativeEvent: {} });
    await advanceTime(0);
}

/** Returns the error shown inside the field named label, or null. */
export function queryFieldError(label: string) {
    const field = screen.getAllByTestId('form-field').find((element) => within(element).queryByText(label));
    return within(field).queryByRole('alert');
}
