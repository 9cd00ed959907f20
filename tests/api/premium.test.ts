import { users } from '@porchlight/backend/models/users';
import { runPremiumCommand } from '@porchlight/backend/services/premium/command';
import { meApi } from '@porchlight/common/contracts/me';
import { premiumApi } from '@porchlight/common/contracts/premium';
import { themesApi } from '@porchlight/common/contracts/themes';
import { DAY, HOUR, MINUTE } from '@porchlight/common/durations';
import { eq } from 'drizzle-orm';
import { afterEach, expect, test, vi } from 'vitest';
import { makeTheme, ownThemesOf, themeBody } from '../support/themes';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
const { clock, store } = server;
const isPremium = async (person) => (await person.call(meApi.get)).isPremium;
const command = (...words) => runPremiumCommand(server.context, words);

async function subscriber(how: 'startTrial' | 'purchase') {
  const person = await server.signUp('Mo');
  store[how](person.id);
  await person.call(premiumApi.refresh);
  return person;
}

afterEach(() => {
  vi.restoreAllMocks();
  clock.offset = 0;
});

test("the server takes the store's word for premium, never the app's", async () => {
  const mo = await server.signUp('Mo');
  await mo.attempt(meApi.update, { body: { isPremium: true } });
  await mo.attempt(premiumApi.refresh, { body: { kind: 'paid', isPremium: true } });
  expect(await isPremium(mo)).toBe(false);

  store.purchase(mo.id);
  expect(await mo.call(premiumApi.refresh)).toMatchObject({ kind: 'paid', renews: true, trialUsed: false });
  expect(await isPremium(mo)).toBe(true);
});

test('a trial lapses after seven days: themes stay usable, none is new, and open apps hear of it', async () => {
  const mo = await subscriber('startTrial');
  const themes = [await makeTheme(mo), await makeTheme(mo, { scope: 'app' })];
  clock.advance(7 * DAY - MINUTE);
  expect(await isPremium(mo)).toBe(true);

  clock.advance(MINUTE);
  expect(await isPremium(mo)).toBe(false);
  expect(await mo.call(premiumApi.get)).toEqual({
    kind: 'free',
    endsAt: null,
    renews: false,
    trialUsed: true,
  });
  expect(await ownThemesOf(mo)).toEqual(themes);
  expect((await mo.attempt(meApi.update, { body: { appThemeId: themes[1].id } })).status).toBe(200);
  expect((await mo.attempt(themesApi.update, { params: themes[0], body: { name: 'Kept' } })).status).toBe(
    200,
  );
  expect((await mo.attempt(themesApi.create, { body: themeBody() })).status).toBe(402);

  const socket = await mo.socket();
  await server.catchUp();
  await expect
    .poll(() => socket.frames.flatMap((frame) => frame.topics))
    .toEqual(expect.arrayContaining(['me', 'profiles']));
});

test('an account has one trial, however many the store gives', async () => {
  const mo = await subscriber('startTrial');
  const { endsAt } = await mo.call(premiumApi.get);
  clock.advance(6 * DAY);
  store.startTrial(mo.id);
  expect(await mo.call(premiumApi.refresh)).toMatchObject({ kind: 'trial', endsAt });
  clock.advance(2 * DAY);
  store.startTrial(mo.id);
  expect(await mo.call(premiumApi.refresh)).toMatchObject({ kind: 'free' });
});

test('a renewal leaves no gap, and a refund ends premium within a day', async () => {
  const mo = await subscriber('purchase');
  const before = await mo.call(premiumApi.get);
  clock.advance(30 * DAY + MINUTE);
  expect(await isPremium(mo)).toBe(true);
  await server.catchUp();
  expect(Date.parse((await mo.call(premiumApi.get)).endsAt) - Date.parse(before.endsAt)).toBe(30 * DAY);

  store.refund(mo.id);
  clock.advance(DAY);
  await server.catchUp();
  expect(await isPremium(mo)).toBe(false);
});

test('a store that is down at renewal costs nothing for a day, and premium returns with it', async () => {
  const mo = await subscriber('purchase');
  vi.spyOn(store, 'entitlementOf').mockRejectedValue(new Error('down'));
  clock.advance(30 * DAY + HOUR);
  await server.catchUp();
  expect(await mo.attempt(premiumApi.refresh)).toMatchObject({
    status: 503,
    body: { error: { code: 'storeUnreachable' } },
  });
  expect(await isPremium(mo)).toBe(true);

  clock.advance(DAY);
  await server.catchUp();
  expect(await isPremium(mo)).toBe(false);

  vi.restoreAllMocks();
  clock.advance(HOUR);
  await server.catchUp();
  expect(await isPremium(mo)).toBe(true);
});

test("the operator's grant outlasts a refresh, and ends on its day or on command", async () => {
  const mo = await server.signUp('Mo', { email: 'mo@example.com' });
  expect((await command('grant', ' Mo@Example.com ', '10')).done).toBe(true);
  expect(await mo.call(premiumApi.refresh)).toMatchObject({ kind: 'granted', trialUsed: false });
  clock.advance(10 * DAY);
  expect(await isPremium(mo)).toBe(false);

  expect((await command('grant', mo.email)).report).toBe('mo@example.com has premium with no end.');
  expect((await command('end', mo.email)).report).toBe('mo@example.com is on the free plan.');
  expect(await isPremium(mo)).toBe(false);
});

test('ending a grant leaves what was paid for, and says so', async () => {
  const mo = await subscriber('purchase');
  expect((await command('end', mo.email)).report).toContain('has premium from the store until');
});

test.each([[[]], [['grant']], [['grant', 'mo@example.com', '0']], [['end', 'mo@example.com', '3']]])(
  'the command explains itself when given %j',
  async (words) => {
    expect(await command(...words)).toEqual({ done: false, report: expect.stringContaining('Usage') });
  },
);

test('an account that is deleted while its plan is reviewed holds up no other', async () => {
  const [leaver, stayer] = [await subscriber('purchase'), await subscriber('purchase')];
  const entitlementOf = store.entitlementOf.bind(store);
  const asked = vi.spyOn(store, 'entitlementOf').mockImplementation(async (userId) => {
    if (userId === leaver.id) await server.db.delete(users).where(eq(users.id, userId));
    return entitlementOf(userId);
  });
  clock.advance(31 * DAY);
  await server.catchUp();
  expect(asked.mock.calls.slice(-2)).toEqual([[leaver.id], [stayer.id]]);
});
