import type { Page } from '@playwright/test';
import { chatApi } from '@porchlight/common/contracts/chat';
import { membersApi } from '@porchlight/common/contracts/members';
import { pollsApi, type Poll } from '@porchlight/common/contracts/polls';
import { DAY, SECOND } from '@porchlight/common/durations';
import type { Person } from '../support/person';
import { confirmFirstOption, optionIn, startPoll } from '../support/polls';
import type { TestServer } from '../support/server';
import { button, tap } from './support/controls';
import { expect, test } from './support/fixtures';

const pathTo = ({ groupId, id }: Poll) => `groups/${groupId}/polls/${id}`;
const box = (page: Page) => page.getByRole('textbox', { name: 'Message' });
const bubbles = (page: Page) => page.getByRole('article');
/** From top to bottom. */
const chatOn = (page: Page) =>
  bubbles(page).evaluateAll((all) =>
    all
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map((one) => one.textContent),
  );
const say = (person: Person, { id }: Poll, text: string) =>
  person.call(chatApi.send, { params: { id }, body: { text } });
const voteYes = (person: Person, { id, options }: Poll) =>
  person.call(pollsApi.vote, { params: { id }, body: { optionId: options[0].id, answer: 'yes' } });

async function write(page: Page, ...texts: string[]) {
  for (const text of texts) {
    await box(page).fill(text);
    await box(page).press('Enter');
  }
}

async function meet(server: TestServer) {
  const [mo, ana] = [await server.signUp('Mo', { calendarSync: false }), await server.signUp('Ana')];
  const group = await ana.gather('Lake crew', mo);
  return { mo, ana, group, poll: await startPoll(ana, group.id) };
}

/** Stands between the app and the API. The page itself still loads, as an installed app does. */
async function tapLine(page: Page) {
  const line = { isDown: false, isLive: false, losesNextAck: false, silence: () => {} };
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => (line.isDown ? route.abort() : route.continue()),
  );
  await page.routeWebSocket('**/realtime', (app) => {
    if (line.isDown) return app.close();
    const api = app.connectToServer();
    api.onMessage((frame) => {
      line.isLive = true;
      if (!line.losesNextAck || !String(frame).includes('chat:')) return app.send(frame);
      line.losesNextAck = false;
      line.silence();
      return app.close();
    });
    line.silence = () => api.onMessage(() => {});
  });
  await page.reload();
  return line;
}

test('check 6: what is written offline shows as pending, survives a killed app, and arrives once and in order', async ({
  server,
  open,
}) => {
  const { mo, ana, group, poll } = await meet(server);
  const other = await startPoll(ana, group.id, { title: 'Winter walk' });
  const friend = await open(ana, pathTo(poll));
  const page = await open(mo, `groups/${group.id}`);
  const line = await tapLine(page);
  const card = (title: string) => page.getByRole('button', { name: `${title} 2 options` });
  await card('Winter walk').waitFor();

  line.isDown = true;
  await page.context().setOffline(true);
  for (const title of ['Winter walk', 'Board game night']) {
    await card(title).click();
    await page.getByRole('radio', { name: 'Yes' }).first().click();
    await write(page, '1', '2', '3');
    await expect(page.getByRole('radio', { name: 'Yes 1, Sending your vote' })).toBeChecked();
    await box(page).fill('Half a thought');
    await page.getByRole('button', { name: 'Back' }).click();
  }
  await ana.call(pollsApi.cancel, { params: { id: other.id } });
  await page.context().setOffline(false);
  await page.goto(pathTo(poll));
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect.poll(() => chatOn(page)).toEqual(['1', '2', '3']);
  await expect(page.getByText('Pending')).toBeVisible();
  await expect(box(page)).toHaveValue('Half a thought');

  line.isDown = false;
  await expect(page.getByRole('dialog')).toContainText(
    /Your vote on Winter walk didn't count.*Voting has closed/,
  );
  await page.getByRole('button', { name: 'OK' }).click();
  await expect(page.getByText(/Pending|Sending|Offline/)).toHaveCount(0);
  for (const reader of [page, friend]) await expect.poll(() => chatOn(reader)).toEqual(['1', '2', '3']);
  await expect(friend.getByRole('radio', { name: 'Yes 1' })).toBeVisible();
  const { items } = await ana.call(chatApi.list, { params: { id: other.id }, query: {} });
  expect(items.map(({ text }) => text)).toEqual(['3', '2', '1']);

  line.isDown = true;
  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await write(page, 'Am I still invited?');
  await ana.call(membersApi.remove, { params: { id: group.id, userId: mo.id } });
  line.isDown = false;
  await page.context().setOffline(false);
  await expect(page.getByRole('dialog')).toContainText(/no longer in that group\.Am I still invited\?/);
});

