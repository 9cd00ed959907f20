import type { Page } from '@playwright/test';

export interface Stroke {
  x: number;
  y: number;
  by: [x: number, y: number];
}

const STEPS = 6;

/** Once it takes touches: after a sheet or a dialog, it ignores them for a moment. */
async function screenOf(page: Page) {
  await page.getByTestId('doubleTapGuard').first().waitFor({ state: 'detached' });
  return page.context().newCDPSession(page);
}

/** Moves one finger for each stroke, as real touch events, and gives the way to lift them. */
export async function moveFingers(page: Page, ...strokes: Stroke[]) {
  const screen = await screenOf(page);
  const pointsAt = (share: number) =>
    strokes.map(({ x, y, by }, id) => ({ id, x: x + by[0] * share, y: y + by[1] * share }));
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: pointsAt(0) });
  for (let step = 1; step <= STEPS; step += 1)
    await screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: pointsAt(step / STEPS) });
  return (type: 'touchEnd' | 'touchCancel' = 'touchEnd') =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints: [] });
}

/** Puts one finger down and leaves it there, for a hold. */
export async function putFingerDown(page: Page, at: { x: number; y: number }) {
  const screen = await screenOf(page);
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [at] });
  return {
    async moveTo(to: { x: number; y: number }) {
      for (let left = STEPS; left > 0; left -= 1) {
        at = { x: at.x + (to.x - at.x) / left, y: at.y + (to.y - at.y) / left };
        await screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [at] });
      }
    },
    lift: (type: 'touchEnd' | 'touchCancel' = 'touchEnd') =>
      screen.send('Input.dispatchTouchEvent', { type, touchPoints: [] }),
  };
}

/** The first move is sent without waiting, so that a busy machine does not make a hold of it. */
export async function swipe(page: Page, { x, y }: { x: number; y: number }, down: number) {
  const screen = await screenOf(page);
  const touch = (type: 'touchStart' | 'touchMove', step: number) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y: y + (down * step) / STEPS }] });
  await Promise.all([touch('touchStart', 0), touch('touchMove', 1)]);
  for (let step = 2; step <= STEPS; step += 1) await touch('touchMove', step);
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
