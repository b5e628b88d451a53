import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DatabaseErrorScreen, ErrorBoundary } from './features/recovery';
import { ServicesContext } from './hooks';
import type { Platform } from './platform/Platform';
import { RootNavigator } from './RootNavigator';
import type { AppRoute } from './routes';
import type { Services } from './services/Services';
import { useAppFonts } from './ui';
import { useStartup } from './useStartup';

interface AppProps {
  platform: Platform;
  /** Must be a stable function. It is called again only after it has rejected. */
  loadServices: () => Promise<Services>;
  /** Routes to open above Shows. */
  initialRoutes?: readonly AppRoute[];
}

export function App({ platform, loadServices, initialRoutes }: AppProps) {
  const areFontsLoaded = useAppFonts();
  const { startup, retryStartup } = useStartup(loadServices, platform.logger);
  const isReady = areFontsLoaded && startup.status !== 'loading';

  useEffect(() => {
    if (isReady) platform.device.hideSplashScreen();
  }, [isReady, platform]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          {startup.status === 'ready' ? (
            <ErrorBoundary platform={platform}>
              <ServicesContext value={startup.services}>
                <I18nextProvider i18n={startup.services.i18n}>
                  <RootNavigator initialRoutes={initialRoutes} />
                </I18nextProvider>
              </ServicesContext>
            </ErrorBoundary>
          ) : (
            <DatabaseErrorScreen platform={platform} error={startup.error} onRetry={retryStartup} />
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
