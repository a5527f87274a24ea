import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '@/hooks/useStore';
import { navigateBack } from '@/navigation/routes';
import { panelOpened } from '@/state/live/liveSlice';
import { liveColors } from '@/styles/colors';

import { ClockControls } from './ClockControls';
import { EndPeriodButton } from './EndPeriodButton';
import { LiveScoreLine } from './LiveScoreLine';
import { LiveButton } from '../LiveButton';
import { LIVE_GAP, useLiveLayout } from '../useLiveLayout';

export function Scoreboard(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { isPortrait, sizes } = useLiveLayout();
    const rowHeight = { height: sizes.buttonHeight };
    const clockRow = (
        <View style={[styles.clockRow, rowHeight]}>
            <ClockControls />
            <EndPeriodButton />
        </View>
    );
    return (
        <View>
            <View style={[styles.row, rowHeight]}>
                <LiveButton
                    layout="icon"
                    icon="chevron-left"
                    label={t('common.back')}
                    fill={liveColors.background}
                    testID="leave-match"
                    onPress={navigateBack}
                />
                <LiveScoreLine />
                {!isPortrait && clockRow}
                <LiveButton
                    layout="icon"
                    icon="dots-vertical"
                    label={t('common.moreOptions')}
                    fill={liveColors.background}
                    testID="open-match-menu"
                    onPress={() => dispatch(panelOpened({ kind: 'menu' }))}
                />
            </View>
            {isPortrait && clockRow}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    clockRow: { flexDirection: 'row', justifyContent: 'center', gap: LIVE_GAP, paddingLeft: LIVE_GAP },
});
