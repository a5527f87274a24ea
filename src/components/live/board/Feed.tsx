import { memo, type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import type { MatchEntry } from '@/domain/match/entries';
import { useAppDispatch } from '@/hooks/useStore';
import { selectFeedEntries } from '@/state/live/liveSelectors';
import { panelOpened } from '@/state/live/liveSlice';
import { liveColors } from '@/styles/colors';
import { MIN_TARGET_SIZE, spacing } from '@/styles/dimensions';

import { AppText } from '../../common/AppText';
import { EntrySummary } from '../EntrySummary';
import { useLiveMatch, useLiveSelector } from '../LiveMatchContext';
import { LiveTouchable } from '../LiveTouchable';

const ROW_HEIGHT = MIN_TARGET_SIZE;

const FeedRow = memo(function FeedRow({ entry }: { entry: MatchEntry }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();

    function openEditor(): void {
        dispatch(panelOpened({ kind: 'entry', entry }));
    }

    return (
        <LiveTouchable
            testID="feed-entry"
            accessibilityHint={t('common.edit')}
            style={styles.row}
            onPress={openEditor}
            onLongPress={openEditor}
        >
            <EntrySummary entry={entry} />
        </LiveTouchable>
    );
});

function renderRow({ item }: ListRenderItemInfo<MatchEntry>): ReactElement {
    return <FeedRow entry={item} />;
}

export function Feed(): ReactElement {
    const entries = useLiveSelector(selectFeedEntries);
    const listRef = useRef<FlatList<MatchEntry>>(null);
    const latestEntryId = entries.at(0)?.id;

    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [latestEntryId]);

    if (entries.length === 0) {
        return <LoggingSteps />;
    }
    return (
        <FlatList
            ref={listRef}
            data={entries}
            renderItem={renderRow}
            getItemLayout={(_entries, index) => ({ index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT })}
            initialNumToRender={8}
            windowSize={5}
        />
    );
}

/** The empty feed explains the taps of an entry. */
function LoggingSteps(): ReactElement {
    const { t } = useTranslation();
    const { mode } = useLiveMatch();
    const steps = mode === 'team' ? (['player', 'action', 'location'] as const) : (['action', 'location'] as const);
    return (
        <View style={styles.steps}>
            {steps.map((step, index) => (
                <View key={step} accessible style={styles.step}>
                    <AppText variant="numberSmall" tone="accent">
                        {index + 1}
                    </AppText>
                    <AppText variant="label" tone="muted" style={styles.stepText}>
                        {t(`live.steps.${step}`)}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        height: ROW_HEIGHT,
        paddingHorizontal: spacing.sm,
        borderRadius: 0,
        borderBottomWidth: 1,
        borderColor: liveColors.outline,
    },
    steps: { flex: 1, alignSelf: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.md },
    step: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    stepText: { flexShrink: 1 },
});
