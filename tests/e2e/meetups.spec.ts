import type { Page } from '@playwright/test';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { addEvent } from '../support/calendar';
import { startPoll } from '../support/polls';
import { button, loseNextReply, tap } from './support/controls';
import { expect, test } from './support/fixtures';

const option = (page: Page, name: string) => page.getByRole('group', { name });

test('check 2: a poll made across a clock change is seen live, voted on, edited, confirmed and cancelled', async ({
  server,
  open,
}) => {
  server.clock.set('2027-11-02T16:00:00Z');
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
  const group = await mo.gather('Lake crew', ana);
  const inNewYork = { timezoneId: 'America/New_York' };
  const owner = await open(mo, `groups/${group.id}`, inNewYork);
  const friend = await open(ana, `groups/${group.id}`, inNewYork);
  await expect(friend.getByText('Nothing planned yet. Offer')).toBeVisible();

  await button(owner, 'New poll').click();
  await button(owner, 'Start poll').click();
  await expect(owner.getByRole('alert')).toHaveText(['Fill this in.', 'Pick at least one day.']);
  await owner.getByRole('textbox', { name: 'Title' }).fill('Brunch');
  for (const day of [2, 6, 7, 8])
    await owner.getByRole('checkbox', { name: new RegExp(` ${day} November`) }).click();
  await owner.getByLabel('Starts').fill('10:00');
  await owner.getByRole('textbox', { name: 'Place' }).fill('The corner café');
  await button(owner, 'Start poll').click();
  await expect(owner.getByRole('alert')).toHaveText('That time has already passed.');
  await button(owner, /^Remove Tue/).click();
  await button(owner, 'Start poll').click();

  await button(friend, /^Brunch 3 options.*Needs your vote/).click();
  await expect(option(friend, 'Nov, 10:00–12:00')).toHaveCount(3);
  const [poll] = (await mo.call(pollsApi.list, { query: { groupId: group.id } })).items;
  expect(poll.options.map(({ start }) => start.slice(8, 16))).toEqual(['06T14:00', '07T15:00', '08T15:00']);
  await option(friend, '7 Nov').getByRole('radio', { name: 'Yes' }).click();
  await expect(option(owner, '7 Nov')).toContainText(/Best so far.*Yes 1/);
  await expect(friend.getByText('Waiting for Mo')).toBeVisible();
  await expect(button(owner, 'Needs your vote Who said what')).toBeVisible();

  await button(owner, 'More').click();
  await button(owner, 'Edit poll').click();
  await owner.getByRole('textbox', { name: 'Title' }).fill('Late brunch');
  await owner.getByRole('checkbox', { name: / 7 November/ }).click();
  await expect(owner.getByRole('alert')).toHaveText('This is the same as another option.');
  await button(owner, /^Adjust/)
    .last()
    .click();
  await option(owner, '7 Nov').getByLabel('Starts').fill('13:00');
  await button(owner, 'Save').click();
  await expect(option(friend, '7 Nov')).toContainText(['Yes 1', '13:00–15:00']);
  await expect(button(friend, 'Confirm')).toBeHidden();

  await button(owner, 'Confirm').click();
  await button(owner, 'Confirm meetup').click();
  await expect(friend.getByRole('main')).toContainText(/Confirmed.*7 Nov, 10:00/);
  await expect(friend.getByRole('radio')).toHaveText(['Going', 'Maybe', "Can't go"]);
  await button(owner, 'More').click();
  await button(owner, 'Cancel meetup').click();
  await owner.getByRole('dialog', { name: 'Call off Late brunch?' }).getByText('Cancel meetup').click();
  await expect(friend.getByText('This was called off')).toBeVisible();

  await button(friend, 'Plan again').click();
  await expect(friend.getByRole('textbox', { name: 'Title' })).toHaveValue('Late brunch');
  await expect(friend.getByLabel('Starts')).toHaveValue('10:00');
});

