import type { ReactElement } from 'react';

import { SquadLoader } from '@/components/common/SquadLoader';
import { PlayerFormScreen } from '@/components/squad/PlayerFormScreen';

export default function NewPlayerRoute(): ReactElement {
    return <SquadLoader>{(squadDocument) => <PlayerFormScreen squadDocument={squadDocument} purpose="add" />}</SquadLoader>;
}
