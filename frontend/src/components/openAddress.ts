import { Linking } from 'react-native';
import { describeFault } from '../utils/faults';
import { showToast } from './feedback';

/** Opens a web or mail address outside the app, and says so when nothing can. */
export const openAddress = (address: string): void =>
  void Linking.openURL(address).catch((error: unknown) => showToast(describeFault(error)));
