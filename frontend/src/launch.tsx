import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import type { Device } from './device/Device';

export function launch(device: Device): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App device={device} />);
}
