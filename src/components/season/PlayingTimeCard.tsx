import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listPlayingTimes, type PlayingTime } from '@/domain/season/playingTime';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/formatters';
import { UNDEFINED_VALUE_TEXT } from '@/i18n/valueFormatters';
import { routes } from '@/navigation/routes';
import { spacing } from '@/styles/dimensions';

import type { LoadedSeason } from './SeasonLoader';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { PlayerBadge } from '../common/PlayerBadge';
import { ProgressBar } from '../common/ProgressBar';

/** Memoized, since it is the longest part of the Season tab and does not depend on the chart's query. */
export const PlayingTimeCard = memo(function PlayingTimeCard({ squadDocument, matches }: LoadedSeason): ReactElement {
    const { t } = useTranslation();
    return (
        <ListCard title={t('season.playingTime.title')} aside={t('season.playingTime.share')}>
            {listPlayingTimes(matches, squadDocument.players).map((playingTime) => (
                <PlayingTimeRow key={playingTime.player.id} {...playingTime} />
            ))}
            <AppText variant="footnote" tone="muted" style={styles.explanation}>
                {t('season.playingTime.explanation')}
            </AppText>
        </ListCard>
    );
});

function PlayingTimeRow({ player, playedMatchCount, attendedMatchCount, playingTimeMs, share, isLow }: PlayingTime): ReactElement {
    const { t } = useTranslation();
    const { formatMinutes, formatNumber } = useFormatters();
    const attendedMatches = t('common.counts.matches', { count: attendedMatchCount });
    return (
        <ListRow
            title={player.name}
            description={joinDetails([
                formatMinutes(playingTimeMs),
                playedMatchCount === attendedMatchCount
                    ? attendedMatches
                    : t('common.partOf', { value: playedMatchCount, total: attendedMatches }),
                player.archived && t('season.archived'),
            ])}
            leading={<PlayerBadge player={player} />}
            trailing={
                <View style={styles.share}>
                    <View style={styles.shareText}>
                        {isLow && (
                            <AppText variant="labelSmall" tone="warning">
                                {t('season.playingTime.low')}
                            </AppText>
                        )}
                        <AppText variant="numberSmall" tone={isLow ? 'warning' : 'text'}>
                            {share === null ? UNDEFINED_VALUE_TEXT : `${formatNumber(share * 100)}%`}
                        </AppText>
                    </View>
                    <View aria-hidden>
                        <ProgressBar
                            fraction={share ?? 0}
                            label={t('season.playingTime.share')}
                            tone={isLow ? 'accent' : 'primary'}
                        />
                    </View>
                </View>
            }
            testID={`playing-time-${player.number}`}
            onPress={() => router.navigate(routes.player(player.squadId, player.id))}
        />
    );
}

const styles = StyleSheet.create({
    share: { width: '30%', gap: 2 },
    shareText: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'flex-end',
        columnGap: spacing.sm,
    },
    explanation: { paddingVertical: spacing.md },
});
