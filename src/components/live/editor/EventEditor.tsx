import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isCardType } from '@/domain/actionTypes';
import type { EventDetails } from '@/domain/match/corrections';
import { isPlayerButton } from '@/domain/match/entryFlow';
import { type EventDraft, resolveEventDraft } from '@/domain/match/eventDraft';
import { useAppDispatch } from '@/hooks/useStore';
import { noticeChanged } from '@/state/live/liveSlice';
import { reportViolation } from '@/state/live/violationThunks';
import { selectLoadedMatchDocument } from '@/state/matches/matchSelectors';
import { spacing } from '@/styles/dimensions';

import { EditorFieldRow } from './EditorFieldRow';
import { AllChoices, ExpandedField } from './ExpandedField';
import { LocationField } from './LocationField';
import { TimeEditor } from './TimeEditor';
import { TimeField } from './TimeField';
import { useEventFields } from './useEventFields';
import { AppText } from '../../common/AppText';
import { LiveButton } from '../LiveButton';
import { useLiveSelector } from '../LiveMatchContext';
import { Panel, PanelBody, PanelFooter } from '../panels/Panel';
import { LIVE_GAP, useLiveLayout } from '../useLiveLayout';

/** The editor's court relative to the board's, leaving room for the time row and the footer under it. */
const COURT_SCALE = 0.8;

interface EventEditorProps {
    initialDraft: EventDraft;
    sequenceNumber: number;
    onSave: (details: EventDetails) => void;
    onDelete?: () => void;
}

export function EventEditor({ initialDraft, sequenceNumber, onSave, onDelete }: EventEditorProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { isPortrait, courtWidth, sizes } = useLiveLayout();
    const document = useLiveSelector(selectLoadedMatchDocument);
    const [draft, setDraft] = useState(initialDraft);
    const [expandedField, setExpandedField] = useState<'player' | 'action' | 'time' | null>(null);
    const fields = useEventFields({ draft, onChange: updateDraft }, sequenceNumber);
    const hasLocation = isPlayerButton(draft.buttonId) && !isCardType(draft.buttonId);
    const isAssist = draft.buttonId === 'assist';

    function updateDraft(changes: Partial<EventDraft>): void {
        setDraft((previousDraft) => ({ ...previousDraft, ...changes }));
        dispatch(noticeChanged(null));
    }

    function saveDraft(): void {
        const details = resolveEventDraft(document, draft);
        if (details) {
            onSave(details);
        } else {
            dispatch(reportViolation({ code: 'playerRequired' }));
        }
    }

    function collapseField(): void {
        setExpandedField(null);
    }

    if (expandedField) {
        return (
            <ExpandedField title={t(`live.editor.${expandedField}`)} onDone={collapseField}>
                {expandedField === 'time' && <TimeEditor time={draft} onChange={updateDraft} />}
                {expandedField === 'player' && fields.player && <AllChoices field={fields.player} onPick={collapseField} />}
                {expandedField === 'action' && fields.action && <AllChoices field={fields.action} onPick={collapseField} />}
            </ExpandedField>
        );
    }
    return (
        <Panel>
            <View style={[styles.columns, !isPortrait && styles.landscapeColumns]}>
                <View style={styles.fields}>
                    <PanelBody>
                        <EditorFieldRow field={fields.player} onShowAll={() => setExpandedField('player')} />
                        <EditorFieldRow field={fields.action} onShowAll={() => setExpandedField('action')} />
                        <EditorFieldRow field={fields.outcome} />
                        <EditorFieldRow field={fields.assister} />
                        <EditorFieldRow field={fields.attackType} />
                        {isAssist && <AppText tone="muted">{t('live.editor.assistHint')}</AppText>}
                    </PanelBody>
                </View>
                <View style={styles.sideColumn}>
                    {hasLocation && <LocationField draft={draft} width={courtWidth * COURT_SCALE} onChange={updateDraft} />}
                    <View style={[styles.timeRow, { height: sizes.buttonHeight }]}>
                        {!isAssist && <TimeField time={draft} onChange={updateDraft} onExpand={() => setExpandedField('time')} />}
                        {hasLocation && (
                            <LiveButton
                                label={t('live.skip.location')}
                                disabled={draft.x === null}
                                onPress={() => updateDraft({ x: null, y: null })}
                            />
                        )}
                    </View>
                    <PanelFooter onDelete={onDelete} onSave={saveDraft} />
                </View>
            </View>
        </Panel>
    );
}

const styles = StyleSheet.create({
    columns: { flex: 1, gap: spacing.sm },
    landscapeColumns: { flexDirection: 'row' },
    fields: { flex: 1 },
    sideColumn: { minWidth: 280, gap: LIVE_GAP },
    timeRow: { flexDirection: 'row', gap: spacing.xs, marginBottom: 'auto' },
});
