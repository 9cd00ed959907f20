import type { Page } from '@playwright/test';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { optionIn, startPoll } from '../support/polls';
import { button, tap, textsInOrder } from './support/controls';
import { expect, test } from './support/fixtures';

const dayIn = (days: number) => optionIn(days).start.slice(0, 10);
const answer = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const deviceEvents = (page: Page) =>
  page.evaluate(() =>
    JSON.parse(localStorage.standInDeviceCalendar ?? '{}').state?.events.filter(({ title }: any) =>
      /Cabin|Quiz/.test(title),
    ),
  );

test('a trip is one page from everywhere; dropping out waits offline, and changes reach the device event', async ({
  server,
  open,
}) => {
  const [ana, mo] = [await server.signUp('Ana'), await server.signUp('Mo')];
  const group = await ana.gather('Lake crew', mo);
  await startPoll(ana, group.id, { deadline: optionIn(1).start });
  await startPoll(ana, group.id, { title: 'Cinema', options: [optionIn(8)], confirmed: true });
  const { id, confirmedOptionId } = await startPoll(ana, group.id, {
    title: 'Cabin weekend',
    zone: 'Asia/Seoul',
    confirmed: true,
    options: [{ day: dayIn(4), days: 3, place: 'Birch Hollow #2' }],
  });
  const page = await open(mo, '', { timezoneId: 'America/Los_Angeles' });
  const owner = await open(ana, `calendar/meetup/${id}`);
  await expect(owner).toHaveURL(new RegExp(`polls/${id}`));

  await tap(page, /^Board game night/);
  await page.getByRole('radio').first().waitFor();
  await tap(page, 'Back');
  await tap(page, /^Cabin weekend.*are you coming/);
  await page.evaluate(() => (window.open = (url) => ((window.name = String(url)), null)));
  await tap(page, 'Open Birch Hollow #2 in maps');
  await expect.poll(() => page.evaluate(() => window.name)).toMatch(/=Birch%20Hollow%20%232$/);
  await answer(page, 'Going').click();
  await expect(owner.getByText('2 going')).toBeVisible();
  await expect
    .poll(() => deviceEvents(page))
    .toMatchObject([{ start: dayIn(4), end: dayIn(7), allDay: true, busy: true }]);
  const [{ id: eventId }] = await deviceEvents(page);

  await page.context().setOffline(true);
  await answer(page, "Can't go").click();
  await expect(answer(page, "Can't go, Sending your answer…")).toBeChecked();
  await tap(page, 'Back');
  await tap(page, /^Board game night.*Needs your vote/);
  await page.getByRole('radio', { name: 'Yes' }).first().click();
  await tap(page, 'Back');
  await expect(button(page, /^Lake crew/)).toBeVisible();
  await expect(button(page, /Needs your vote|^Cabin weekend.*are you coming/)).toHaveCount(0);
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByRole('tab', { name: 'Agenda' }).click();
  const entries = button(page, /^Cabin weekend · All day · day \d of 3.*Can't go/);
  await expect(entries).toHaveCount(3);
  await expect(entries.first().getByText('Cabin weekend')).toHaveCSS('text-decoration-line', 'line-through');
  await tap(page, /^Cinema/);
  await expect(page.getByRole('main')).toContainText(/Cinema.*Kai's place.*Going.*back online/);
  await tap(page, 'Back');
  await entries.first().click();
  await page.context().setOffline(false);
  await expect(owner.getByText("Mo can't go any more")).toBeVisible();

  await tap(owner, 'Change meetup');
  await owner.getByRole('textbox', { name: 'Place' }).fill('Pine lodge');
  await tap(owner, 'Save');
  await expect(page.getByText('Ana changed the place to Pine lodge')).toBeVisible();
  await expect
    .poll(() => deviceEvents(page))
    .toMatchObject([{ id: eventId, place: 'Pine lodge', busy: false }]);
  await tap(owner, 'Ana changed the place to Pine lodge');
  await tap(owner, 'Delete');
  await owner
    .getByRole('dialog', { name: /^Delete/ })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(page.getByText('Ana changed the place to Pine lodge')).toBeHidden();
  await tap(page, 'Back');
  await expect(entries.first()).toContainText('Pine lodge');

  await entries.first().click();
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/).last()).toBeVisible();
  const changeOptions = [{ id: confirmedOptionId!, day: dayIn(20) }];
  await ana.call(pollsApi.update, { params: { id }, body: { changeOptions } });
  await answer(page, 'Going').click();
  await page.context().setOffline(false);
  await expect(page.getByRole('dialog')).toContainText('The date has changed');
  expect((await ana.call(pollsApi.get, { params: { id } })).attendance).toEqual({});
});

