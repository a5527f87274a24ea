import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Match, MatchEvent } from '@/domain/schemas/match';
import { spacing } from '@/styles/dimensions';

import { useLocalizer } from './useLocalizer';
import { ActionIcon } from '../common/ActionIcon';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';

const COLLAPSED_ROW_COUNT = 12;

interface TimelineRow {
    event: MatchEvent;
    time: string;
    title: string;
    description?: string;
    score?: string;
}

interface TimelineCardProps {
    title: string;
    match: Match;
    /** In match order. */
    rows: TimelineRow[];
    emptyMessage: string;
}

/** Events under a heading for each period. A long list starts collapsed. */
export function TimelineCard({ title, match, rows, emptyMessage }: TimelineCardProps): ReactElement {
    const { t, getPeriodLabel } = useLocalizer();
    const [isExpanded, setIsExpanded] = useState(false);
    const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
    return (
        <Card title={title}>
            {rows.length === 0 && <AppText tone="muted">{emptyMessage}</AppText>}
            {visibleRows.map((row, index) => (
                <Fragment key={row.event.id}>
                    {match.currentPeriod > 1 && row.event.period !== rows[index - 1]?.event.period && (
                        <AppText variant="label" tone="primary" role="heading">
                            {getPeriodLabel(match, row.event.period)}
                        </AppText>
                    )}
                    <EventRow {...row} />
                </Fragment>
            ))}
            {rows.length > COLLAPSED_ROW_COUNT && (
                <AppButton
                    variant="text"
                    label={isExpanded ? t('report.showFewer') : t('report.showAll', { count: rows.length })}
                    onPress={() => setIsExpanded(!isExpanded)}
                />
            )}
        </Card>
    );
}

function EventRow({ event, time, title, description, score }: TimelineRow): ReactElement {
    return (
        <View accessible testID="timeline-row" style={styles.row}>
            <AppText variant="label" tone="muted" style={styles.time}>
                {time}
            </AppText>
            <ActionIcon actionTypeId={event.actionTypeId} />
            <View style={styles.text}>
                <AppText variant={description === undefined ? 'body' : 'subtitle'}>{title}</AppText>
                {Boolean(description) && <Caption>{description}</Caption>}
            </View>
            {score !== undefined && (
                <AppText variant="numberSmall" tone={event.againstUs ? 'muted' : 'text'}>
                    {score}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    time: { minWidth: 36, textAlign: 'right' },
    text: { flex: 1 },
});
