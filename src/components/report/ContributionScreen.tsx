import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { hasPlayed } from '@/domain/stats/totals';
import { formatFixture } from '@/i18n/reportText/matchText';
import { routes } from '@/navigation/routes';

import { PlayerCards } from './PlayerCards';
import { PlayerHeadline } from './PlayerHeadline';
import type { PlayerReportProps } from './ReportLoader';
import { useLocalizer } from './useLocalizer';
import type { IconButtonProps } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function ContributionScreen({ report, player }: PlayerReportProps): ReactElement {
    const localizer = useLocalizer();
    const { match } = report;
    const hasFeedback = match.status === 'finished' && hasPlayed(player.totals);
    const shareAction: IconButtonProps = {
        icon: 'share-variant-outline',
        label: localizer.t('share.cardTitle'),
        testID: 'share-feedback-card',
        onPress: () => router.navigate(routes.shareFeedback(match.id, player.participant.id)),
    };
    return (
        <Screen
            header={
                <ScreenHeader title={formatFixture(localizer, match)} actions={hasFeedback ? [shareAction] : []}>
                    <PlayerHeadline player={player} />
                </ScreenHeader>
            }
        >
            <PlayerCards report={report} player={player} />
        </Screen>
    );
}
