import { commentsApi } from '@porchlight/common/contracts/comments';
import { eventsApi } from '@porchlight/common/contracts/events';
import { plainTextOf } from '@porchlight/common/contracts/postBody';
import { postsApi } from '@porchlight/common/contracts/posts';
import { makePhoto, uploadPhoto } from '../support/photos';
import { bodyOf, paragraph, photoNode } from '../support/posts';
import { editorOn } from './support/editor';
import { expect, test } from './support/fixtures';
import { fillStorage } from './support/storage';

test('check 11: a post from a calendar entry comes back after a reload and after Back, and lists its link', async ({
  server,
  open,
}) => {
  const ana = await server.signUp('Ana');
  const group = await ana.gather('Lake crew');
  const start = '2025-01-01T08:00:00.000Z';
  const plan = { title: 'New Year hike', start, end: '2025-01-01T12:00:00.000Z', zone: 'Europe/Berlin' };
  const hike = await ana.call(eventsApi.create, { body: plan });
  const page = await open(ana, `calendar/personal/${hike.id}?occurrenceStart=${start}`);
  const editor = editorOn(page);
  await editor.button('Write blog post').click();
  await page.getByRole('dialog').getByText('Lake crew').click();
  await expect(editor.title).toHaveValue('New Year hike');
  await expect(editor.button('Date: 1 Jan 2025')).toBeVisible();

  await editor.text.pressSequentially('We set off at five.\n');
  await editor.addPhotos(await makePhoto(800, 600));
  await editor.photos.click();
  await page.getByRole('radio', { name: 'Small' }).click();
  for (const key of ['End', 'PageDown', 'PageDown', 'ArrowLeft', 'ArrowDown'])
    await editor.corners.press(key);
  await editor.button('Done').click();
  await editor.text.locator('p').last().click();
  await page.keyboard.type('The flask was warm');

  async function expectAllOfIt(ending: string) {
    await expect(editor.text.locator('p')).toHaveText(['We set off at five.', ending]);
    await expect(editor.photos).toHaveCSS('border-radius', '24px');
    await expect(editor.photos).toHaveCSS('width', '171px');
    await expect(editor.photos.locator('img')).toBeVisible();
    await expect(editor.button(/^Linked to New Year hike/)).toBeVisible();
  }
  await page.reload();
  await expectAllOfIt('The flask was warm');

  await page.goto(`./groups/${group.id}/blog`);
  await editor.button(/^New Year hike.*Draft · 1 photo/).click();
  await editor.text.locator('p').last().click();
  await page.keyboard.type('.');
  await page.goBack();
  await editor.button(/^New Year hike.*Draft/).click();
  await expectAllOfIt('The flask was warm.');

  await ana.call(eventsApi.update, { params: { id: hike.id }, body: { ...plan, title: 'Dawn hike' } });
  await expect(editor.button(/^Linked to Dawn hike/)).toBeVisible();

  await editor.button('Publish').click();
  expect(await editor.published(ana)).toMatchObject({
    date: '2025-01-01',
    linkedEntryId: hike.id,
    version: 1,
  });
  await expect(editor.button(/^Dawn hike · Wed/)).toBeVisible();
  await editor.button('Back').click();
  await expect(page.getByText('January 2025')).toBeVisible();
  await expect(page.getByText('Your drafts')).toBeHidden();
});

