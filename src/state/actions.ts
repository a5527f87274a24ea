import { createAction } from '@reduxjs/toolkit';

/** Empties the squads, the matches and the clock, before the data of an import is loaded. */
export const dataCleared = createAction('app/dataCleared');

export const squadDeleted = createAction<{ squadId: string; matchIds: string[] }>('app/squadDeleted');
