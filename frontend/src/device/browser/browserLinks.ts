import Constants from 'expo-constants';
import type { Links } from '../Device';

export const browserLinks: Links = {
  listen(onLink) {
    const report = (): void => onLink(location.href);
    report();
    addEventListener('hashchange', report);
    return () => removeEventListener('hashchange', report);
  },
  clearAddress: () => history.replaceState(history.state, '', '/app/'),
  openInApp: (path) => location.assign(`${Constants.expoConfig?.scheme}:/${path}`),
};
