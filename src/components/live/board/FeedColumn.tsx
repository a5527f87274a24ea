import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { undoLastEntry } from '@/state/live/entryThunks';
import { selectFeedEntries, selectPromptEvent } from '@/state/live/liveSelectors';
import { selectPrompt } from '@/state/live/liveSlice';
import { liveColors } from '@/styles/colors';
import { radius } from '@/styles/dimensions';

import { CoveredView } from '../CoveredView';
import { Feed } from './Feed';
import { PromptAnswers } from './PromptAnswers';
import { UnsavedIndicator } from '../../common/UnsavedIndicator';
import { LiveButton } from '../LiveButton';
import { useLiveMatch, useLiveSelector } from '../LiveMatchContext';
import { useLiveLayout } from '../useLiveLayout';

export function FeedColumn(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { matchId } = useLiveMatch();
    const { sizes } = useLiveLayout();
    const hasEntries = useLiveSelector((state) => selectFeedEntries(state, matchId).length > 0);
    return (
        <View style={styles.column}>
            <LiveButton
                layout="inline"
                icon="undo"
                label={t('live.undo')}
                disabled={!hasEntries}
                hasOwnHaptic
                testID="undo"
                style={[styles.undo, { height: sizes.buttonHeight }]}
                onPress={() => dispatch(undoLastEntry(matchId))}
            />
            <PromptHost>
                <Feed />
                <UnsavedIndicator />
            </PromptHost>
        </View>
    );
}

function PromptHost({ children }: { children: ReactNode }): ReactElement {
    const kind = useAppSelector(selectPrompt)?.kind;
    const event = useLiveSelector(selectPromptEvent);
    return (
        <CoveredView cover={event && kind && kind !== 'attackType' && <PromptAnswers kind={kind} event={event} />}>
            {children}
        </CoveredView>
    );
}

const styles = StyleSheet.create({
    column: { flex: 1, borderRadius: radius.control, overflow: 'hidden', backgroundColor: liveColors.surface },
    undo: { borderRadius: 0 },
});
