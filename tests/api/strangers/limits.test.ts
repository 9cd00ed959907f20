import { once } from 'node:events';
import { connect } from 'node:net';
import { setImmediate } from 'node:timers/promises';
import { clientLimits } from '@porchlight/backend/plugins/slowClients';
import { readSettings } from '@porchlight/backend/settings';
import { clientFrame } from '@porchlight/common/contracts/realtime';
import { SECOND } from '@porchlight/common/durations';
import { limits } from '@porchlight/common/limits';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { startPoll } from '../../support/polls';
import { startTestServer } from '../../support/server';
import { openSocket } from '../../support/socket';
import { serverPerFile } from '../serverPerFile';
import { contracts, fieldsTakenBy } from './requests';

const largeAnswer = 'x'.repeat(clientLimits.heldBytesPerUser / 2);
let largeAnswersMade = 0;
const server = await serverPerFile({
  extend: (app) =>
    void app.get('/large', async () => {
      largeAnswersMade += 1;
      return largeAnswer;
    }),
});
const mo = await server.signUp('Mo');
const json = 'content-type: application/json';

const headOf = (line: string, ...headers: string[]) =>
  [`${line} HTTP/1.1`, 'host: localhost', `authorization: Bearer ${mo.token}`, ...headers, '', ''].join(
    '\r\n',
  );

/** Sends bytes as they are, and reads nothing until asked to. */
function sendRaw(text: string) {
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1').pause();
  const closed = new Promise((resolve) => socket.on('error', () => undefined).once('close', resolve));
  onTestFinished(() => void socket.destroy());
  socket.write(text, 'latin1');
  async function read() {
    let received = '';
    socket.on('data', (chunk) => (received += chunk)).resume();
    await closed;
    return received;
  }
  return { socket, read };
}

async function refusalIn({ read }: ReturnType<typeof sendRaw>) {
  const [head, body] = (await read()).split('\r\n\r\n');
  const { error, ...rest } = JSON.parse(body!);
  expect([rest, error.message]).toEqual([{}, expect.any(String)]);
  return `${head!.split(' ')[1]} ${error.code}`;
}

test('every text, list and number that a route or frame takes has a limit', () => {
  const isLimited = ({ type, format, pattern, maxLength, maxItems, minimum, maximum, ...schema }: any) => {
    if (schema.enum || schema.const || schema.anyOf || schema.oneOf) return true;
    if (type === 'string')
      return maxLength || ['uuid', 'date'].includes(format) || /^\^[^*+,]*\$$/.test(pattern);
    if (type === 'array') return maxItems;
    if (type === 'integer' || type === 'number') return minimum !== undefined && maximum !== undefined;
    return type === 'object' ? !schema.additionalProperties : type === 'boolean' || type === 'null';
  };
  const fields = Object.entries({ ...contracts, frame: { body: clientFrame } }).flatMap(([route, contract]) =>
    fieldsTakenBy(contract).map(([path, schema]) => ({ name: `${route} ${path}`, schema })),
  );
  expect(fields.length).toBeGreaterThan(300);
  expect(fields.filter(({ schema }) => !isLimited(schema)).map(({ name }) => name)).toEqual([]);
});

test('a body past its limit is refused before any of it has come', async () => {
  for (const [route, { method, bodyLimit = limits.jsonBodyBytes }] of Object.entries(contracts)) {
    if (method === 'GET') continue;
    const head = headOf(route, json, `content-length: ${bodyLimit + 1}`, 'connection: close');
    expect(await refusalIn(sendRaw(head)), route).toMatch(/^413 /);
  }
});

test('a proxy that sends all of such a body is not cut off', async () => {
  const body = 'x'.repeat(1_000_000);
  const tooLarge = headOf('POST /groups', json, `content-length: ${body.length}`) + body;
  const answers = await sendRaw(tooLarge + headOf('GET /me', 'connection: close')).read();
  expect(answers.match(/(?<=HTTP\/1.1 )\d+/g)).toEqual(['413', '200']);
});

