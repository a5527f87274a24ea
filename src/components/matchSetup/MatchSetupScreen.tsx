import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { getMatchFormValues, getNewMatchFormValues, matchFormSchema, type MatchFormValues } from '@/domain/forms/matchForm';
import { TEAM_SLOT_COUNT } from '@/domain/match/lineup';
import { findLineupProblem } from '@/domain/match/lineupSelection';
import { startMatch } from '@/domain/match/setup';
import type { MatchDocument } from '@/domain/schemas/match';
import type { SquadDocument } from '@/domain/schemas/squad';
import { hasEnoughPlayers } from '@/domain/squad/roster';
import { useGuardedForm } from '@/hooks/useGuardedForm';
import { useAppDispatch } from '@/hooks/useStore';
import { navigateBack, routes } from '@/navigation/routes';
import { updateMatch } from '@/state/matches/matchThunks';
import { saveDraft } from '@/state/matches/setupThunks';
import { spacing } from '@/styles/dimensions';

import { AthleteStartPicker } from './AthleteStartPicker';
import { LineupPicker } from './LineupPicker';
import { MatchDetailsCard } from './MatchDetailsCard';
import { AlertText } from '../common/AlertText';
import { AppButton } from '../common/AppButton';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

/** Takes the details and the lineup of a new match, or of draft. */
export function MatchSetupScreen({ squadDocument, draft }: { squadDocument: SquadDocument; draft?: MatchDocument }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const scrollRef = useRef<ScrollView>(null);
    const { squad, players, seasons } = squadDocument;
    const [defaultValues] = useState(() =>
        draft ? getMatchFormValues(draft, squadDocument) : getNewMatchFormValues(squadDocument, Date.now())
    );
    const { form, submitForm } = useGuardedForm(matchFormSchema, defaultValues);
    const { value: selection, onChange: setSelection } = useController({ control: form.control, name: 'lineup' }).field;
    const { errors, submitCount } = form.formState;
    const hasDetailsError = errors.details !== undefined;
    const lineupProblem = squad.mode === 'team' ? findLineupProblem(selection, players) : null;
    const Picker = squad.mode === 'team' ? LineupPicker : AthleteStartPicker;

    // The details are above the lineup, so their error can be out of view.
    useEffect(() => {
        if (hasDetailsError) {
            scrollRef.current?.scrollTo({ y: 0 });
        }
    }, [hasDetailsError, submitCount]);

    function saveAndClose(values: MatchFormValues): void {
        dispatch(saveDraft(squadDocument, values, draft));
        navigateBack();
    }

    function saveAndStart(values: MatchFormValues): void {
        const matchId = dispatch(saveDraft(squadDocument, values, draft));
        dispatch(updateMatch(matchId, startMatch));
        router.replace(routes.live(matchId));
    }

    const footer = (
        <>
            {lineupProblem && (
                <AlertText variant="label" tone="warning" style={styles.problem}>
                    {t(`squad.lineup.problems.${lineupProblem}`, { count: TEAM_SLOT_COUNT - selection.starterIds.length })}
                </AlertText>
            )}
            <View style={styles.buttons}>
                <AppButton
                    variant="text"
                    label={t('squad.matchForm.saveDraft')}
                    testID="save-draft"
                    onPress={() => submitForm(saveAndClose)}
                />
                <AppButton
                    label={t('squad.matchForm.start')}
                    disabled={lineupProblem !== null}
                    testID="start-match"
                    style={styles.start}
                    onPress={() => submitForm(saveAndStart)}
                />
            </View>
        </>
    );

    return (
        <Screen
            header={<ScreenHeader title={t(draft ? 'squad.matchForm.draftTitle' : 'squad.matchForm.newTitle')} />}
            footer={footer}
            scrollRef={scrollRef}
        >
            {!hasEnoughPlayers(squadDocument) && (
                <Notice
                    icon="account-plus-outline"
                    title={t('squad.lineup.tooFewTitle')}
                    message={t('squad.roster.emptyMessage')}
                    actions={[{ label: t('squad.roster.add'), onPress: () => router.navigate(routes.newPlayer(squad.id)) }]}
                />
            )}
            <MatchDetailsCard control={form.control} seasons={draft ? seasons : []} />
            <Picker squadDocument={squadDocument} selection={selection} onChange={setSelection} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    problem: { textAlign: 'center' },
    buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    start: { flex: 1 },
});
