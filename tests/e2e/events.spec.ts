import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { addEvent, calendarFile, entriesOf, startsOf, vevent } from '../support/calendar';
import { loseNextReply, tap } from './support/controls';
import { expect, test } from './support/fixtures';

const inSeoul = { timezoneId: 'Asia/Seoul', locale: 'en-GB' };

const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });

test('a night shift on the last day of each month is added once, even when the first reply is lost', async ({
  server,
  open,
}) => {
  const mo = await server.signUp('Mo');
  const page = await open(mo, 'calendar/event?date=2027-01-31&start=22:00', inSeoul);

  await field(page, 'End time').fill('06:00');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText(['Fill this in.', "The end can't be before the start."]);
  await tap(page, 'End on the next day');
  await field(page, 'Title').fill('Stocktake');

  await tap(page, /^Repeat/);
  await page.getByRole('checkbox', { name: 'Monthly' }).click();
  await expect(page.getByRole('radio', { name: 'On the 31st' })).toBeChecked();
  await page.getByRole('radio', { name: 'On the last day' }).click();
  await page.getByRole('radio', { name: 'After a count' }).click();
  await field(page, 'Number of times').fill('4');
  await tap(page, 'Done');
  await expect(page.getByRole('button', { name: 'Every month on the last day, 4 times' })).toBeVisible();
  await tap(page, /^Reminder/);
  await page.getByRole('radio', { name: '30 min before' }).click();
  await expect(page.getByText('Reminders arrive in your inbox and by email')).toBeVisible();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await tap(page, 'Close');
  await tap(page, 'Keep editing');
  await loseNextReply(page, '**/events');
  await tap(page, 'Save');
  await expect(page.getByText("Porchlight can't be reached")).toBeVisible();
  await field(page, 'Place').fill('Depot');
  await tap(page, 'Save');
  await expect(page.getByText(/^Added on/)).toBeVisible();

  expect(await entriesOf(mo, '2027-02-02', '2027-05-10')).toMatchObject(
    ['02-28', '03-31', '04-30'].map((day) => ({
      start: `2027-${day}T13:00:00.000Z`,
      end: `2027-${day}T21:00:00.000Z`,
      place: 'Depot',
      reminderMin: 30,
    })),
  );
});

test('a Berlin series is edited from Seoul, copied, duplicated, and deleted with undo', async ({
  server,
  open,
}) => {
  const mo = await server.signUp('Mo');
  const { id } = await addEvent(mo, {
    start: '2027-03-18T18:00:00Z',
    repeat: { frequency: 'weekly', count: 3 },
  });
  const page = await open(mo, `calendar/personal/${id}?occurrenceStart=2027-03-25T18:00:00.000Z`, inSeoul);
  const starts = () =>
    expect.poll(async () =>
      (await startsOf(mo, '2027-03-01', '2027-05-01')).map((start) => start.slice(5, 13)),
    );

  await tap(page, /^Edit/);
  await expect(
    page.getByRole('button', { name: 'Every week on Thursday, 3 times (Berlin time)' }),
  ).toBeVisible();
  await field(page, 'Start time').fill('04:00');
  await expect(field(page, 'End time')).toHaveValue('05:00');
  await tap(page, 'Save');
  await tap(page, 'This and following');
  await expect(field(page, 'Title')).toHaveCount(0);
  await starts().toEqual(['03-18T18', '03-25T19', '04-01T18']);

  await tap(page, /^Edit/);
  await expect(field(page, 'Start time')).toHaveValue('04:00');
  await tap(page, 'Copy to other days');
  await page.getByRole('checkbox', { name: '10 March' }).click();
  await tap(page, 'Copy to 1 day');
  await expect(page.getByText('Copied to 1 day')).toBeVisible();

  await tap(page, 'Duplicate');
  await expect(page.getByRole('heading', { name: 'Edit event', includeHidden: true })).toHaveCount(0);
  await expect(
    page.getByRole('button', { name: 'Every week on Thursday, 3 times (Berlin time)' }),
  ).toBeVisible();
  await field(page, 'Start time').fill('06:00');
  await tap(page, 'Save');
  await expect(field(page, 'Title')).toHaveCount(0);
  await starts().toEqual([
    '03-09T19',
    '03-18T18',
    '03-25T19',
    '03-25T21',
    '04-01T18',
    '04-01T20',
    '04-08T20',
  ]);

  await tap(page, /^Edit/);
  await expect(field(page, 'Start time')).toHaveValue('06:00');
  await tap(page, 'Delete event');
  await tap(page, 'All events');
  await starts().toHaveLength(4);
  await tap(page, 'Undo');
  await starts().toHaveLength(7);
});

