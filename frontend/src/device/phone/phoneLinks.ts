import { addEventListener, getInitialURL } from 'expo-linking';
import type { Links } from '../links';

let reportedOpening: string | null = null;

export const phoneLinks: Links = {
  listen(onLink) {
    // A phone names the same opening link for as long as the app runs.
    void getInitialURL().then((link) => {
      if (link && link !== reportedOpening) onLink(link);
      reportedOpening = link;
    });
    const subscription = addEventListener('url', ({ url }) => onLink(url));
    return () => subscription.remove();
  },
};
