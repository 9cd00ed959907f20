export const mockAppearance = { forced: 'unspecified' };

jest.mock('react-native/Libraries/Utilities/NativeAppearance', () => ({
  __esModule: true,
  default: {
    setColorScheme: (scheme: string) => (mockAppearance.forced = scheme),
    getColorScheme: () => (mockAppearance.forced === 'unspecified' ? 'light' : mockAppearance.forced),
    addListener() {},
    removeListeners() {},
  },
}));
