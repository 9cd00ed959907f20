import { test, type BrowserContextOptions } from '@playwright/test';
import { meApi } from '@porchlight/common/contracts/me';
import { nearestLanguage } from '@porchlight/common/locales/languages';
import { ApiClient } from '../../dev/server/apiClient';
import type { DemoWorld } from '../../dev/server/demo/DemoWorld';
import type { Friend } from '../../dev/server/demo/records';
import type { OpenApp } from '../e2e/support/fixtures';
import type { TestServer } from '../support/server';
import { arriving } from './tours/arriving';
import { blogging } from './tours/blogging';
import { calendar } from './tours/calendar';
import { interrupted } from './tours/interrupted';
import { leaving } from './tours/leaving';
import { mail } from './tours/mail';
import { planning } from './tours/planning';
import { safety } from './tours/safety';
import { settings } from './tours/settings';
import { sharing } from './tours/sharing';
import { placesOn, type Tour } from './tours/Tour';
import { failing, loading, lostPhotos, offline } from './tours/troubles';
import { Visitor } from './Visitor';

/** Tours share a demo. None needs what an earlier one did, or spoils what a later one shows. */
const tours = {
  arriving,
  planning,
  calendar,
  sharing,
  blogging,
  settings,
  mail,
  safety,
  loading,
  failing,
  offline,
  lostPhotos,
  interrupted,
  leaving,
};

export const sceneNames = Object.values(tours).flatMap(({ scenes }) => Object.keys(scenes));

interface Walk {
  server: TestServer;
  stage: DemoWorld;
  open: OpenApp;
  browser: BrowserContextOptions & { locale: string };
  wanted: RegExp;
  look(scene: string, app: Visitor): Promise<void>;
}

/** A tour's scenes, as far as the last that is wanted. */
function stepsOf({ scenes }: Tour, wanted: RegExp) {
  const steps = Object.entries(scenes);
  return steps.slice(0, steps.findLastIndex(([scene]) => wanted.test(scene)) + 1);
}

export const toursWith = (wanted: RegExp) =>
  Object.entries(tours).filter(([, tour]) => stepsOf(tour, wanted).length > 0);

/** Takes a tour of the demo, and stops to look at each wanted scene. */
export async function walk(tour: Tour, { server, stage, open, browser, wanted, look }: Walk) {
  const { as } = tour;
  const language = nearestLanguage(browser.locale);
  const elsewhere = (friend: Friend) => new ApiClient(server.url, stage.accounts[friend].token);
  const world = { server, stage, elsewhere, ...placesOn(stage) };
  if (as !== 'signedOut') await elsewhere(as).call(meApi.update, { body: { language } });
  const page = await open(as === 'signedOut' ? null : stage.accounts[as], '', {
    reducedMotion: 'reduce',
    ...browser,
  });
  const app = new Visitor(page, language);
  await app.find(as === 'signedOut' ? 'signIn.sendLink' : 'groups.join.withCode').waitFor();
  await app.settle();
  for (const [scene, reach] of stepsOf(tour, wanted)) {
    await test.step(scene, async () => {
      await reach(app, world);
      await app.settle();
      if (wanted.test(scene)) await look(scene, app);
    });
  }
}
