import { StyledProvider } from '@gluestack-style/react';
import { DeviceProvider } from '@porchlight/frontend/src/contexts/device';
import { AppPaletteProvider, PaletteProvider } from '@porchlight/frontend/src/contexts/palette';
import { phoneDevice } from '@porchlight/frontend/src/device/phone';
import { gluestackConfig } from '@porchlight/frontend/src/theme/gluestack';
import { lightPalette } from '@porchlight/frontend/src/theme/palettes';
import type { ReactNode } from 'react';

const device = phoneDevice();

/** What a plain part needs around it. */
export const Providers = ({ children }: { children: ReactNode }) => (
  <DeviceProvider value={device}>
    <AppPaletteProvider value={lightPalette}>
      <PaletteProvider value={lightPalette}>
        <StyledProvider config={gluestackConfig}>{children}</StyledProvider>
      </PaletteProvider>
    </AppPaletteProvider>
  </DeviceProvider>
);
