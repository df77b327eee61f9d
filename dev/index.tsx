import { App } from '@/App';
import { routeContext } from '@/routeContext';
import type { Services } from '@/shared/services/services';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, Suspense, use } from 'react';
import { Platform } from 'react-native';

/** Each host imports only its own services: the snackbar adapter throws in a browser. */
async function loadServices(): Promise<Services> {
  if (Platform.OS === 'web') {
    const { setUpPreview } = await import('./preview/setUpPreview');
    return setUpPreview();
  }
  const { createDeviceServices } = await import('./deviceServices');
  return createDeviceServices();
}

void preventAutoHideAsync();

const servicesPromise = loadServices();

function DevelopmentApp(): ReactNode {
  return <App services={use(servicesPromise)} routeContext={routeContext} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevelopmentApp />
  </Suspense>
));
