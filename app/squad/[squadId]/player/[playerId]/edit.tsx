import type { ReactElement } from 'react';

import { PlayerLoader } from '@/components/common/PlayerLoader';
import { PlayerFormScreen } from '@/components/squad/PlayerFormScreen';

export default function EditPlayerRoute(): ReactElement {
    return <PlayerLoader>{(loadedPlayer) => <PlayerFormScreen {...loadedPlayer} purpose="edit" />}</PlayerLoader>;
}
