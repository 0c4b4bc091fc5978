import { Provider as StoreProvider } from 'jotai';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ui/ErrorBoundary';
import { OverlayHost } from './components/ui/OverlayHost';
import { ThemeProvider } from './components/ui/ThemeProvider';
import { useAppFonts } from './hooks/useAppFonts';
import { useLocationTracking } from './hooks/useLocationTracking';
import { RepositoryContext } from './hooks/useRepository';
import { ServicesContext, useServices } from './hooks/useServices';
import { useStartup } from './hooks/useStartup';
import { AppNavigator } from './navigation/AppNavigator';
import { StorageErrorScreen } from './screens/StorageErrorScreen';
import type { Services } from './services/Services';

function AppContent() {
  const { display } = useServices();
  const startup = useStartup();
  const isLoading = !useAppFonts() || startup.status === 'loading';
  useLocationTracking();

  useEffect(() => {
    if (!isLoading) display.hideSplashScreen();
  }, [display, isLoading]);

  if (isLoading) return null;
  if (startup.status === 'error') {
    return <StorageErrorScreen error={startup.error} onRetry={startup.retry} />;
  }

  return (
    <RepositoryContext value={startup.repository}>
      <ErrorBoundary>
        <OverlayHost>
          <AppNavigator />
        </OverlayHost>
      </ErrorBoundary>
    </RepositoryContext>
  );
}

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider>
            <ThemeProvider>
              <AppContent />
            </ThemeProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
