import { useTranslation } from 'react-i18next';

import { reopenPeriod } from '@/domain/match/periods';
import type { Match } from '@/domain/schemas/match';
import { useOverlays } from '@/hooks/useOverlays';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectMatchDocument } from '@/state/matches/matchSelectors';
import { updateMatch } from '@/state/matches/matchThunks';

import type { MenuItem } from '../common/MenuSheet';

/** Returns "Reopen" at full time and "Back to this period" at the interval. */
export function useReopenCommand(match: Match): MenuItem {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { showDialog } = useOverlays();
    const hasIntervalChanges = useAppSelector((state) =>
        selectMatchDocument(state, match.id)?.lineupChanges.some(({ period }) => period > match.currentPeriod)
    );

    function reopenMatch(): void {
        dispatch(updateMatch(match.id, reopenPeriod));
    }

    function confirmReopen(): void {
        showDialog({
            title: t('report.menu.reopenTitle'),
            message: t('report.menu.reopenMessage'),
            confirmAction: { label: t('report.menu.reopen'), onPress: reopenMatch },
        });
    }

    function confirmDroppedChanges(): void {
        showDialog({
            title: t('report.interval.backTitle'),
            message: t('report.interval.backMessage'),
            confirmAction: { label: t('report.interval.backConfirm'), onPress: reopenMatch },
        });
    }

    const command = { icon: 'backup-restore', description: t('report.menu.reopenHint'), testID: 'reopen-match' } as const;
    return match.status === 'finished'
        ? { ...command, label: t('report.menu.reopen'), onPress: confirmReopen }
        : { ...command, label: t('report.interval.back'), onPress: hasIntervalChanges ? confirmDroppedChanges : reopenMatch };
}
