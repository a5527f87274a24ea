import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { routes } from '@/navigation/routes';

import { AppButton } from './AppButton';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { StatusView } from './StatusView';

export function NotFoundScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <Screen header={<ScreenHeader />}>
            <StatusView
                icon="map-marker-question-outline"
                title={t('common.notFound.title')}
                message={t('common.notFound.message')}
            >
                <AppButton label={t('common.goHome')} onPress={() => router.dismissTo(routes.home)} />
            </StatusView>
        </Screen>
    );
}
