import type { EditorEvent } from '@porchlight/frontend/src/device/editor';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter, Linking, Modal } from 'react-native';
import { mockLinking } from './native/linking';
import { mockKeychain } from './native/secureStore';
import { mockWebView } from './native/webView';
import { nativeProblems } from './nativeFaults';

const webViews = jest.spyOn(mockWebView, 'open');
const registration = jest.spyOn(AppRegistry, 'registerComponent');
require('@porchlight/frontend/index');
const PhoneApp = registration.mock.calls.findLast(([name]) => name === 'main')![1]();

/** Boots the app from its phone entry, as if opened by a link to this path. */
export async function openPhone(person: { id: string; token: string } | null, path?: string) {
  if (person) {
    mockKeychain.set('sessionToken', person.token);
    await AsyncStorage.setItem('signedInUser', person.id);
  }
  mockLinking.url = path === undefined ? null : `porchlight://app/${path}`;
  return render(<PhoneApp />);
}

jest
  .mocked(Linking.addEventListener)
  .mockImplementation((type, listener) => DeviceEventEmitter.addListener(type, listener));

/** A tap on a link while the app runs. */
export function followLink(url: string) {
  mockLinking.url = url;
  act(() => DeviceEventEmitter.emit('url', { url }));
}

type Words = string | RegExp;

export const shownModals = () =>
  screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible !== false);

function onTop() {
  const modal = shownModals().at(-1);
  return modal ? within(modal) : screen;
}

const find = (words: Words) =>
  waitFor(
    () => {
      const layer = onTop();
      const found = layer.queryAllByLabelText(words)[0] ?? layer.queryAllByText(words)[0];
      if (!found) throw new Error(`Nothing on top says ${words}.`);
      return found;
    },
    { interval: 150 },
  );

/** Waits for each label or text on the topmost layer, and gives the first. */
export async function see(...all: Words[]) {
  const found = [];
  for (const words of all) found.push(await find(words));
  expect(nativeProblems()).toEqual([]);
  return found[0]!;
}

export async function tap(words: Words) {
  const target = await find(words);
  await waitFor(() => expect(target).toBeEnabled());
  fireEvent.press(target);
}

export async function closeSheet() {
  const sheet = shownModals().at(-1)!;
  await tap('Close');
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal).includes(sheet)).toBe(false));
}

/** Opens a sheet, reads it and closes it. */
export async function peek(opener: Words, content: Words) {
  await tap(opener);
  await see(content);
  await closeSheet();
}

/** Jest lays nothing out, and the photo viewer waits for its size. */
export function layOut() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 400 } };
  for (const view of shownModals()
    .at(-1)!
    .findAll(({ type, props }) => typeof type === 'string' && props.onLayout))
    act(() => void view.props.onLayout({ nativeEvent, persist() {} }));
}

/** Speaks for the editor's page. adapters/editorBridge.tsx runs the real one. */
export function pageSays(payload: EditorEvent) {
  const data = JSON.stringify({ type: 'post-event', payload });
  act(() => webViews.mock.lastCall![0]().onMessage!({ nativeEvent: { data } } as any));
}
