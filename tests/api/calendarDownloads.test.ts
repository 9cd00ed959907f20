// Every connection here goes to a server that the test starts. Other addresses are only put to the rule.
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';
import { httpCalendars, isPublicAddress } from '@porchlight/backend/gateways/httpCalendars';
import { MAX_IMPORT_BYTES } from '@porchlight/common/contracts/calendarFiles';
import { followsApi } from '@porchlight/common/contracts/follows';
import { expect, onTestFinished, test, vi } from 'vitest';
import { refusal } from '../support/refusal';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile({ gateways: { calendars: httpCalendars(isPublicAddress) } });
const isLoopback = (ip: string) => ip === '127.0.0.1';

async function serve(listener: RequestListener) {
  const host = createServer(listener).listen(0, '127.0.0.1');
  await once(host, 'listening');
  onTestFinished(() => void host.close().closeAllConnections());
  const { port } = host.address() as AddressInfo;
  const served = { port, url: `http://127.0.0.1:${port}`, connections: 0 };
  host.on('connection', () => served.connections++);
  return served;
}

test('only addresses on the public internet pass the rule', () => {
  const others = `0.0.0.0 127.0.0.1 127.8.9.10 10.1.2.3 172.16.0.1 172.31.255.255 192.168.1.1 169.254.10.20 100.64.0.1
    192.0.0.8 192.0.2.1 198.18.0.1 224.0.0.1 240.0.0.1 255.255.255.255 :: ::1 fe80::1 fc00::1 fd12::1 fec0::1 ff02::1
    ::ffff:10.0.0.1 ::ffff:7f00:1 ::7f00:1 64:ff9b::a00:1 2002:a00:1:: 2001::1 2001:db8::1`;
  expect(others.split(/\s+/).filter(isPublicAddress)).toEqual([]);
  const open = ['172.15.255.255', '172.32.0.1', '100.128.0.1', '2a00:1::1', '::ffff:172.32.0.1'];
  expect(open.filter(isPublicAddress)).toEqual(open);
});

test('an address of this machine is refused however it is spelled, before any connection', async () => {
  const mo = await server.signUp('Mo');
  const inside = await serve((_, reply) => reply.end());
  for (const start of [
    'https://127.0.0.1',
    'webcal://127.1',
    'https://2130706433',
    'https://0x7f.1',
    'https://[::ffff:127.0.0.1]',
  ]) {
    const body = { url: `${start}:${inside.port}/a.ics`, zone: 'UTC' };
    expect(await mo.attempt(followsApi.create, { body }), start).toMatchObject(
      refusal(400, 'addressNotPublic'),
    );
  }
  expect(inside.connections).toBe(0);
  expect((await mo.call(followsApi.list)).items).toEqual([]);
});

test('the rule is asked again at each redirect, and redirects end', async () => {
  const second = await serve((_, reply) => reply.end('calendar'));
  const first = await serve(({ url }, reply) =>
    reply.writeHead(302, { location: url === '/loop' ? url : second.url }).end(),
  );
  const allowsOnce = vi.fn(() => false).mockReturnValueOnce(true);
  await expect(httpCalendars(allowsOnce).download(first.url)).rejects.toThrow('addressNotPublic');
  expect([first.connections, second.connections]).toEqual([1, 0]);

  expect(String(await httpCalendars(isLoopback).download(first.url))).toBe('calendar');
  await expect(httpCalendars(isLoopback).download(`${first.url}/loop`)).rejects.toThrow('followUnreachable');
  expect(first.connections).toBe(2 + 6);
});

test("a proxy in the server's environment is not used", async () => {
  const [proxy, host] = [
    await serve((_, reply) => reply.end('proxy')),
    await serve((_, reply) => reply.end('host')),
  ];
  onTestFinished(() => void vi.unstubAllEnvs());
  for (const [name, value] of Object.entries({ http_proxy: proxy.url, no_proxy: '', NO_PROXY: '' }))
    vi.stubEnv(name, value);
  expect(String(await httpCalendars(isLoopback).download(host.url))).toBe('host');
});

test('an answer that is too large once unpacked, trickles or is refused gives a reason and no address', async () => {
  const { url } = await serve(({ url: path }, reply) => {
    if (path === '/packed')
      return reply
        .writeHead(200, { 'content-encoding': 'gzip' })
        .end(gzipSync(Buffer.alloc(MAX_IMPORT_BYTES + 1)));
    if (path !== '/slow') return reply.writeHead(Number(path!.slice(1))).end();
    const trickle = setInterval(() => reply.write('x'), 10);
    reply.on('close', () => clearInterval(trickle));
  });
  const reasons = {
    packed: 'followTooLarge',
    slow: 'followUnreachable',
    404: 'followGone',
    500: 'followUnreachable',
  };
  for (const [path, code] of Object.entries(reasons)) {
    const error = await httpCalendars(isLoopback, path === 'slow' ? 200 : undefined)
      .download(`${url}/${path}`)
      .catch((error) => error);
    expect([error.message, error.cause, error.details]).toEqual([code, undefined, {}]);
  }
});
