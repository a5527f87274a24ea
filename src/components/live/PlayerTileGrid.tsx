import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TEAM_SLOT_COUNT } from '@/domain/match/lineup';
import { spacing } from '@/styles/dimensions';

import { CellGrid } from './CellGrid';
import { useLiveMatch } from './LiveMatchContext';
import { PlayerTile } from './PlayerTile';
import { useLiveLayout } from './useLiveLayout';
import { AppText } from '../common/AppText';

const MAX_LANDSCAPE_COLUMN_COUNT = 8;
const MAX_ROW_HEIGHT = { phone: 112, tablet: 190 };

interface PlayerTileGridProps {
    playerIds: string[];
    /** Makes each tile a checkbox. */
    selectedIds?: string[];
    testIDPrefix?: string;
    onPress: (playerId: string) => void;
}

export function PlayerTileGrid({
    playerIds,
    selectedIds,
    testIDPrefix = 'substitution-player',
    onPress,
}: PlayerTileGridProps): ReactElement {
    const { t } = useTranslation();
    const { participantsById } = useLiveMatch();
    const { isPortrait, isTablet } = useLiveLayout();
    const columnCount = isPortrait
        ? TEAM_SLOT_COUNT
        : Math.min(Math.max(playerIds.length, TEAM_SLOT_COUNT), MAX_LANDSCAPE_COLUMN_COUNT);
    const rowCount = Math.ceil(playerIds.length / columnCount);
    if (rowCount === 0) {
        return (
            <AppText tone="muted" style={styles.emptyMessage}>
                {t('live.substitution.emptyBench')}
            </AppText>
        );
    }
    return (
        <CellGrid
            columnCount={columnCount}
            style={[styles.grid, { maxHeight: rowCount * MAX_ROW_HEIGHT[isTablet ? 'tablet' : 'phone'] }]}
        >
            {playerIds.map((playerId) => (
                <PlayerTile
                    key={playerId}
                    playerId={playerId}
                    role={selectedIds ? 'checkbox' : 'button'}
                    aria-checked={selectedIds?.includes(playerId)}
                    isSelected={selectedIds?.includes(playerId)}
                    isCompact={rowCount > 1 && !isPortrait && !isTablet}
                    testID={`${testIDPrefix}-${participantsById[playerId].number}`}
                    onPress={() => onPress(playerId)}
                />
            ))}
        </CellGrid>
    );
}

const styles = StyleSheet.create({
    grid: { flexGrow: 1 },
    emptyMessage: { paddingVertical: spacing.md },
});
