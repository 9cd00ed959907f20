import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { toursWith, walk } from '../screens/walk';
import { expect, test } from './support/fixtures';

// Screens share their troubled states, so one of each is enough. The unreadable theme is meant to be.
const wanted = /^meetups|(?<!-loading|-failed|-offline|-unreadable)$/;

async function seriousFindingsOn(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(async () => {
    const { run } = (window as unknown as { axe: typeof axe }).axe;
    const topmost = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
    return (await run(topmost, { resultTypes: ['violations'], selectors: false })).violations;
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]!.html} ${nodes[0]!.failureSummary}`);
}

// One worker takes the tours in order, so the demo is made once and each tour always finds it the same.
test.describe.configure({ mode: 'default' });

for (const [name, tour] of toursWith(wanted)) {
  test(`${name}: no scene has a serious axe finding or a complaint in the console`, ({
    server,
    stage,
    open,
  }) =>
    walk(tour, {
      server,
      stage,
      open,
      browser: { locale: 'en-GB' },
      wanted,
      look: async (scene, { page }) => expect.soft(await seriousFindingsOn(page), scene).toEqual([]),
    }));
}
