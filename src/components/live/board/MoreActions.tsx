import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewProps } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { panelClosed, selectIsMoreOpen, selectNotice } from '@/state/live/liveSlice';
import { selectCustomActionTypes } from '@/state/settings/settingsSlice';

import { ActionButton } from './ActionButton';
import { CellGrid } from '../CellGrid';
import { CoveredView } from '../CoveredView';
import { HintPill } from '../HintPill';
import { LiveButton } from '../LiveButton';
import { useLiveLayout } from '../useLiveLayout';
import { useLiveText } from '../useLiveText';
import { useButtonIds } from './useButtonIds';

const MIN_COLUMN_COUNT = 3;
const MAX_LANDSCAPE_ROW_COUNT = 3;

/** While More is open, covers children with the cards and the custom actions. The strip and the grid stay in use. */
export function MoreActionsHost({ style, children }: Pick<ViewProps, 'style'> & { children: ReactNode }): ReactElement {
    const isMoreOpen = useAppSelector(selectIsMoreOpen);
    return (
        <CoveredView contentStyle={style} cover={isMoreOpen && <MoreActions />}>
            {children}
        </CoveredView>
    );
}

function MoreActions(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { isPortrait } = useLiveLayout();
    const { describeNotice } = useLiveText();
    const notice = useAppSelector(selectNotice);
    const customActionTypes = useAppSelector(selectCustomActionTypes);
    const buttonIds = [...useButtonIds().more, ...customActionTypes.map(({ id }) => id)];
    const landscapeColumnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil((buttonIds.length + 1) / MAX_LANDSCAPE_ROW_COUNT));
    return (
        <>
            <CellGrid columnCount={isPortrait ? MIN_COLUMN_COUNT : landscapeColumnCount} style={styles.grid}>
                {buttonIds.map((buttonId) => (
                    <ActionButton key={buttonId} buttonId={buttonId} />
                ))}
                <LiveButton label={t('common.close')} icon="close" onPress={() => dispatch(panelClosed())} />
            </CellGrid>
            {notice?.kind === 'refused' && <HintPill text={describeNotice(notice)} emphasis="warning" />}
        </>
    );
}

const styles = StyleSheet.create({
    grid: { flex: 1 },
});
