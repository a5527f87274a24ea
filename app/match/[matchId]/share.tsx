import type { ReactElement } from 'react';

import { ReportLoader } from '@/components/report/ReportLoader';
import { ShareMatchScreen } from '@/components/share/ShareMatchScreen';

export default function ShareMatchRoute(): ReactElement {
    return <ReportLoader statuses={['finished']}>{(loaded) => <ShareMatchScreen {...loaded} />}</ReportLoader>;
}
