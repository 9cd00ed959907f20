import type { Locator, Page } from '@playwright/test';
import { membersApi } from '@porchlight/common/contracts/members';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { addEvent } from '../support/calendar';
import { uploadPhoto } from '../support/photos';
import { startPoll } from '../support/polls';
import { bodyOf, photoNode, publish } from '../support/posts';
import { button, tap, textsInOrder } from './support/controls';
import { expect, test } from './support/fixtures';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true, level: 1 });
const day = (page: Page, name: RegExp) => page.getByRole('radio', { name });
const showView = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();
const boxOf = async (locator: Locator) => (await locator.boundingBox())!;

async function swipe(page: Page, from: Locator, by: number) {
  const { x, y, width, height } = await boxOf(from);
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + by, y + height / 2, { steps: 6 });
  await page.mouse.up();
}

// The server runs in this process, and so in none of the browsers' zones.
const usualZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
test.beforeEach(() => void (process.env.TZ = 'America/Los_Angeles'));
test.afterEach(() => void (process.env.TZ = usualZone));

test('in New York, a meetup planned in Seoul goes from dashed to confirmed to gone, behind remembered filters', async ({
  server,
  open,
}) => {
  server.clock.set('2027-06-01T12:00:00Z');
  const [jin, mo] = [await server.signUp('Jin'), await server.signUp('Mo')];
  const group = await jin.gather('Lake crew', mo);
  const offer = (title: string, start: string) =>
    startPoll(jin, group.id, { title, options: [{ start, durationMin: 60, place: 'Online' }] });
  const [call, quiz] = [
    await offer('Long call', '2027-06-12T10:00:00+09:00'),
    await offer('Quiz', '2027-06-12T08:00:00+09:00'),
  ];
  const confirm = ({ id, options }: typeof call) =>
    jin.call(pollsApi.confirm, { params: { id }, body: { optionId: options[0]!.id } });
  await mo.call(pollsApi.vote, {
    params: { id: call.id },
    body: { optionId: call.options[0]!.id, answer: 'yes' },
  });
  await addEvent(mo, {
    title: 'Day off',
    allDay: true,
    start: '2027-06-11',
    end: '2027-06-12',
    zone: 'Asia/Seoul',
  });

  const page = await open(mo, 'calendar', { timezoneId: 'America/New_York', locale: 'en-US' });
  await expect(page.getByRole('radio').first()).toHaveAccessibleName('Sunday, May 30');
  await expect(day(page, /entr/)).toHaveAccessibleName('Friday, June 11, 2 entries');
  await expect(page.getByText('Long call')).toHaveCSS('border-style', 'dashed');
  await day(page, /June 11/).click();
  await expect(
    button(page, /^Long call · 9:00\sPM–10:00\sPM · Online · Lake crew · still voting/),
  ).toBeVisible();

  await Promise.all([confirm(call), confirm(quiz)]);
  await expect(button(page, /^Long call .* 1 going/)).toBeVisible();
  await expect(day(page, /June 11/)).toContainText('+1');
  await jin.call(pollsApi.cancel, { params: { id: quiz.id } });
  await expect(page.getByText('Quiz')).toHaveCount(0);

  await button(page, 'Filters').click();
  await page.getByRole('switch', { name: 'Personal' }).click();
  await button(page, 'Close').click();
  await showView(page, 'Agenda');
  await page.reload();
  await expect(button(page, /^Long call/)).toBeVisible();
  await expect(page.getByText('Day off')).toHaveCount(0);
  await expect(button(page, 'Filters, 1 switched off')).toBeVisible();

  await publish(jin, group.id, {
    title: 'Long call, retold',
    linkedEntryType: 'meetup',
    linkedEntryId: call.id,
  });
  await button(page, /^Long call/).click();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('retold');
  await button(page, 'Back').click();

  await jin.call(membersApi.remove, { params: { id: group.id, userId: mo.id } });
  await expect(page.getByText('Long call')).toHaveCount(0);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Long call');
});

