import type { ReactElement } from 'react';

import { PlayerReportLoader } from '@/components/report/ReportLoader';
import { ShareFeedbackScreen } from '@/components/share/ShareFeedbackScreen';

export default function ShareFeedbackRoute(): ReactElement {
    return <PlayerReportLoader statuses={['finished']}>{(loaded) => <ShareFeedbackScreen {...loaded} />}</PlayerReportLoader>;
}
