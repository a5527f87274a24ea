import { type ReactElement, useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createPlayerFormSchema, getPlayerFormInput } from '@/domain/forms/squadForms';
import type { Player, SquadDocument } from '@/domain/schemas/squad';
import { updatePlayer } from '@/domain/squad/roster';
import type { PlayerDetails } from '@/domain/squad/squadDocument';
import { useGuardedForm } from '@/hooks/useGuardedForm';
import { useOverlays } from '@/hooks/useOverlays';
import { useAppDispatch } from '@/hooks/useStore';
import { navigateBack } from '@/navigation/routes';
import { addRosterPlayer, restorePlayer } from '@/state/squads/rosterThunks';
import { updateSquad } from '@/state/squads/squadThunks';

import { PlayerFields } from './PlayerFields';
import { AppButton } from '../common/AppButton';
import { Card } from '../common/Card';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';

interface PlayerFormScreenProps {
    squadDocument: SquadDocument;
    /** "restore" asks an archived player, whose number is taken, for another one. */
    purpose: 'add' | 'edit' | 'restore';
    player?: Player;
}

export function PlayerFormScreen({ squadDocument, purpose, player }: PlayerFormScreenProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { showSnackbar } = useOverlays();
    const { squad, players } = squadDocument;
    const canShareNumber = purpose === 'edit' && player?.archived === true;
    const otherPlayers = canShareNumber ? [] : players.filter(({ id }) => id !== player?.id);
    const { form, submitForm } = useGuardedForm(createPlayerFormSchema(otherPlayers), getPlayerFormInput(player));
    const { trigger: validateField } = form;

    useEffect(() => {
        if (purpose === 'restore') {
            void validateField('number');
        }
    }, [purpose, validateField]);

    function savePlayer(details: PlayerDetails): void {
        if (!player) {
            dispatch(addRosterPlayer(squad.id, details));
        } else if (purpose === 'restore') {
            dispatch(restorePlayer({ ...player, ...details }));
        } else {
            dispatch(updateSquad(squad.id, (document) => updatePlayer(document, player.id, details)));
        }
    }

    function saveAndClose(details: PlayerDetails): void {
        savePlayer(details);
        navigateBack();
    }

    function saveAndReset(details: PlayerDetails): void {
        savePlayer(details);
        showSnackbar({ message: t('squad.roster.changes.added', { name: details.name }) });
        form.reset(undefined, { keepFieldsRef: true });
        form.setFocus('name');
    }

    return (
        <FormScreen title={t(`squad.playerForm.titles.${purpose}`)} onSave={() => submitForm(saveAndClose)}>
            <Card>
                <TextField
                    control={form.control}
                    name="name"
                    label={t('squad.playerForm.name')}
                    autoCapitalize="words"
                    autoFocus={purpose === 'add'}
                    testID="player-name-input"
                />
                <FormProvider {...form}>
                    <PlayerFields />
                </FormProvider>
            </Card>
            {purpose === 'add' && (
                <AppButton
                    variant="secondary"
                    icon="plus"
                    label={t('squad.playerForm.addAnother')}
                    onPress={form.handleSubmit(saveAndReset)}
                />
            )}
        </FormScreen>
    );
}
