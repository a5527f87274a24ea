import type { ReactElement } from 'react';

import { isLineupChange } from '@/domain/match/entries';
import type { LivePanel } from '@/state/live/liveSlice';

import { ClockPanel } from './ClockPanel';
import { LateArrivalPanel } from './LateArrivalPanel';
import { MenuPanel } from './MenuPanel';
import { PeriodEndPanel } from './PeriodEndPanel';
import { CardRecipientPanel, EmptySlotPanel, GoalkeeperPanel } from './PlayerPickerPanels';
import { StatsPanel } from './StatsPanel';
import { SubstitutionPanel } from './SubstitutionPanel';
import { EditEventPanel, MissedEventPanel } from '../editor/EventPanels';
import { LineupChangePanel } from '../editor/LineupChangePanel';
import { MissedSubstitutionPanel } from '../editor/MissedSubstitutionPanel';

export function PanelContent({ panel }: { panel: LivePanel }): ReactElement {
    switch (panel.kind) {
        case 'menu':
            return <MenuPanel />;
        case 'stats':
            return <StatsPanel />;
        case 'clock':
            return <ClockPanel />;
        case 'substitution':
            return <SubstitutionPanel time={panel.time} />;
        case 'emptySlot':
            return <EmptySlotPanel time={panel.time} />;
        case 'goalkeeper':
            return <GoalkeeperPanel time={panel.time} />;
        case 'cardRecipient':
            return <CardRecipientPanel cardTypeId={panel.cardTypeId} />;
        case 'missedEvent':
            return <MissedEventPanel time={panel.time} />;
        case 'missedSubstitution':
            return <MissedSubstitutionPanel time={panel.time} />;
        case 'periodEnd':
            return <PeriodEndPanel period={panel.period} />;
        case 'lateArrival':
            return <LateArrivalPanel />;
        case 'entry':
            return isLineupChange(panel.entry) ? (
                <LineupChangePanel change={panel.entry} />
            ) : (
                <EditEventPanel event={panel.entry} />
            );
    }
}
