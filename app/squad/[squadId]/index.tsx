import type { ReactElement } from 'react';

import { SquadLoader } from '@/components/common/SquadLoader';
import { SquadScreen } from '@/components/squad/SquadScreen';

export default function SquadRoute(): ReactElement {
    return <SquadLoader>{(squadDocument) => <SquadScreen squadDocument={squadDocument} />}</SquadLoader>;
}