test('from Tokyo, a London series changes its hour and ending at once, which is undone, and comes back after a delete', async ({
  server,
  open,
}) => {
  const mo = await server.signUp('Mo');
  const zone = 'Europe/London';
  const { id } = await addEvent(mo, {
    start: '2027-03-15T19:00:00Z',
    zone,
    repeat: { frequency: 'weekly', count: 2 },
  });
  const inTokyo = { ...inSeoul, timezoneId: 'Asia/Tokyo' };
  const page = await open(mo, `calendar/personal/${id}?occurrenceStart=2027-03-22T19:00:00.000Z`, inTokyo);
  const starts = () => expect.poll(() => startsOf(mo, '2027-03-01', '2027-05-01'));
  const asAtFirst = page.getByText('Every week on Monday, 2 times (London time)');
  await expect(asAtFirst).toBeVisible();

  await tap(page, /^Edit/);
  await field(page, 'Start time').fill('10:00');
  await tap(page, /^Repeat/);
  await field(page, 'Number of times').fill('3');
  await tap(page, 'Done');
  await expect(
    page.getByRole('button', { name: 'Every week on Tuesday, 3 times (London time)' }),
  ).toBeVisible();
  await tap(page, 'Save');
  await tap(page, 'This and following');
  await starts().toEqual(['2027-03-15T19:00', '2027-03-23T01:00', '2027-03-30T00:00']);
  await tap(page, 'Undo');
  await starts().toEqual(['2027-03-15T19:00', '2027-03-22T19:00']);
  await expect(asAtFirst).toBeVisible();

  await tap(page, 'More');
  await tap(page, 'Delete');
  await tap(page, 'All events');
  await starts().toEqual([]);
  await page.goto('./calendar/other');
  await tap(page, /^Recently deleted/);
  await expect(page.getByText('The whole series · 30 days left')).toBeVisible();
  await loseNextReply(page, '**/undo');
  await tap(page, 'Restore Swim');
  await expect(page.getByText(/^Nothing here/)).toBeVisible();
  await starts().toHaveLength(2);
});

test('a filtered day does not look free, a note that is not on the device is announced, and a midnight end survives All day', async ({
  server,
  open,
}) => {
  server.clock.set('2027-03-10T03:00:00Z');
  const mo = await server.signUp('Mo');
  await mo.gather('Lake crew');
  const evening = {
    start: '2027-03-10T21:00:00+09:00',
    end: '2027-03-11T00:00:00+09:00',
    zone: 'Asia/Seoul',
  };
  await addEvent(mo, { ...evening, note: 'Bring goggles', repeat: { frequency: 'monthly' } });
  const page = await open(mo, 'calendar', inSeoul);

  await page.getByRole('radio', { name: /^Today.* 10 March/ }).waitFor();
  await page.getByRole('tab', { name: 'Agenda' }).click();
  await tap(page, 'Filters');
  await page.getByRole('switch', { name: 'Personal' }).click();
  await tap(page, 'Close');
  await expect(page.getByText('1 hidden by your filters').filter({ visible: true }).nth(1)).toBeVisible();
  await expect(page.getByText('Nothing planned').filter({ visible: true })).toHaveCount(0);
  await page.getByRole('main').getByRole('button', { name: 'Show all' }).first().click();

  await page.context().setOffline(true);
  await page.getByRole('button', { name: /^Swim/ }).first().click();
  await expect(page.getByText("This event's note isn't on this device yet.")).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText('Bring goggles')).toBeVisible();

  await tap(page, /^Edit/);
  await page.getByRole('switch', { name: 'All day' }).click();
  await expect(field(page, 'Ends')).toHaveValue('2027-03-10');
  await page.getByRole('switch', { name: 'All day' }).click();
  await expect(field(page, 'Ends')).toHaveValue('2027-03-11');
  await expect(field(page, 'End time')).toHaveValue('00:00');
});

test('a calendar is imported, exported and removed, and a subscription is turned on and off', async ({
  server,
  open,
}) => {
  const mo = await server.signUp('Mo');
  const page = await open(mo, 'calendar/other', inSeoul);
  async function pick(name: string, text: string) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Import a file')]);
    await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) });
  }

  const lunch = vevent('UID:lunch / SUMMARY:Lunch / DTSTART:20270311T120000');
  await pick('Shopping.ics', 'milk, eggs');
  await expect(page.getByRole('alert')).toContainText("That file isn't a calendar");
  await pick(
    'Work.ics',
    calendarFile(
      vevent('SUMMARY:회의 / DTSTART:20270310T090000'),
      lunch,
      'BEGIN:VTODO / SUMMARY:Buy milk / END:VTODO',
    ),
  );
  await expect(page.getByRole('status').filter({ hasText: 'Your calendar is in' })).toContainText(
    /2Added.*1Skipped.*To-dos.*Buy milk/,
  );
  await pick('Work.ics', calendarFile('METHOD:CANCEL', lunch));
  await expect(page.getByRole('status').filter({ hasText: 'Your calendar was updated' })).toContainText(
    /0Skipped.*Removed.*Lunch/,
  );
  expect(await startsOf(mo, '2027-03-01', '2027-04-01')).toEqual(['2027-03-10T00:00']);

  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, /^Export my calendar/)]);
  expect(download.suggestedFilename()).toBe('Porchlight.ics');
  expect(await readFile(await download.path(), 'utf8')).toContain('SUMMARY:회의');

  await tap(page, 'Remove Work');
  await tap(page, 'Remove');
  await expect(page.getByRole('heading', { name: 'Imported' })).toHaveCount(0);
  expect(await startsOf(mo, '2027-03-01', '2027-04-01')).toEqual([]);

  const subscription = page.getByRole('switch', { name: 'Subscription address' });
  await subscription.click();
  const address = await page.getByText(/meetups\.ics$/).innerText();
  expect((await fetch(address)).status).toBe(200);
  await subscription.click();
  await tap(page, 'Turn off');
  await expect(subscription).not.toBeChecked();
  expect((await fetch(address)).status).toBe(404);
});
