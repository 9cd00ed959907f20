import { StyledProvider } from '@gluestack-style/react';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/CrashBoundary';
import { DeviceProvider } from './contexts/device';
import { SessionProvider } from './contexts/session';
import type { Device } from './device/Device';
import { Startup } from './features/account/Startup';
import { AppThemeProvider } from './features/themes/AppThemeProvider';
import { SessionGate } from './navigation/SessionGate';
import { ServerDataProvider } from './services/client/ServerDataProvider';
import { gluestackConfig } from './theme/gluestack';

export function App({ device }: { device: Device }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceProvider value={device}>
          <StyledProvider config={gluestackConfig}>
            <AppThemeProvider>
              <Startup>
                {(storedSession) => (
                  <SessionProvider initial={storedSession}>
                    <ServerDataProvider>
                      <CrashBoundary>
                        <SessionGate />
                      </CrashBoundary>
                    </ServerDataProvider>
                  </SessionProvider>
                )}
              </Startup>
            </AppThemeProvider>
          </StyledProvider>
        </DeviceProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
