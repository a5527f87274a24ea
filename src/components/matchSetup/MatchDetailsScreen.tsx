import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMatchFormValues, matchFormSchema, type MatchFormValues } from '@/domain/forms/matchForm';
import { useGuardedForm } from '@/hooks/useGuardedForm';
import { useOverlays } from '@/hooks/useOverlays';
import { useAppDispatch } from '@/hooks/useStore';
import { navigateBack } from '@/navigation/routes';
import { updateMatchDetails } from '@/state/matches/setupThunks';

import { MatchDetailsCard } from './MatchDetailsCard';
import type { LoadedMatch } from '../common/MatchLoader';
import { FormScreen } from '../forms/FormScreen';

/** Edits the details, or the season, of a match that has started. */
export function MatchDetailsScreen({ document, squadDocument }: LoadedMatch): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { showSnackbar } = useOverlays();
    const { form, submitForm } = useGuardedForm(matchFormSchema, getMatchFormValues(document, squadDocument));

    function saveDetails({ details }: MatchFormValues): void {
        dispatch(updateMatchDetails(document.match.id, details));
        const season = squadDocument.seasons.find(({ id }) => id === details.seasonId);
        if (season && season.id !== document.match.seasonId) {
            showSnackbar({ message: t('squad.matches.moved', { season: season.label }) });
        }
        navigateBack();
    }

    return (
        <FormScreen title={t('squad.matchForm.editTitle')} onSave={() => submitForm(saveDetails)}>
            <MatchDetailsCard control={form.control} seasons={squadDocument.seasons} />
        </FormScreen>
    );
}
