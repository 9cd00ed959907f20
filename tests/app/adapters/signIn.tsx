import { PaletteProvider } from '@porchlight/frontend/src/contexts/palette';
import { phoneShare } from '@porchlight/frontend/src/device/phone';
import { phoneReminders } from '@porchlight/frontend/src/device/phone/notices';
import { phoneAppleSignIn } from '@porchlight/frontend/src/device/phone/phoneAppleSignIn';
import { phoneLinks } from '@porchlight/frontend/src/device/phone/phoneLinks';
import { darkPalette } from '@porchlight/frontend/src/theme/palettes';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppleAuthenticationButtonStyle } from 'expo-apple-authentication';
import { DeviceEventEmitter, Linking, Platform, Share } from 'react-native';
import { mockAppleSheet } from '../support/native/appleAuthentication';
import { mockLinking } from '../support/native/linking';

test('the link that opened the app counts once, and later links each time', async () => {
  const [opening, later] = ['porchlight://app/sign-in#token=abc', 'porchlight://app/join#code=ABCD2345'];
  mockLinking.url = opening;
  const heard: string[] = [];
  phoneLinks.listen((link) => heard.push(link))();
  phoneLinks.listen((link) => heard.push(link));

  const [, report] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  report({ url: later });
  report({ url: later });
  phoneLinks.listen((link) => heard.push(link))();
  expect(heard).toEqual([opening, later, later]);
});

test('a reminder tapped with nobody signed in does not open for the next account', async () => {
  const notification = { data: { path: '/app/calendar' } };
  DeviceEventEmitter.emit('app.notifee.notification-event', { type: 1, detail: { notification } });
  await phoneReminders.clear();
  const opened = jest.fn();
  phoneReminders.onOpen(opened)();
  expect(opened).not.toHaveBeenCalled();
});

test('an invite goes to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await phoneShare('Join Lake crew');
  expect(share).toHaveBeenCalledWith({ message: 'Join Lake crew' });
});

test('only an iPhone offers Apple sign-in', () => {
  expect(!!phoneAppleSignIn).toBe(Platform.OS === 'ios');
});

if (phoneAppleSignIn) {
  const { Button, identify } = phoneAppleSignIn;

  test("Apple's own button is white in the dark, and takes a tap", () => {
    const onPress = jest.fn();
    render(
      <PaletteProvider value={darkPalette}>
        <Button onPress={onPress} />
      </PaletteProvider>,
    );
    expect(screen.root).toHaveProp('buttonStyle', AppleAuthenticationButtonStyle.WHITE);
    fireEvent(screen.root, 'buttonPress');
    expect(onPress).toHaveBeenCalled();
  });

  test('each Apple sign-in has a new nonce, and only the first has a name', async () => {
    const credential = { user: 'kai', authorizationCode: 'code', identityToken: 'signed' };
    mockAppleSheet.mockResolvedValueOnce({ ...credential, fullName: { givenName: 'Kai' } });
    mockAppleSheet.mockResolvedValueOnce({ ...credential, fullName: { givenName: null } });
    const identities = [await identify(), await identify()];
    const [first, second] = mockAppleSheet.mock.calls.map(([{ nonce }]) => nonce);
    expect(first).not.toBe(second);
    expect(identities).toEqual([
      { idToken: 'signed', authorizationCode: 'code', nonce: first, name: 'Kai' },
      { idToken: 'signed', authorizationCode: 'code', nonce: second },
    ]);
  });

  test("closing Apple's sheet is no error, and a failure has words", async () => {
    mockAppleSheet.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
    expect(await identify()).toBeNull();
    mockAppleSheet.mockRejectedValueOnce({ code: 'ERR_REQUEST_UNKNOWN' });
    await expect(identify()).rejects.toMatchObject({ code: 'appleRefused' });
  });
}
