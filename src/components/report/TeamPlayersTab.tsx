import type { ReactElement } from 'react';

import { getShirtLabel } from '@/domain/match/participants';
import { formatScore } from '@/domain/match/score';
import type { MatchReport } from '@/domain/report/matchReport';
import { joinDetails } from '@/i18n/formatters';

import { PlayerTable } from './PlayerTable';
import { RotationCard } from './StintCards';
import { useLocalizer } from './useLocalizer';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

export function TeamPlayersTab({ report }: { report: MatchReport }): ReactElement {
    const { t, formatMinutes } = useLocalizer();
    return (
        <>
            <PlayerTable report={report} />
            <RotationCard report={report} />
            {report.outfieldLineups.length > 0 && (
                <ListCard title={t('report.outfieldLineups.title')} aside={t('report.outfieldLineups.score')}>
                    {report.outfieldLineups.map(({ players, playingTimeMs, ...score }) => (
                        <ListRow
                            key={players.map(({ id }) => id).join()}
                            title={players.map(({ shortName }) => shortName).join(', ')}
                            description={joinDetails([formatMinutes(playingTimeMs), players.map(getShirtLabel).join('-')])}
                            trailing={<AppText variant="number">{formatScore(score)}</AppText>}
                            testID="outfield-lineup"
                        />
                    ))}
                </ListCard>
            )}
        </>
    );
}
