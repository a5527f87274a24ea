import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectLaunchStatus } from '@/state/storage/storageSlice';
import { launchApp } from '@/state/storage/storageThunks';
import { fontAssets } from '@/styles/typography';

import { BrandHeader } from '../common/BrandHeader';
import { Screen } from '../common/Screen';
import { ErrorView } from '../common/StatusView';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the stored data are loaded, then renders children. */
export function LaunchBoundary({ children }: { children: ReactNode }): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { setLandscapeLock } = useServices();
    const launchStatus = useAppSelector(selectLaunchStatus);
    const [hasFonts, fontError] = useFonts({ ...fontAssets, ...MaterialCommunityIcons.font });
    const isLoading = launchStatus === 'loading' || (!hasFonts && !fontError);

    useEffect(() => {
        if (launchStatus === 'loading') {
            setLandscapeLock(false);
            void dispatch(launchApp());
        }
    }, [dispatch, launchStatus, setLandscapeLock]);

    useEffect(() => {
        if (!isLoading) {
            SplashScreen.hide();
        }
    }, [isLoading]);

    if (isLoading) {
        return null;
    }
    if (launchStatus === 'failed') {
        return (
            <Screen header={<BrandHeader />}>
                <ErrorView
                    title={t('common.storage.launchFailedTitle')}
                    message={t('common.storage.failures.readError')}
                    onRetry={() => dispatch(launchApp())}
                />
            </Screen>
        );
    }
    return children;
}
