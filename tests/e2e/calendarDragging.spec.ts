import type { Locator, Page } from '@playwright/test';
import { addEvent, deleteEntry, entriesOf } from '../support/calendar';
import { putFingerDown, swipe } from '../support/fingers';
import type { Person } from '../support/person';
import { startPoll } from '../support/polls';
import { button, loseNextReply } from './support/controls';
import { expect, test } from './support/fixtures';

const boxOf = async (locator: Locator) => (await locator.boundingBox())!;
const day = (page: Page, name: RegExp) => page.getByRole('radio', { name });
const hour = (page: Page, time: string) => button(page, new RegExp(`^Add an event at 0?${time}$`));
const see = (page: Page, text: string) => expect(page.getByText(text, { exact: true })).toBeVisible();

/** `down` is a share of its height. */
async function pointOn(locator: Locator, down = 0.5) {
  const { x, y, width, height } = await boxOf(locator);
  return { x: x + width / 2, y: y + height * down };
}

const pointAt = async (page: Page, date: RegExp, time: string, down = 0.1) => ({
  x: (await pointOn(day(page, date))).x,
  y: (await pointOn(hour(page, time), down)).y,
});

async function dragMouse(page: Page, from: { x: number; y: number }, to: { x: number; y: number }) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 6 });
  await page.mouse.up();
}

/** In UTC. */
const storedTimes = async (person: Person, title: string) =>
  (await entriesOf(person, '2027-10-01', '2027-12-01'))
    .filter((entry) => entry.title === title)
    .map(({ start, end }) => `${start.slice(5, 16)} ${end.slice(5, 16)}`);

