import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/hooks/useStore';
import { routes } from '@/navigation/routes';
import { selectEarlierMatches } from '@/state/report/reportSelectors';

import { FeedbackList } from './FeedbackList';
import type { PlayerReportProps } from './ReportLoader';
import { useFeedbackCards } from './useFeedbackCards';
import { AppButton } from '../common/AppButton';
import { Card } from '../common/Card';
import { LoadingView } from '../common/StatusView';
import { UnreadableMatchNotice } from '../common/UnreadableMatchNotice';

/** The feedback card of a player who has played, and a notice for each earlier match that it could not use. */
export function PlayerFeedback({ report, player }: PlayerReportProps): ReactElement {
    const { t } = useTranslation();
    const { match } = report;
    const playerId = player.participant.id;
    const earlierMatches = useAppSelector((state) => selectEarlierMatches(state, match));
    const card = useFeedbackCards(report)?.get(playerId);
    const metric = card?.focusMetric?.metricId;
    return (
        <>
            <Card title={t('report.feedback.title')} testID="feedback-card">
                {card ? <FeedbackList card={card} /> : <LoadingView />}
                {metric !== undefined && (
                    <AppButton
                        variant="secondary"
                        icon="flag-outline"
                        label={t('report.feedback.setGoal')}
                        onPress={() => router.navigate(routes.newImprovementGoal(match.squadId, { playerId, metric }))}
                    />
                )}
            </Card>
            {earlierMatches.map((earlierMatch) => (
                <UnreadableMatchNotice key={earlierMatch.id} match={earlierMatch} />
            ))}
        </>
    );
}
