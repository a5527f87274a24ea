import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OverlayProvider } from './OverlayProvider';
import { BrandHeader } from '../common/BrandHeader';
import { Screen } from '../common/Screen';
import { ErrorView } from '../common/StatusView';

/** Replaces the root layout after a render error. The store is above it, so no data is lost. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
    const { t } = useTranslation();
    return (
        <OverlayProvider>
            <Screen header={<BrandHeader />}>
                <ErrorView title={t('common.crash.title')} message={t('common.crash.message')} onRetry={retry} />
            </Screen>
        </OverlayProvider>
    );
}