test('in Berlin, days of 25 and 23 hours hold a night shift and overlaps, and an empty hour adds an event', async ({
  server,
  open,
}) => {
  server.clock.set('2027-10-20T12:00:00Z');
  const mo = await server.signUp('Mo');
  const weekly = { frequency: 'weekly' } as const;
  await addEvent(mo, {
    title: 'Shift',
    start: '2027-10-23T22:00:00+02:00',
    end: '2027-10-24T06:00:00+02:00',
    repeat: weekly,
  });
  await addEvent(mo, { title: 'Brunch', start: '2027-10-31T11:00:00+01:00' });
  await addEvent(mo, {
    title: 'Parcel',
    start: '2027-10-31T11:30:00+01:00',
    end: '2027-10-31T11:40:00+01:00',
  });

  const page = await open(mo, 'calendar?date=2027-10-30');
  await showView(page, 'Day');
  const hours = button(page, /^Add an event at/);
  await expect(hours).toHaveCount(24);
  await button(page, /^Shift/).waitFor();
  await swipe(page, button(page, 'Add an event at 21:00'), -150);

  await expect(heading(page, 'Sun 31 Oct')).toBeVisible();
  await expect(hours).toHaveCount(25);
  const hour = await boxOf(button(page, 'Add an event at 11:00'));
  const shift = await boxOf(button(page, /^Shift · Until 0?6:00/));
  expect(shift.height / hour.height).toBeCloseTo(7, 1);
  await expect(async () => {
    const [brunch, parcel] = [await boxOf(button(page, /^Brunch/)), await boxOf(button(page, /^Parcel/))];
    expect(brunch.y).toBeCloseTo(hour.y, -1);
    expect(brunch.x + brunch.width).toBeLessThan(parcel.x);
    expect(parcel.height).toBeCloseTo(44);
  }).toPass();

  await button(page, /Go to a month/).click();
  await button(page, 'Next year').click();
  await button(page, 'Apr 2028').click();
  await day(page, /27 March/).click();
  await button(page, 'Previous day').click();
  await expect(hours).toHaveCount(23);

  await button(page, 'Go to today').click();
  await button(page, 'Add an event at 16:00').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Haircut');
  await button(page, 'Save').click();
  await expect(button(page, 'Haircut · 16:00–17:00')).toBeVisible();
  await expect(heading(page, 'Wed 20 Oct')).toBeVisible();

  await test.step("a crowded hour's list stays open when the phone is turned", async () => {
    for (const title of 'ABCDE') await addEvent(mo, { title, start: '2027-10-20T16:00:00+02:00' });
    await button(page, '2 entries · 16:00–17:00').click();
    await page.setViewportSize({ width: 844, height: 390 });
    await expect(page.getByText('+2', { exact: true }).filter({ visible: true })).toHaveCount(0);
    await expect(page.getByRole('dialog').getByRole('button', { name: /16:00–17:00/ })).toHaveCount(2);
  });
});

test('the months either side work offline, others say that they are missing, and the agenda has no end', async ({
  server,
  open,
}) => {
  server.clock.set('2027-01-07T12:00:00Z');
  const mo = await server.signUp('Mo');
  await addEvent(mo, { title: 'Rent', start: '2026-01-15T10:00:00+01:00', repeat: { frequency: 'monthly' } });
  const page = await open(mo, 'calendar');
  await expect(heading(page, 'January 2027')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toContain('"month","2027-02"');

  await page.context().setOffline(true);
  await swipe(page, day(page, /22 January/), -150);
  await day(page, /15 February, 1 entry/).click();
  await button(page, /^Rent/).click();
  await expect(heading(page, 'Rent')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Next month').click();
  await expect(page.getByText("this month isn't saved on your device yet")).toBeVisible();
  await page.context().setOffline(false);
  await expect(day(page, /15 March, 1 entry/)).toBeVisible();

  await showView(page, 'Agenda');
  await button(page, /^Rent/).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(page.getByRole('heading', { level: 1 })).toHaveAccessibleName(/202[89]/, { timeout: 300 });
  }).toPass({ intervals: [0] });
  await button(page, 'Go to today').click();
  await expect(page.getByRole('heading', { name: 'Friday 15 January' })).toBeVisible();
});

