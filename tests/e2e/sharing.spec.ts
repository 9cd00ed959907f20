import { followsApi } from '@porchlight/common/contracts/follows';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { sharingApi } from '@porchlight/common/contracts/sharing';
import { addEvent, calendarFile, vevent } from '../support/calendar';
import { startPoll } from '../support/polls';
import { button, loseNextReply, tap } from './support/controls';
import { expect, test } from './support/fixtures';

test.beforeEach(({ server }) => server.clock.set('2027-03-01T11:00:00Z'));

test('a calendar is followed once after a lost reply, clashes, cannot be edited, and keeps its copy when it fails', async ({
  server,
  open,
}) => {
  const mo = await server.signUp('Mo');
  const { id: groupId } = await mo.gather('Lake crew');
  const poll = await startPoll(mo, groupId, {
    options: [{ start: '2027-03-10T18:00:00.000Z', durationMin: 60 }],
  });
  const url = server.calendars.publish(
    'league',
    calendarFile(
      'X-WR-CALNAME:League',
      vevent('SUMMARY:Cup final / DTSTART:20270310T180000 / DURATION:PT2H'),
    ),
  );
  const page = await open(mo, 'calendar/other');
  const address = page.getByRole('textbox', { name: 'Calendar address' });
  await tap(page, 'Add by address');
  await address.fill('my calendar');
  await tap(page, 'Follow');
  await expect(address).toHaveAttribute('aria-invalid', 'true');
  await address.fill(url.replace('https', 'webcal'));
  await loseNextReply(page, '**/calendar/follows');
  await tap(page, 'Follow');
  await expect(page.getByText("Porchlight can't be reached")).toBeVisible();
  await tap(page, 'Follow');
  await expect(page.getByText("You're following “League”.")).toBeVisible();
  expect((await mo.call(followsApi.list)).items).toHaveLength(1);
  await tap(page, 'Add by address');
  await expect(address).toHaveValue('');

  await page.goto(`./groups/${groupId}/polls/${poll.id}`);
  await expect(page.getByRole('main').getByText('Clash', { exact: true })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('league.ics');
  await page.goto('./calendar?date=2027-03-10');
  await tap(page, /^Cup final.*League/);
  await expect(page.getByText('League · read-only')).toBeVisible();
  await expect(button(page, 'Write blog post')).toBeVisible();
  await expect(button(page, 'Edit')).toBeHidden();

  server.calendars.publish('league', '');
  await page.goto('./calendar/other');
  await tap(page, 'Options for League');
  await tap(page, 'Refresh now');
  await expect(
    page.getByText("The calendar came back empty. You're seeing the last good copy."),
  ).toBeVisible();
  await tap(page, 'Options for League');
  await tap(page, 'Stop following');
  await page.getByText('Stop following “League”?').waitFor();
  await tap(page, 'Stop following');
  await expect(page.getByText('They refresh about once an hour.')).toBeHidden();

  await addEvent(mo, { start: '2027-03-05T08:00:00.000Z' });
  await page.getByRole('switch', { name: 'Subscription address' }).click();
  const feed = await page.getByText(/meetups\.ics$/).innerText();
  await page.getByRole('switch', { name: 'Include my personal events' }).click();
  await tap(page, 'Include them');
  await expect.poll(async () => (await fetch(feed)).text()).toContain('SUMMARY:Swim');
});

test('the day picker counts only those who share, at the chosen hours, and suggests the best days', async ({
  server,
  open,
}) => {
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
  const { id } = await mo.gather('Lake crew', ana);
  const anaShares = (shared: boolean) =>
    ana.call(sharingApi.shareFreeTimes, { params: { id }, body: { shared } });
  await addEvent(ana, { start: '2027-03-05T18:30:00.000Z', repeat: { frequency: 'weekly' } });
  await addEvent(mo, { start: '2027-03-07T18:30:00.000Z' });
  const page = await open(mo, `groups/${id}/plan`);
  const day = (number: number) => page.getByRole('checkbox', { name: new RegExp(` ${number} March`) });
  await expect(page.getByText('Nobody shares when they are free yet')).toBeVisible();

  await anaShares(true);
  await expect(day(5)).toHaveText('50 free');
  await expect(day(6)).toHaveAccessibleName(/1 of 2 free · 1 not sharing$/);
  await tap(page, 'Share mine');
  await expect(page.getByText(/Never what, where or with whom/)).toBeVisible();
  await tap(page, 'Share mine');
  await expect(day(6)).toHaveText('6all free');
  await expect(day(4)).toHaveText('4all free');
  await page.getByRole('radio', { name: 'Several days' }).click();
  await expect(day(4)).toHaveText('41 free');
  await page.getByRole('radio', { name: 'Times' }).click();

  await button(page, 'Suggest dates').dblclick();
  await expect(page.getByText('Everyone is free')).toHaveCount(3);
  await anaShares(false);
  await expect(page.getByText('1 of 2 free · 1 not sharing')).toHaveCount(3);
  await page.context().setOffline(true);
  await expect(page.getByText("Couldn't check who is free")).toBeVisible();
  await expect(day(4)).toHaveText('4');
  await page.context().setOffline(false);

  await page.getByRole('textbox', { name: 'Title' }).fill('Dinner');
  await tap(page, 'Start poll');
  await expect(page).toHaveURL(/polls/);
  const [{ options }] = (await mo.call(pollsApi.list, { query: { groupId: id } })).items;
  expect(options.map(({ start }) => start.slice(8, 13))).toEqual(['06T18', '13T18', '14T18']);
});

test("a birthday reaches a friend's card and calendar, and starts a poll for that day", async ({
  server,
  open,
}) => {
  const [mo, jo] = [await server.signUp('Mo'), await server.signUp('Jo')];
  const { id } = await mo.gather('Lake crew', jo);
  await mo.gather('Work', jo);
  const [mos, jos] = [await open(mo), await open(jo, `groups/${id}/members`)];
  await tap(jos, /^My birthday/);
  await jos.getByRole('textbox', { name: 'Day' }).fill('5');
  await tap(jos, 'Save');
  await expect(jos.getByText('Choose a month, and a day that it has.')).toBeVisible();
  await jos.getByRole('checkbox', { name: 'Mar' }).click();
  await loseNextReply(jos, '**/birthday');
  await tap(jos, 'Save');
  await expect(jos.getByText("Porchlight can't be reached")).toBeVisible();
  await tap(jos, 'Save');
  await expect(button(jos, /^My birthday\s*5 March$/)).toBeVisible();

  await expect(mos.getByText("Jo's birthday is on Friday")).toHaveCount(1);
  await mos.goto('./calendar?date=2027-03-05');
  await tap(mos, 'Jo · Birthday · Lake crew');
  await tap(mos, 'Plan something');
  await expect(mos.getByRole('textbox', { name: 'Title' })).toHaveValue("Jo's birthday");
  await expect(mos.getByRole('checkbox', { name: / 5 March/ })).toBeChecked();
});

test('no dates are suggested from the few days that have loaded', async ({ server, open }) => {
  server.clock.set('2027-03-28T11:00:00Z');
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
  const { id } = await mo.gather('Lake crew', ana);
  await ana.call(sharingApi.shareFreeTimes, { params: { id }, body: { shared: true } });
  const page = await open(mo, 'settings');
  await page.route(/free-times.*from=2027-(03-31|04)/, (route) => route.fulfill({ status: 500, json: {} }));
  await page.goto(`/app/groups/${id}/plan`);
  await page.getByRole('checkbox', { name: /28 March/ }).waitFor();
  await button(page, 'Suggest dates').click();
  await expect(page.getByText("Couldn't check who is free").first()).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true, name: /March/ })).toHaveCount(0);
});