test('check 3: an option that overlaps my event says so, on my own clock, and an unchecked day never looks free', async ({
  server,
  open,
}) => {
  server.clock.set('2027-06-01T12:00:00Z');
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
  const group = await ana.gather('Lake crew', mo);
  const starts = ['2027-06-12T10:00:00+09:00', '2027-06-14T19:00:00-04:00', '2027-06-14T20:00:00-04:00'];
  const poll = await startPoll(ana, group.id, {
    options: starts.map((start) => ({ start, durationMin: 60, place: '' })),
  });
  await addEvent(mo, { title: 'Dinner', start: '2027-06-14T22:00:00Z', end: '2027-06-15T00:00:00Z' });
  const page = await open(mo, `groups/${group.id}`, { timezoneId: 'America/New_York' });
  await button(page, /^Board game night 3 options/).click();

  await expect(option(page, '14 Jun, 19:00')).toContainText(/Clash.*Dinner/);
  await expect(option(page, '14 Jun, 20:00')).not.toContainText('Clash');
  await option(page, '11 Jun, 21:00').getByRole('radio', { name: 'Yes' }).click();
  await expect(page.getByRole('region', { name: 'Your Friday' })).toContainText('Nothing else planned');
  await button(page, /14 Jun, 19:00/).click();
  await expect(page.getByRole('region', { name: 'Your Monday: Dinner 18:00–20:00' })).toBeVisible();

  await page.route('**/calendar?*', (route) => route.fulfill({ status: 500 }));
  const addOptions = [{ start: '2027-12-04T17:00:00Z', durationMin: 60 }];
  await ana.call(pollsApi.update, { params: { id: poll.id }, body: { addOptions } });
  await expect(option(page, '4 Dec')).toContainText('Calendar not checked');
  await page.unroute('**/calendar?*');

  await button(page, 'Back').click();
  await addEvent(mo, { title: 'Late shift', start: '2027-06-12T01:30:00Z' });
  await expect(page.getByText(/Your yes for Fri,? 11 Jun clashes with Late shift/)).toBeVisible();
});

const day = (page: Page, name: string) => page.getByRole('checkbox', { name: new RegExp(` ${name}`) });
const evening = (date: number, place = 'Lugi') => ({
  start: `2027-01-${date}T19:00:00Z`,
  durationMin: 120,
  place,
});

