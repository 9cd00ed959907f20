import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import type { Device } from './device/Device';
import { setCrashReporter } from './utils/errors';

export function launch(device: Device): void {
  setCrashReporter(device.crashReporter);
  void preventAutoHideAsync();
  registerRootComponent(() => <App device={device} />);
}
