import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MatchTime } from '@/domain/match/entries';
import { listPlayedPeriods } from '@/domain/match/matchTime';
import { formatClock } from '@/domain/time';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import { selectMatch } from '@/state/live/liveSelectors';

import { ChoiceGrid } from './ChoiceGrid';
import { AppText } from '../../common/AppText';
import { useLiveSelector } from '../LiveMatchContext';
import { usePlayedTimeClamp } from './usePlayedTimeClamp';
import { TimeSteppers } from '../panels/TimeSteppers';

export interface TimeEditorProps {
    time: MatchTime;
    onChange: (time: MatchTime) => void;
}

/** Picks a period that was played and a time within it. */
export function TimeEditor({ time: { period, clockMs }, onChange }: TimeEditorProps): ReactElement {
    const { t } = useTranslation();
    const { getPeriodLabel } = useFormatters();
    const clampTime = usePlayedTimeClamp();
    const match = useLiveSelector(selectMatch);
    useAnnouncement(formatClock(clockMs));
    const periods = listPlayedPeriods(match).map((value) => ({ value, label: getPeriodLabel(match, value) }));
    return (
        <>
            {periods.length > 1 && (
                <ChoiceGrid
                    label={t('live.editor.period')}
                    choices={periods}
                    value={period}
                    onChange={(value) => onChange(clampTime({ period: value, clockMs }))}
                />
            )}
            <View style={styles.reading}>
                <AppText variant="clock" tone="accent" maxFontScale={1}>
                    {formatClock(clockMs)}
                </AppText>
            </View>
            <TimeSteppers onStep={(stepMs) => onChange(clampTime({ period, clockMs: clockMs + stepMs }))} />
        </>
    );
}

const styles = StyleSheet.create({
    reading: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
