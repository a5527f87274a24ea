import { createAction } from '@reduxjs/toolkit';

/** Empties every slice that holds stored data, before the data of an import is loaded. */
export const dataCleared = createAction('app/dataCleared');

export const squadDeleted = createAction<{ squadId: string; matchIds: string[] }>('app/squadDeleted');
