import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { settingsSchema } from '@/domain/schemas/settings';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { routes } from '@/navigation/routes';
import { selectSettings } from '@/state/settings/settingsSlice';
import { playHaptic, updateSettings } from '@/state/settings/settingsThunks';

import { AboutCard } from './AboutCard';
import { BackupCard } from './BackupCard';
import { ChoiceRow } from './ChoiceRow';
import { SwitchRow } from './SwitchRow';
import { UnreadableSettingsNotice } from './UnreadableSettingsNotice';
import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function SettingsScreen(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const settings = useAppSelector(selectSettings);
    const actionCount = settings.customActionTypes.length;

    function setHapticsEnabled(isHapticsEnabled: boolean): void {
        dispatch(updateSettings({ isHapticsEnabled }));
        dispatch(playHaptic('action'));
    }

    return (
        <Screen header={<ScreenHeader title={t('squad.home.settings')} />}>
            <UnreadableSettingsNotice />
            <BackupCard />
            <ListCard title={t('settings.sections.logging')}>
                <ListRow
                    title={t('settings.actions.title')}
                    description={
                        actionCount > 0 ? t('common.counts.actions', { count: actionCount }) : t('settings.actions.emptyTitle')
                    }
                    leading={<IconTile icon="star-four-points" />}
                    testID="open-custom-actions"
                    onPress={() => router.navigate(routes.customActions)}
                />
                <SwitchRow
                    icon="vibrate"
                    title={t('settings.haptics')}
                    description={t('settings.hapticsHint')}
                    isOn={settings.isHapticsEnabled}
                    onChange={setHapticsEnabled}
                />
            </ListCard>
            <ListCard title={t('settings.sections.display')}>
                <ChoiceRow
                    icon="translate"
                    label={t('settings.language')}
                    choices={settingsSchema.shape.language.options.map((value) => ({
                        value,
                        label: t(`settings.languages.${value}`),
                    }))}
                    value={settings.language}
                    testID="choose-language"
                    onChange={(language) => dispatch(updateSettings({ language }))}
                />
                <ChoiceRow
                    icon="theme-light-dark"
                    label={t('settings.theme')}
                    choices={settingsSchema.shape.theme.options.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
                    value={settings.theme}
                    testID="choose-theme"
                    onChange={(theme) => dispatch(updateSettings({ theme }))}
                />
            </ListCard>
            <AboutCard />
        </Screen>
    );
}
