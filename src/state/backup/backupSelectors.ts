import { createSelector } from '@reduxjs/toolkit';
import { difference } from 'd3-array';

import { type DataSummary, summarizeSquads } from '@/domain/backup/summary';

import { selectSettings, selectSettingsFailure } from '../settings/settingsSlice';
import { selectSquadDocuments, selectUnreadableSquads } from '../squads/squadSelectors';
import type { RootState } from '../store';

const REMINDER_MATCH_COUNT = 5;

/** Returns the number of finished matches that the last export does not hold as finished. */
export const selectUnexportedMatchCount = createSelector([selectSquadDocuments, selectSettings], (squads, settings): number => {
    const finishedMatches = squads.flatMap(({ matches }) => matches).filter(({ status }) => status === 'finished');
    const finishedMatchIds = finishedMatches.map(({ id }) => id);
    return difference(finishedMatchIds, settings.exportedMatchIds).size;
});

/** False while the settings are unreadable, since they hold the record of the last export. */
export function selectIsBackupDue(state: RootState): boolean {
    return selectSettingsFailure(state) === null && selectUnexportedMatchCount(state) >= REMINDER_MATCH_COUNT;
}

/** Counts unreadable squads too, since an import replaces them. */
export const selectDeviceSummary = createSelector(
    [selectSquadDocuments, selectUnreadableSquads],
    (squads, unreadableSquads): DataSummary => ({ ...summarizeSquads(squads), squadCount: squads.length + unreadableSquads.length })
);
