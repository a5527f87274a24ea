import { type ReactElement, useState } from 'react';

import { addMissedEvent, editEvent, getEditableEvent } from '@/domain/match/corrections';
import type { MatchTime } from '@/domain/match/entries';
import { getButtonId } from '@/domain/match/entryFlow';
import { createEventDraft } from '@/domain/match/eventDraft';
import type { MatchEvent } from '@/domain/schemas/match';
import { useAppDispatch } from '@/hooks/useStore';
import { changeEntries } from '@/state/live/entryThunks';
import { selectLoadedMatchDocument } from '@/state/matches/matchSelectors';

import { EventEditor } from './EventEditor';
import { useDeleteEntry } from './useDeleteEntry';
import { useLiveSelector } from '../LiveMatchContext';

export function EditEventPanel({ event: feedEvent }: { event: MatchEvent }): ReactElement {
    const dispatch = useAppDispatch();
    const document = useLiveSelector(selectLoadedMatchDocument);
    const [event] = useState(() => getEditableEvent(document, feedEvent));
    const confirmDeletion = useDeleteEntry(event);
    return (
        <EventEditor
            initialDraft={{ ...event, buttonId: getButtonId(event) }}
            sequenceNumber={event.sequenceNumber}
            onSave={(details) =>
                dispatch(changeEntries(event.matchId, (source, context) => editEvent(source, event.id, details, context)))
            }
            onDelete={confirmDeletion}
        />
    );
}

export function MissedEventPanel({ time }: { time: MatchTime }): ReactElement {
    const dispatch = useAppDispatch();
    const document = useLiveSelector(selectLoadedMatchDocument);
    return (
        <EventEditor
            initialDraft={createEventDraft(time)}
            sequenceNumber={document.nextSequenceNumber}
            onSave={(details) =>
                dispatch(changeEntries(document.match.id, (source, context) => addMissedEvent(source, details, context)))
            }
        />
    );
}
