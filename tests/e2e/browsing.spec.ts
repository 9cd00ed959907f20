import type { Locator, Page } from '@playwright/test';
import { uploadPhoto } from '../support/photos';
import { startPoll } from '../support/polls';
import { bodyOf, photoNode, publish } from '../support/posts';
import { expect, test } from './support/fixtures';

async function tabTo(control: Locator) {
  await control.waitFor();
  for (let presses = 0; presses < 30; presses++) {
    await control.page().keyboard.press('Tab');
    if (await control.evaluate((element) => element.matches(':focus'))) break;
  }
  await expect(control).toBeFocused();
  await expect(control).toHaveCSS('outline-width', '2px');
}

/** The browser's own button. `goBack` would wait for a navigation that the app may call off. */
async function pressBack(page: Page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1]!.id });
}

test('the keyboard, Back, reload and deep links work as on any site', async ({ server, open }) => {
  const mo = await server.signUp('Mo');
  const { id } = await mo.gather('Lake crew');
  await startPoll(mo, id);
  const photo = photoNode((await uploadPhoto(mo, id, 'post')).id, { caption: 'Ridge' });
  const post = await publish(mo, id, { title: 'Sunrise', body: bodyOf(photo) });
  const page = await open(mo);
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const dialog = page.getByRole('dialog');
  const press = (key: string) => page.keyboard.press(key);

  await test.step('a sheet takes the focus and gives it back', async () => {
    await tabTo(button('New group'));
    await press('Space');
    await expect(dialog.getByLabel('Group name')).toBeFocused();
    await tabTo(dialog.getByRole('radio', { name: 'Teal' }));
    await press('ArrowRight');
    await press('ArrowRight');
    await press('Space');
    await expect(dialog.getByRole('radio', { name: 'Raspberry' })).toBeChecked();
    await press('Escape');
    await expect(button('New group')).toBeFocused();
  });

  await test.step('so does a screen, and those beneath it are out of reach', async () => {
    await tabTo(button(/^Lake crew/));
    await press('Enter');
    await expect(page).toHaveTitle('Lake crew · Porchlight');
    await tabTo(button(/^Board game night/));
    await press('Enter');
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Board game night');
    await expect(page.getByRole('main')).toBeFocused();
    const reachable = await page
      .locator('[aria-hidden=true] [tabindex="0"]')
      .evaluateAll((controls) =>
        controls.map((control) => (control.focus(), control === document.activeElement)),
      );
    expect(new Set(reachable)).toEqual(new Set([false]));
    await tabTo(page.getByRole('radio', { name: 'Maybe' }).first());
    await press('Space');
    await expect(page.getByRole('radio', { name: 'Maybe 1' })).toBeChecked();
    await pressBack(page);
    await expect(button(/^Board game night/)).toBeFocused();
  });

  await test.step('Back and reload ask before they drop typing', async () => {
    await button('New poll').click();
    const title = page.getByRole('textbox', { name: 'Title' });
    await title.fill('Brunch');
    await pressBack(page);
    await button('Keep editing').click();
    await expect(page).toHaveURL(/\/plan$/);
    const asking = page.waitForEvent('dialog').then((question) => question.dismiss());
    await page.evaluate(() => location.reload());
    await asking;
    await expect(title).toHaveValue('Brunch');
    await pressBack(page);
    await button('Discard changes').click();
    await expect(page).toHaveURL(new RegExp(`${id}$`));
  });

  await test.step('Back closes what lies on top, and a reload keeps the place', async () => {
    await page.getByRole('tab', { name: 'Blog' }).press('Space');
    await button(/Sunrise/).click();
    for (const opener of ['More', /^Ridge/]) {
      await button(opener).click();
      await dialog.waitFor();
      await pressBack(page);
      await expect(dialog).toBeHidden();
      await expect(page).toHaveURL(new RegExp(`${post.id}$`));
    }
    await page.reload();
    await expect(page).toHaveTitle('Sunrise · Porchlight');
    await pressBack(page);
    await expect(page.getByRole('tab', { name: 'Blog', selected: true })).toBeVisible();
  });

  await test.step('Back closes what lies on top of a page that was opened directly, and then leaves', async () => {
    await page.goto('/health');
    await page.goto(`./groups/${id}/posts/${post.id}`);
    await button(/^Ridge/).click();
    await dialog.waitFor();
    await pressBack(page);
    await expect(dialog).toBeHidden();
    await expect(page).toHaveURL(new RegExp(`${post.id}$`));
    await pressBack(page);
    await expect(page).toHaveURL(/\/health$/);
  });

  await test.step("a deep link's Back leads into the app", async () => {
    await page.goto(`./groups/${id}/posts/${post.id}`);
    await button('Back').click();
    await expect(page.getByRole('tab', { name: 'Blog', selected: true })).toBeVisible();
    await button('Back').click();
    await expect(page).toHaveTitle('Groups · Porchlight');
  });

  await test.step('a reload keeps the month in view, also beneath the event editor', async () => {
    const first = page.getByRole('radio', { name: /\b1 April/, checked: true });
    await page.goto('./calendar?date=2031-03-22');
    await button('Next month').click();
    await expect(page).toHaveURL(/date=2031-04-01/);
    await page.reload();
    await expect(first).toBeVisible();
    await button('Add event').click();
    await button('Just me').click();
    await expect(page).toHaveURL(/calendar\/event/);
    await page.reload();
    await button('Close').click();
    await expect(first).toBeVisible();
  });

  await test.step('a broken link says so, and leads home', async () => {
    for (const path of ['nowhere/at/all', `groups/${id}/posts/${post.id.slice(0, 20)}`]) {
      await page.goto(`./${path}`);
      await expect(page).toHaveTitle('Nothing here · Porchlight');
    }
    await button('Go to Groups').click();
    await expect(page).toHaveURL(/\/app\/?$/);
  });
});