describe('a request that cannot be read is refused like any other', () => {
  const get = (path: string, ...headers: string[]) => headOf(`GET ${path}`, 'connection: close', ...headers);
  const post = (body: string, ...headers: string[]) =>
    headOf('POST /groups', 'connection: close', `content-length: ${body.length}`, ...headers) + body;
  const upgrade = [
    'connection: upgrade',
    'upgrade: websocket',
    'sec-websocket-version: 13',
    `sec-websocket-key: ${'A'.repeat(22)}==`,
  ];

  test.each([
    ['no HTTP at all', 'Hello?\r\n\r\n', '400 unreadable'],
    ['a broken escape in the path', get('/polls/%zz'), '400 unreadable'],
    ['a broken escape in the query', get('/polls?groupId=%E0%A4%A'), '400 invalid'],
    ['a repeated query field', get('/groups?cursor=a&cursor=b'), '400 invalid'],
    ['an over-long path part', get(`/polls/${'a'.repeat(500)}`), '400 unreadable'],
    ['over-long headers', get('/me', `cookie: ${'a'.repeat(17_000)}`), '431 tooLarge'],
    ['an unknown path', get('/nowhere'), '404 notFound'],
    ['an unknown method', headOf('PURGE /me', 'connection: close'), '404 notFound'],
    ['a socket on a plain route', headOf('GET /health', ...upgrade), '404 notFound'],
    ['broken JSON', post('{"name":', json), '400 unreadable'],
    ['JSON in Latin-1', post('{"name":"Café"}', json), '400 unreadable'],
    ['no body where one is needed', post('', json), '400 invalid'],
    [
      'no calendar to import',
      headOf('POST /calendar/import?zone=UTC', 'connection: close'),
      '400 calendarEmpty',
    ],
    ['a form', post('name=Lake', 'content-type: application/x-www-form-urlencoded'), '400 invalid'],
    ['JSON labelled as text', post('{"name":"Lake"}', 'content-type: text/plain'), '400 invalid'],
    ['JSON with no label', post('{"name":"Lake"}'), '400 invalid'],
    ['a broken label', post('{"name":"Lake"}', 'content-type: ;;'), '400 unreadable'],
  ])('%s', async (_, request, refusal) => {
    expect(await refusalIn(sendRaw(request))).toBe(refusal);
  });
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'a call with no body may be labelled %s',
  async (type) => {
    const group = await mo.gather('Lake crew');
    const poll = await startPoll(mo, group.id);
    const headers = { 'content-type': type };
    expect((await mo.fetch(`/polls/${poll.id}/cancel`, { method: 'POST', headers })).status).toBe(200);
    expect((await mo.fetch(`/groups/${group.id}`, { method: 'DELETE', headers })).status).toBe(204);
  },
);

describe('a slow client', () => {
  test('whose body stalls is refused, and no other wait is endless', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
    const stalled = sendRaw(`${headOf('POST /auth/link', json, 'content-length: 100')}{"email":`);
    await once(server.app.server, 'request');
    await setImmediate();
    vi.advanceTimersByTime(clientLimits.body + SECOND);
    expect(await refusalIn(stalled)).toBe('408 tooSlow');

    const { headersTimeout, requestTimeout, timeout } = server.app.server;
    expect([headersTimeout, requestTimeout, timeout]).toEqual([
      clientLimits.headers,
      clientLimits.wholeRequest,
      clientLimits.idle,
    ]);
  });

  test('that sends requests ahead of their answers gets them all, up to a limit', async () => {
    const answersTo = async (count: number) =>
      (
        await sendRaw(
          headOf('GET /health').repeat(count - 1) + headOf('GET /health', 'connection: close'),
        ).read()
      ).match(/200 OK/g);
    expect(await answersTo(20)).toHaveLength(20);
    expect(await answersTo(2 * clientLimits.pipelined)).toBeNull();
  });

  test('that stops reading has one answer kept per connection, and only so much in all', async () => {
    const stalled = [sendRaw(headOf('GET /large').repeat(10)), sendRaw(headOf('GET /large'))];
    await expect.poll(() => largeAnswersMade).toBeGreaterThanOrEqual(2);
    expect(await refusalIn(sendRaw(headOf('GET /large', 'connection: close')))).toBe('429 tooFast');
    expect(
      await refusalIn(sendRaw(headOf('POST /posts', json, 'content-length: 999999', 'connection: close'))),
    ).toBe('429 tooFast');
    expect((await mo.fetch('/me')).status).toBe(200);
    expect(largeAnswersMade).toBe(3);

    for (const { socket } of stalled) socket.destroy();
    await expect.poll(async () => (await mo.fetch('/large')).status).toBe(200);
  });
});

