import type { ReactElement } from 'react';

import { SquadLoader } from '@/components/common/SquadLoader';
import { MatchSetupScreen } from '@/components/matchSetup/MatchSetupScreen';

export default function NewMatchRoute(): ReactElement {
    return <SquadLoader>{(squadDocument) => <MatchSetupScreen squadDocument={squadDocument} />}</SquadLoader>;
}
