import { expect, type BrowserContextOptions } from '@playwright/test';
import { meApi } from '@porchlight/common/contracts/me';
import { nearestLanguage } from '@porchlight/common/locales/languages';
import { ApiClient } from '../../dev/server/apiClient';
import type { Stage } from '../../dev/server/demo/Stage';
import type { OpenApp } from '../e2e/support/fixtures';
import type { TestServer } from '../support/server';
import { arriving } from './tours/arriving';
import { blogging } from './tours/blogging';
import { calendar } from './tours/calendar';
import { planning } from './tours/planning';
import { settings } from './tours/settings';
import { placesOn } from './tours/Tour';
import { failing, loading, offline } from './tours/troubles';
import { Visitor } from './Visitor';

const tours = [arriving, planning, blogging, calendar, settings, loading, failing, offline];

export const sceneNames = tours.flatMap(({ scenes }) => Object.keys(scenes));

interface Walk {
  server: TestServer;
  stage: Stage;
  open: OpenApp;
  browser: BrowserContextOptions & { locale: string };
  wanted: RegExp;
  look(scene: string, app: Visitor): Promise<void>;
}

/** Goes through the demo, and stops to look at each wanted scene. A scene out of reach ends only its own tour. */
export async function walk({ server, stage, open, browser, wanted, look }: Walk) {
  const language = nearestLanguage(browser.locale);
  const world = { server, stage, ...placesOn(stage) };
  for (const { as, scenes } of tours) {
    const steps = Object.entries(scenes);
    const needed = steps.slice(0, steps.findLastIndex(([scene]) => wanted.test(scene)) + 1);
    if (needed.length === 0) continue;
    if (as !== 'signedOut')
      await new ApiClient(server.url, stage.accounts[as].token).call(meApi.update, { body: { language } });
    const page = await open(as === 'signedOut' ? null : stage.accounts[as], '', {
      reducedMotion: 'reduce',
      ...browser,
    });
    const app = new Visitor(page, language);
    await app.find(as === 'signedOut' ? 'signIn.sendLink' : 'groups.join.withCode').waitFor();
    await app.settle();
    for (const [scene, reach] of needed) {
      try {
        await reach(app, world);
      } catch (error) {
        expect.soft(String(error), `the way to ${scene}`).toBeUndefined();
        break;
      }
      await app.settle();
      if (wanted.test(scene)) await look(scene, app);
    }
    await page.close();
  }
}
