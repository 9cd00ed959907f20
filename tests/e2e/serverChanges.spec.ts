import { chatApi } from '@porchlight/common/contracts/chat';
import { draftsApi } from '@porchlight/common/contracts/drafts';
import { pollsApi } from '@porchlight/common/contracts/polls';
import type { Person } from '../support/person';
import { startPoll } from '../support/polls';
import { startSite, type Site } from '../support/processes/site';
import { upgradeFrom } from '../support/processes/upgrade';
import { releases } from '../support/releases';
import { editorOn } from './support/editor';
import { expect, test } from './support/fixtures';

// Each starts whole servers, which side by side would take more connections than PostgreSQL allows by default.
test.describe.configure({ mode: 'default' });

let site: Site;
test.afterEach(() => site.stop());

const withApp = () => ({ BROWSER_APP_DIR: process.env.BROWSER_APP_DIR });

/** A browser that is signed in at this person's own server, and holds these entries. */
function deviceOf({ serverUrl, token, id }: Person, entries: Record<string, string> = {}) {
  const localStorage = Object.entries({ ...entries, sessionToken: token, signedInUser: id }).map(
    ([name, value]) => ({ name, value }),
  );
  return {
    baseURL: `${serverUrl}/app/`,
    storageState: { cookies: [], origins: [{ origin: serverUrl, localStorage }] },
  };
}

test('an open app catches up by itself, both ways, after its server was killed', async ({ open }) => {
  site = await startSite();
  const [mine, other] = await Promise.all([site.startServer(withApp()), site.startServer()]);
  const [mo, ana] = await Promise.all([site.signUp(mine.url, 'Mo'), site.signUp(other.url, 'Ana')]);
  const poll = await startPoll(ana, (await ana.gather('Lake crew', mo)).id);
  const params = { id: poll.id };
  const page = await open(null, `groups/${poll.groupId}/polls/${poll.id}`, deviceOf(mo));
  const box = page.getByRole('textbox', { name: 'Message' });
  await box.fill('Anyone there?');

  await mine.signal('SIGKILL');
  await box.press('Enter');
  await ana.call(chatApi.send, { params, body: { text: 'Friday suits me' } });
  await ana.call(pollsApi.vote, { params, body: { optionId: poll.options[0].id, answer: 'yes' } });
  await site.startServer({ ...withApp(), PORT: new URL(mine.url).port });

  await expect(page.getByRole('article').filter({ hasText: 'Friday suits me' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Yes 1' })).toBeVisible();
  await expect
    .poll(async () => (await ana.call(chatApi.list, { params, query: {} })).items.map(({ text }) => text))
    .toEqual(['Anyone there?', 'Friday suits me']);
});

for (const release of releases) {
  test(`the drafts and outbox of release ${release.version} open whole, and can be sent`, async ({
    open,
  }) => {
    site = await startSite({ isMigrated: false });
    const mo = (await upgradeFrom(release, site, withApp()))('Mo');
    const { groupId, storage, photo, flashPhoto } = release.device;
    const params = { id: release.pending.pollId };
    const page = await open(null, `groups/${groupId}`, deviceOf(mo, storage));
    for (const kept of flashPhoto ? [photo, flashPhoto] : [photo])
      await page.evaluate(({ base64, inBrowsers: { database, store, key } }) => {
        const opening = indexedDB.open(database);
        opening.onupgradeneeded = () => opening.result.createObjectStore(store);
        return new Promise<void>((resolve) => {
          opening.onsuccess = () => {
            const writing = opening.result.transaction(store, 'readwrite');
            writing
              .objectStore(store)
              .put(Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)).buffer, key);
            writing.oncomplete = () => resolve();
          };
        });
      }, kept);

    await expect
      .poll(async () => (await mo.call(pollsApi.get, { params })).options[0].answers[mo.id])
      .toBe('yes');
    const { items } = await mo.call(chatApi.list, { params, query: {} });
    expect(items.slice(0, 2).map(({ text }) => text)).toEqual(['Written on the train 🚆', 'I have the dice']);
    await expect(page.getByRole('dialog')).toContainText('This one was turned down');
    await page.getByRole('button', { name: 'Delete' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();

    const editor = editorOn(page);
    const drafts = Object.entries(storage).flatMap(([key, text]) =>
      key.includes('/draft/') ? JSON.parse(text) : [],
    );
    expect(drafts).toHaveLength(2);
    await page.reload();
    const whole = drafts.map(({ id }) => expect.objectContaining({ id, missingMediaIds: [] }));
    await expect
      .poll(async () => (await mo.call(draftsApi.list)).items)
      .toEqual(expect.arrayContaining(whole));
    for (const { postId, version, title, body, date, look, link } of drafts) {
      await page.goto(`./groups/${groupId}`);
      await page.getByRole('tab', { name: 'Blog' }).click();
      await editor.button(new RegExp(`^${title}.*(Draft|Unpublished changes)`)).click();
      await expect(editor.text).toContainText('朝焼け');
      await editor.button(version ? 'Save' : 'Publish').click();
      const post = await editor.published(mo);
      // A published photo's shape is the stored picture's, so the body leaves it out.
      for (const { attrs } of body.content) for (const side of ['width', 'height']) delete attrs?.[side];
      expect(post).toMatchObject({ id: postId, title, body, date, look, linkedEntryId: link.entryId });
    }
    expect((await mo.fetch(`/media/${photo.mediaId}`)).status).toBe(200);
    if (flashPhoto) expect((await mo.fetch(`/media/${flashPhoto.mediaId}`)).status).toBe(200);
  });
}
