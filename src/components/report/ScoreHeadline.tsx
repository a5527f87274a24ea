import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatScore } from '@/domain/match/score';
import type { Match } from '@/domain/schemas/match';
import type { Squad } from '@/domain/schemas/squad';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/styles/dimensions';

import { AppText } from '../common/AppText';

const MAX_LARGE_NAME_LENGTH = 20;

interface ScoreHeadlineProps {
    match: Match;
    squad: Squad;
    /** An empty string shows nothing. */
    caption: string;
    maxCaptionLineCount?: number;
}

/** Both names and the score, for a navy background. */
export function ScoreHeadline({ match, squad, caption, maxCaptionLineCount = 2 }: ScoreHeadlineProps): ReactElement {
    const { getTeamName } = useFormatters();
    return (
        <View>
            <View accessible style={styles.row}>
                <TeamName name={getTeamName(squad)} />
                <AppText variant="hero" tone="onHeader" testID="score" maxFontScale={1} style={styles.score}>
                    {formatScore(match)}
                </AppText>
                <TeamName name={match.opponent} />
            </View>
            {caption !== '' && (
                <AppText variant="caption" tone="onHeaderMuted" numberOfLines={maxCaptionLineCount} style={styles.caption}>
                    {caption}
                </AppText>
            )}
        </View>
    );
}

function TeamName({ name }: { name: string }): ReactElement {
    return (
        <AppText
            variant={name.length > MAX_LARGE_NAME_LENGTH ? 'labelSmall' : 'subtitle'}
            tone="onHeader"
            numberOfLines={4}
            style={styles.name}
        >
            {name}
        </AppText>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    name: { flex: 1, textAlign: 'center' },
    score: { letterSpacing: 2 },
    caption: { textAlign: 'center' },
});
