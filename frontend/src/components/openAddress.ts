import { Linking } from 'react-native';
import { showFault } from './feedback';

/** Opens a web or mail address outside the app, and says so when nothing can. */
export const openAddress = (address: string): void => void Linking.openURL(address).catch(showFault);
