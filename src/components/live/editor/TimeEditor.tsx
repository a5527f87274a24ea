import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MatchTime } from '@/domain/match/entries';
import { listPlayedPeriods } from '@/domain/match/matchTime';
import { useFormatters } from '@/hooks/useFormatters';
import { selectMatch } from '@/state/live/liveSelectors';

import { ChoiceGrid } from './ChoiceGrid';
import { useLiveSelector } from '../LiveMatchContext';
import { usePlayedTimeClamp } from './usePlayedTimeClamp';
import { SteppedTime } from '../panels/TimeSteppers';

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
            <SteppedTime clockMs={clockMs} onChange={(value) => onChange(clampTime({ period, clockMs: value }))} />
        </>
    );
}