test('Back from a notice about a group returns to the inbox', async ({ server, open }) => {
  const mo = await server.signUp('Mo');
  await mo.gather('Lake crew', await server.signUp('Ana'));
  await server.catchUp();
  const page = await open(mo);
  const notice = page.getByRole('button', { name: /Ana joined/ });
  await page.getByRole('button', { name: /^Inbox/ }).click();
  for (const goBack of [() => pressBack(page), () => page.getByRole('button', { name: 'Back' }).click()]) {
    await notice.click();
    await expect(page.getByRole('tab', { name: 'Members', selected: true })).toBeVisible();
    await goBack();
    await expect(page).toHaveURL(/inbox$/);
  }
});

test('a keyboard that lies over the page, as on iOS, hides neither the chat box nor a sheet', async ({
  server,
  open,
}) => {
  const mo = await server.signUp('Mo');
  const { id } = await mo.gather('Lake crew');
  const poll = await startPoll(mo, id);
  const page = await open(mo, `groups/${id}/polls/${poll.id}`);
  await expect(page.locator('script[src="/app/ground.js"]')).toBeAttached();
  const [top, height] = [100, 480];
  async function expectAboveKeyboard(field: Locator) {
    await field.click();
    await page.evaluate(
      ([top, height]) => {
        Object.defineProperties(visualViewport, { offsetTop: { value: top }, height: { value: height } });
        visualViewport!.dispatchEvent(new Event('resize'));
      },
      [top, height],
    );
    await expect(async () => {
      const box = (await field.boundingBox())!;
      expect(box.y).toBeGreaterThanOrEqual(top);
      expect(box.y + box.height).toBeLessThanOrEqual(top + height);
    }).toPass({ timeout: 20_000 });
  }
  await expectAboveKeyboard(page.getByRole('textbox'));
  await page.goto('./');
  await page.getByRole('button', { name: 'New group' }).click();
  await expectAboveKeyboard(page.getByLabel('Group name'));
});
