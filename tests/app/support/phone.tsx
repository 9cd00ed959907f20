import type { EditorEvent } from '@porchlight/frontend/src/device/editor';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter, Linking } from 'react-native';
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

/** The native views, as the layout sees them: on iOS a closed modal covers the screen until it is dismissed. */
const shownModals = () => screen.UNSAFE_queryAllByType('Modal' as any);

function onTop() {
  const modal = shownModals().at(-1);
  return modal ? within(modal) : screen;
}

const eventually = <T,>(check: () => T | Promise<T>, timeout?: number) =>
  waitFor(check, { interval: 150, timeout });

async function findNow(words: Words) {
  const { node } = await layOut();
  const layer = onTop();
  const found = layer.queryAllByLabelText(words)[0] ?? layer.queryAllByText(words)[0];
  if (!found) throw new Error(`Nothing on top says ${words}. It ends with: ${textOf(node).slice(-400)}`);
  return found;
}

/** Waits for each label or text on the topmost layer, checks that layer, and gives the first. */
export async function see(...all: Words[]) {
  const found = [];
  for (const words of all) found.push(await eventually(() => findNow(words)));
  // A reply may send a sheet on its way in or out meanwhile, and only where it comes to rest counts.
  await eventually(
    async () => expect([...nativeProblems(), ...(await layoutProblems(otherDisplays))]).toEqual([]),
    60_000,
  );
  return found[0]!;
}

export async function tap(words: Words) {
  // Found anew each time, since a render may replace it.
  const enabled = await eventually(async () => {
    const target = await findNow(words);
    expect(target).toBeEnabled();
    return target;
  });
  fireEvent.press(enabled);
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
  eventually(() => {
    if (screen.queryAllByLabelText(words).length || screen.queryAllByText(words).length)
      throw new Error(`Something still says ${words}.`);
  });

/** Waits for a text on the screen that a sheet covers. */
export const seeBeneath = (words: Words) =>
  eventually(() => {
    const [sheet] = shownModals();
    const count = (layer: any) => layer.queryAllByText(words, { includeHiddenElements: true }).length;
    if (!sheet || count(screen) === count(within(sheet))) throw new Error(`No sheet covers ${words}.`);
    expect(screen.queryAllByText('Nothing here', { includeHiddenElements: true }).length).toBe(0);
  });

export async function closeSheet() {
  const sheet = shownModals().at(-1)!;
  await tap('Close');
  await waitFor(() => expect(shownModals().includes(sheet)).toBe(false));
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
