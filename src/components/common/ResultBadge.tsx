import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMatchResult, type Score } from '@/domain/match/score';
import { resultColors } from '@/styles/colors';

import { AppText } from './AppText';

export function ResultBadge({ score }: { score: Score }): ReactElement {
    const { t } = useTranslation();
    const result = getMatchResult(score);
    return (
        <View
            accessible
            role="img"
            aria-label={t(`common.results.${result}`)}
            style={[styles.badge, { backgroundColor: resultColors[result] }]}
        >
            <AppText variant="labelSmall" tone="onColor" maxFontScale={1}>
                {t(`common.resultLetters.${result}`)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { width: 24, height: 24, borderRadius: 6, alignItems: 'center', justifyContent: 'center' },
});
