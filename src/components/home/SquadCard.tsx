import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { SquadDocument } from '@/domain/schemas/squad';
import { hasEnoughPlayers } from '@/domain/squad/roster';
import { useFormatters } from '@/hooks/useFormatters';
import { routes } from '@/navigation/routes';
import { spacing } from '@/styles/dimensions';

import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ResultBadge } from '../common/ResultBadge';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';

const RECENT_RESULT_COUNT = 5;

export const MODE_ICONS = { team: 'account-group', single: 'account' } as const;

export function SquadCard({ squadDocument }: { squadDocument: SquadDocument }): ReactElement {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const { squad, matches } = squadDocument;
    const recentMatches = matches.filter((match) => match.status === 'finished').slice(-RECENT_RESULT_COUNT);
    const lastMatch = recentMatches.at(-1);
    return (
        <Touchable
            testID="squad-card"
            onPress={() => router.navigate(routes.squad(squad.id, hasEnoughPlayers(squadDocument) ? 'matches' : 'players'))}
        >
            <Card>
                <View style={styles.row}>
                    <IconTile icon={MODE_ICONS[squad.mode]} size={48} tone="accent" background="badge" />
                    <View style={styles.fill}>
                        <View style={styles.titleRow}>
                            <AppText variant="title" numberOfLines={2} style={styles.name}>
                                {squad.name}
                            </AppText>
                            <Tag label={t(`common.modes.${squad.mode}`)} />
                        </View>
                        {squad.ageGroup !== null && <Caption>{squad.ageGroup}</Caption>}
                    </View>
                    <Icon name="chevron-right" tone="muted" />
                </View>
                <Divider bold />
                <View style={styles.results}>
                    <AppText variant="caption" tone="muted" style={styles.fill}>
                        {lastMatch
                            ? t('squad.home.lastMatch', { date: formatDate(lastMatch.kickoff, 'dayMonth') })
                            : t('squad.matches.emptyTitle')}
                    </AppText>
                    {recentMatches.map((match) => (
                        <ResultBadge key={match.id} score={match} />
                    ))}
                </View>
            </Card>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    fill: { flex: 1 },
    titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, marginBottom: 2 },
    name: { flexShrink: 1 },
    results: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
