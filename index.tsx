import { registerRootComponent } from 'expo';

import { deviceServices } from '@/services/deviceServices';

import { App } from './App';

registerRootComponent(() => <App services={deviceServices} />);
