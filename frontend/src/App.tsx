import { config } from '@gluestack-ui/config';
import { GluestackUIProvider } from '@gluestack-ui/themed';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/CrashBoundary';
import { DeviceProvider } from './contexts/device';
import { SessionProvider } from './contexts/session';
import { WordsProvider } from './contexts/words';
import type { Device } from './device/Device';
import { AppThemeProvider } from './features/appTheme/AppThemeProvider';
import { Startup } from './features/startup/Startup';
import { FrontDoor } from './navigation/FrontDoor';
import { ServerDataProvider } from './services/ServerDataProvider';

export function App({ device }: { device: Device }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceProvider value={device}>
          <GluestackUIProvider config={config}>
            <AppThemeProvider>
              <Startup>
                {(storedSession) => (
                  <WordsProvider>
                    <SessionProvider initial={storedSession}>
                      <ServerDataProvider>
                        <CrashBoundary>
                          <FrontDoor />
                        </CrashBoundary>
                      </ServerDataProvider>
                    </SessionProvider>
                  </WordsProvider>
                )}
              </Startup>
            </AppThemeProvider>
          </GluestackUIProvider>
        </DeviceProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
