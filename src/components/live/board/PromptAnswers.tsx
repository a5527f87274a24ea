import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasOutcome, SHOT_OUTCOMES } from '@/domain/actionTypes';
import { getCourtPlayerIds, getLineupAt } from '@/domain/match/lineup';
import { formatParticipant } from '@/domain/match/participants';
import type { MatchEvent } from '@/domain/schemas/match';
import { useAppDispatch } from '@/hooks/useStore';
import { selectLineupTimeline } from '@/state/live/liveSelectors';
import { answerPrompt } from '@/state/live/loggingThunks';
import { actionColors, liveColors } from '@/styles/colors';
import { spacing } from '@/styles/dimensions';

import { CellGrid } from '../CellGrid';
import { EntrySummary } from '../EntrySummary';
import { LiveButton } from '../LiveButton';
import { useLiveMatch, useLiveSelector } from '../LiveMatchContext';

const SKIP_TEST_IDS = { location: 'skip-location', outcome: 'skip-outcome', assister: 'skip-assist' };

interface EventProps {
    event: MatchEvent;
}

/** The answers that cover the feed. The button that skips the prompt is always the bottom row. */
export function PromptAnswers({ kind, event }: EventProps & { kind: keyof typeof SKIP_TEST_IDS }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const DetailAnswers = hasOutcome(event.actionTypeId) ? OutcomeAnswers : LoggedEvent;
    return (
        <>
            {kind === 'assister' ? <AssisterAnswers event={event} /> : <DetailAnswers event={event} />}
            <View style={styles.skipRow}>
                <LiveButton
                    label={t(`live.skip.${kind}`)}
                    fill={liveColors.raisedControl}
                    testID={SKIP_TEST_IDS[kind]}
                    hasOwnHaptic
                    onPress={() => dispatch(answerPrompt(event.matchId, kind))}
                />
            </View>
        </>
    );
}

function LoggedEvent({ event }: EventProps): ReactElement {
    return (
        <View style={[styles.answers, styles.loggedEvent]}>
            <EntrySummary entry={event} />
        </View>
    );
}

function OutcomeAnswers({ event }: EventProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    return (
        <CellGrid columnCount={2} role="radiogroup" aria-label={t('live.editor.outcome')} style={styles.answers}>
            {SHOT_OUTCOMES.map((outcome) => (
                <LiveButton
                    key={outcome}
                    role="radio"
                    aria-checked={outcome === event.outcome}
                    label={t(`common.outcomes.${outcome}`)}
                    fill={outcome === 'goal' ? actionColors.green.fill : actionColors.blue.fill}
                    isHighlighted={outcome === event.outcome}
                    testID={`outcome-${outcome}`}
                    hasOwnHaptic
                    onPress={() => dispatch(answerPrompt(event.matchId, 'outcome', { outcome }))}
                />
            ))}
        </CellGrid>
    );
}

function AssisterAnswers({ event }: EventProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { participantsById } = useLiveMatch();
    const lineup = getLineupAt(useLiveSelector(selectLineupTimeline), event);
    const teammates = getCourtPlayerIds(lineup)
        .filter((playerId) => playerId !== event.playerId)
        .map((playerId) => participantsById[playerId]);
    return (
        <CellGrid columnCount={2} style={styles.answers}>
            {teammates.map((teammate) => (
                <LiveButton
                    key={teammate.id}
                    label={formatParticipant(teammate)}
                    aria-label={`${t('common.actionTypes.assist')}: ${formatParticipant(teammate)}`}
                    fill={actionColors.green.fill}
                    testID={`assister-${teammate.number}`}
                    hasOwnHaptic
                    onPress={() => dispatch(answerPrompt(event.matchId, 'assister', { assistPlayerId: teammate.id }))}
                />
            ))}
        </CellGrid>
    );
}

const styles = StyleSheet.create({
    answers: { flex: 2.1 },
    loggedEvent: { justifyContent: 'center', paddingHorizontal: spacing.sm },
    skipRow: { flex: 1 },
});