test('a held finger moves, resizes and makes events in the week, and a quick one scrolls', async ({
  server,
  open,
}) => {
  server.clock.set('2027-10-18T05:00:00Z');
  const mo = await server.signUp('Mo');
  const group = await mo.gather('Lake crew');
  await addEvent(mo, { title: 'Dentist', start: '2027-10-19T10:00:00+02:00' });
  const options = [{ start: '2027-10-20T10:00:00+02:00', durationMin: 60 }];
  await startPoll(mo, group.id, { title: 'Choir', options, confirmed: true });
  const page = await open(mo, 'calendar', { hasTouch: true, isMobile: true });
  await page.getByRole('tab', { name: 'Week' }).tap();
  const dentist = button(page, /^Dentist/);
  await dentist.waitFor();

  await test.step('a move snaps to a quarter of an hour, and can be undone', async () => {
    const finger = await putFingerDown(page, await pointAt(page, /19 Oct/, '10:00', 0.3));
    await see(page, 'Tue 10:00–11:00');
    await finger.moveTo(await pointAt(page, /21 Oct/, '12:00', 0.6));
    await see(page, 'Thu 12:15–13:15');
    await finger.lift();
    await expect(dentist).toHaveAccessibleName('Dentist · Thursday · 12:15–13:15');
    await expect.poll(() => storedTimes(mo, 'Dentist')).toEqual(['10-21T10:15 10-21T11:15']);
    await button(page, 'Undo').tap();
    await expect(dentist).toHaveAccessibleName('Dentist · Tuesday · 10:00–11:00');
  });

  await test.step('its end resizes it, and a touch that is called off changes nothing', async () => {
    for (const lifting of ['touchCancel', 'touchEnd'] as const) {
      const finger = await putFingerDown(page, await pointAt(page, /19 Oct/, '10:00', 0.9));
      await see(page, 'Tue 10:00–11:00');
      await finger.moveTo(await pointAt(page, /19 Oct/, '12:00', 0.4));
      await finger.lift(lifting);
    }
    await expect.poll(() => storedTimes(mo, 'Dentist')).toEqual(['10-19T08:00 10-19T10:30']);
  });

  await test.step('empty time becomes a poll with those hours', async () => {
    const finger = await putFingerDown(page, await pointAt(page, /23 Oct/, '11:00'));
    await see(page, 'Sat 11:00–12:00');
    await finger.moveTo(await pointAt(page, /23 Oct/, '13:00', 0.5));
    await finger.lift();
    await button(page, 'Lake crew').tap();
    await page.getByRole('textbox', { name: 'Title' }).fill('Picnic');
    await button(page, /^Set /).tap();
    await expect.poll(() => storedTimes(mo, 'Picnic')).toEqual(['10-23T09:00 10-23T11:30']);
    await button(page, 'Back').tap();
  });

  await test.step('the bottom edge scrolls on to the night, and a quick finger scrolls back', async () => {
    await dentist.tap({ trial: true });
    const start = await pointOn(dentist, 0.1);
    const finger = await putFingerDown(page, start);
    await see(page, 'Tue 10:00–12:30');
    await finger.moveTo({ x: start.x, y: page.viewportSize()!.height - 60 });
    await expect(hour(page, '23:00')).toBeInViewport({ ratio: 1 });
    await finger.lift();
    await expect(dentist.first()).toHaveAccessibleName(/Tuesday · 23:/);
    await expect(dentist.last()).toHaveAccessibleName(/Wednesday · Until/);
    await swipe(page, await pointAt(page, /22 Oct/, '17:00'), 250);
    await expect(hour(page, '23:00')).not.toBeInViewport();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  await test.step('in the month, it goes to another day', async () => {
    // A tap while the hours still glide only stops them.
    await expect(async () => {
      await page.getByRole('tab', { name: 'Month' }).tap();
      await expect(button(page, 'Next month')).toBeVisible({ timeout: 500 });
    }).toPass();
    await expect(day(page, /20 Oct/)).toHaveAccessibleName(/2 entries/);
    const finger = await putFingerDown(page, await pointOn(day(page, /19 Oct/)));
    await expect(page.getByText(/^Tue 19 Oct, 23:/)).toBeVisible();
    await finger.moveTo(await pointOn(day(page, /28 Oct/)));
    await finger.lift();
    await expect.poll(() => storedTimes(mo, 'Dentist')).toEqual([expect.stringMatching(/^10-28T21:/)]);
  });
});

test('a mouse drags at once: across a clock change, with a scope for a series, and never a meetup', async ({
  server,
  open,
}) => {
  server.clock.set('2027-10-25T05:00:00Z');
  const mo = await server.signUp('Mo');
  const group = await mo.gather('Lake crew');
  const options = [{ start: '2027-10-27T10:00:00+02:00', durationMin: 60 }];
  await startPoll(mo, group.id, { title: 'Choir', options, confirmed: true });
  await addEvent(mo, { start: '2027-10-26T10:00:00+02:00', repeat: { frequency: 'weekly', count: 2 } });
  await addEvent(mo, { title: 'Trip', allDay: true, start: '2027-10-26', end: '2027-10-28' });
  const event = await addEvent(mo, { title: 'Brunch', start: '2027-10-30T11:00:00+02:00' });
  const page = await open(mo, 'calendar', { viewport: { width: 1280, height: 800 } });
  await page.getByRole('tab', { name: 'Week' }).click();
  const [swim, brunch] = [button(page, /^Swim/), button(page, /^Brunch/)];
  const drag = async (entry: Locator, date: RegExp, time: string) => {
    // Hovering on something covered makes Playwright scroll it to an edge, where a drag scrolls on.
    await expect(page.getByTestId('doubleTapGuard').or(page.getByRole('dialog'))).toHaveCount(0);
    await entry.hover();
    await dragMouse(page, await pointOn(entry), await pointAt(page, date, time, 0.5));
  };
  expect((await boxOf(swim)).width).toBeGreaterThan(160);

  await drag(button(page, /^Choir/), /27 Oct/, '14:00');
  await drag(brunch, /31 Oct/, '11:00');
  await expect.poll(() => storedTimes(mo, 'Brunch')).toEqual(['10-31T10:00 10-31T11:00']);
  expect(await storedTimes(mo, 'Choir')).toEqual(['10-27T08:00 10-27T09:00']);

  await drag(swim, /28 Oct/, '12:00');
  await button(page, 'Cancel').click();
  await expect(swim).toHaveAccessibleName(/Tuesday · 10:00/);
  await drag(swim, /28 Oct/, '12:00');
  await button(page, 'All events').click();
  await expect
    .poll(() => storedTimes(mo, 'Swim'))
    .toEqual(['10-28T10:00 10-28T11:00', '11-04T11:00 11-04T12:00']);
  await see(page, 'Events changed');
  await button(page, 'Undo').click();
  await expect(swim).toHaveAccessibleName(/Tuesday · 10:00/);

  const { y } = await pointOn(button(page, /^Trip/));
  const [from, to] = [await pointOn(day(page, /27 Oct/)), await pointOn(day(page, /31 Oct/))];
  await dragMouse(page, { ...from, y }, { ...to, y });
  await expect.poll(() => storedTimes(mo, 'Trip')).toEqual(['10-30 11-01']);

  await test.step('dragged hours, or a clicked one, reach the editor', async () => {
    await dragMouse(
      page,
      await pointAt(page, /29 Oct/, '15:00'),
      await pointAt(page, /29 Oct/, '13:00', 0.5),
    );
    await button(page, 'Just me').click();
    await expect(page.getByLabel('Start time')).toHaveValue('13:30');
    await expect(page.getByLabel('End time')).toHaveValue('15:15');
    await page.getByRole('main').getByRole('button', { name: 'Close' }).click();
    await hour(page, '16:00').click();
    await expect(page).toHaveURL(/date=2027-10-28&start=16/);
    await button(page, 'Close').click();
  });

  await test.step('offline it goes back, a lost reply still shows, and a deleted one stays gone', async () => {
    await page.context().setOffline(true);
    await drag(brunch, /29 Oct/, '11:00');
    await expect(page.getByText("can't be reached")).toBeVisible();
    await expect(brunch).toHaveAccessibleName(/Sunday/);
    await page.context().setOffline(false);
    await expect(page.getByText('Offline', { exact: true })).toHaveCount(0);
    await expect(page.getByText("can't be reached")).toBeHidden();

    await loseNextReply(page, '**/events/*');
    await drag(brunch, /29 Oct/, '11:00');
    await expect(page.getByText("can't be reached")).toBeVisible();
    // The bar moves the hours while it shows.
    await expect(page.getByText('Offline', { exact: true })).toHaveCount(0);
    await expect.poll(() => storedTimes(mo, 'Brunch')).toEqual(['10-29T09:00 10-29T10:00']);
    await expect(brunch).toHaveAccessibleName(/Friday/);

    await brunch.hover();
    await page.mouse.down();
    const monday = await pointAt(page, /25 Oct/, '11:00', 0.5);
    await page.mouse.move(monday.x, monday.y, { steps: 3 });
    await see(page, 'Mon 11:00–12:00');
    await deleteEntry(mo, event, 'all');
    await expect(brunch).toHaveCount(0);
    await page.mouse.up();
    await expect(page.getByText('Brunch')).toHaveCount(0);
    expect(await storedTimes(mo, 'Brunch')).toEqual([]);
  });
});

test('a drag lands truly in an hour that the clocks repeat or skip', async ({ server, open }) => {
  server.clock.set('2027-10-01T05:00:00Z');
  const mo = await server.signUp('Mo');
  await addEvent(mo, { title: 'Ferry', start: '2027-10-31T00:00:00+02:00' });
  await addEvent(mo, { title: 'Flight', start: '2027-10-02T02:00:00+10:00', zone: 'Australia/Sydney' });

  const berlin = await open(mo, 'calendar?date=2027-10-31');
  await berlin.getByRole('tab', { name: 'Day', exact: true }).click();
  await dragMouse(
    berlin,
    await pointOn(button(berlin, /^Ferry/)),
    await pointOn(hour(berlin, '2:00').last()),
  );
  await expect.poll(() => storedTimes(mo, 'Ferry')).toEqual(['10-31T01:00 10-31T02:00']);

  const sydney = await open(mo, 'calendar', { timezoneId: 'Australia/Sydney' });
  await sydney.getByRole('tab', { name: 'Week' }).click();
  const flight = button(sydney, /^Flight/);
  await flight.hover();
  await dragMouse(sydney, await pointOn(flight), await pointAt(sydney, / 3 Oct/, '2:00', 0.5));
  await expect(flight).toHaveAccessibleName(/Sunday · 0?3:00–0?4:00/);
  await expect.poll(() => storedTimes(mo, 'Flight')).toEqual(['10-02T16:00 10-02T17:00']);
});
