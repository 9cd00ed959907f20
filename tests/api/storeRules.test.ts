import { appleGateway } from '@porchlight/backend/gateways/apple';
import { createLog } from '@porchlight/backend/log';
import { appleTokens } from '@porchlight/backend/models/signIn';
import { readSettings } from '@porchlight/backend/settings';
import { legalApi } from '@porchlight/common/contracts/legal';
import { meApi } from '@porchlight/common/contracts/me';
import { signInApi } from '@porchlight/common/contracts/signIn';
import { HOUR } from '@porchlight/common/durations';
import { languages } from '@porchlight/common/locales/languages';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { startAppleServer } from '../support/apple';
import { CheckedClient } from '../support/person';
import { serverPerFile } from './serverPerFile';

const apple = await startAppleServer();
afterAll(() => apple.stop());
const server = await serverPerFile({ settings: apple.settings, log: createLog('silent') });
const { settings, gateways } = server.context;
gateways.apple = appleGateway(settings, apple.url);

const required = {
  DATABASE_URL: 'postgres://localhost/x',
  PUBLIC_URL: 'https://example.com',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'a@example.com',
  MEDIA_DIR: 'media',
};

describe('the privacy, terms, contact and deletion pages', () => {
  const open = (path: string, headers = {}) => server.signedOut.fetch(path, { headers, redirect: 'manual' });

  test('come in each language with no settings, and name a way to reach the operator', async () => {
    const titles = new Set();
    for (const { path } of Object.values(legalApi)) {
      for (const language of languages) {
        const html = await (await open(`${path}?language=${language}`)).text();
        expect(html).toContain(`<html lang="${language}">`);
        expect(html).toContain('hello@porchlight.test');
        titles.add(html.match(/<title>(.*)</)![1]);
      }
    }
    expect(titles.size).toBe(20);
    const deletion = await (await open('/delete-account', { 'accept-language': 'de,pl;q=0.8' })).text();
    expect(deletion).toMatch(/href="\/app\/settings\/delete-account".*Zaloguj się i usuń konto/);
  });

  test("show the operator's details as text, and give way to their own pages", async () => {
    const own = {
      OPERATOR_NAME: 'Lamps & <Co>',
      OPERATOR_ADDRESS: '1 Quay Street',
      TERMS_URL: 'https://example.com/terms',
    };
    Object.assign(settings, own);
    onTestFinished(() => Object.keys(own).forEach((name) => Reflect.deleteProperty(settings, name)));
    expect(await (await open('/privacy')).text()).toContain('Lamps &amp; &lt;Co&gt;<br>1 Quay Street');
    const terms = await open('/terms');
    expect([terms.status, terms.headers.get('location')]).toEqual([302, own.TERMS_URL]);
    expect(() => readSettings({ ...required, PRIVACY_URL: 'privacy.html' })).toThrow('PRIVACY_URL must be');
  });
});

describe("an account's Apple token", () => {
  async function signIn(sub: string, codeFor = sub) {
    const body = { ...(await apple.identity({ sub })), authorizationCode: apple.codeFor(codeFor) };
    return new CheckedClient(
      server.url,
      (await server.signedOut.call(signInApi.apple, { body })).sessionToken,
    );
  }
  async function deleteAccount(person: CheckedClient) {
    await person.call(meApi.delete, { query: {} });
    await Promise.all([server.catchUp(), server.catchUp()]);
  }

  test("is revoked once when the account is deleted, and nobody else's is", async () => {
    const [kai, withAnothersCode] = [await signIn('kai'), await signIn('bo', 'ana')];
    await signIn('ana');
    await deleteAccount(withAnothersCode);
    await deleteAccount(kai);
    expect(apple.revoked.splice(0)).toEqual(['kai']);
    expect(await server.db.$count(appleTokens)).toBe(1);
  });

  test('is not kept without the key, and half a key stops the server', async () => {
    const withKey = gateways.apple;
    onTestFinished(() => void (gateways.apple = withKey));
    gateways.apple = appleGateway(readSettings(required), apple.url);
    await deleteAccount(await signIn('jo'));
    expect(apple.revoked).toEqual([]);
    expect(() => readSettings({ ...required, ...apple.settings, APPLE_KEY_ID: '' })).toThrow(
      'APPLE_KEY_ID must be given',
    );
    expect(() => readSettings({ ...required, ...apple.settings, APPLE_PRIVATE_KEY: 'key.p8' })).toThrow(
      'APPLE_PRIVATE_KEY must be the text',
    );
  });

  test('waits while Apple is away, which holds up neither signing in nor deleting', async () => {
    const sam = await signIn('sam');
    apple.state.isAway = true;
    await signIn('sam');
    await deleteAccount(sam);
    apple.state.isAway = false;
    expect(apple.revoked).toEqual([]);
    server.clock.advance(HOUR);
    await server.catchUp();
    expect(apple.revoked).toEqual(['sam']);
  });
});
