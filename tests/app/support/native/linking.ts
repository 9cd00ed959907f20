/** The latest link that the system gave the app. Expo's native half holds it until it is cleared. */
export const mockLinking = { url: null as string | null };

jest.mock('../../../../node_modules/expo-linking/build/ExpoLinking', () => ({
  getLinkingURL: () => mockLinking.url,
  clearInitialURL: () => void (mockLinking.url = null),
}));