test('typing, composing, pasting and the toolbar give the post that the preview shows', async ({
  server,
  open,
}) => {
  const ana = await server.signUp('Ana');
  const group = await ana.gather('Lake crew');
  const page = await open(ana, `groups/${group.id}/write`);
  const editor = editorOn(page);

  await editor.text.click();
  const keyboard = await page.context().newCDPSession(page);
  const compose = (text: string) =>
    keyboard.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  await compose('ㅂ');
  await compose('바');
  await expect(editor.saved).toBeVisible();
  await compose('받');
  await keyboard.send('Input.insertText', { text: '바' });
  await compose('다');
  await keyboard.send('Input.insertText', { text: '다' });
  await expect(editor.text).toHaveText('바다');

  await page.keyboard.type('🌊\n');
  await editor.paste(
    '<b style="font-weight:normal"><span>Bring </span><span style="font-weight:700">boots</span></b>',
  );
  await expect(editor.text.locator('strong')).toHaveText(['boots']);
  await expect(editor.format('Bold')).toBeChecked();
  await editor.format('Bold').click();
  await page.keyboard.type('\n');
  await editor.paste(`
    <p style="color:red"><a href="/help">near</a> <a href="tel:1">call</a>
      <a class="x" target="_top" href="https://example.com/map">map</a>
      <span style="background-color:#fff">plain</span> <span style="background:yellow">marked</span></p>
    <img src="data:,"><figure data-porchlight-photo="{"></figure>
    <p style="mso-list:l0 level1 lfo1"><span style="mso-list:Ignore">1.</span>tea</p>
    <ol start="x"><li><code>cake</code></li></ol><table><tr><td>Mo</td><td>stove</td></tr></table>`);
  await expect(editor.text.locator('a')).toHaveText(['map']);
  await expect(editor.text.locator('mark')).toHaveText(['marked']);
  await expect(editor.text.locator('li')).toHaveText(['tea', 'cake']);
  await expect(editor.text).toContainText('Mo | stove');
  await expect(editor.text.locator('figure, img[src]')).toHaveCount(0);

  await page.keyboard.type('\n');
  await editor.format('Heading').click();
  await page.keyboard.type('Day two\n');
  for (const [name, tag] of Object.entries({ Italic: 'em', Underline: 'u', Strikethrough: 's' })) {
    await editor.format(name).click();
    await page.keyboard.type(tag);
    await editor.format(name).click();
    await expect(editor.text.locator(tag)).toHaveText([tag]);
  }
  await editor.button('Divider').click();
  await editor.format('Quote').click();
  await editor.format('Link').click();
  await page.getByLabel('Web or email address').fill('not an address');
  await editor.button('Save link').click();
  await expect(page.getByText('Use a web or email address.')).toBeVisible();
  await page.getByLabel('Web or email address').fill(' example.com/hut ');
  await page.getByLabel('Words to show').fill('the hut');
  await editor.button('Save link').click();
  await expect(editor.text.locator('blockquote a')).toHaveAttribute('href', 'https://example.com/hut');
  await page.keyboard.type(' was shut');
  await expect(editor.text.locator('blockquote a')).toHaveText('the hut');

  await editor.button('Publish').click();
  await expect(page.getByText('Give your post a title.')).toBeVisible();
  await page.keyboard.type('Packing\n', { delay: 80 });
  await editor.paste('word '.repeat(20_000), 'text/plain');
  await editor.button('Publish').click();
  await expect(page.getByText('A post holds up to 100,000 characters.')).toBeVisible();
  await expect(editor.saved).toBeVisible();
  await editor.button('Undo').click();

  await editor.button('Preview').click();
  await expect(page.getByRole('heading', { name: 'Packing' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Day two' })).toBeVisible();
  await editor.button('Publish').click();
  const { body } = await editor.published(ana);
  expect(plainTextOf(body)).toMatch(/^바다🌊\nBring boots\n[^]*\nDay two\nemus\nthe hut was shut$/);
});

test('a post written offline goes out once, with what was typed after each lost reply', async ({
  server,
  open,
}) => {
  const ana = await server.signUp('Ana');
  const group = await ana.gather('Lake crew');
  const page = await open(ana, `groups/${group.id}/write`);
  const editor = editorOn(page);
  await editor.title.fill('The cabin');

  await page.context().setOffline(true);
  await editor.addPhotos(await makePhoto(600, 800), Buffer.from('This is no photo.'), await makePhoto());
  await editor.button('Cancel this upload').nth(2).click();
  await expect(editor.photos.first().locator('img')).toBeVisible();
  await editor.button('Publish').click();
  await expect(page.getByText('Waiting for a connection.')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText("Some photos couldn't be uploaded.")).toBeVisible();
  await editor.button('Remove').click();
  await page.route(/\/media\?/, (route) => route.fulfill({ status: 500, json: {} }), { times: 1 });
  await editor.addPhotos(await makePhoto());
  await editor.button('Retry').click();

  const repliesToLose = ['POST', 'PATCH'];
  await page.route(/\/posts(\/[\w-]{36})?$/, async (route) => {
    if (route.request().method() !== repliesToLose[0]) return route.continue();
    repliesToLose.shift();
    await route.fetch();
    await route.abort();
  });
  for (const words of ['One stove. ', 'Two days. ']) {
    await editor.text.locator('p').click();
    await page.keyboard.type(words);
    await Promise.all([
      page.waitForEvent('requestfailed', (request) => request.url().includes('/posts')),
      editor.button('Publish').click(),
    ]);
    await expect(page.getByText("Porchlight can't be reached.")).toBeVisible();
  }
  await editor.text.locator('p').click({ position: { x: 340, y: 10 } });
  await page.keyboard.type('No signal.');
  await editor.button('Save').click();

  const post = await editor.published(ana);
  expect(plainTextOf(post.body)).toBe('One stove. Two days. No signal.');
  expect(post.photos).toHaveLength(2);
  expect((await ana.call(postsApi.list, { query: { groupId: group.id } })).items).toHaveLength(1);
});

test('an edit leaves untouched words alone, and asks before it loses comments or another edit', async ({
  server,
  open,
}) => {
  const [ana, mo] = await Promise.all([server.signUp('Ana'), server.signUp('Mo')]);
  const { id: groupId } = await ana.gather('Lake crew', mo);
  const { id: mediaId } = await uploadPhoto(ana, groupId, 'post');
  const body = bodyOf(
    paragraph(`We'll bring "snacks" \\ tea`),
    photoNode(mediaId, { cornerRadius: 8 }),
    paragraph('And home.'),
  );
  const post = await ana.call(postsApi.create, { body: { groupId, title: 'Picnic', body } });
  await mo.call(commentsApi.create, { body: { postPhotoId: post.photos[0]!.id, text: 'Lovely' } });
  const page = await open(ana, `groups/${groupId}/posts/${post.id}`);
  const editor = editorOn(page);
  await expect(page.getByRole('heading', { name: 'Picnic' })).toBeVisible();
  async function startEditing() {
    await editor.button('More').click();
    await editor.button(/^Edit/).click();
  }

  await page.route('**/*.js', (route) => void setTimeout(() => route.continue(), 1000));
  await startEditing();
  await editor.title.fill('Picnic by the lake');
  await editor.button('Save').click();
  const retitled = await editor.published(ana);
  expect([retitled.title, retitled.body]).toEqual(['Picnic by the lake', body]);

  await startEditing();
  await editor.photos.click();
  await editor.button('Remove photo').click();
  await editor.text.locator('p').last().click();
  await editor.title.fill('Mine');
  await ana.call(postsApi.update, { params: { id: post.id }, body: { version: 2, title: 'From my tablet' } });
  await editor.button('Save').click();
  await editor.button('See the other version').click();
  await expect(page.getByRole('heading', { name: 'From my tablet' })).toBeVisible();
  await editor.button('Back').click();
  await expect(editor.title).toHaveValue('Mine');

  await editor.button('Save').click();
  await editor.button('Replace it with mine').click();
  await expect(page.getByText('1 comment will be deleted too.')).toBeVisible();
  await editor.button('Undo the removal').click();
  await expect(editor.photos).toHaveCSS('border-radius', '8px');
  await editor.button('Save').click();
  await editor.button('Replace it with mine').click();
  expect(await editor.published(ana)).toMatchObject({
    title: 'Mine',
    body: { content: [{ type: 'paragraph' }, { type: 'photo' }, { type: 'paragraph' }] },
    photos: [{ id: post.photos[0]!.id, commentCount: 1 }],
  });
});

test('a draft follows a second tab, and is never called saved when the device is full', async ({
  server,
  open,
}) => {
  const ana = await server.signUp('Ana');
  const group = await ana.gather('Lake crew');
  const page = await open(ana, `groups/${group.id}/write`);
  const editor = editorOn(page);
  await editor.title.fill('First tab');
  await expect(editor.saved).toBeVisible();

  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());
  await editorOn(secondTab).title.fill('Second tab');
  await secondTab.goto('about:blank');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Second tab'));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(editor.title).toHaveValue('Second tab');

  await fillStorage(page);
  await editor.text.fill('words '.repeat(2000));
  await expect(page.getByText('Not saved')).toBeVisible();
  await editor.button('Close').click();
  await editor.button('Keep editing').click();
  await editor.button('Publish').click();
  expect(plainTextOf((await editor.published(ana)).body)).toHaveLength(12_000);
});
