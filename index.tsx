import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createDeviceServices } from '@/shared/services/device/deviceServices';

import { App } from './App';
import { routeContext } from './routeContext';

void preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => <App services={services} routeContext={routeContext} />);
