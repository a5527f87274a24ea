import { useTranslation } from 'react-i18next';

import type { Match } from '@/domain/schemas/match';
import { deleteMatch } from '@/state/matches/matchThunks';

import { useOverlays } from './useOverlays';
import { useAppDispatch } from './useStore';

/** Returns a function that asks for confirmation, then calls onConfirm and deletes match. */
export function useDeleteMatch(): (match: Match, onConfirm?: () => void) => void {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { showDialog } = useOverlays();

    return (match, onConfirm) =>
        showDialog({
            title: t('common.deleteMatch.title'),
            message: t('common.deleteMatch.message', { opponent: match.opponent }),
            isDestructive: true,
            confirmAction: {
                label: t('common.delete'),
                onPress: () => {
                    onConfirm?.();
                    dispatch(deleteMatch(match));
                },
            },
        });
}
