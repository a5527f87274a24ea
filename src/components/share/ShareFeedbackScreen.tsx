import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createFileBaseName } from '@/domain/report/fileName';
import { joinDetails } from '@/i18n/formatters';
import { formatFixture } from '@/i18n/reportText/matchText';
import { spacing } from '@/styles/dimensions';

import { ShareScreen } from './ShareScreen';
import { Card } from '../common/Card';
import { NotFoundScreen } from '../common/NotFoundScreen';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { LoadingView } from '../common/StatusView';
import { FeedbackList } from '../report/FeedbackList';
import { PlayerHeadline } from '../report/PlayerHeadline';
import type { PlayerReportProps } from '../report/ReportLoader';
import { useFeedbackCards } from '../report/useFeedbackCards';
import { useLocalizer } from '../report/useLocalizer';

export function ShareFeedbackScreen({ report, player }: PlayerReportProps): ReactElement {
    const localizer = useLocalizer();
    const { t, formatDate } = localizer;
    const { match } = report;
    const cards = useFeedbackCards(report);
    if (cards === null) {
        return (
            <Screen header={<ScreenHeader title={t('share.cardTitle')} />}>
                <LoadingView />
            </Screen>
        );
    }
    const card = cards.get(player.participant.id);
    if (!card) {
        return <NotFoundScreen />;
    }
    return (
        <ShareScreen
            title={t('share.cardTitle')}
            hint={t('share.cardHint')}
            fileBaseName={createFileBaseName(player.participant.name, match)}
            imageCaption={joinDetails([formatFixture(localizer, match), formatDate(match.kickoff, 'dayMonth')])}
        >
            <PlayerHeadline player={player} />
            <Card style={styles.card}>
                <FeedbackList card={card} />
            </Card>
        </ShareScreen>
    );
}

const styles = StyleSheet.create({
    card: { padding: spacing.md, gap: spacing.sm },
});
