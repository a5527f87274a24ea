import type { ReactElement } from 'react';

import { PlayerLoader } from '@/components/common/PlayerLoader';
import { PlayerScreen } from '@/components/season/PlayerScreen';

export default function PlayerRoute(): ReactElement {
    return <PlayerLoader>{(loadedPlayer) => <PlayerScreen key={loadedPlayer.player.id} {...loadedPlayer} />}</PlayerLoader>;
}
