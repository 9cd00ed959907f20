import type { EditorEvent } from '@porchlight/frontend/src/device/editor';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter, Linking, Modal } from 'react-native';
import { textOf } from './layout/boxes';
import { layoutProblems } from './layout/problems';
import { layOut } from './layout/window';
import type { Display } from './native/display';
import { mockLinking } from './native/linking';
import { mockKeychain } from './native/secureStore';
import { mockWebView } from './native/webView';
import { nativeProblems } from './nativeProblems';

const webViews = jest.spyOn(mockWebView, 'open');
const registration = jest.spyOn(AppRegistry, 'registerComponent');
const registered = () => registration.mock.calls.findLast(([name]) => name === 'main')![1]();
require('@porchlight/frontend/index');
const ReleaseApp = registered();
require('../../../dev/index.ts');
const DevApp = registered();
// The app loads this on demand, and transforming it would outlast a test's wait.
require('@porchlight/frontend/src/navigation/SignedInApp');

interface Options {
  /** Boots the dev entry, which hands in a store and a push service. */
  withStandIns?: boolean;
  /** Each `see` then checks the layout on these too. */
  alsoOn?: Display[];
}

let otherDisplays: Display[] = [];

/** Boots the app from its phone entry, as if opened by a link to this path. */
export async function openPhone(
  person: { id: string; token: string } | null,
  path?: string,
  { withStandIns, alsoOn = [] }: Options = {},
) {
  otherDisplays = alsoOn;
  if (person) {
    mockKeychain.set('sessionToken', person.token);
    await AsyncStorage.setItem('signedInUser', person.id);
  }
  mockLinking.url = path === undefined ? null : `porchlight://app/${path}`;
  return render(withStandIns ? <DevApp /> : <ReleaseApp />);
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
    async () => {
      const { node } = await layOut();
      const layer = onTop();
      const found = layer.queryAllByLabelText(words)[0] ?? layer.queryAllByText(words)[0];
      if (!found) throw new Error(`Nothing on top says ${words}. It ends with: ${textOf(node).slice(-400)}`);
      return found;
    },
    { interval: 150 },
  );

/** Waits for each label or text on the topmost layer, checks that layer, and gives the first. */
export async function see(...all: Words[]) {
  const found = [];
  for (const words of all) found.push(await find(words));
  expect([...nativeProblems(), ...(await layoutProblems(otherDisplays))]).toEqual([]);
  return found[0]!;
}

export async function tap(words: Words) {
  const target = await find(words);
  await waitFor(() => expect(target).toBeEnabled());
  fireEvent.press(target);
}

export async function type(label: Words, text: string) {
  const field = () =>
    onTop()
      .queryAllByLabelText(label)
      .find(({ props }) => props.onChangeText);
  await waitFor(() => expect(!!field()).toBe(true));
  fireEvent.changeText(field()!, text);
}

/** Waits until nothing on any layer says this. */
export const seeNo = (words: Words) =>
  waitFor(
    () => {
      if (screen.queryAllByLabelText(words).length || screen.queryAllByText(words).length)
        throw new Error(`Something still says ${words}.`);
    },
    { interval: 150 },
  );

/** Waits for a text on the screen that a sheet covers. */
export const seeBeneath = (words: Words) =>
  waitFor(
    () => {
      const [sheet] = shownModals();
      const count = (layer: any) => layer.queryAllByText(words, { includeHiddenElements: true }).length;
      if (!sheet || count(screen) === count(within(sheet))) throw new Error(`No sheet covers ${words}.`);
      expect(screen.queryAllByText('Nothing here', { includeHiddenElements: true }).length).toBe(0);
    },
    { interval: 150 },
  );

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

function postFromPage(message: object) {
  const data = JSON.stringify(message);
  act(() => webViews.mock.lastCall![0]().onMessage!({ nativeEvent: { data } } as any));
}

/** Speaks for the editor's page. adapters/editorBridge.tsx runs the real one. */
export const pageSays = (payload: EditorEvent) => postFromPage({ type: 'post-event', payload });

export function pageLoads() {
  act(() => webViews.mock.lastCall![0]().onLoad!({} as any));
  postFromPage({ type: 'editor-ready' });
}

/** Gives the way to read the commands that the editor's page is sent from now on. */
export function watchPageCommands() {
  const posted = jest.spyOn(webViews.mock.results.at(-1)!.value, 'postMessage');
  return () => posted.mock.calls.map(([text]) => JSON.parse(text as string).payload?.payload);
}
