import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { clampClockMs } from '@/domain/match/clock';
import { getPeriod, getPlayedMs } from '@/domain/match/matchTime';
import { movePeriodEnd } from '@/domain/match/periods';
import { formatClock } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch } from '@/hooks/useStore';
import { changeEntries } from '@/state/live/entryThunks';
import { selectMatch } from '@/state/live/liveSelectors';

import { Panel, PanelFooter, PanelHeading } from './Panel';
import { SteppedTime } from './TimeSteppers';
import { useClampConfirmation } from './useClampConfirmation';
import { LiveButton } from '../LiveButton';
import { useLiveSelector } from '../LiveMatchContext';

/** Corrects the time at which an earlier period ended. */
export function PeriodEndPanel({ period }: { period: number }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { getPeriodLabel } = useFormatters();
    const confirmClamp = useClampConfirmation();
    const match = useLiveSelector(selectMatch);
    const [clockMs, setClockMs] = useState(getPlayedMs(match, period));
    const { plannedMs } = getPeriod(match, period);
    const end = { period, clockMs };
    return (
        <Panel>
            <PanelHeading>{t('live.menu.periodEnd', { period: getPeriodLabel(match, period) })}</PanelHeading>
            <SteppedTime clockMs={clockMs} onChange={(value) => setClockMs(clampClockMs(value))} />
            <PanelFooter
                onSave={() =>
                    confirmClamp(end, () => dispatch(changeEntries(match.id, (document) => movePeriodEnd(document, end))))
                }
            >
                <LiveButton
                    layout="inline"
                    icon="flag-checkered"
                    label={formatClock(plannedMs)}
                    onPress={() => setClockMs(plannedMs)}
                />
            </PanelFooter>
        </Panel>
    );
}
