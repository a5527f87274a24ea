import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatScore } from '@/domain/match/score';
import type { Match } from '@/domain/schemas/match';
import type { SeasonMatch } from '@/domain/season/seasonMatches';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/formatters';
import { fixedColors } from '@/styles/colors';
import { radius, spacing } from '@/styles/dimensions';

import { AppText } from '../common/AppText';
import { ChoiceSheet } from '../common/ChoiceSheet';
import { Icon } from '../common/Icon';
import { ResultBadge } from '../common/ResultBadge';
import { Touchable } from '../common/Touchable';

interface ComparedMatchPickerProps {
    label: string;
    match: Match;
    /** False when the compared player did not play match. */
    hasPlayed: boolean;
    /** The choices, oldest first. */
    matches: SeasonMatch[];
    onChange: (matchId: string) => void;
}

/** A header button that shows one side of a comparison and opens the list of matches. */
export function ComparedMatchPicker({ label, match, hasPlayed, matches, onChange }: ComparedMatchPickerProps): ReactElement {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const [isOpen, setIsOpen] = useState(false);
    const absenceText = !hasPlayed && t('season.didNotPlay');

    function describeMatch(choice: Match): string {
        return joinDetails([formatDate(choice.kickoff, 'dayMonth'), choice.opponent, formatScore(choice)]);
    }

    return (
        <>
            <Touchable
                aria-label={`${label}: ${joinDetails([describeMatch(match), absenceText])}`}
                aria-expanded={isOpen}
                testID="compared-match"
                style={styles.button}
                onPress={() => setIsOpen(true)}
            >
                <View style={styles.row}>
                    <AppText variant="number" tone="onHeader">
                        {formatScore(match)}
                    </AppText>
                    <View style={styles.result}>
                        <ResultBadge score={match} />
                    </View>
                    <Icon name="chevron-down" tone="onHeader" />
                </View>
                <AppText variant="label" tone="onHeader" numberOfLines={1}>
                    {match.opponent}
                </AppText>
                <AppText variant="footnote" tone="onHeaderMuted">
                    {joinDetails([formatDate(match.kickoff, 'dayMonth'), absenceText || t(`common.venues.${match.venue}`)])}
                </AppText>
            </Touchable>
            {isOpen && (
                <ChoiceSheet
                    label={label}
                    choices={matches.map(({ match: choice }) => ({ value: choice.id, label: describeMatch(choice) })).reverse()}
                    value={match.id}
                    onChange={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    button: {
        flex: 1,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radius.control,
        backgroundColor: fixedColors.headerControl,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    result: { flex: 1 },
});
