import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MatchTime } from '@/domain/match/entries';
import { listBenchPlayerIds, getCourtPlayerIds, getLineupAt } from '@/domain/match/lineup';
import { addMissedSubstitution, type MissedSubstitution } from '@/domain/match/missedSubstitution';
import { formatParticipant } from '@/domain/match/participants';
import { useAppDispatch } from '@/hooks/useStore';
import { changeEntries } from '@/state/live/entryThunks';
import { selectLineupTimeline } from '@/state/live/liveSelectors';
import { spacing } from '@/styles/dimensions';

import { type EditorField, EditorFieldRow } from './EditorFieldRow';
import { AllChoices, ExpandedField } from './ExpandedField';
import { TimeEditor } from './TimeEditor';
import { TimeField } from './TimeField';
import { Caption } from '../../common/Caption';
import { CellGrid } from '../CellGrid';
import { LiveButton } from '../LiveButton';
import { useLiveMatch, useLiveSelector } from '../LiveMatchContext';
import { Panel, PanelBody, PanelFooter, PanelHeading } from '../panels/Panel';
import { useLiveLayout } from '../useLiveLayout';

const VISIBLE_PLAYER_COUNTS = { portrait: 5, landscape: 7 };

export function MissedSubstitutionPanel({ time }: { time: MatchTime }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { isPortrait } = useLiveLayout();
    const { matchId, mode, participants, participantsById } = useLiveMatch();
    const [draft, setDraft] = useState<MissedSubstitution>({
        start: time,
        end: null,
        outgoingPlayerId: null,
        incomingPlayerId: null,
    });
    const [expandedField, setExpandedField] = useState<'start' | 'end' | 'incomingPlayerId' | null>(null);
    const lineup = getLineupAt(useLiveSelector(selectLineupTimeline), { ...draft.start, sequenceNumber: Infinity });

    function updateDraft(changes: Partial<MissedSubstitution>): void {
        setDraft({ ...draft, ...changes });
    }

    /** A pick that the drafted time rules out is dropped. A sole candidate needs no pick. */
    function createPlayerField(key: 'outgoingPlayerId' | 'incomingPlayerId', playerIds: string[]): EditorField<string | null> {
        return {
            label: t(`live.missedSubstitution.${key}`),
            choices: playerIds.map((value) => ({ value, label: formatParticipant(participantsById[value]) })),
            visibleCount: VISIBLE_PLAYER_COUNTS[isPortrait ? 'portrait' : 'landscape'],
            value: playerIds.find((playerId) => playerIds.length === 1 || playerId === draft[key]) ?? null,
            onChange: (playerId) => updateDraft({ [key]: playerId }),
        };
    }

    const benchIds = listBenchPlayerIds(lineup, participants);
    const outgoingField = createPlayerField('outgoingPlayerId', getCourtPlayerIds(lineup));
    const incomingField = createPlayerField('incomingPlayerId', benchIds);

    function saveDraft(): void {
        const missed = { ...draft, outgoingPlayerId: outgoingField.value, incomingPlayerId: incomingField.value };
        dispatch(changeEntries(matchId, (document, context) => addMissedSubstitution(document, missed, context)));
    }

    if (expandedField) {
        return (
            <ExpandedField title={t(`live.missedSubstitution.${expandedField}`)} onDone={() => setExpandedField(null)}>
                {expandedField === 'incomingPlayerId' ? (
                    <AllChoices field={incomingField} onPick={() => setExpandedField(null)} />
                ) : (
                    <TimeEditor
                        time={draft[expandedField] ?? draft.start}
                        onChange={(value) => updateDraft({ [expandedField]: value })}
                    />
                )}
            </ExpandedField>
        );
    }
    return (
        <Panel>
            <PanelBody>
                <CellGrid columnCount={isPortrait ? 1 : 2}>
                    <View style={styles.timeField}>
                        <PanelHeading>{t('live.missedSubstitution.start')}</PanelHeading>
                        <View style={styles.row}>
                            <TimeField
                                time={draft.start}
                                onChange={(start) => updateDraft({ start })}
                                onExpand={() => setExpandedField('start')}
                            />
                        </View>
                    </View>
                    <View style={styles.timeField}>
                        <PanelHeading>{t('live.missedSubstitution.end')}</PanelHeading>
                        <View style={styles.row}>
                            {draft.end ? (
                                <>
                                    <TimeField
                                        time={draft.end}
                                        onChange={(end) => updateDraft({ end })}
                                        onExpand={() => setExpandedField('end')}
                                    />
                                    <LiveButton
                                        layout="icon"
                                        icon="close"
                                        label={t('live.missedSubstitution.removeEnd')}
                                        onPress={() => updateDraft({ end: null })}
                                    />
                                </>
                            ) : (
                                <LiveButton
                                    label={t('live.missedSubstitution.addEnd')}
                                    onPress={() => updateDraft({ end: draft.start })}
                                />
                            )}
                        </View>
                    </View>
                </CellGrid>
                <EditorFieldRow field={outgoingField} />
                <EditorFieldRow field={incomingField} onShowAll={() => setExpandedField('incomingPlayerId')} />
                {mode === 'team' && <Caption>{t('live.missedSubstitution.hint')}</Caption>}
            </PanelBody>
            <PanelFooter onSave={saveDraft} />
        </Panel>
    );
}

const styles = StyleSheet.create({
    timeField: { gap: spacing.xs, marginBottom: 2 },
    row: { flexDirection: 'row', gap: spacing.xs },
});
