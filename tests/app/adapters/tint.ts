import { setPhoneColours } from '@porchlight/frontend/src/device/phone';
import { Platform } from 'react-native';
import nativeBar from '../../../node_modules/expo-navigation-bar/src/ExpoNavigationBar.android';
import { mockAppearance } from '../support/native/appearance';

test("the system's own bars and dialogs follow a dark app theme, and then the phone again", () => {
  const paintRoot = jest.spyOn(
    require('expo-system-ui/build/ExpoSystemUI').default,
    'setBackgroundColorAsync',
  );
  setPhoneColours('#191A33', 'dark');
  expect(mockAppearance.forced).toBe('dark');
  expect(paintRoot.mock.lastCall[0] >>> 0).toBe(0xff191a33);

  setPhoneColours('#FFFFFF');
  expect(mockAppearance.forced).toBe('unspecified');
  expect(nativeBar.setStyle.mock.calls.flat()).toEqual(Platform.OS === 'android' ? ['light', 'dark'] : []);
});
