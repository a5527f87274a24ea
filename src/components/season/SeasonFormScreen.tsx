import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createSeasonFormSchema, type SeasonFormValues } from '@/domain/forms/seasonForm';
import type { Season, SquadDocument } from '@/domain/schemas/squad';
import {
    findSeasonDeletionRefusal,
    removeSeason,
    renameSeason,
    setCurrentSeason,
    suggestSeasonLabel,
} from '@/domain/season/seasons';
import { useGuardedForm } from '@/hooks/useGuardedForm';
import { useAppDispatch } from '@/hooks/useStore';
import { navigateBack } from '@/navigation/routes';
import { startSeason } from '@/state/season/seasonThunks';
import { currentSeasonSelected } from '@/state/squads/squadsSlice';
import { updateSquad } from '@/state/squads/squadThunks';

import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DeleteButton } from '../forms/DeleteButton';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';

/** Edits season. Without season it starts a new one. */
export function SeasonFormScreen({ squadDocument, season }: { squadDocument: SquadDocument; season?: Season }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { squad, seasons } = squadDocument;
    const schema = createSeasonFormSchema(seasons.filter(({ id }) => id !== season?.id));
    const { form, submitForm, completeForm } = useGuardedForm(schema, { label: season?.label ?? suggestSeasonLabel(seasons) });
    const deletionRefusal = season && findSeasonDeletionRefusal(squadDocument, season.id);

    function saveSeason({ label }: SeasonFormValues): void {
        dispatch(
            season ? updateSquad(squad.id, (document) => renameSeason(document, season.id, label)) : startSeason(squad.id, label)
        );
        navigateBack();
    }

    function saveAsCurrent(seasonId: string, values: SeasonFormValues): void {
        dispatch(updateSquad(squad.id, (document) => setCurrentSeason(document, seasonId)));
        dispatch(currentSeasonSelected({ squadId: squad.id }));
        saveSeason(values);
    }

    function deleteSeason(seasonId: string): void {
        navigateBack();
        dispatch(updateSquad(squad.id, (document) => removeSeason(document, seasonId)));
    }

    return (
        <FormScreen title={t(season ? 'season.form.editTitle' : 'season.form.newTitle')} onSave={() => submitForm(saveSeason)}>
            <Card>
                <TextField
                    control={form.control}
                    name="label"
                    label={t('season.form.label')}
                    hint={t(season ? 'season.form.editHint' : 'season.form.newHint')}
                    testID="season-label-input"
                />
            </Card>
            {season && !season.isCurrent && (
                <AppButton
                    variant="secondary"
                    icon="calendar-check-outline"
                    label={t('season.form.makeCurrent')}
                    onPress={() => submitForm((values) => saveAsCurrent(season.id, values))}
                />
            )}
            {season && !deletionRefusal && (
                <DeleteButton
                    title={t('squad.deleteTitle', { name: season.label })}
                    message={t('season.form.deleteMessage')}
                    testID="delete-season"
                    onConfirm={() => completeForm(() => deleteSeason(season.id))}
                />
            )}
            {deletionRefusal && (
                <AppText variant="caption" tone="muted" style={styles.refusal}>
                    {t(`season.form.refusals.${deletionRefusal}`)}
                </AppText>
            )}
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    refusal: { textAlign: 'center' },
});
