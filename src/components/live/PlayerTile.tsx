import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatParticipant, getShirtLabel } from '@/domain/match/participants';
import { selectLineup, selectPlayingTimeMs } from '@/state/live/liveSelectors';
import { spacing } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';

import { useLiveMatch, useLiveSelector } from './LiveMatchContext';
import { LiveTouchable, type LiveTouchableProps } from './LiveTouchable';
import { type DurationSelector, RunningTime } from './RunningTime';
import { useLiveLayout } from './useLiveLayout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface PlayerTileProps extends Omit<LiveTouchableProps, 'children'> {
    playerId: string;
    isSelected?: boolean;
    /** Puts the time beside the number, for a crowded bench. */
    isCompact?: boolean;
    /** Defaults to the time played in the match. */
    selectDurationMs?: DurationSelector;
    children?: ReactNode;
}

export function PlayerTile({
    playerId,
    isSelected,
    isCompact,
    selectDurationMs,
    children,
    style,
    ...touchableProps
}: PlayerTileProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { isTablet } = useLiveLayout();
    const participant = useLiveMatch().participantsById[playerId];
    const isGoalkeeper = useLiveSelector((state, matchId) => selectLineup(state, matchId).goalkeeperId === playerId);
    const tone = isSelected ? 'onAccent' : 'text';
    const mutedTone = isSelected ? 'onAccent' : 'muted';
    const regularNumberVariant = isTablet ? 'hero' : 'headline';
    const time = (
        <RunningTime
            variant={isTablet ? 'body' : 'footnote'}
            tone={mutedTone}
            selectDurationMs={selectDurationMs ?? ((state, matchId) => selectPlayingTimeMs(state, matchId, playerId))}
        />
    );
    return (
        <LiveTouchable
            aria-label={formatParticipant(participant)}
            accessibilityHint={isGoalkeeper ? t('common.positions.goalkeeper') : undefined}
            style={[styles.tile, { backgroundColor: isSelected ? colors.accent : colors.control }, style]}
            {...touchableProps}
        >
            <View style={styles.numberRow}>
                <AppText variant={isCompact ? 'number' : regularNumberVariant} tone={tone} maxFontScale={1}>
                    {getShirtLabel(participant)}
                </AppText>
                {isCompact && time}
            </View>
            <AppText variant={isTablet ? 'title' : 'labelSmall'} tone={tone} numberOfLines={1} style={styles.name}>
                {participant.shortName}
            </AppText>
            {!isCompact && time}
            {children}
            {isGoalkeeper && (
                <View style={styles.goalkeeperMark}>
                    <Icon name="hand-back-right" size={isTablet ? 18 : 12} tone={mutedTone} />
                </View>
            )}
        </LiveTouchable>
    );
}

const styles = StyleSheet.create({
    tile: { flexGrow: 1, minHeight: 48, paddingHorizontal: 2, paddingBottom: 2 },
    numberRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
    name: { maxWidth: '100%' },
    goalkeeperMark: { position: 'absolute', top: spacing.xs, right: 3 },
});