test('a trip keeps its dates far to the west, is shared as a link, and meets a second editor', async ({
  server,
  open,
}) => {
  const mo = await server.signUp('Mo');
  const group = await mo.gather('Lake crew');
  const month = `${new Date().getFullYear() + 1}-07`;
  const trip = await startPoll(mo, group.id, {
    title: 'Cabin weekend',
    zone: 'Asia/Seoul',
    confirmed: true,
    options: [{ day: `${month}-16`, days: 3, place: 'Birch Hollow' }],
  });
  const page = await open(mo, `calendar?date=${month}-16`, {
    timezoneId: 'America/Los_Angeles',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  for (const day of [16, 17, 18])
    await expect(page.getByLabel(new RegExp(`${day} July.*, 1 entry`)).first()).toBeVisible();
  await expect(page.getByLabel(/1[59] July.*, 1 entry/)).toHaveCount(0);
  await expect(button(page, /^Cabin weekend.*day 1 of 3/)).toBeVisible();
  await page.getByRole('tab', { name: 'Day', exact: true }).click();
  await tap(page, /^Cabin weekend/);

  await tap(page, 'Share');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(new RegExp(`^Cabin weekend, .*16 Jul.*18 Jul.*Are you coming\\? http.*/polls/${trip.id}$`));

  await tap(page, 'Change meetup');
  await page.getByRole('textbox', { name: 'Place' }).fill('Pine lodge');
  const changeOptions = [{ id: trip.confirmedOptionId!, place: 'Oak barn' }];
  await mo.call(pollsApi.update, { params: trip, body: { changeOptions, note: 'Bring boots' } });
  await tap(page, 'Save');
  await expect(page.getByRole('dialog', { name: 'Someone else changed this too' })).toContainText('Oak barn');
  await tap(page, 'Replace with mine');
  await expect(button(page, 'Open Pine lodge in maps')).toBeVisible();
  await expect(page.getByRole('main')).toContainText('Bring boots');

  await page.goto(`./groups/${group.id}`);
  await expect(button(page, /^Cabin weekend/).getByText('16', { exact: true })).toBeVisible();
});

test('a meetup repeats, one date is skipped, and the repeat is ended', async ({ server, open }) => {
  const mo = await server.signUp('Mo');
  const group = await mo.gather('Choir');
  const { id } = await startPoll(mo, group.id, {
    title: 'Quiz night',
    options: [optionIn(2)],
    confirmed: true,
  });
  const page = await open(mo, `groups/${group.id}/polls/${id}`);
  const count = async () => (await deviceEvents(page))?.length;
  async function choose(action: string, question: RegExp) {
    await tap(page, 'More');
    await tap(page, action);
    await page.getByRole('dialog', { name: question }).getByRole('button', { name: action }).click();
  }

  await tap(page, 'More');
  await tap(page, 'Repeat');
  await page.getByRole('radio', { name: 'Every 2 weeks' }).click();
  await button(page, 'Save').dblclick();
  await expect(page.getByText('Mo made this repeat')).toHaveCount(1);
  await expect.poll(count).toBe(3);

  const { items } = await mo.call(pollsApi.meetups, { query: {} });
  await page.goto(`./groups/${group.id}/polls/${items[1].pollId}`);
  await choose('Skip this one', /^Skip/);
  await expect.poll(count).toBe(2);
  await choose('End the repeat', /last one/);
  await expect.poll(count).toBe(1);
  await tap(page, 'Back');
  await expect(button(page, /^Quiz night/)).toHaveCount(2);
  await expect.poll(textsInOrder(page.getByRole('heading', { level: 2 }))).toEqual(['Coming up', 'Earlier']);
});