test('the app gets over a lost ack and a silent socket, and a refused session returns to Sign in', async ({
  server,
  open,
}) => {
  const { mo, ana, poll } = await meet(server);
  const page = await open(mo, pathTo(poll));
  await page.clock.install();
  const line = await tapLine(page);
  await expect.poll(() => line.isLive).toBe(true);

  line.losesNextAck = true;
  await write(page, 'On my way', 'On my way');
  await expect(page.getByText(/Pending|Sending/)).toHaveCount(0);
  await expect.poll(() => chatOn(page)).toEqual(['On my way', 'On my way']);
  expect(line.losesNextAck).toBe(false);

  line.silence();
  await say(ana, poll, 'Hello?');
  await voteYes(ana, poll);
  await confirmFirstOption(ana, poll);
  for (const wait of [12, 8]) await page.clock.fastForward(wait * SECOND);
  await expect.poll(() => chatOn(page)).toEqual(['On my way', 'On my way', 'Hello?']);
  await expect(button(page, '1 going')).toBeVisible();

  server.clock.advance(400 * DAY);
  await page.clock.fastForward(12 * SECOND);
  await expect(page.getByText('Your session has ended')).toBeVisible();
});

test('a chat stays at its first unread message when an older page arrives as it opens', async ({
  server,
  open,
}) => {
  const { mo, ana, poll } = await meet(server);
  for (let number = 1; number <= 100; number++) {
    const { sequence } = await say(ana, poll, `Line ${number}`);
    if (number === 51) await mo.call(chatApi.markRead, { params: poll, body: { sequence } });
  }
  const page = await open(mo, 'settings');
  // FlashList's opening moment lasts 100 ms, which is stretched so that the page always arrives within it.
  await page.addInitScript(`{
    const usual = setTimeout;
    window.setTimeout = (work, delay, ...rest) => usual(work, delay === 100 ? 3000 : delay, ...rest);
  }`);
  await page.goto(`/app/${pathTo(poll)}`);
  await expect(page.locator('[aria-owns]')).toHaveAttribute('aria-owns', /^(\S+ ){99}\S+$/);
  await expect(page.getByText('New messages')).toBeInViewport();
});

test('on a small phone, a long chat pages back, pulls up, and leaves text that is being composed alone', async ({
  server,
  open,
}) => {
  const { mo, ana, group } = await meet(server);
  const poll = await startPoll(ana, group.id, {
    options: Array.from({ length: 10 }, (_, day) => optionIn(day + 2)),
  });
  const first = await say(ana, poll, 'The map is at example.com/map');
  for (let number = 1; number <= 70; number++) await say(ana, poll, `Line ${number}`);
  const page = await open(mo, `${pathTo(poll)}?messageId=${first.id}`, {
    viewport: { width: 320, height: 568 },
  });
  const link = page.getByRole('link', { name: 'example.com/map' });
  await expect(link).toBeInViewport();
  await expect(page.getByText('New messages')).toBeInViewport();
  await page.getByRole('button', { name: 'Go to the newest message' }).click();
  await page.getByRole('button', { name: 'Show options and my day' }).click();
  await page.getByRole('radio', { name: 'Maybe' }).nth(9).click();
  await expect(page.getByText('Line 70')).toBeInViewport();

  await page.getByRole('button', { name: 'Expand chat' }).hover();
  await page.mouse.down();
  await page.mouse.move(160, 200, { steps: 6 });
  await page.mouse.up();
  await expect(page.getByRole('radio')).toHaveCount(3);
  await page.mouse.move(160, 420);
  await expect(async () => {
    await page.mouse.wheel(0, -700);
    await expect(link).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });

  // The room that an open keyboard leaves.
  await page.setViewportSize({ width: 320, height: 310 });
  await box(page).click();
  const keyboard = await page.context().newCDPSession(page);
  const compose = (text: string) =>
    keyboard.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  await compose('zhoumo');
  await say(ana, poll, 'Which day?');
  await voteYes(ana, poll);
  await expect(page.getByRole('main').getByText('2 of 2 voted')).toBeVisible();
  await keyboard.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await page.keyboard.insertText('周末');
  await expect(box(page)).toHaveValue('周末');

  await box(page).fill('토요일 좋');
  await compose('아');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(bubbles(page).filter({ hasText: '토요일 좋아' })).toBeInViewport({ ratio: 1 });
  await expect(box(page)).toHaveValue('');
  await expect(page.getByText('Sending')).toHaveCount(0);
  const { items } = await ana.call(chatApi.list, { params: { id: poll.id }, query: {} });
  expect(items.slice(0, 2).map(({ text }) => text)).toEqual(['토요일 좋아', 'Which day?']);

  // Three messages fit the lowered chat, and more wait above them for a scroll.
  await page.goto(`./${pathTo(poll)}`);
  await expect.poll(() => page.getByRole('article').count()).toBeGreaterThan(15);
});

