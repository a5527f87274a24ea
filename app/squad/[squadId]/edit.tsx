import type { ReactElement } from 'react';

import { SquadLoader } from '@/components/common/SquadLoader';
import { SquadFormScreen } from '@/components/squad/SquadFormScreen';

export default function EditSquadRoute(): ReactElement {
    return (
        <SquadLoader>
            {(squadDocument) => <SquadFormScreen squadDocument={squadDocument} initialMode={squadDocument.squad.mode} />}
        </SquadLoader>
    );
}
