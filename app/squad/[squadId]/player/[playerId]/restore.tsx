import type { ReactElement } from 'react';

import { PlayerLoader } from '@/components/common/PlayerLoader';
import { PlayerFormScreen } from '@/components/squad/PlayerFormScreen';

export default function RestorePlayerRoute(): ReactElement {
    return <PlayerLoader>{(loadedPlayer) => <PlayerFormScreen {...loadedPlayer} purpose="restore" />}</PlayerLoader>;
}
