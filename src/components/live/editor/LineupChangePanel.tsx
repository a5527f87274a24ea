import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { moveLineupChange } from '@/domain/match/corrections';
import type { MatchTime } from '@/domain/match/entries';
import type { LineupChange } from '@/domain/schemas/match';
import { useAppDispatch } from '@/hooks/useStore';
import { joinDetails } from '@/i18n/formatters';
import { changeEntries } from '@/state/live/entryThunks';
import { panelOpened } from '@/state/live/liveSlice';

import { LiveButton } from '../LiveButton';
import { TimeEditor } from './TimeEditor';
import { useDeleteEntry } from './useDeleteEntry';
import { AppText } from '../../common/AppText';
import { useLiveMatch } from '../LiveMatchContext';
import { Panel, PanelFooter } from '../panels/Panel';
import { useLiveLayout } from '../useLiveLayout';
import { useLiveText } from '../useLiveText';

export function LineupChangePanel({ change }: { change: LineupChange }): ReactElement {
    const { t } = useTranslation();
    const { mode } = useLiveMatch();
    const { isPortrait } = useLiveLayout();
    const dispatch = useAppDispatch();
    const { title, subject } = useLiveText().describeEntry(change);
    const [time, setTime] = useState<MatchTime>(change);
    const confirmDeletion = useDeleteEntry(change);
    const { period, clockMs } = change;
    return (
        <Panel>
            <AppText variant="label" role="heading" numberOfLines={2}>
                {joinDetails([title, subject])}
            </AppText>
            <TimeEditor time={time} onChange={setTime} />
            <PanelFooter
                onDelete={confirmDeletion}
                onSave={() => dispatch(changeEntries(change.matchId, (document) => moveLineupChange(document, change.id, time)))}
            >
                {mode === 'team' && (
                    <LiveButton
                        layout={isPortrait ? 'icon' : 'inline'}
                        icon="account-switch"
                        label={t('live.missedSubstitution.wrongPlayer')}
                        onPress={() => dispatch(panelOpened({ kind: 'missedSubstitution', time: { period, clockMs } }))}
                    />
                )}
            </PanelFooter>
        </Panel>
    );
}
