import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { MatchTime } from '@/domain/match/entries';
import { getLastLineup } from '@/domain/match/lineup';
import { getShirtLabel } from '@/domain/match/participants';
import { createOutfieldSubstitution, listRecentOutfieldLineups, type Substitution } from '@/domain/match/substitutions';
import { useAppDispatch } from '@/hooks/useStore';
import { joinDetails } from '@/i18n/formatters';
import { logSubstitution } from '@/state/live/entryThunks';
import { selectLineupTimeline } from '@/state/live/liveSelectors';
import { panelOpened } from '@/state/live/liveSlice';

import { Panel, PanelBody, PanelFooter } from './Panel';
import { LiveButton } from '../LiveButton';
import { useLiveMatch, useLiveSelector } from '../LiveMatchContext';
import { SubstitutionPicker } from '../SubstitutionPicker';
import { LIVE_GAP, useLiveLayout } from '../useLiveLayout';

const MAX_RECENT_LINEUP_COUNT = 3;

export function SubstitutionPanel({ time }: { time: MatchTime }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { matchId } = useLiveMatch();
    const { isPortrait } = useLiveLayout();

    function completeSubstitution(substitution: Substitution): void {
        dispatch(logSubstitution(matchId, substitution, time));
    }

    const recentLineups = <RecentOutfieldLineups onPick={completeSubstitution} />;
    return (
        <Panel>
            <PanelBody>
                <SubstitutionPicker onComplete={completeSubstitution} />
            </PanelBody>
            {isPortrait && recentLineups}
            <PanelFooter>
                <LiveButton
                    layout="inline"
                    icon="hand-back-right"
                    label={t('common.positions.goalkeeper')}
                    testID="change-goalkeeper"
                    onPress={() => dispatch(panelOpened({ kind: 'goalkeeper', time }))}
                />
                {!isPortrait && recentLineups}
            </PanelFooter>
        </Panel>
    );
}

function RecentOutfieldLineups({ onPick }: { onPick: (substitution: Substitution) => void }): ReactElement {
    const { t } = useTranslation();
    const { participants } = useLiveMatch();
    const timeline = useLiveSelector(selectLineupTimeline);
    const outfieldLineups = listRecentOutfieldLineups(timeline).slice(0, MAX_RECENT_LINEUP_COUNT);
    return (
        <ScrollView
            horizontal
            alwaysBounceHorizontal={false}
            showsHorizontalScrollIndicator={false}
            style={styles.recentList}
            contentContainerStyle={styles.recentLineups}
        >
            {outfieldLineups.map((outfieldLineup) => {
                const shirtLabels = participants.filter(({ id }) => outfieldLineup.includes(id)).map(getShirtLabel);
                return (
                    <LiveButton
                        key={outfieldLineup.join()}
                        layout="inline"
                        icon="history"
                        label={joinDetails(shirtLabels)}
                        aria-label={t('live.substitution.recentOutfieldLineup', { numbers: shirtLabels.join(', ') })}
                        hasOwnHaptic
                        onPress={() => onPick(createOutfieldSubstitution(getLastLineup(timeline), outfieldLineup))}
                    />
                );
            })}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    recentList: { flexGrow: 0 },
    recentLineups: { gap: LIVE_GAP },
});
