import { useTranslation } from 'react-i18next';

import { deleteEntry } from '@/domain/match/corrections';
import type { MatchEntry } from '@/domain/match/entries';
import { formatClock } from '@/domain/time';
import { useOverlays } from '@/hooks/useOverlays';
import { useAppDispatch } from '@/hooks/useStore';
import { joinDetails } from '@/i18n/formatters';
import { changeEntries } from '@/state/live/entryThunks';

import { useLiveText } from '../useLiveText';

/** Returns a function that deletes entry after a confirmation, since Undo does not restore it. */
export function useDeleteEntry(entry: MatchEntry): () => void {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { showDialog } = useOverlays();
    const { title, subject } = useLiveText().describeEntry(entry);
    return () =>
        showDialog({
            title: t('live.editor.deleteTitle'),
            message: joinDetails([title, formatClock(entry.clockMs), subject]),
            isDestructive: true,
            confirmAction: {
                label: t('common.delete'),
                onPress: () =>
                    dispatch(changeEntries(entry.matchId, (document, context) => deleteEntry(document, entry.id, context))),
            },
        });
}
