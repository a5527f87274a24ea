import type { ReactElement } from 'react';

import { ContributionScreen } from '@/components/report/ContributionScreen';
import { PlayerReportLoader } from '@/components/report/ReportLoader';

export default function ContributionRoute(): ReactElement {
    return (
        <PlayerReportLoader statuses={['interval', 'finished']}>
            {(loaded) => <ContributionScreen {...loaded} />}
        </PlayerReportLoader>
    );
}
