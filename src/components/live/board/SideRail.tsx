import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TEAM_GOAL_BUTTON_ID } from '@/domain/match/entryFlow';
import { useAppDispatch } from '@/hooks/useStore';
import { openTimedPanel } from '@/state/live/entryThunks';
import { panelOpened } from '@/state/live/liveSlice';

import { ActionButton } from './ActionButton';
import { CellGrid } from '../CellGrid';
import { LiveButton } from '../LiveButton';
import { useLiveMatch } from '../LiveMatchContext';
import { useLiveLayout } from '../useLiveLayout';

export function SideRail(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { matchId, mode } = useLiveMatch();
    const { sizes } = useLiveLayout();
    return (
        <CellGrid columnCount={1} style={{ width: sizes.railWidth }}>
            {mode === 'team' ? (
                <LiveButton
                    icon="swap-horizontal"
                    label={t('live.substitution.title')}
                    testID="open-substitution"
                    onPress={() => dispatch(openTimedPanel(matchId, 'substitution'))}
                />
            ) : (
                <ActionButton buttonId={TEAM_GOAL_BUTTON_ID} />
            )}
            <ActionButton buttonId="goal_conceded" />
            <LiveButton
                icon="chart-box-outline"
                label={t('live.stats.title')}
                testID="open-live-stats"
                onPress={() => dispatch(panelOpened({ kind: 'stats' }))}
            />
        </CellGrid>
    );
}
