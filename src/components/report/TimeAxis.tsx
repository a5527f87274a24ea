import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTimePercentage, isHalfTime, type MatchReport } from '@/domain/report/matchReport';
import { formatMinuteMark } from '@/i18n/reportText/matchText';

import { AppText } from '../common/AppText';

const LABEL_WIDTH = 96;
/** An interval nearer than this to an end of the axis gets no label, which would overlap the end's. */
const MIN_EDGE_DISTANCE_PERCENT = 18;

/** Labels kickoff, each interval and the end under a chart that spans the match. */
export function TimeAxis({ report }: { report: MatchReport }): ReactElement {
    const { t } = useTranslation();
    const intervals = report.periodSpans
        .map((span) => ({ ...span, percentage: getTimePercentage(report, span.endMs) }))
        .filter(({ percentage }) => Math.min(percentage, 100 - percentage) >= MIN_EDGE_DISTANCE_PERCENT);
    return (
        <View aria-hidden style={styles.axis}>
            <AppText variant="footnote" tone="muted">
                {formatMinuteMark(0)}
            </AppText>
            {intervals.map(({ period, endMs, percentage }) => (
                <AppText key={period} variant="footnote" tone="muted" style={[styles.interval, { left: `${percentage}%` }]}>
                    {isHalfTime(report.match, period) ? t('common.periods.halfTime') : formatMinuteMark(endMs)}
                </AppText>
            ))}
            <AppText variant="footnote" tone="muted">
                {formatMinuteMark(report.durationMs)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    axis: { flexDirection: 'row', justifyContent: 'space-between' },
    interval: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, textAlign: 'center' },
});
