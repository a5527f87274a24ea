import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteEntry } from '@/domain/match/corrections';
import { isLineupChange } from '@/domain/match/entries';
import { isAthleteOnCourt } from '@/domain/match/lineup';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { changeEntries, logSubstitution, pressOnCourtSwitch } from '@/state/live/entryThunks';
import { selectFeedEntries, selectLineup, selectMatch } from '@/state/live/liveSelectors';

import { EntrySummary } from './EntrySummary';
import { LiveMatchProvider, useLiveMatch, useLiveSelector } from './LiveMatchContext';
import { SubstitutionPicker } from './SubstitutionPicker';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { SegmentedControl } from '../common/SegmentedControl';

/** Changes the lineup at the interval. The changes apply from 0:00 of the next period. */
export function IntervalLineupCard({ matchId }: { matchId: string }): ReactElement {
    const { t } = useTranslation();
    const { getPeriodLabel } = useFormatters();
    const match = useAppSelector((state) => selectMatch(state, matchId));
    const nextPeriod = match.currentPeriod + 1;
    return (
        <LiveMatchProvider matchId={matchId}>
            <Card title={t('live.interval.title', { period: getPeriodLabel(match, nextPeriod) })}>
                {match.mode === 'team' ? <TeamLineup period={nextPeriod} /> : <AthleteLineup />}
            </Card>
        </LiveMatchProvider>
    );
}

function TeamLineup({ period }: { period: number }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { matchId } = useLiveMatch();
    const changes = useLiveSelector(selectFeedEntries).filter((entry) => isLineupChange(entry) && entry.period === period);
    return (
        <>
            <Caption>{t('live.interval.hint')}</Caption>
            <SubstitutionPicker
                key={changes.length}
                onComplete={(substitution) => dispatch(logSubstitution(matchId, substitution))}
            />
            {changes.map((change) => (
                <EntrySummary key={change.id} entry={change} />
            ))}
            {changes.length > 0 && (
                <AppButton
                    variant="secondary"
                    icon="undo"
                    label={t('live.undo')}
                    onPress={() =>
                        dispatch(changeEntries(matchId, (document, context) => deleteEntry(document, changes[0].id, context)))
                    }
                />
            )}
        </>
    );
}

function AthleteLineup(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { matchId, participants } = useLiveMatch();
    const lineup = useLiveSelector(selectLineup);
    const isOnCourt = isAthleteOnCourt(lineup);
    if (lineup.sentOffPlayerIds.length > 0) {
        return <AppText tone="muted">{t('live.violations.playerSentOff', { name: participants[0].shortName })}</AppText>;
    }
    return (
        <SegmentedControl
            label={participants[0].name}
            choices={[
                { value: true, label: t('squad.lineup.athleteStarts') },
                { value: false, label: t('squad.lineup.athleteOnBench') },
            ]}
            value={isOnCourt}
            onChange={(value) => value !== isOnCourt && dispatch(pressOnCourtSwitch(matchId))}
        />
    );
}
