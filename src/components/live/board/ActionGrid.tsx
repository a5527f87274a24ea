import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { moreToggled, selectIsMoreOpen } from '@/state/live/liveSlice';
import { liveColors } from '@/styles/colors';

import { ActionButton } from './ActionButton';
import { CellGrid } from '../CellGrid';
import { LiveButton } from '../LiveButton';
import { useButtonIds } from './useButtonIds';

export function ActionGrid({ style }: Pick<ViewProps, 'style'>): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const isMoreOpen = useAppSelector(selectIsMoreOpen);
    const buttonIds = useButtonIds().grid;
    return (
        <CellGrid columnCount={4} style={style}>
            {buttonIds.map((buttonId) => (
                <ActionButton key={buttonId} buttonId={buttonId} />
            ))}
            <LiveButton
                label={t('live.more')}
                icon="dots-horizontal"
                fill={liveColors.raisedControl}
                isHighlighted={isMoreOpen}
                aria-expanded={isMoreOpen}
                testID="action-more"
                onPress={() => dispatch(moreToggled())}
            />
        </CellGrid>
    );
}
