import { fireEvent, screen, within } from '@testing-library/react-native';

import type { MatchDocument } from '@/domain/schemas/match';
import type { SquadDocument } from '@/domain/schemas/squad';
import { routes, type SquadTab } from '@/navigation/routes';

import { advanceTime, pressButton, pressControl, renderApp } from './renderApp';

export function renderSquadTab(tab: SquadTab, squadDocument: SquadDocument, matches: MatchDocument[] = []) {
    return renderApp({ url: routes.squad(squadDocument.squad.id, tab), squads: [squadDocument], matches });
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
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(0);
}

/** Returns the error shown inside the field named label, or null. */
export function queryFieldError(label: string) {
    const field = screen.getAllByTestId('form-field').find((element) => within(element).queryByText(label));
    return within(field).queryByRole('alert');
}
