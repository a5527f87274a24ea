import type { ReactElement } from 'react';

import { PeriodSummaryScreen } from '@/components/report/PeriodSummaryScreen';
import { ReportLoader } from '@/components/report/ReportLoader';

export default function PeriodSummaryRoute(): ReactElement {
    return <ReportLoader statuses={['interval']}>{(loaded) => <PeriodSummaryScreen {...loaded} />}</ReportLoader>;
}
