import { max } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MatchReport } from '@/domain/report/matchReport';
import { getAttackTypeLabel } from '@/i18n/reportText/matchText';

import { DivergingBar, DivergingLegend } from './DivergingBar';
import { useLocalizer } from './useLocalizer';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

/** Renders nothing when no goal has an attack type. */
export function AttackTypesCard({ report: { attackTypeScores } }: { report: MatchReport }): ReactElement | null {
    const localizer = useLocalizer();
    const { t } = localizer;
    if (attackTypeScores.length === 0) {
        return null;
    }
    const maxCount = max(attackTypeScores, ({ scoreFor, scoreAgainst }) => Math.max(scoreFor, scoreAgainst)) ?? 0;
    const labels = { positive: t('report.attackTypes.for'), negative: t('report.attackTypes.against') };
    return (
        <Card title={t('report.attackTypes.title')} aside={<DivergingLegend labels={labels} />}>
            {attackTypeScores.map(({ attackType, scoreFor, scoreAgainst }) => (
                <View key={String(attackType)} accessible style={styles.row}>
                    <AppText style={styles.label}>{getAttackTypeLabel(localizer, attackType)}</AppText>
                    <DivergingBar counts={{ positive: scoreFor, negative: scoreAgainst }} labels={labels} maxCount={maxCount} />
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    label: { flex: 1 },
});
