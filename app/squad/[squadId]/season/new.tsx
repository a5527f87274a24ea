import type { ReactElement } from 'react';

import { SquadLoader } from '@/components/common/SquadLoader';
import { SeasonFormScreen } from '@/components/season/SeasonFormScreen';

export default function NewSeasonRoute(): ReactElement {
    return <SquadLoader>{(squadDocument) => <SeasonFormScreen squadDocument={squadDocument} />}</SquadLoader>;
}