test('holding a message replies to it, copies it or deletes it, and its words then leave the device', async ({
  server,
  open,
}) => {
  const { mo, ana, poll } = await meet(server);
  await say(ana, poll, 'The door code is quokka');
  const [page, friend] = [await open(mo, pathTo(poll)), await open(ana, pathTo(poll))];
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  async function hold(reader: Page) {
    await bubbles(reader)
      .filter({ hasText: /^The door code/ })
      .hover();
    await reader.mouse.down();
    await button(reader, 'Reply').waitFor();
    await reader.mouse.up();
  }

  await hold(page);
  await expect(button(page, 'Delete')).toHaveCount(0);
  await tap(page, 'Copy text');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('The door code is quokka');
  await hold(page);
  await tap(page, 'Reply');
  await expect(box(page)).toBeFocused();
  await write(page, 'Thanks');
  await expect(bubbles(friend).filter({ hasText: 'Thanks' })).toContainText('Ana: The door code is quokka');

  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await tap(page, 'Back');
  await expect.poll(stored).toContain('quokka');
  await hold(friend);
  await tap(friend, 'Delete');
  await friend
    .getByRole('dialog', { name: 'Delete this message?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect.poll(() => chatOn(friend)).toEqual(['This message was deletedThanks']);
  await expect.poll(stored).not.toContain('quokka');
});

test('a chat opens at its first unread message, and only what was in view counts as read', async ({
  server,
  open,
}) => {
  const { mo, ana, poll } = await meet(server);
  const unread = async () => (await mo.call(pollsApi.get, { params: { id: poll.id } })).unreadCount;
  for (const text of ['One', 'Two']) await say(ana, poll, text);
  const page = await open(mo, pathTo(poll));
  await expect.poll(unread).toBe(0);

  for (const count of [30, 70]) {
    const address = page.url();
    await page.goto('about:blank');
    for (let number = 1; number <= count; number++) await say(ana, poll, `Line ${number} of ${count}`);
    await page.goto(address);
    await expect(page.getByText(`Line 1 of ${count}`)).toBeInViewport();
    await expect.poll(unread).toBeLessThan(count);
    expect(await unread()).toBeGreaterThan(count - 10);
    await tap(page, 'Go to the newest message');
    await expect.poll(unread).toBe(0);
  }
});

test('where WebSockets are blocked, messages and votes still go both ways', async ({ server, open }) => {
  const { mo, ana, poll } = await meet(server);
  const page = await open(mo, pathTo(poll));
  await page.routeWebSocket('**/realtime', (socket) => socket.close());
  await page.reload();
  await write(page, 'From the office');
  await page.getByRole('radio', { name: 'Yes' }).first().click();
  await expect(page.getByRole('radio', { name: 'Yes 1', exact: true })).toBeChecked();
  await say(ana, poll, 'Loud and clear');
  await voteYes(ana, poll);
  await expect.poll(() => chatOn(page)).toEqual(['From the office', 'Loud and clear']);
  await expect(page.getByRole('radio', { name: 'Yes 2' })).toBeChecked();
  await expect(page.getByText(/Sending|Offline/)).toHaveCount(0);
});
