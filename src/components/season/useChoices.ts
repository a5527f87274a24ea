import { useTranslation } from 'react-i18next';

import { formatParticipant, getShortName } from '@/domain/match/participants';
import type { Player } from '@/domain/schemas/squad';
import { listActivePlayers, listArchivedPlayers } from '@/domain/squad/roster';
import { listMetrics } from '@/domain/stats/metrics';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { joinDetails } from '@/i18n/formatters';
import { selectCustomActionTypes } from '@/state/settings/settingsSlice';

import type { Choice } from '../common/choice';

/** Lists the whole team (null), the active players, then the archived ones. */
export function useSubjectChoices(players: readonly Player[]): Choice<string | null>[] {
    const { t } = useTranslation();
    const names = players.map(({ name }) => name);
    const playerChoices = [...listActivePlayers(players), ...listArchivedPlayers(players)].map(
        ({ id, number, name, archived }) => ({
            value: id,
            label: joinDetails([
                formatParticipant({ number, shortName: getShortName(name, names) }),
                archived && t('season.archived'),
            ]),
            testID: `subject-${number}`,
        })
    );
    return [{ value: null, label: t('season.wholeTeam') }, ...playerChoices];
}

/** Lists the built-in metrics, then the custom action types. */
export function useMetricChoices(): Choice<string>[] {
    const { getMetricLabel } = useFormatters();
    const customActionTypes = useAppSelector(selectCustomActionTypes);
    return listMetrics(customActionTypes).map(({ id }) => ({ value: id, label: getMetricLabel(id), testID: `metric-${id}` }));
}
