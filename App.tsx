import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { type ComponentProps, type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { startAlerts } from '@/features/alerts/effects/startAlerts';
import { ThemeProvider } from '@/shared/components/ThemeProvider';
import { FONT_ASSETS } from '@/shared/constants/typography';
import { loadRuntime, type Runtime } from '@/shared/runtime/runtime';
import { RuntimeContext } from '@/shared/runtime/runtimeContext';
import type { Services } from '@/shared/services/services';

interface AppProps {
  services: Services;
  routeContext: ComponentProps<typeof ExpoRoot>['context'];
}

/** Keeps the splash screen up until the stored state and the fonts have loaded. */
export function App({ services, routeContext }: AppProps): ReactNode {
  const [runtime, setRuntime] = useState<Runtime>();
  // If a font fails to load, text falls back to the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = runtime !== undefined && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void loadRuntime(services).then(setRuntime);
  }, [services]);

  useEffect(() => {
    if (!isReady) return;
    const subscriptions = [runtime.persistence.startAutosave(), startAlerts(runtime)];
    runtime.services.appearanceController.hideSplashScreen();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [isReady, runtime]);

  if (!isReady) return null;
  return (
    <RuntimeContext value={runtime}>
      <ThemeProvider>
        <GestureHandlerRootView>
          <ExpoRoot context={routeContext} />
        </GestureHandlerRootView>
      </ThemeProvider>
    </RuntimeContext>
  );
}
