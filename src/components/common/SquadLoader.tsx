import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { SquadDocument } from '@/domain/schemas/squad';
import { useAppSelector } from '@/hooks/useStore';
import { selectSquadDocument } from '@/state/squads/squadSelectors';

import { RecordLoader } from './RecordLoader';

/** Renders children with the squad of the route's squadId, or the not-found screen. */
export function SquadLoader({ children }: { children: (squadDocument: SquadDocument) => ReactElement }): ReactElement {
    const { squadId } = useLocalSearchParams<{ squadId: string }>();
    const squadDocument = useAppSelector((state) => selectSquadDocument(state, squadId));
    return <RecordLoader record={squadDocument}>{children}</RecordLoader>;
}
