import { StyledProvider } from '@gluestack-style/react';
import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/CrashBoundary';
import { DeviceProvider } from './contexts/device';
import { SessionProvider } from './contexts/session';
import type { Device } from './device/Device';
import { Startup } from './features/account/Startup';
import { AppThemeProvider } from './features/themes/AppThemeProvider';
import { loadSignedInApp } from './navigation/LazySignedInApp';
import { SessionGate } from './navigation/SessionGate';
import { ServerDataProvider } from './services/client/ServerDataProvider';
import { gluestackConfig } from './theme/gluestack';

export function App({ device }: { device: Device }): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <DeviceProvider value={device}>
        <StyledProvider config={gluestackConfig}>
          <AppThemeProvider>
            <Startup loadSignedInApp={loadSignedInApp}>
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
  );
}
