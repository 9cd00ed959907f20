import type { StackNavigationOptions } from '@react-navigation/stack';

export const stackOptions: StackNavigationOptions = {
  headerShown: false,
  // In a browser, a detached FlashList measures as empty and then mounts every row.
  detachPreviousScreen: false,
  // Keeps scrolling inside the screen's own lists, not the page.
  cardStyle: { flex: 1 },
};
