import type { ReactElement } from 'react';

import { MatchReportScreen } from '@/components/report/MatchReportScreen';
import { ReportLoader } from '@/components/report/ReportLoader';

export default function MatchReportRoute(): ReactElement {
    return <ReportLoader statuses={['finished']}>{(loaded) => <MatchReportScreen {...loaded} />}</ReportLoader>;
}
