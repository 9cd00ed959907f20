import { monthlyQuotas } from '@porchlight/backend/models/flash';
import { premiumApi } from '@porchlight/common/contracts/premium';
import { profilesApi } from '@porchlight/common/contracts/profiles';
import { button, tap } from './support/controls';
import { expect, test } from './support/fixtures';

test('a purchase that is confirmed late is never a failure, and a lapse leaves nothing stuck', async ({
  server,
  open,
}) => {
  const mo = await server.signUp('Mo');
  const { id: groupId } = await mo.gather('Lake crew');
  const page = await open(mo, 'search');
  const stillFree = await mo.call(premiumApi.get);
  const answers = [{ status: 503, json: { error: { code: 'storeUnreachable' } } }, { json: stillFree }];
  await page.route(`**${premiumApi.refresh.path}`, (route) => route.fulfill(answers.shift()), { times: 2 });
  await button(page, 'See Premium').click();
  await button(page, /^Subscribe for/).click();
  await expect(page.getByText('The store has your order')).toBeVisible();
  expect(
    await page
      .getByRole('alert')
      .or(button(page, /^Subscribe/))
      .count(),
  ).toBe(0);
  await expect(page.getByText('Premium is on')).toBeVisible({ timeout: 20_000 });

  await mo.call(profilesApi.create, { body: { groupId, nickname: 'Captain' } });
  await server.db
    .insert(monthlyQuotas)
    .values({ userId: mo.id, month: server.clock.now().toISOString().slice(0, 7), count: 150 });
  server.store.refund(mo.id);
  await mo.call(premiumApi.refresh);
  await button(page, 'See Premium').click();
  await expect(button(page, /^Subscribe for/)).toBeEnabled();

  await page.goto(`./groups/${groupId}/flash`);
  await expect(page.getByText('150 photos this month. Your limit is now 100')).toBeVisible();
  await page.goto('./settings/profiles');
  await page.getByText('Captain').waitFor();
  await button(page, /^Remove/).click();
  await tap(page, 'Remove');
  await expect(page.getByText('Captain')).toBeHidden();
  expect((await mo.call(profilesApi.list, { query: { groupId } })).items).toHaveLength(1);
});
