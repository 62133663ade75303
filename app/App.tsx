import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { RootNavigator } from '@/app/navigation/RootNavigator';
import { RecoveryScreen } from '@/app/settings/RecoveryScreen';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { ToastHost } from '@/components/ui/ToastHost';
import { CurrentDateProvider } from '@/context/CurrentDateContext';
import { DatabaseContext } from '@/context/DatabaseContext';
import { createQueryClient } from '@/context/query-client';
import { ServicesContext } from '@/context/ServicesContext';
import { StoresContext } from '@/context/StoresContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { useStartup } from '@/hooks/useStartup';
import type { AppServices } from '@/services/app-services';

type AppProps = { services: AppServices };

function AppContent({ services }: AppProps) {
  const startup = useStartup(services);
  if (startup === null) return null;
  const { stores, openResult, reopenDatabase } = startup;

  return (
    <StoresContext value={stores}>
      <ThemeProvider>
        <ErrorBoundary>
          {openResult.ok ? (
            <DatabaseContext value={openResult.database}>
              <RootNavigator />
            </DatabaseContext>
          ) : (
            <RecoveryScreen failure={openResult.failure} reopenDatabase={reopenDatabase} />
          )}
        </ErrorBoundary>
        <ToastHost />
      </ThemeProvider>
    </StoresContext>
  );
}

export function App({ services }: AppProps) {
  const [queryClient] = useState(createQueryClient);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <QueryClientProvider client={queryClient}>
            <ServicesContext value={services}>
              <CurrentDateProvider>
                <AppContent services={services} />
              </CurrentDateProvider>
            </ServicesContext>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
