import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatScore } from '@/domain/match/score';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import { selectMatch } from '@/state/live/liveSelectors';
import { selectSquadDocument } from '@/state/squads/squadSelectors';
import { spacing } from '@/styles/dimensions';

import { FoulDots } from './FoulDots';
import { AppText } from '../../common/AppText';
import { useLiveMatch, useLiveSelector } from '../LiveMatchContext';
import { useLiveLayout } from '../useLiveLayout';

export function LiveScoreLine(): ReactElement {
    const { getTeamName } = useFormatters();
    const { mode } = useLiveMatch();
    const { isTablet } = useLiveLayout();
    const score = useLiveSelector((state, matchId) => formatScore(selectMatch(state, matchId)));
    const opponent = useLiveSelector((state, matchId) => selectMatch(state, matchId).opponent);
    const squad = useLiveSelector((state, matchId) => selectSquadDocument(state, selectMatch(state, matchId).squadId)?.squad);
    useAnnouncement(score, score);
    const nameVariant = isTablet ? 'title' : 'label';
    return (
        <View style={styles.line}>
            <View style={[styles.side, styles.ourSide]}>
                <AppText variant={nameVariant} numberOfLines={1} style={styles.name}>
                    {squad && getTeamName(squad)}
                </AppText>
                {mode === 'team' && <FoulDots actionTypeId="foul_committed" />}
            </View>
            <AppText variant={isTablet ? 'hero' : 'display'} maxFontScale={1} testID="score" style={styles.score}>
                {score}
            </AppText>
            <View style={styles.side}>
                <AppText variant={nameVariant} tone="muted" numberOfLines={1} style={styles.name}>
                    {opponent}
                </AppText>
                {mode === 'team' && <FoulDots actionTypeId="foul_won" />}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    score: { letterSpacing: 2 },
    side: { flex: 1, maxWidth: 240 },
    ourSide: { alignItems: 'flex-end' },
    name: { maxWidth: '100%' },
});
