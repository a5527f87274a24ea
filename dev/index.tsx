import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';
import { Platform } from 'react-native';

import { deviceServices } from '@/services/deviceServices';

import { App } from '../App';
import { browserServices } from './browser/browserServices';
import { createPrefixedStorage } from './prefixedStorage';
import { storeSampleOnFirstLaunch } from './sample/storeSample';

const platformServices = Platform.OS === 'web' ? browserServices : deviceServices;
const hasSample = __DEV__ && process.env.EXPO_PUBLIC_SAMPLE_DATA !== 'off';

// The sample has keys of its own, so a run without it starts as a fresh install on the same device.
const services = hasSample
    ? { ...platformServices, storage: createPrefixedStorage(platformServices.storage, 'sample/') }
    : platformServices;
const storageSetup = hasSample ? storeSampleOnFirstLaunch(services.storage) : Promise.resolve();

function DevApp(): ReactElement {
    use(storageSetup);
    return <App services={services} />;
}

registerRootComponent(() => (
    <Suspense>
        <DevApp />
    </Suspense>
));
