import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';
import { createStore } from '@/state/store';

import { PreferencesProvider } from './PreferencesProvider';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }): ReactElement {
    const [store] = useState(() => createStore(services));
    return (
        <GestureHandlerRootView>
            <StatusBar style="light" />
            <ServicesContext value={services}>
                <StoreProvider store={store}>
                    <PreferencesProvider>{children}</PreferencesProvider>
                </StoreProvider>
            </ServicesContext>
        </GestureHandlerRootView>
    );
}
