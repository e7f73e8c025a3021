import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { classifyDatabaseError, type DatabaseErrorCause } from '../database/databaseErrors';
import { ReduceMotionProvider } from '../ui/theme/motion';
import type { Route } from '../navigation/routes';
import type { Services } from '../services/Services';
import { launchStores } from '../state/launch';
import type { Stores } from '../state/stores';
import { StoresContext, useSettings, useStores } from '../state/StoresContext';
import { ErrorBoundary } from './ErrorBoundary';
import { DatabaseErrorScreen } from './errorScreens';
import { Navigator } from './Navigator';
import { ThemeProvider } from './ThemeProvider';

type LaunchResult = { stores: Stores } | { stores: null; cause: DatabaseErrorCause };

function attemptLaunch(services: Services): LaunchResult {
  try {
    return { stores: launchStores(services) };
  } catch (error) {
    services.logError(error);
    return { stores: null, cause: classifyDatabaseError(error) };
  }
}

function LaunchedApp(): ReactNode {
  const { services, gameStore } = useStores();
  const { systemBars } = services;
  const [initialRoutes, setInitialRoutes] = useState<Route[]>(() =>
    gameStore.getState().liveGame?.state === 'running' ? [{ name: 'liveGame' }] : [],
  );
  return (
    <ThemeProvider preference={useSettings().theme} systemBars={systemBars}>
      {/* A retry starts from History, in case the error is in Live Game. */}
      <ErrorBoundary systemBars={systemBars} onRetry={() => setInitialRoutes([])}>
        <Navigator initialRoutes={initialRoutes} />
      </ErrorBoundary>
    </ThemeProvider>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  // The launch is synchronous, so the first frame has the saved theme and the running game.
  const [launch, setLaunch] = useState(() => attemptLaunch(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ReduceMotionProvider>
          {launch.stores ? (
            <StoresContext value={launch.stores}>
              <LaunchedApp />
            </StoresContext>
          ) : (
            <ThemeProvider preference="system" systemBars={services.systemBars}>
              <DatabaseErrorScreen
                cause={launch.cause}
                systemBars={services.systemBars}
                onRetry={() => setLaunch(attemptLaunch(services))}
              />
            </ThemeProvider>
          )}
        </ReduceMotionProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
