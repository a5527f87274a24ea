import type { ReactElement } from 'react';

import { LaunchBoundary } from '@/components/app/LaunchBoundary';
import { OverlayProvider } from '@/components/app/OverlayProvider';
import { RootNavigator } from '@/components/app/RootNavigator';

export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';

export const unstable_settings = { anchor: 'index' };

export default function RootLayout(): ReactElement {
    return (
        <OverlayProvider>
            <LaunchBoundary>
                <RootNavigator />
            </LaunchBoundary>
        </OverlayProvider>
    );
}