test('an agenda that has not loaded does not look empty', async ({ server, open }) => {
  server.clock.set('2027-01-07T12:00:00Z');
  const mo = await server.signUp('Mo');
  await addEvent(mo, { title: 'Dentist', start: '2027-06-15T10:00:00Z' });
  const page = await open(mo, 'settings');
  await page.route(/calendar\?from=2027-05/, (route) => route.fulfill({ status: 500, json: {} }));
  await page.goto('/app/calendar');
  await day(page, /^Today.* 7 January/).waitFor();
  await showView(page, 'Agenda');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['June 2027']);
  await button(page, 'Retry').waitFor();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(button(page, /^Dentist/)).toBeVisible();
});

test('the agenda passes over free months, and a free search finds what lies far off', async ({
  server,
  open,
}) => {
  server.clock.set('2027-01-07T12:00:00Z');
  const mo = await server.signUp('Mo');
  for (const date of ['2025-03-04', '2027-05-04', '2028-02-08'])
    await addEvent(mo, { title: 'Dentist', start: `${date}T10:00:00Z` });
  const page = await open(mo, 'calendar');
  const captions = textsInOrder(page.getByRole('heading', { level: 2 }));

  await day(page, /^Today.* 7 January/).waitFor();
  await showView(page, 'Agenda');
  await expect(page.getByText("That's everything through 30 Nov.")).toBeVisible();
  await expect.poll(captions).toEqual(['January 2027', 'May 2027']);
  await button(page, 'Look further').click();
  await expect(button(page, /^Dentist/)).toHaveCount(2);

  await button(page, 'Search calendar').click();
  await page.getByRole('textbox').fill('dent');
  await expect.poll(captions).toEqual(['Coming up', 'Past']);
  await button(page, /^Dentist · Tue,? 4 Mar 2025/).click();
  await expect(page.getByRole('main').getByRole('button', { name: /^(Write|Edit)/ })).toHaveText([
    'Write blog post',
    'Edit',
  ]);
  await button(page, 'Back').click();
  await button(page, /^Dentist · Tue 4 May/).click();
  await expect(page.getByRole('main').getByRole('button', { name: /^(Write|Edit)/ })).toHaveText([
    'Edit',
    'Write blog post',
  ]);
  await button(page, 'More').click();
  await button(page, 'Delete').click();
  await expect(button(page, /^Dentist/)).toHaveCount(2);

  await page.context().setOffline(true);
  await page.getByRole('textbox').fill('swim');
  await expect(page.getByText("You're offline, and this isn't saved")).toBeVisible();
});

test("a friend's post shows its cover in Month, is no plan, gives way to a full day, and goes with a block", async ({
  server,
  open,
}) => {
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
  const group = await mo.gather('Lake crew', ana);
  const postOn = async (date: string, title: string) =>
    publish(ana, group.id, { title, date, body: bodyOf(photoNode((await uploadPhoto(ana, group.id)).id)) });
  await postOn('2025-03-20', 'First frost');
  for (const hour of [10, 12]) await addEvent(mo, { start: `2025-03-20T${hour}:00:00Z` });
  const page = await open(mo, 'calendar?date=2025-03-12');
  const grid = page.getByRole('radiogroup');
  await expect(day(page, /20 March/)).toHaveAccessibleName(/2 entries, has a story$/);
  await expect(grid.getByText('Swim')).toHaveCount(2);
  await expect(grid.locator('img')).toHaveCount(0);

  const { id } = await postOn('2025-03-12', 'Strawberries');
  await expect(grid.locator('img').first()).toBeVisible();
  await expect(day(page, /12 March/)).toHaveAccessibleName(/2025, has a story$/);
  await expect(page.getByText('Nothing planned')).toBeVisible();
  await page.getByRole('link', { name: 'Strawberries · Blog · Lake crew' }).click();
  await expect(page).toHaveURL(new RegExp(`/posts/${id}`));

  // The stored month must lose it by itself.
  await page.route('**/calendar?from=*', (route) => route.abort());
  await tap(page, 'More');
  await tap(page, 'Report post');
  await page.getByRole('switch', { name: 'Also block Ana' }).click();
  await tap(page, 'Send report');
  await expect(day(page, /20 March/)).toHaveAccessibleName(/2 entries$/);
  await expect(grid.locator('img')).toHaveCount(0);
});
