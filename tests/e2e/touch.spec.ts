import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures';

/** Puts a finger on a control, moves it so far sideways, and lifts it a moment later by the events' own clock. */
async function touch(control: Locator, sideways = 0) {
  const browser = await control.page().context().newCDPSession(control.page());
  const box = (await control.boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const timestamp = Date.now() / 1000;
  // Not waited for, or a busy machine would make a hold of it.
  void browser.send('Input.dispatchTouchEvent', { type: 'touchStart', timestamp, touchPoints: [{ x, y }] });
  for (const share of sideways ? [0.3, 0.6, 1] : []) {
    const touchPoints = [{ x: x + sideways * share, y }];
    await browser.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      timestamp: timestamp + share / 20,
      touchPoints,
    });
  }
  await browser.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    timestamp: timestamp + 0.06,
    touchPoints: [],
  });
}

test('a tap acts once, also while typing, and a drag does not act', async ({ server, open }) => {
  const mo = await server.signUp('Mo');
  const { id } = await mo.gather('Lake crew');
  const page = await open(mo, `groups/${id}/plan`, { hasTouch: true, isMobile: true });
  await touch(page.getByRole('button', { name: 'Next month' }));
  await expect(page.getByRole('button', { name: 'Previous month' })).toBeEnabled();
  const day = (number: number) => page.getByRole('checkbox', { name: new RegExp(`day,? ${number} `) });
  const picked = page.getByRole('checkbox', { checked: true });

  await touch(day(10));
  await touch(day(11), 40);
  await touch(day(12));
  await expect(picked).toHaveText(['10', '12']);

  const title = page.getByRole('textbox', { name: 'Title' });
  await title.fill('Brunch');
  await touch(day(13));
  await expect(picked).toHaveText(['10', '12', '13']);
  await expect(title).not.toBeFocused();
});

test('only the month that shows can be read or reached, however it was turned to', async ({
  server,
  open,
}) => {
  const page = await open(await server.signUp('Mo'), 'calendar?date=2031-01-15', {
    hasTouch: true,
    isMobile: true,
  });
  const days = page.getByRole('radiogroup').getByRole('radio');
  const tabStops = page.locator('[role=radio][tabindex="0"]');
  await expect(days).toHaveCount(35);
  await expect(tabStops).toHaveAccessibleName(/15 January 2031/);

  await touch(days.nth(18), -150);
  await expect(tabStops).toHaveAccessibleName(/ 1 February 2031/);
  await page.getByRole('button', { name: 'Previous month' }).click({ clickCount: 3 });
  await expect(tabStops).toHaveAccessibleName(/ 1 November 2030/);
  await expect(days.first()).toHaveAccessibleName(/28 October 2030/);

  await tabStops.press('ArrowRight');
  await page.keyboard.press('Enter');
  await expect(days.and(page.getByRole('radio', { checked: true }))).toHaveAccessibleName(/ 2 November 2030/);
  await days.last().press('Enter');
  await expect(tabStops).toHaveAccessibleName(/ 1 December 2030/);
  await expect(tabStops).toBeFocused();

  await page.getByRole('button', { name: 'Go to today' }).click();
  await expect(tabStops).toHaveAccessibleName(/^Today/);
});

test('a button shows that it is pressed, and a slider that it has the keyboard', async ({ server, open }) => {
  const page = await open(await server.signUp('Mo'), 'themes/app/edit');
  await page.getByRole('slider', { name: 'Hue' }).press('End');
  await expect(page.getByRole('slider', { name: 'Hue' })).toHaveValue('360');
  await expect(page.getByRole('group', { name: 'Hue' })).toHaveCSS('outline-style', 'solid');

  const save = page.getByRole('button', { name: 'Save' });
  await save.hover();
  await page.mouse.down();
  await expect(save).toHaveCSS('opacity', '0.6');
});
