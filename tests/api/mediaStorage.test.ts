import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { s3Storage } from '@porchlight/backend/gateways/s3Storage';
import { media } from '@porchlight/backend/models/media';
import { fullSizeName } from '@porchlight/backend/services/media/files';
import { DAY } from '@porchlight/common/durations';
import { AwsClient } from 'aws4fetch';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { uploadPhoto } from '../support/photos';
import { startTestServer, type TestServer } from '../support/server';

function keepsTheContract(settings: Record<string, string>) {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer({ settings })));
  afterAll(() => server.stop());

  test('gives back what was put, until it is removed', async () => {
    const { storage } = server.context.gateways;
    const [name, bytes] = [randomUUID(), randomBytes(3_000_000).subarray(7)];
    await storage.put(name, Buffer.from('a first try'));
    await storage.put(name, bytes);
    expect((await buffer((await storage.open(name))!)).equals(bytes)).toBe(true);
    expect(await storage.size(name)).toBe(bytes.length);
    expect(await storage.open(name, bytes.length + 1)).toBeNull();
    await storage.put(name, Buffer.alloc(0));
    expect([await storage.size(name), await storage.open(name)]).toEqual([0, null]);
    await storage.remove(name);
    expect([await storage.size(name), await storage.open(name)]).toEqual([null, null]);
    await expect(storage.remove(name)).resolves.toBeUndefined();
  });

  test('carries a flash photo from upload to clean-up', async () => {
    const mo = await server.signUp('Mo');
    const { id } = await uploadPhoto(mo, (await mo.gather('Lake crew')).id, 'flash');
    const served = await (await mo.fetch(`/media/${id}`)).arrayBuffer();
    expect(await sharp(served).metadata()).toMatchObject({ width: 160, height: 120 });
    const [stored] = await server.db.select().from(media);
    server.clock.advance(DAY);
    await server.catchUp();
    expect(await server.context.gateways.storage.open(fullSizeName(stored!.storageKey))).toBeNull();
  });
}

describe('a folder', () => keepsTheContract({}));

// TEST_S3_URL is http://key:secret@host:port, of a server where the test may make a bucket.
describe.skipIf(!process.env.TEST_S3_URL)('an S3 bucket', () => {
  const url = new URL(process.env.TEST_S3_URL ?? 'http://127.0.0.1');
  const credentials = {
    accessKeyId: decodeURIComponent(url.username),
    secretAccessKey: decodeURIComponent(url.password),
    region: 'us-east-1',
  };
  const bucket = `porchlight-test-${randomUUID()}`;
  const manage = (method: string) =>
    new AwsClient({ ...credentials, service: 's3' }).fetch(`${url.origin}/${bucket}`, { method });
  beforeAll(async () => void expect((await manage('PUT')).status).toBe(200));
  afterAll(() => manage('DELETE'));

  keepsTheContract({
    S3_ENDPOINT: url.origin,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  });

  test.each([{ secretAccessKey: 'wrong' }, { bucket: 'porchlight-no-such-bucket' }])(
    'with %j fails, and does not pass for a missing file',
    async (mistake) => {
      const storage = s3Storage({ ...credentials, endpoint: url.origin, bucket, ...mistake });
      await expect(storage.open(randomUUID())).rejects.toThrow(/SignatureDoesNotMatch|NoSuchBucket/);
    },
  );
});

describe('an S3 server that', () => {
  /** Each request gets the next of these answers. */
  async function storageAnswering(
    ...answers: ((request: IncomingMessage, response: ServerResponse) => unknown)[]
  ) {
    const server = createServer((request, response) => answers.shift()!(request, response)).listen(
      0,
      '127.0.0.1',
    );
    await once(server, 'listening');
    onTestFinished(() => server.close().closeAllConnections());
    const endpoint = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    return s3Storage({
      endpoint,
      bucket: 'photos',
      region: 'us-east-1',
      accessKeyId: 'key',
      secretAccessKey: 'secret',
    });
  }
  const refusal = (status: number, code: string) => (_, response) =>
    response.writeHead(status).end(`<Error><Code>${code}</Code></Error>`);
  const disconnect = (request) => request.socket.destroy();

  test('answers a missing file with 403, as AWS does without ListBucket, is understood', async () => {
    const denied = refusal(403, 'AccessDenied');
    const storage = await storageAnswering(
      denied,
      denied,
      denied,
      denied,
      refusal(403, 'InvalidAccessKeyId'),
    );
    expect([await storage.open('a'), await storage.size('a')]).toEqual([null, null]);
    await expect(storage.put('a', Buffer.from('a'))).rejects.toThrow('AccessDenied');
    await expect(storage.remove('a')).rejects.toThrow('AccessDenied');
    await expect(storage.open('a')).rejects.toThrow('InvalidAccessKeyId');
  });

  test('drops connections still takes and gives a file whole', async () => {
    const bytes = randomBytes(200_000);
    let stored: Buffer | undefined;
    const sendUpTo = (end: number) => (request, response) => {
      const start = parseInt(request.headers.range.slice('bytes='.length));
      response.writeHead(206, {
        'content-length': bytes.length - start,
        'content-range': `bytes ${start}-${bytes.length - 1}/${bytes.length}`,
      });
      response.flushHeaders();
      response.socket.end(bytes.subarray(start, end));
    };
    const storage = await storageAnswering(
      disconnect,
      refusal(503, 'SlowDown'),
      async (request, response) => {
        stored = await buffer(request);
        response.end();
      },
      disconnect,
      sendUpTo(70_000),
      sendUpTo(bytes.length),
    );
    await storage.put('a', bytes);
    expect(stored?.equals(bytes)).toBe(true);
    expect((await buffer((await storage.open('a'))!)).equals(bytes)).toBe(true);
  });
});
