import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isLineupChange, type MatchEntry } from '@/domain/match/entries';
import { isOutcomeMissing } from '@/domain/match/entryFlow';
import { formatClock } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/formatters';
import { selectMatch } from '@/state/live/liveSelectors';
import { spacing } from '@/styles/dimensions';

import { useLiveSelector } from './LiveMatchContext';
import { useLiveText } from './useLiveText';
import { ActionIcon } from '../common/ActionIcon';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** The icon, title, time and players of an entry. An entry of an earlier period also names that period. */
export function EntrySummary({ entry }: { entry: MatchEntry }): ReactElement {
    const { t } = useTranslation();
    const { getPeriodOrdinal } = useFormatters();
    const { title, subject } = useLiveText().describeEntry(entry);
    const isEarlierPeriod = useLiveSelector((state, matchId) => entry.period < selectMatch(state, matchId).currentPeriod);
    const isIncomplete = !isLineupChange(entry) && isOutcomeMissing(entry);
    return (
        <View style={styles.row}>
            {isLineupChange(entry) ? (
                <Icon name="swap-horizontal" tone="muted" />
            ) : (
                <ActionIcon actionTypeId={entry.actionTypeId} />
            )}
            <View style={styles.text}>
                <AppText variant="label" tone={isIncomplete ? 'warning' : 'text'} numberOfLines={1}>
                    {isIncomplete ? t('live.feed.missingOutcome') : title}
                </AppText>
                <AppText variant="footnote" tone="muted" numberOfLines={1}>
                    {joinDetails([isEarlierPeriod && getPeriodOrdinal(entry.period), formatClock(entry.clockMs), subject])}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    text: { flex: 1 },
});
