import { hash, randomUUID } from 'node:crypto';
import { sessions, signInLinks } from '@porchlight/backend/models/signIn';
import { meApi } from '@porchlight/common/contracts/me';
import { closeCodes } from '@porchlight/common/contracts/realtime';
import { signInApi } from '@porchlight/common/contracts/signIn';
import { DAY, MINUTE } from '@porchlight/common/durations';
import { generateKeyPair } from 'jose';
import { describe, expect, test, vi } from 'vitest';
import { makeApple } from '../support/apple';
import { signInMailTo } from '../support/mail';
import { Person } from '../support/person';
import { refusal } from '../support/refusal';
import { serverPerFile } from './serverPerFile';

const { gateway: apple, identity } = await makeApple(() => clock.now());
const server = await serverPerFile({ gateways: { apple } });
const { signedOut, clock } = server;

const newAddress = () => `${randomUUID().slice(0, 8)}@example.com`;
const verify = (body: object) => signedOut.attempt(signInApi.verify, { body });
const otherThan = (code: string) => (code === '000000' ? '111111' : '000000');

async function mailed(email = newAddress(), extras = {}) {
  await signedOut.call(signInApi.requestLink, { body: { email, ...extras } });
  return { email, ...signInMailTo(server.inbox, email) };
}

async function signIn(email?: string) {
  const { sessionToken, user } = await signedOut.call(signInApi.verify, {
    body: { token: (await mailed(email)).token },
  });
  return new Person(server.url, sessionToken, user.id, user.displayName, user.email!);
}

