import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SquadDocument } from '@/domain/schemas/squad';
import { useAppSelector } from '@/hooks/useStore';
import { useTabParam } from '@/hooks/useTabParam';
import { joinDetails } from '@/i18n/formatters';
import { routes, type SquadTab } from '@/navigation/routes';
import { selectSelectedSeason } from '@/state/squads/squadSelectors';
import { spacing } from '@/styles/dimensions';

import { MatchesTab } from './MatchesTab';
import { PlayersTab } from './PlayersTab';
import { AppText } from '../common/AppText';
import { HeaderTabs } from '../common/HeaderTabs';
import { type FloatingAction, Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

const TABS: SquadTab[] = ['players', 'matches'];

export function SquadScreen({ squadDocument }: { squadDocument: SquadDocument }): ReactElement {
    const { t } = useTranslation();
    const [tab, setTab] = useTabParam(TABS);
    const season = useAppSelector((state) => selectSelectedSeason(state, squadDocument));
    const { squad } = squadDocument;
    const matchFormat = `${squad.periodCount} × ${t('common.minutes', { value: squad.periodMinutes })}`;

    const floatingActions: Partial<Record<SquadTab, FloatingAction>> = {
        players:
            squad.mode === 'team'
                ? {
                      icon: 'plus',
                      label: t('squad.roster.add'),
                      testID: 'add-player',
                      onPress: () => router.navigate(routes.newPlayer(squad.id)),
                  }
                : undefined,
        matches: {
            icon: 'plus',
            label: t('squad.matchForm.newTitle'),
            testID: 'add-match',
            onPress: () => router.navigate(routes.newMatch(squad.id)),
        },
    };
    const header = (
        <ScreenHeader
            actions={[
                {
                    icon: 'pencil-outline',
                    label: t(`squad.squadForm.editTitles.${squad.mode}`),
                    testID: 'edit-squad',
                    onPress: () => router.navigate(routes.editSquad(squad.id)),
                },
            ]}
            tabs={
                <HeaderTabs
                    label={squad.name}
                    choices={TABS.map((value) => ({ value, label: t(`squad.tabs.${value}`) }))}
                    value={tab}
                    onChange={setTab}
                />
            }
        >
            <View style={styles.titleRow}>
                <View style={styles.title}>
                    <AppText variant="headline" tone="onHeader" role="heading" numberOfLines={2}>
                        {squad.name}
                    </AppText>
                    <AppText variant="caption" tone="onHeaderMuted">
                        {joinDetails([t(`common.modes.${squad.mode}`), squad.ageGroup, matchFormat])}
                    </AppText>
                </View>
            </View>
        </ScreenHeader>
    );

    return (
        <Screen header={header} floatingAction={floatingActions[tab]} scrollKey={tab}>
            {tab === 'players' && <PlayersTab squadDocument={squadDocument} />}
            {tab === 'matches' && <MatchesTab squadDocument={squadDocument} season={season} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    title: { flex: 1 },
});
