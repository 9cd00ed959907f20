import type { Page } from '@playwright/test';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { addEvent } from '../support/calendar';
import { startPoll } from '../support/polls';
import { button } from './support/controls';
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
  await button(owner, /^Adjust/).click();
  await option(owner, '7 Nov').getByLabel('Starts').fill('13:00');
  await button(owner, 'Save').click();
  await expect(option(friend, '7 Nov')).toContainText(['Yes 1', '13:00–15:00']);
  await expect(button(friend, 'Confirm')).toBeHidden();

  await button(owner, 'Confirm').click();
  await button(owner, 'Confirm meetup').click();
  await expect(option(friend, '7 Nov, 10:00')).toContainText('Confirmed');
  await expect(friend.getByRole('radio')).toHaveCount(0);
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