describe('by mail', () => {
  test('a link that a scanner has fetched still works, once', async () => {
    const { email, link, token, code } = await mailed();
    expect(link).toBe(`${server.url}/app/sign-in#token=${token}`);
    await fetch(link);
    expect(await signedOut.call(signInApi.previewLink, { body: { token } })).toEqual({ email });

    const answers = await Promise.all([1, 2, 3].map(() => verify({ token })));
    expect(answers.sort((a, b) => a.status - b.status)).toMatchObject([
      { status: 200, body: { user: { email, displayName: '' } } },
      refusal(400, 'linkEnded'),
      refusal(400, 'linkEnded'),
    ]);
    expect(await verify({ email, code })).toMatchObject(refusal(400, 'codeEnded'));
  });

  test.each(['link', 'code'])(
    'after a lost reply a %s works for that device alone, until it signs out',
    async (way) => {
      const { email, token, code } = await mailed();
      const proof = way === 'link' ? { token } : { email, code };
      const retryKey = randomUUID();
      const guess = () => Promise.all([1, 2, 3, 4].map(() => verify({ email, code: otherThan(code) })));
      const preview = async (body: object) =>
        (await signedOut.attempt(signInApi.previewLink, { body })).status;
      await guess();
      expect((await verify({ ...proof, retryKey })).status).toBe(200);
      await guess();
      for (const other of [{}, { retryKey: randomUUID() }]) {
        expect(await verify({ ...proof, ...other })).toMatchObject(refusal(400, `${way}Ended`));
        expect(await preview({ token, ...other })).toBe(400);
      }

      expect(await preview({ token, retryKey })).toBe(200);
      const { sessionToken, user } = await signedOut.call(signInApi.verify, { body: { ...proof, retryKey } });
      await new Person(server.url, sessionToken, user.id, '', email).call(signInApi.signOut, {
        body: { where: 'everywhere' },
      });
      expect((await verify({ ...proof, retryKey })).status).toBe(400);
    },
  );

  test('a code works as people type it, and spends its link', async () => {
    const { email, token, code } = await mailed();
    const fullWidth = code.replace(/\d/g, (digit) => '０１２３４５６７８９'[Number(digit)]!);
    expect((await verify({ email, code: ` ${fullWidth.slice(0, 3)} ${code.slice(3)}\n` })).status).toBe(200);
    expect(await verify({ token })).toMatchObject(refusal(400, 'linkEnded'));
  });

  test('an address is the same account however it is typed', async () => {
    const first = await signIn('member@example.com');
    for (const email of [' Member@Example.com ', '\u200bmember＠example.com']) {
      await signedOut.call(signInApi.requestLink, { body: { email } });
      const { code } = signInMailTo(server.inbox, first.email);
      expect(await verify({ email, code })).toMatchObject({ body: { user: { id: first.id } } });
    }
  });

  test.each(['mo', 'mo@example.com, ana@example.com', 'mo@example.com\r\nBcc: ana@example.com'])(
    '%j is no address',
    async (email) => {
      expect(await signedOut.attempt(signInApi.requestLink, { body: { email } })).toMatchObject({
        status: 400,
        body: { error: { fields: { email: 'badEmail' } } },
      });
    },
  );

  test('both spellings of an international domain get mail, and are one account', async () => {
    const email = 'ola&jan@żółw.example';
    const { id } = await signIn(email);
    await signedOut.call(signInApi.requestLink, { body: { email: 'ola&jan@xn--w-uga1v8h.example' } });
    const { code } = signInMailTo(server.inbox, email);
    expect(await verify({ email, code })).toMatchObject({ body: { user: { id, email } } });
  });

  test('a mail lasts 15 minutes, even when a newer one was sent', async () => {
    const earlier = await mailed();
    const { email, token, code } = await mailed(earlier.email);
    clock.advance(14 * MINUTE);
    expect((await verify({ token: earlier.token })).status).toBe(200);
    clock.advance(MINUTE);
    expect(await verify({ token })).toMatchObject(refusal(400, 'linkEnded'));
    expect(await verify({ email, code })).toMatchObject(refusal(400, 'codeEnded'));
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong codes at once, the right one gets %i', async (guesses, status) => {
    const { email, code, token } = await mailed();
    await Promise.all(Array.from({ length: guesses }, () => verify({ email, code: otherThan(code) })));
    expect((await signedOut.attempt(signInApi.previewLink, { body: { token } })).status).toBe(status);
    expect((await verify({ email, code })).status).toBe(status);
  });

  test('a day of guessing stops codes for an address, but not its links', async () => {
    const email = newAddress();
    await Promise.all(Array.from({ length: 30 }, () => verify({ email, code: '000000' })));
    const { code, token } = await mailed(email);
    expect(await verify({ email, code })).toMatchObject(refusal(429, 'tooFast'));
    expect((await verify({ token })).status).toBe(200);
  });

  test('a known address and a new one get the same answers, and five mails at most', async () => {
    for (const email of [(await server.signUp('Mo')).email, newAddress()]) {
      const answers = await Promise.all(
        Array.from({ length: 6 }, () => signedOut.attempt(signInApi.requestLink, { body: { email } })),
      );
      expect(answers.sort((a, b) => a.status - b.status)).toMatchObject([
        ...Array(5).fill({ status: 202, body: '' }),
        refusal(429, 'tooFast'),
      ]);
    }
  });

  test('fifty friends sign in on one Wi-Fi', async () => {
    const friends = await Promise.all(Array.from({ length: 50 }, () => signIn()));
    expect(new Set(friends.map(({ id }) => id)).size).toBe(50);
  });

  test("the mail has the lantern, and speaks the account's language or else the device's", async () => {
    const { email, token, code, link, subject, html } = await mailed(undefined, { language: 'pl-PL' });
    expect(subject).toBe('Zaloguj się do Porchlight');
    for (const part of [`href="${link}"`, code, 'src="data:image/png']) expect(html).toContain(part);
    expect(await verify({ token })).toMatchObject({ body: { user: { language: 'pl' } } });
    expect((await mailed(email, { language: 'ko' })).subject).toBe(subject);
  });

  test('a waiting invite comes back with the session', async () => {
    const { token } = await mailed(undefined, { inviteCode: 'abcd-2345' });
    expect(await verify({ token })).toMatchObject({ body: { inviteCode: 'ABCD2345' } });
  });

  test('mail that fails says so, and costs no tries', async () => {
    const email = newAddress();
    const logged = vi.spyOn(server.context.log, 'error').mockReturnValue();
    const send = vi.spyOn(server.context.gateways.mailer, 'send').mockRejectedValue(new Error('down'));
    for (let tries = 0; tries < 6; tries++) {
      expect(await signedOut.attempt(signInApi.requestLink, { body: { email } })).toMatchObject(
        refusal(503, 'mailFailed'),
      );
    }
    send.mockRestore();
    logged.mockRestore();
    expect((await signIn(email)).email).toBe(email);
  });

  test('the database holds no link, code or session token', async () => {
    const { token, code } = await mailed();
    const person = await signIn();
    const stored = JSON.stringify([
      await server.db.select().from(signInLinks),
      await server.db.select().from(sessions),
    ]);
    for (const secret of [token, `"${code}"`, person.token]) expect(stored).not.toContain(secret);
  });
});

