import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { useDevice } from '../contexts/device';
import type { Device } from '../device/Device';
import { useOnline } from '../utils/appState';

// React's `lazy` would remember a failed download for good.
const useChunk = create<{ SignedInApp?: ComponentType; error?: Error }>(() => ({}));

/** All screens past sign-in are one chunk, since Expo puts whatever two chunks share into the first load. */
export async function loadSignedInApp({ webPage }: Device): Promise<void> {
  useChunk.setState({ error: undefined });
  try {
    useChunk.setState({ SignedInApp: (await import('./SignedInApp')).SignedInApp });
  } catch (error) {
    if (!(await webPage?.reloadIfOutdated())) useChunk.setState({ error: error as Error });
  }
}

/** Draws nothing while it loads, which in a browser shows the page's lantern. */
export function LazySignedInApp(): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const online = useOnline();
  const { SignedInApp, error } = useChunk();
  useEffect(() => void (SignedInApp ?? loadSignedInApp(device)), [SignedInApp, device, online]);

  if (SignedInApp) return <SignedInApp />;
  if (!error) return null;
  if (error.name !== 'AsyncRequireError') throw error;
  return (
    <Screen>
      <EmptyState
        icon={CloudOff}
        text={t('errors.unreachable')}
        action={{ label: t('general.retry'), onPress: () => void loadSignedInApp(device) }}
      />
    </Screen>
  );
}