describe('rate limits', () => {
  async function strictServer(settings = {}) {
    const { DATABASE_URL } = server.context.settings;
    const strict = await startTestServer({
      settings: { DATABASE_URL, READS_PER_MINUTE: '3', WRITES_PER_MINUTE: '2', ...settings },
    });
    onTestFinished(() => strict.stop());
    return strict.url;
  }
  async function statusesOf(count: number, request: (index: number) => Promise<Response>) {
    const statuses = [];
    for (let index = 0; index < count; index++) statuses.push((await request(index)).status);
    return statuses;
  }
  const from = (url: string, address: string) =>
    fetch(`${url}/health`, { headers: { 'x-forwarded-for': address } });

  test("is each user's own, for reads, writes, sockets and frames", async () => {
    const url = await strictServer();
    const [hasty, ana] = [mo.at(url), (await server.signUp('Ana')).at(url)];
    expect(await statusesOf(4, () => hasty.fetch('/me'))).toEqual([200, 200, 200, 429]);
    expect(Number((await hasty.fetch('/me')).headers.get('retry-after'))).toBeGreaterThan(0);
    expect(await statusesOf(3, () => hasty.fetch('/premium/refresh', { method: 'POST' }))).toEqual([
      200, 200, 429,
    ]);
    await expect(hasty.socket()).rejects.toThrow('429');

    for (const answer of ['pong', 'pong', 'error'] as const) {
      const socket = await openSocket(url, ana.token);
      socket.send({ type: 'ping' });
      await socket.next(answer);
    }
  });

  test('of bad tokens is limited, without shutting out friends on the same network', async () => {
    const url = await strictServer();
    const guess = (index: number) =>
      fetch(`${url}/me`, { headers: { authorization: `Bearer guess${index}` } });
    expect(await statusesOf(3, guess)).toEqual([401, 401, 429]);
    expect((await mo.at(url).fetch('/me')).status).toBe(200);
  });

  test.each([{ HOST: '0.0.0.0' }, { TRUST_PROXY: '192.0.2.1' }])(
    'ignores a forwarded address with %j',
    async (settings) => {
      const url = await strictServer(settings);
      expect(await statusesOf(4, (index) => from(url, `203.0.113.${index}`))).toEqual([200, 200, 200, 429]);
    },
  );

  test.each([{}, { HOST: '0.0.0.0', TRUST_PROXY: '127.0.0.0/8' }])(
    'goes by the network that the proxy saw with %j',
    async (settings) => {
      const url = await strictServer(settings);
      expect(await statusesOf(4, (index) => from(url, `203.0.113.${index}`))).toEqual([200, 200, 200, 200]);
      expect(await statusesOf(4, (index) => from(url, `203.0.113.${index}, 198.51.100.1`))).toEqual([
        200, 200, 200, 429,
      ]);
      expect(await statusesOf(4, (index) => from(url, `2001:db8::${index}`))).toEqual([200, 200, 200, 429]);
      for (const TRUST_PROXY of ['true', '0.0.0.0/0'])
        expect(() => readSettings({ TRUST_PROXY })).toThrow('TRUST_PROXY must');
    },
  );
});
