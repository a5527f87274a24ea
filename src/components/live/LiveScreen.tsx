import { useFocusEffect } from 'expo-router';
import { memo, type ReactElement, type ReactNode, useCallback, useEffect } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { entryFlowReset, panelClosed, selectIsMoreOpen, selectPanel } from '@/state/live/liveSlice';
import { liveColors } from '@/styles/colors';
import { liveTheme } from '@/styles/theme';

import { LiveBoard } from './board/LiveBoard';
import { CoveredView } from './CoveredView';
import { LiveMatchProvider } from './LiveMatchContext';
import { PanelContent } from './panels/PanelContent';
import { Scoreboard } from './scoreboard/Scoreboard';
import { useLiveDevice } from './useLiveDevice';
import { LIVE_GAP, useLiveLayout } from './useLiveLayout';

function useEntryFlowResetOnUnmount(): void {
    const dispatch = useAppDispatch();
    useEffect(() => {
        return () => {
            dispatch(entryFlowReset({}));
        };
    }, [dispatch]);
}

/** Memoized on matchId: each part subscribes to the state that it shows. */
export const LiveScreen = memo(function LiveScreen({ matchId }: { matchId: string }): ReactElement {
    const { top, right, bottom, left } = useLiveLayout().padding;
    useLiveDevice();
    useEntryFlowResetOnUnmount();

    return (
        <ThemeProvider theme={liveTheme}>
            <LiveMatchProvider matchId={matchId}>
                <View style={[styles.screen, { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }]}>
                    <Scoreboard />
                    <PanelHost>
                        <LiveBoard />
                    </PanelHost>
                </View>
            </LiveMatchProvider>
        </ThemeProvider>
    );
});

/** Covers children with the open panel. Android's back button closes the panel first. */
function PanelHost({ children }: { children: ReactNode }): ReactElement {
    const dispatch = useAppDispatch();
    const panel = useAppSelector(selectPanel);
    const canClose = useAppSelector(selectIsMoreOpen) || panel !== null;

    useFocusEffect(
        useCallback(() => {
            if (!canClose || Platform.OS !== 'android') {
                return undefined;
            }
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                dispatch(panelClosed());
                return true;
            });
            return () => subscription.remove();
        }, [canClose, dispatch])
    );

    return <CoveredView cover={panel && <PanelContent panel={panel} />}>{children}</CoveredView>;
}

const styles = StyleSheet.create({
    screen: { flex: 1, gap: LIVE_GAP, backgroundColor: liveColors.background },
});
