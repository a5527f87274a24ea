import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listPlayedPeriods } from '@/domain/match/matchTime';
import { canReturnToInterval, returnToInterval } from '@/domain/match/periods';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch } from '@/hooks/useStore';
import { routes } from '@/navigation/routes';
import { flipDirection, openTimedPanel } from '@/state/live/entryThunks';
import { panelOpened } from '@/state/live/liveSlice';
import { selectLoadedMatchDocument } from '@/state/matches/matchSelectors';
import { updateMatch } from '@/state/matches/matchThunks';
import { spacing } from '@/styles/dimensions';

import { Panel, PanelBody, PanelFooter, PanelHeading } from './Panel';
import { Caption } from '../../common/Caption';
import { CellGrid } from '../CellGrid';
import { LiveButton } from '../LiveButton';
import { useLiveSelector } from '../LiveMatchContext';
import { useLiveLayout } from '../useLiveLayout';

export function MenuPanel(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { getPeriodLabel } = useFormatters();
    const { isPortrait } = useLiveLayout();
    const document = useLiveSelector(selectLoadedMatchDocument);
    const { match } = document;
    const columnCount = isPortrait ? 2 : 4;
    return (
        <Panel>
            <PanelBody>
                <PanelHeading>{t('live.menu.title')}</PanelHeading>
                <CellGrid columnCount={columnCount} style={styles.grid}>
                    <LiveButton
                        icon="playlist-plus"
                        label={t('live.menu.addMissed')}
                        testID="add-missed-event"
                        onPress={() => dispatch(openTimedPanel(match.id, 'missedEvent'))}
                    />
                    <LiveButton
                        icon="swap-horizontal"
                        label={t('live.menu.addMissedSubstitution')}
                        testID="add-missed-substitution"
                        onPress={() => dispatch(openTimedPanel(match.id, 'missedSubstitution'))}
                    />
                    {match.mode === 'team' && (
                        <LiveButton
                            icon="account-plus-outline"
                            label={t('live.lateArrival.title')}
                            testID="add-late-player"
                            onPress={() => dispatch(panelOpened({ kind: 'lateArrival' }))}
                        />
                    )}
                    <LiveButton
                        icon="timer-edit-outline"
                        label={t('live.clock.edit')}
                        onPress={() => dispatch(panelOpened({ kind: 'clock' }))}
                    />
                    <LiveButton
                        icon="pencil-outline"
                        label={t('common.editMatchDetails')}
                        onPress={() => router.navigate(routes.editMatch(match.id))}
                    />
                    {listPlayedPeriods(match)
                        .slice(0, -1)
                        .map((period) => (
                            <LiveButton
                                key={period}
                                icon="flag-checkered"
                                label={t('live.menu.periodEnd', { period: getPeriodLabel(match, period) })}
                                testID="edit-period-end"
                                onPress={() => dispatch(panelOpened({ kind: 'periodEnd', period }))}
                            />
                        ))}
                    {canReturnToInterval(document) && (
                        <LiveButton
                            icon="backup-restore"
                            label={t('live.menu.returnToInterval')}
                            onPress={() => dispatch(updateMatch(match.id, returnToInterval))}
                        />
                    )}
                </CellGrid>
                <PanelHeading>{t('live.switchSides')}</PanelHeading>
                <Caption>{t('live.menu.flipHint')}</Caption>
                <CellGrid columnCount={columnCount} style={styles.grid}>
                    {listPlayedPeriods(match).map((period) => (
                        <LiveButton
                            key={period}
                            icon="rotate-3d-variant"
                            label={t('live.menu.flip', { period: getPeriodLabel(match, period) })}
                            onPress={() => dispatch(flipDirection(match.id, period))}
                        />
                    ))}
                </CellGrid>
            </PanelBody>
            <PanelFooter />
        </Panel>
    );
}

const styles = StyleSheet.create({
    grid: { flexGrow: 1, maxHeight: 240, marginBottom: spacing.xs },
});
