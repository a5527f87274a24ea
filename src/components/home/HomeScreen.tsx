import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isInProgress } from '@/domain/match/matchTime';
import { squadModeSchema } from '@/domain/schemas/fields';
import { useAppSelector } from '@/hooks/useStore';
import { routes } from '@/navigation/routes';
import { selectSquadDocuments } from '@/state/squads/squadSelectors';

import { ResumeCard } from './ResumeCard';
import { MODE_ICONS, SquadCard } from './SquadCard';
import { UnreadableDataNotices } from './UnreadableDataNotices';
import { WelcomeView } from './WelcomeView';
import { BrandHeader } from '../common/BrandHeader';
import { SectionHeading } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { MenuSheet } from '../common/MenuSheet';
import { type FloatingAction, Screen } from '../common/Screen';
import { BackupReminder } from '../settings/BackupReminder';

export function HomeScreen(): ReactElement {
    const { t } = useTranslation();
    const squadDocuments = useAppSelector(selectSquadDocuments);
    const [isAddMenuOpen, setIsAddMenuOpen] = useState(false);
    const hasSquads = squadDocuments.length > 0;

    const addItems = squadModeSchema.options.map((mode) => ({
        icon: MODE_ICONS[mode],
        label: t(`common.modes.${mode}`),
        description: t(`squad.modeDescriptions.${mode}`),
        testID: mode === 'team' ? 'add-team' : 'add-athlete',
        onPress: () => router.navigate(routes.newSquad(mode)),
    }));
    const addAction: FloatingAction = {
        icon: 'plus',
        label: t('squad.home.addSquad'),
        testID: 'add-squad',
        onPress: () => setIsAddMenuOpen(true),
    };
    const header = (
        <BrandHeader>
            <IconButton
                icon="cog-outline"
                label={t('squad.home.settings')}
                tone="onHeader"
                testID="open-settings"
                onPress={() => router.navigate(routes.settings)}
            />
        </BrandHeader>
    );

    return (
        <Screen header={header} floatingAction={hasSquads ? addAction : undefined}>
            {squadDocuments.flatMap(({ squad, matches }) =>
                matches
                    .filter(isInProgress)
                    .map((match) => <ResumeCard key={match.id} listedMatch={match} squadName={squad.name} />)
            )}
            <UnreadableDataNotices />
            {hasSquads ? <SectionHeading title={t('squad.home.squads')} /> : <WelcomeView addItems={addItems} />}
            {squadDocuments.map((squadDocument) => (
                <SquadCard key={squadDocument.squad.id} squadDocument={squadDocument} />
            ))}
            <BackupReminder />
            {isAddMenuOpen && (
                <MenuSheet title={t('squad.home.addSquad')} items={addItems} onClose={() => setIsAddMenuOpen(false)} />
            )}
        </Screen>
    );
}
