import { randomUUID } from 'node:crypto';
import { photosOf, plainTextOf, postBody } from '@porchlight/common/contracts/postBody';
import { photoSpaceOf } from '@porchlight/common/rules/photoLayout';
import { defaultBlogLook } from '@porchlight/common/themes/builtIn';
import { PaletteProvider } from '@porchlight/frontend/src/contexts/palette';
import { PhoneEditorPage } from '@porchlight/frontend/src/device/phone/phoneEditor';
import { DraftSession } from '@porchlight/frontend/src/screens/editor/DraftSession';
import {
  DraftSessionProvider,
  useDraftSession,
  useSyncedCommand,
} from '@porchlight/frontend/src/screens/editor/sessionContext';
import { blankDraft, listDrafts, type Draft } from '@porchlight/frontend/src/services/stores/drafts';
import { lightPalette } from '@porchlight/frontend/src/theme/palettes';
import { act, render, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { runWebViewsInChromium } from '../support/chromiumWebView';

const webView = runWebViewsInChromium();
afterAll(webView.stop);

function Editor() {
  const session = useDraftSession();
  const families = { title: 'serif', text: 'serif', caption: 'serif', plain: 'serif' };
  useSyncedCommand({
    type: 'setTheme',
    theme: {
      look: { ...defaultBlogLook, decor: undefined },
      palette: lightPalette,
      families,
      fontScale: 1,
      space: photoSpaceOf(390, 844),
    },
  });
  return <PhoneEditorPage onReady={session.attach} onEvent={session.handle} />;
}

function openEditor(draft: Draft) {
  // TenTap knows the new architecture by this global, and gives Android's messages their ids only there.
  Object.assign(globalThis, { nativeFabricUIManager: {} });
  const session = new DraftSession('ana', draft, true);
  render(
    <PaletteProvider value={lightPalette}>
      <DraftSessionProvider value={session}>
        <Editor />
      </DraftSessionProvider>
    </PaletteProvider>,
  );
  return session;
}

const expectOnPage = (script: string, value: unknown) =>
  waitFor(async () => expect(await webView.read(script)).toEqual(value));

test("what is written in the phone's editor reaches the draft, and outlives the WebView", async () => {
  const words = `We'll bring "snacks" \\ tea </script>`;
  const draft = blankDraft(randomUUID());
  draft.body.content = [{ type: 'paragraph', content: [{ type: 'text', text: words }] }];
  const session = openEditor(draft);
  const wanted: string[] = [];
  session.listen((event) => event.type === 'pictureWanted' && wanted.push(event.mediaId));
  const expectOpened = async (times: number, text: string) => {
    await waitFor(() => expect(webView.loads()).toBe(Platform.OS === 'ios' ? 2 * times : times));
    await expectOnPage(
      `[...document.querySelectorAll('.themed p')].map((p) => p.textContent).join('|')`,
      text,
    );
  };
  const corners = `getComputedStyle(document.querySelector('.photo-button')).borderRadius`;
  await expectOpened(1, words);

  await webView.tap('textarea');
  await webView.type('Picnic');
  expect(await session.collect()).toMatchObject({ title: 'Picnic', body: draft.body });

  const mediaId = randomUUID();
  session.send({ type: 'addPhotos', photos: [{ mediaId, width: 800, height: 600 }] });
  await waitFor(() => expect(wanted).toContain(mediaId));
  const address = `data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg" width="8" height="6"/>`;
  session.send({ type: 'showPicture', mediaId, address });
  await expectOnPage(`document.querySelector('.photo-button img').naturalWidth`, 8);

  await webView.tap('.tiptap p');
  session.send({ type: 'act', action: 'bold' });
  await waitFor(() => expect(session.store.getState().caret.formats).toEqual(['bold']));
  await webView.type('바다 🌊');

  await webView.tap('.photo-button');
  await waitFor(() =>
    expect(session.store.getState().photo).toMatchObject({ mediaId, size: 'full', cornerRadius: 12 }),
  );
  await expectOnPage('document.activeElement.isContentEditable', false);
  session.send({ type: 'tryCorners', mediaId, radius: 30 });
  await expectOnPage(corners, '30px');
  session.send({
    type: 'changePhotos',
    mediaIds: [mediaId],
    changes: { size: 'small', cornerRadius: 24, themeCorners: false },
  });
  await session.collect();

  const body = postBody.parse((await listDrafts('ana', draft.groupId))[0]!.body);
  expect(plainTextOf(body)).toBe(`${words}\n바다 🌊`);
  expect(body.content[2]).toMatchObject({ content: [{ marks: [{ type: 'bold' }] }] });
  expect(photosOf(body)).toMatchObject([{ mediaId, size: 'small', cornerRadius: 24 }]);

  const pasted: string[] = [];
  session.listen(
    (event) => event.type === 'photosPasted' && pasted.push(...event.files.map(({ uri }) => uri)),
  );
  await webView.read(`{
    const clipboardData = new DataTransfer();
    for (const last of [1, 2]) clipboardData.items.add(new File([Uint8Array.of(255, 216, last)], 'a', { type: 'image/jpeg' }));
    document.querySelector('.tiptap').dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  }`);
  await waitFor(() => expect(pasted).toHaveLength(2));
  expect(pasted.map((uri) => [...new File(uri).bytesSync()].join())).toEqual(['255,216,1', '255,216,2']);

  const endProcess = Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone';
  session.open();
  act(() => webView.props()[endProcess]!({} as any));
  await session.pageReady();
  session.send({ type: 'changePhotos', mediaIds: [mediaId], changes: { size: 'full' } });
  await expectOpened(2, `${words}|바다 🌊`);
  expect(photosOf((await session.collect()).body)).toMatchObject([{ size: 'full' }]);
  await expectOnPage(corners, '24px');
  // On Android, TenTap writes to the page once more, 200 ms after it renders.
  await new Promise((resolve) => setTimeout(resolve, 250));
  await expectOnPage(`getComputedStyle(document.querySelector('.tiptap')).paddingBottom`, '96px');
  expect(webView.complaints).toEqual([]);
});

test("handles and a pinch work in the phone's editor, and only a plain swipe scrolls it", async () => {
  const draft = blankDraft(randomUUID());
  draft.body.content = Array.from({ length: 6 }, () => ({
    type: 'photo',
    attrs: { mediaId: randomUUID(), size: 'full', cornerRadius: 4 },
  }));
  const loads = webView.loads() + (Platform.OS === 'ios' ? 2 : 1);
  const session = openEditor(draft);
  await waitFor(() => expect(webView.loads()).toBe(loads));
  await expectOnPage(`document.querySelectorAll('.themed .photo-button').length`, 6);
  const expectFirst = (attrs: object) =>
    waitFor(async () => expect(photosOf((await session.collect()).body)[0]).toMatchObject(attrs));
  const scrolled = `document.querySelector('.post-page').scrollTop > 0`;

  await webView.swipe('.photo-button', { from: -80, by: [20, -60] }, { from: 80, by: [-20, -60] });
  await expectFirst({ size: 'medium' });
  await webView.tap('figure:first-child .photo-button');
  await webView.swipe('.handle.corner', { by: [100, -60] });
  await expectFirst({ cornerRadius: 24 });
  await webView.swipe('.handle.right', { by: [-45, -90] });
  await expectFirst({ size: 'small' });
  await webView.swipe('.handle.left', { by: [-10, 0] }, { from: 90, by: [90, 0] });
  await expectFirst({ size: 'full', cornerRadius: 24 });
  await expectOnPage(`[${scrolled}, document.activeElement.isContentEditable].join()`, 'false,false');

  await webView.swipe('.photo-button', { by: [0, -120] });
  await expectOnPage(scrolled, true);
  expect(webView.complaints).toEqual([]);
});
