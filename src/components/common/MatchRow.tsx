import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatScore } from '@/domain/match/score';
import type { Match } from '@/domain/schemas/match';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/formatters';
import { spacing } from '@/styles/dimensions';

import { AppText } from './AppText';
import { ListRow } from './ListRow';
import { ResultBadge } from './ResultBadge';
import { Tag } from './Tag';

interface MatchRowProps {
    match: Match;
    /** Defaults to the competition and the venue. */
    description?: string;
    onPress: () => void;
}

/** The date, the opponent and the result, or the status of a match that is not finished. */
export function MatchRow({ match, description, onPress }: MatchRowProps): ReactElement {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    return (
        <ListRow
            title={match.opponent}
            description={
                description ?? joinDetails([t(`common.competitions.${match.competition}`), t(`common.venues.${match.venue}`)])
            }
            testID="match-row"
            style={styles.row}
            leading={
                <View style={styles.date}>
                    <AppText variant="numberSmall">{formatDate(match.kickoff, 'day')}</AppText>
                    <AppText variant="footnote" tone="muted">
                        {formatDate(match.kickoff, 'month')}
                    </AppText>
                </View>
            }
            trailing={<MatchOutcome match={match} />}
            onPress={onPress}
        />
    );
}

function MatchOutcome({ match }: { match: Match }): ReactElement {
    const { t } = useTranslation();
    const statusLabel = t(`common.statuses.${match.status}`);
    if (match.status === 'draft') {
        return <Tag label={statusLabel} />;
    }
    if (match.status !== 'finished') {
        return <Tag label={statusLabel} tone="onAccent" background="accent" />;
    }
    return (
        <>
            <AppText variant="number">{formatScore(match)}</AppText>
            <ResultBadge score={match} />
        </>
    );
}

const styles = StyleSheet.create({
    row: { gap: spacing.sm },
    date: { minWidth: 32, alignItems: 'center', marginRight: spacing.xs },
});
