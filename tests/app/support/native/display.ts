export interface Display {
  width: number;
  height: number;
  fontScale: number;
  insets: { top: number; bottom: number; left: number; right: number };
  keyboardHeight: number;
}

export const usualDisplay: Display = {
  width: 390,
  height: 844,
  fontScale: 1,
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
  keyboardHeight: 336,
};

const smallDisplay: Display = {
  width: 320,
  height: 568,
  fontScale: 1,
  insets: { top: 20, bottom: 0, left: 0, right: 0 },
  keyboardHeight: 253,
};

/** With the usual one, these make both widths at both text sizes. The platforms share them out. */
export const harderDisplays =
  process.env.EXPO_OS === 'ios'
    ? [{ ...smallDisplay, fontScale: 2 }]
    : [{ ...usualDisplay, fontScale: 2 }, smallDisplay];

/** Change it with `setDisplay`. */
export const mockDisplay = { current: usualDisplay };

// As with Reduce Motion on, so that no test waits for a sheet to slide.
Object.assign(globalThis, { _REANIMATED_IS_REDUCED_MOTION: true });

jest.mock('react-native-safe-area-context', () => {
  const library = require('react-native-safe-area-context/jest/mock').default;
  function SafeAreaProvider({ children }: any) {
    const { width, height } = require('react-native').useWindowDimensions();
    const initialMetrics = require('react').useMemo(
      () => ({ frame: { x: 0, y: 0, width, height }, insets: mockDisplay.current.insets }),
      [width, height],
    );
    return library.SafeAreaProvider({ children, initialMetrics });
  }
  return { ...library, SafeAreaProvider };
});