test('a trip is offered in Seoul, has the same days in Los Angeles, and is answered from the calendar', async ({
  server,
  open,
}) => {
  server.clock.set('2027-01-07T12:00:00Z');
  const [mo, ana, kai] = await Promise.all(['Mo', 'Ana', 'Kai'].map((name) => server.signUp(name)));
  const group = await mo.gather('Lake crew', ana, kai);
  await addEvent(ana, {
    title: 'Dentist',
    start: '2027-01-17T22:00:00-08:00',
    end: '2027-01-17T23:00:00-08:00',
  });
  const owner = await open(mo, `groups/${group.id}/plan`, { timezoneId: 'Asia/Seoul' });
  await owner.getByRole('textbox', { name: 'Title' }).fill('Cabin weekend');
  await owner.getByRole('radio', { name: 'Several days' }).click();
  for (const date of [15, 29]) await day(owner, `${date} January`).click();
  await owner.getByRole('textbox', { name: 'Notes' }).fill('Map: https://example.com/cabin');
  await tap(owner, 'Start poll');
  await tap(owner, 'Yes to all');

  const friend = await open(ana, `groups/${group.id}`, {
    timezoneId: 'America/Los_Angeles',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await tap(friend, /^Cabin weekend/);
  await expect(friend.getByRole('link', { name: 'https://example.com/cabin' })).toBeVisible();
  await expect(friend.getByRole('group', { name: /15 Jan – Sun,? 17 Jan/ })).toContainText(/Dentist.*Yes 1/);
  await expect(friend.getByRole('region', { name: /^Your days: Dentist/ })).toBeVisible();
  await tap(friend, 'Answer from my calendar');
  await expect(friend.getByRole('dialog').getByRole('radio', { checked: true })).toHaveText(['No', 'Yes']);
  await expect(option(owner, '29 Jan')).toContainText('Yes 1');
  await tap(friend, 'Send answers');
  await tap(friend, 'Share');
  await expect
    .poll(() => friend.evaluate(() => navigator.clipboard.readText()))
    .toBe(`Cabin weekend: when can you make it? ${friend.url()}`);

  await tap(owner, /Who said what/);
  await expect(option(owner, '15 Jan').getByRole('img', { name: 'Ana: No' })).toBeVisible();
  await tap(owner, 'Remind Kai');
  await expect(owner.getByText('Reminder sent.')).toBeVisible();
});

test('a running poll is corrected, conflicts with another editor, and takes a suggested date', async ({
  server,
  open,
}) => {
  server.clock.set('2027-01-07T12:00:00Z');
  const [mo, ana, kai] = await Promise.all(['Mo', 'Ana', 'Kai'].map((name) => server.signUp(name)));
  const group = await mo.gather('Lake crew', ana, kai);
  const poll = await startPoll(ana, group.id, { options: [10, 14, 15].map((date) => evening(date)) });
  const params = { id: poll.id };
  for (const person of [mo, ana, kai])
    for (const [index, { id }] of poll.options.entries())
      await person.call(pollsApi.vote, { params, body: { optionId: id, answer: index ? 'maybe' : 'yes' } });
  server.clock.set('2027-01-11T12:00:00Z');
  const owner = await open(mo, `groups/${group.id}/polls/${poll.id}`, { timezoneId: 'UTC' });
  await expect(option(owner, '10 Jan')).toContainText('Past');
  await expect(option(owner, '10 Jan').getByRole('radio')).toHaveCount(0);
  await expect(owner.getByText('Everyone has voted')).toBeVisible();

  const friend = await open(kai, `groups/${group.id}/polls/${poll.id}`, { timezoneId: 'UTC' });
  await tap(friend, 'Suggest a date');
  await day(friend, '20 January').click();
  await expect(friend.getByRole('textbox', { name: 'Title' })).toBeHidden();
  await loseNextReply(friend, `**/polls/${poll.id}`);
  await tap(friend, 'Suggest');
  await expect(friend.getByText("Porchlight can't be reached")).toBeVisible();
  await friend.getByLabel('Ends').fill('19:00');
  await tap(friend, 'Suggest');
  await expect(option(owner, '20 Jan, 19:00–19:00 next day')).toContainText('New date');
  await expect(button(owner, 'Needs your vote Who said what')).toBeVisible();

  await tap(owner, 'More');
  await tap(owner, 'Edit poll');
  await tap(owner, /^Remove Sun/);
  await tap(owner, /^Adjust Thu/);
  await owner.getByLabel('Starts').fill('23:00');
  await owner.getByRole('textbox', { name: 'Place' }).fill('Luigi');
  await tap(owner, 'Use this place for all');
  await tap(owner, 'Add another that day');
  await ana.call(pollsApi.update, {
    params,
    body: { changeOptions: [{ id: poll.options[2].id, place: 'Mario' }] },
  });
  await tap(owner, 'Save');
  await expect(owner.getByRole('dialog', { name: 'Clear these votes?' })).toContainText(/10 Jan.*14 Jan/s);
  await tap(owner, 'Save changes');
  await expect(owner.getByRole('dialog', { name: 'Someone else changed this too' })).toContainText('Mario');
  await tap(owner, 'Replace with mine');
  await expect(option(friend, '14 Jan')).toHaveCount(2);
  const { options } = await mo.call(pollsApi.get, { params });
  expect(options.map(({ start, place, counts }) => `${start.slice(8, 16)} ${place} ${counts.maybe}`)).toEqual(
    ['14T22:00 Luigi 0', '14T23:00 Luigi 0', '15T19:00 Luigi 3', '20T19:00 Luigi 0'],
  );
});

test('once the owner allows it, a member sets a date without a vote and then moves it', async ({
  server,
  open,
}) => {
  server.clock.set('2027-01-07T18:10:00Z');
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
  const group = await mo.gather('Lake crew', ana);
  const page = await open(ana, `groups/${group.id}/plan`, { timezoneId: 'UTC' });
  await page.getByRole('textbox', { name: 'Title' }).fill('Pizza');
  await day(page, '7 January').click();
  await page.getByRole('switch', { name: 'Set a deadline' }).click();
  await expect(page.getByLabel('Closing time')).toHaveValue('19:00');
  await page.getByLabel('Closing time').fill('20:00');
  await tap(page, 'Start poll');
  await expect(page.getByRole('alert')).toHaveText('Close the voting before the first date.');
  await expect(button(page, 'Set the date')).toBeHidden();

  const owner = await open(mo, `groups/${group.id}/members`);
  await owner.getByRole('switch', { name: 'Members settle their own plans' }).click();
  await tap(page, 'Set the date');
  const meetups = async () => (await mo.call(pollsApi.meetups, { query: {} })).items;
  await expect.poll(meetups).toMatchObject([{ title: 'Pizza', start: '2027-01-07T19:00:00.000Z' }]);

  await expect(page).toHaveURL(/polls\//);
  await page.goto(`./groups/${group.id}/plan?pollId=${(await meetups())[0].pollId}`);
  await page.getByRole('radio', { name: 'All day' }).click();
  await day(page, '9 January').click();
  await tap(page, 'Save');
  await tap(page, 'Save changes');
  await expect.poll(meetups).toMatchObject([{ day: '2027-01-09', days: 1, revision: 1 }]);
});
