/** The app's root: builds the stores from the injected services and mounts the providers. */
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/app/CrashBoundary';
import { StorageGate } from './src/components/app/StorageGate';
import { ThemeProvider } from './src/components/app/ThemeProvider';
import { ToastHost } from './src/components/common';
import { SheetProvider } from './src/components/sheet/SheetProvider';
import { ServicesContext } from './src/hooks/useServices';
import { StoresContext } from './src/hooks/useStores';
import { i18n } from './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services';
import { createStores } from './src/stores/createStores';

interface AppProps {
  services: Services;
}

export const App = ({ services }: AppProps) => {
  const [stores] = useState(() => createStores(services));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ServicesContext value={services}>
              <StoresContext value={stores}>
                <ThemeProvider>
                  <StorageGate>
                    <CrashBoundary>
                      <SheetProvider>
                        <RootNavigator />
                        <ToastHost />
                      </SheetProvider>
                    </CrashBoundary>
                  </StorageGate>
                </ThemeProvider>
              </StoresContext>
            </ServicesContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
