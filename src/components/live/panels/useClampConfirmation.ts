import { useTranslation } from 'react-i18next';

import type { MatchTime } from '@/domain/match/entries';
import { listEntriesAfter } from '@/domain/match/periods';
import { formatClock } from '@/domain/time';
import { useOverlays } from '@/hooks/useOverlays';
import { selectLoadedMatchDocument } from '@/state/matches/matchSelectors';

import { useLiveSelector } from '../LiveMatchContext';

/** Returns a function that calls onConfirm, after asking when entries later than time would move back to it. */
export function useClampConfirmation(): (time: MatchTime, onConfirm: () => void) => void {
    const { t } = useTranslation();
    const { showDialog } = useOverlays();
    const document = useLiveSelector(selectLoadedMatchDocument);
    return (time, onConfirm) => {
        const count = listEntriesAfter(document, time).length;
        if (count === 0) {
            onConfirm();
            return;
        }
        showDialog({
            title: t('live.clock.setBackTitle'),
            message: t('live.clock.setBackMessage', { count, time: formatClock(time.clockMs) }),
            confirmAction: { label: t('live.clock.setBack'), onPress: onConfirm },
        });
    };
}
