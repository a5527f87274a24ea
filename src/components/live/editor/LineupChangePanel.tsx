import { type ReactElement, useState } from 'react';

import { deleteEntry, moveLineupChange } from '@/domain/match/corrections';
import type { MatchTime } from '@/domain/match/entries';
import type { LineupChange } from '@/domain/schemas/match';
import { useAppDispatch } from '@/hooks/useStore';
import { joinDetails } from '@/i18n/formatters';
import { changeEntries } from '@/state/live/entryThunks';

import { TimeEditor } from './TimeEditor';
import { AppText } from '../../common/AppText';
import { Panel, PanelFooter } from '../panels/Panel';
import { useLiveText } from '../useLiveText';

export function LineupChangePanel({ change }: { change: LineupChange }): ReactElement {
    const dispatch = useAppDispatch();
    const { title, subject } = useLiveText().describeEntry(change);
    const [time, setTime] = useState<MatchTime>(change);
    return (
        <Panel>
            <AppText variant="label" role="heading" numberOfLines={2}>
                {joinDetails([title, subject])}
            </AppText>
            <TimeEditor time={time} onChange={setTime} />
            <PanelFooter
                onDelete={() =>
                    dispatch(changeEntries(change.matchId, (document, context) => deleteEntry(document, change.id, context)))
                }
                onSave={() => dispatch(changeEntries(change.matchId, (document) => moveLineupChange(document, change.id, time)))}
            />
        </Panel>
    );
}
