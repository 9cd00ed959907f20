import type { Page } from '@playwright/test';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { optionIn, startPoll } from '../support/polls';
import { button } from './support/controls';
import { expect, test } from './support/fixtures';

const permission = (page: Page) => page.getByRole('switch', { name: 'Allow calendar access' });

/** Listed in the stand-in's panel, which plays the phone's settings and calendar app. */
const deviceEvents = (page: Page) => page.getByRole('listitem').filter({ hasText: 'Winter walk' });

test('check 4: a confirmed meetup reaches the device calendar once, and cancelling removes it', async ({
  server,
  open,
}) => {
  const [kai, mo] = [await server.signUp('Kai'), await server.signUp('Mo')];
  const group = await kai.gather('Lake crew', mo);
  const poll = await startPoll(kai, group.id, { title: 'Winter walk', options: [optionIn(2)] });
  const params = { id: poll.id };

  const page = await open(mo, 'settings');
  await expect(button(page, /^Calendar access\s*Allow$/)).toBeVisible();
  await kai.call(pollsApi.confirm, { params, body: { optionId: poll.options[0]!.id } });
  await button(page, /^Calendar access\s*Allowed$/).click();
  await expect(deviceEvents(page)).toHaveCount(1);

  await page.goto('./calendar');
  await button(page, 'Filters').click();
  await button(page, 'Other calendars').click();
  await page.getByRole('switch', { name: "Show my phone's calendars" }).click();
  await expect(page.getByRole('switch', { name: 'Home' })).toBeChecked();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Agenda' }).click();
  await expect(button(page, /^Budget review .* Work$/)).toBeVisible();
  await expect(button(page, /^Winter walk/)).toHaveCount(1);

  await test.step("a post about one of the phone's own events gets its title, and no link", async () => {
    await button(page, /^Budget review/).click();
    await button(page, 'Write blog post').click();
    await button(page, 'Lake crew').click();
    await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Budget review');
    await expect(button(page, 'Link a calendar entry')).toBeVisible();
    await page.getByRole('main').getByRole('button', { name: 'Close' }).click();
  });

  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, /^Calendar access/).click();
  await expect(deviceEvents(page)).toHaveCount(1);
  await kai.call(pollsApi.cancel, { params });
  await expect(deviceEvents(page)).toHaveCount(0);
});

test('check 5: with access denied, confirming works and the banner leads to the settings', async ({
  server,
  open,
}) => {
  const mo = await server.signUp('Mo');
  const group = await mo.gather('Lake crew');
  const poll = await startPoll(mo, group.id, { title: 'Winter walk' });

  const page = await open(mo, 'settings');
  await button(page, /^Calendar access\s*Allow$/).click();
  await button(page, /^Calendar access\s*Allowed$/).click();
  await permission(page).uncheck();

  await page.goto(`./groups/${group.id}/polls/${poll.id}`);
  await button(page, 'Confirm').click();
  await button(page, 'Confirm meetup').click();
  await button(page, /^Calendar access off/).click();
  expect(await mo.call(pollsApi.get, { params: { id: poll.id } })).toMatchObject({ state: 'confirmed' });
  await expect(deviceEvents(page)).toHaveCount(0);

  await permission(page).check();
  await button(page, 'Back to Porchlight').click();
  await expect(button(page, /^Calendar access off/)).toHaveCount(0);
  await expect.poll(() => page.evaluate(() => localStorage.standInDeviceCalendar)).toContain('Winter walk');
});
