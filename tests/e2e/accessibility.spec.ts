import axe from 'axe-core';
import { seedDemo } from '../../dev/server/demo/seedDemo';
import { walk } from '../screens/walk';
import { expect, test } from './support/fixtures';

test('no scene has a serious axe finding or a complaint in the console', async ({
  server,
  open,
  timezoneId,
}) => {
  test.slow();
  const findings: string[] = [];
  await walk({
    server,
    stage: await seedDemo(server.context, timezoneId),
    open,
    browser: { locale: 'en-GB' },
    // Screens share their troubled states, so one of each is enough. The unreadable theme is meant to be.
    wanted: /^meetups|(?<!-loading|-failed|-offline|-unreadable)$/,
    async look(scene, { page }) {
      if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
      const violations = await page.evaluate(async () => {
        const { run } = (window as any).axe as typeof axe;
        const topmost = document.querySelector('[role=dialog]') ?? document;
        return (await run(topmost, { resultTypes: ['violations'], selectors: false })).violations;
      });
      for (const { id, impact, nodes } of violations) {
        if (impact === 'serious' || impact === 'critical')
          findings.push(`${scene}: ${id}: ${nodes[0]!.html} ${nodes[0]!.failureSummary}`);
      }
    },
  });
  expect(findings).toEqual([]);
});
