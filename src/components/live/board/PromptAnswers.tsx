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
import { MIN_TARGET_SIZE, spacing } from '@/styles/dimensions';

import { CellGrid } from '../CellGrid';
import { EntrySummary } from '../EntrySummary';
import { LiveButton } from '../LiveButton';
import { useLiveMatch, useLiveSelector } from '../LiveMatchContext';
import { useLiveLayout } from '../useLiveLayout';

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
    const { promptColumnCount } = useLiveLayout();
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    return (
        <CellGrid columnCount={promptColumnCount} role="radiogroup" aria-label={t('live.editor.outcome')} style={styles.answers}>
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
                    style={styles.answer}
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
    const { promptColumnCount } = useLiveLayout();
    const lineup = getLineupAt(useLiveSelector(selectLineupTimeline), event);
    const teammates = getCourtPlayerIds(lineup)
        .filter((playerId) => playerId !== event.playerId)
        .map((playerId) => participantsById[playerId]);
    return (
        <CellGrid columnCount={promptColumnCount} style={styles.answers}>
            {teammates.map((teammate) => (
                <LiveButton
                    key={teammate.id}
                    label={formatParticipant(teammate)}
                    aria-label={`${t('common.actionTypes.assist')}: ${formatParticipant(teammate)}`}
                    fill={actionColors.green.fill}
                    testID={`assister-${teammate.number}`}
                    hasOwnHaptic
                    style={styles.answer}
                    onPress={() => dispatch(answerPrompt(event.matchId, 'assister', { assistPlayerId: teammate.id }))}
                />
            ))}
        </CellGrid>
    );
}

const styles = StyleSheet.create({
    answers: { flex: 1 },
    // On the smallest phone with a gesture bar, answers get shorter rather than push the skip button out of view.
    answer: { minHeight: 0 },
    loggedEvent: { justifyContent: 'center', paddingHorizontal: spacing.sm },
    skipRow: { height: '30%', minHeight: MIN_TARGET_SIZE },
});
