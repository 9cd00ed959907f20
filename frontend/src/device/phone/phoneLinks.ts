import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import type { Links } from '../Device';

export const phoneLinks: Links = {
  listen(onLink) {
    // Expo holds the latest link until it is cleared. React Native's own opening link can never be.
    function report(link: string | null): void {
      clearInitialURL();
      if (link) onLink(link);
    }
    const subscription = addEventListener('url', ({ url }) => report(url));
    report(getLinkingURL());
    return () => subscription.remove();
  },
};
