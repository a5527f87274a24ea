import type { ReactElement } from 'react';

import { useLastDefined } from '@/hooks/useLastDefined';

import { NotFoundScreen } from './NotFoundScreen';

interface RecordLoaderProps<StoredRecord> {
    record: StoredRecord | undefined;
    children: (record: StoredRecord) => ReactElement;
}

/** Renders children with record, or the not-found screen. A record deleted while on screen stays until the screen closes. */
export function RecordLoader<StoredRecord>({ record, children }: RecordLoaderProps<StoredRecord>): ReactElement {
    const shownRecord = useLastDefined(record);
    return shownRecord === undefined ? <NotFoundScreen /> : children(shownRecord);
}
