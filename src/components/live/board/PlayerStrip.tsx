import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { shallowEqual } from 'react-redux';

import { countNegativeActions } from '@/domain/stats/metrics';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { openTimedPanel } from '@/state/live/entryThunks';
import { selectLineup, selectLiveStats, selectShortHandedRemainingMs, selectStintMs } from '@/state/live/liveSelectors';
import { playerSelected, selectIsPlayerRequired, selectSelectedPlayerId } from '@/state/live/liveSlice';
import type { IconName } from '@/styles/actionAppearance';
import { type ColorRole, liveColors } from '@/styles/colors';

import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { CellGrid } from '../CellGrid';
import { useLiveMatch, useLiveSelector } from '../LiveMatchContext';
import { LiveTouchable } from '../LiveTouchable';
import { PlayerTile } from '../PlayerTile';
import { RunningTime } from '../RunningTime';
import { useLiveLayout } from '../useLiveLayout';

export function PlayerStrip({ style }: Pick<ViewProps, 'style'>): ReactElement {
    const slots = useLiveSelector((state, matchId) => selectLineup(state, matchId).slots, shallowEqual);
    return (
        <CellGrid style={style}>
            {slots.map((playerId, slotIndex) =>
                playerId === null ? (
                    <EmptySlotTile key={slotIndex} slotIndex={slotIndex} />
                ) : (
                    <StripTile key={slotIndex} slotIndex={slotIndex} playerId={playerId} />
                )
            )}
        </CellGrid>
    );
}

function StripTile({ playerId, slotIndex }: { playerId: string; slotIndex: number }): ReactElement {
    const dispatch = useAppDispatch();
    const isSelected = useAppSelector((state) => selectSelectedPlayerId(state) === playerId);
    const isPlayerRequired = useAppSelector(selectIsPlayerRequired);
    const effectiveCount = useLiveSelector((state, matchId) => selectLiveStats(state, matchId).players[playerId].effectiveCount);
    const negativeCount = useLiveSelector((state, matchId) =>
        countNegativeActions(selectLiveStats(state, matchId).players[playerId])
    );
    const { number } = useLiveMatch().participantsById[playerId];
    return (
        <PlayerTile
            playerId={playerId}
            role="radio"
            aria-checked={isSelected}
            isSelected={isSelected}
            selectDurationMs={(state, matchId) => selectStintMs(state, matchId, slotIndex)}
            testID={`player-${number}`}
            style={isPlayerRequired && styles.requiredTile}
            onPress={() => dispatch(playerSelected(playerId))}
        >
            <View style={styles.contribution}>
                <ContributionCount icon="triangle" count={effectiveCount} tone={isSelected ? 'onAccent' : 'positive'} />
                <ContributionCount icon="triangle-down" count={negativeCount} tone={isSelected ? 'onAccent' : 'negative'} />
            </View>
        </PlayerTile>
    );
}

function ContributionCount({ icon, count, tone }: { icon: IconName; count: number; tone: ColorRole }): ReactElement {
    const { isTablet } = useLiveLayout();
    return (
        <View style={styles.count}>
            <Icon name={icon} size={isTablet ? 12 : 8} tone={tone} />
            <AppText variant={isTablet ? 'title' : 'labelSmall'} tone={tone} maxFontScale={1}>
                {count}
            </AppText>
        </View>
    );
}

/** The slot of a sent-off player. The countdown is a reminder: the slot can be filled at any time. */
function EmptySlotTile({ slotIndex }: { slotIndex: number }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { matchId } = useLiveMatch();
    const isServed = useLiveSelector((state) => selectShortHandedRemainingMs(state, matchId, slotIndex) === 0);
    const tone = isServed ? 'accent' : 'negative';
    return (
        <LiveTouchable
            aria-label={t('live.emptySlot.label')}
            testID="empty-slot"
            style={[styles.emptySlot, { borderColor: liveColors[tone] }]}
            onPress={() => dispatch(openTimedPanel(matchId, 'emptySlot'))}
        >
            <Icon name={isServed ? 'account-plus' : 'alert'} tone={tone} />
            <AppText variant="footnote" tone={tone} style={styles.emptySlotLabel}>
                {t(isServed ? 'live.emptySlot.served' : 'live.emptySlot.short')}
            </AppText>
            {!isServed && (
                <RunningTime
                    variant="numberSmall"
                    selectDurationMs={(state) => selectShortHandedRemainingMs(state, matchId, slotIndex)}
                />
            )}
        </LiveTouchable>
    );
}

const styles = StyleSheet.create({
    requiredTile: { outlineWidth: 2, outlineOffset: -2, outlineStyle: 'solid', outlineColor: liveColors.accent },
    contribution: { flexDirection: 'row', gap: 3 },
    count: { flexDirection: 'row', alignItems: 'center', gap: 1 },
    emptySlot: { flexGrow: 1, gap: 2, borderWidth: 1.5, borderStyle: 'dashed' },
    emptySlotLabel: { textAlign: 'center' },
});
