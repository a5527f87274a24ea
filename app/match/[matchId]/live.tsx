import type { ReactElement } from 'react';

import { MatchLoader } from '@/components/common/MatchLoader';
import { LiveScreen } from '@/components/live/LiveScreen';

export default function LiveRoute(): ReactElement {
    return <MatchLoader statuses={['live', 'paused']}>{({ document }) => <LiveScreen matchId={document.match.id} />}</MatchLoader>;
}
