import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SquadDocument } from '@/domain/schemas/squad';
import { useTabParam } from '@/hooks/useTabParam';
import { joinDetails } from '@/i18n/formatters';
import { routes, type SquadTab } from '@/navigation/routes';

import { MatchesTab } from './MatchesTab';
import { PlayersTab } from './PlayersTab';
import { HeaderTabs } from '../common/HeaderTabs';
import { HeaderTitle } from '../common/HeaderTitle';
import { type FloatingAction, Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { SeasonPicker } from '../season/SeasonPicker';
import { SeasonTab } from '../season/SeasonTab';
import { useSelectedSeason } from '../season/useSelectedSeason';

const TABS: SquadTab[] = ['players', 'matches', 'season'];

export function SquadScreen({ squadDocument }: { squadDocument: SquadDocument }): ReactElement {
    const { t } = useTranslation();
    const [tab, setTab] = useTabParam(TABS);
    const [season] = useSelectedSeason(squadDocument);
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
            <HeaderTitle
                title={squad.name}
                details={joinDetails([t(`common.modes.${squad.mode}`), squad.ageGroup, matchFormat])}
                trailing={<SeasonPicker squadDocument={squadDocument} />}
            />
        </ScreenHeader>
    );

    return (
        <Screen header={header} floatingAction={floatingActions[tab]} scrollKey={`${tab}/${season.id}`}>
            {tab === 'players' && <PlayersTab squadDocument={squadDocument} />}
            {tab === 'matches' && <MatchesTab squadDocument={squadDocument} season={season} />}
            {tab === 'season' && <SeasonTab squadDocument={squadDocument} season={season} />}
        </Screen>
    );
}