describe('with Apple', () => {
  const userOf = async (claims: object, name?: string) =>
    (await signedOut.call(signInApi.apple, { body: { ...(await identity(claims)), name } })).user;

  test('the name comes once, and the address may never come', async () => {
    const first = await userOf({ sub: 'kai' }, 'Kai');
    expect(first).toMatchObject({ displayName: 'Kai', email: null });
    expect(await userOf({ sub: 'kai' })).toEqual(first);
  });

  test('only a verified address leads to its account', async () => {
    const mo = await server.signUp('Mo');
    expect(await userOf({ email: mo.email, email_verified: 'false' })).toMatchObject({ email: null });
    expect(await userOf({ email: mo.email.toUpperCase(), email_verified: 'true' }, 'Moses')).toMatchObject({
      id: mo.id,
      displayName: 'Mo',
    });
  });

  test('a forged, foreign, expired or replayed token is refused', async () => {
    const used = await identity();
    await signedOut.call(signInApi.apple, { body: used });
    for (const body of [
      used,
      await identity({}, (await generateKeyPair('RS256')).privateKey),
      await identity({ iss: 'https://example.com' }),
      await identity({ aud: 'app.other' }),
      await identity({ exp: 1 }),
      await identity({ nonce: 'another' }),
      { idToken: 'nonsense', nonce: 'x' },
    ]) {
      expect(await signedOut.attempt(signInApi.apple, { body })).toMatchObject(refusal(400, 'appleRefused'));
    }
  });

  test("an outage at Apple is not taken for the user's fault", async () => {
    vi.spyOn(apple, 'keys').mockRejectedValueOnce(new TypeError('fetch failed'));
    expect(await signedOut.attempt(signInApi.apple, { body: await identity() })).toMatchObject(
      refusal(503, 'appleUnreachable'),
    );
  });
});

describe('sessions', () => {
  const statusOf = async (person: Person) => (await person.attempt(meApi.get)).status;

  test('signing out ends this session or all of mine, sockets too', async () => {
    const phone = await signIn();
    const [laptop, tablet, friend] = [await signIn(phone.email), await signIn(phone.email), await signIn()];
    const [phoneSocket, tabletSocket] = [await phone.socket(), await tablet.socket()];

    await phone.call(signInApi.signOut, { body: {} });
    expect(await phoneSocket.closed).toBe(closeCodes.signedOut);
    expect(await Promise.all([phone, tablet].map(statusOf))).toEqual([401, 200]);

    await laptop.call(signInApi.signOut, { body: { where: 'everywhere' } });
    expect(await tabletSocket.closed).toBe(closeCodes.signedOut);
    expect(await Promise.all([laptop, tablet, friend].map(statusOf))).toEqual([401, 401, 200]);
  });

  test('requests that arrive together are each answered as their own user', async () => {
    const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
    const answers = await Promise.all(
      [ana.token, 'wrong', mo.token, ana.token, 'stale'].map((token) =>
        server.app.inject({ url: '/me', headers: { authorization: `Bearer ${token}` } }),
      ),
    );
    expect(answers.map((answer) => answer.json().id ?? answer.statusCode)).toEqual([
      ana.id,
      401,
      mo.id,
      ana.id,
      401,
    ]);
  });

  test('a session lasts 90 days from its last use, and is then cleared away', async () => {
    const [regular, absent] = [await signIn(), await signIn()];
    await mailed();
    clock.advance(60 * DAY);
    expect(await statusOf(regular)).toBe(200);
    clock.advance(60 * DAY);
    expect(await Promise.all([regular, absent].map(statusOf))).toEqual([200, 401]);
    await server.catchUp();
    expect([await server.db.$count(sessions), await server.db.$count(signInLinks)]).toEqual([1, 0]);
  });
});

test("a browser's two cookies restore a live session together, and open nothing else", async () => {
  const mo = await signIn();
  const set = await fetch(`${server.url}/auth/cookie`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${mo.token}` },
  });
  expect(set.headers.getSetCookie()[0]).toMatch(/Path=\/auth\/cookie; HttpOnly; SameSite=Strict$/);
  const halves = set.headers.getSetCookie().map((line) => line.split(';')[0]!);
  const cookie = halves.join('; ');
  const restore = async (cookie: string) =>
    (await fetch(`${server.url}/auth/cookie/restore`, { method: 'POST', headers: { cookie } })).json();

  expect(await restore(cookie)).toEqual({ session: { token: mo.token, userId: mo.id } });
  for (const half of halves) expect(await restore(half)).toEqual({ session: null });
  expect((await fetch(`${server.url}/me`, { headers: { cookie } })).status).toBe(401);
  await mo.call(signInApi.signOut, { body: {} });
  expect(await restore(cookie)).toEqual({ session: null });
});

test('only an account that was deleted is reported as deleted', async () => {
  const mo = await signIn();
  const isDeleted = async (id: string) =>
    (await signedOut.call(signInApi.accountStatus, { body: { idHash: hash('sha256', id) } })).deleted;
  expect([await isDeleted(mo.id), await isDeleted(randomUUID())]).toEqual([false, false]);
  await mo.call(meApi.delete, { query: { posts: 'keep' } });
  expect(await isDeleted(mo.id)).toBe(true);
});
