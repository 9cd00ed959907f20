import { MINUTE } from '@porchlight/common/durations';
import { AwsV4Signer } from 'aws4fetch';
import { Agent, request, RetryAgent, type Dispatcher } from 'undici';
import type { MediaStorage } from './mediaStorage';

interface Bucket {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

type Response = Dispatcher.ResponseData;

class S3Error extends Error {
  constructor(readonly code: string) {
    super(`The S3 server answered ${code}.`);
  }
}

const errorOf = async ({ body, statusCode }: Response): Promise<S3Error> =>
  new S3Error((await body.text()).match(/<Code>(\w+)</)?.[1] ?? String(statusCode));

const hasCode = (error: unknown, ...codes: string[]): boolean =>
  error instanceof S3Error && codes.includes(error.code);

export function s3Storage({ endpoint, bucket, ...credentials }: Bucket): MediaStorage {
  const bucketUrl = `${endpoint.replace(/\/$/, '')}/${bucket}`;
  const signing = { ...credentials, service: 's3', cache: new Map<string, ArrayBuffer>() };
  // Retries dropped connections and a busy server, and resumes a download where it broke off.
  const dispatcher = new RetryAgent(new Agent({ headersTimeout: MINUTE, bodyTimeout: MINUTE }), {
    maxRetries: 3,
    minTimeout: 100,
  });

  async function send(
    method: string,
    name: string,
    { body, range }: { body?: Uint8Array; range?: string } = {},
  ): Promise<Response> {
    const { url, headers } = await new AwsV4Signer({
      ...signing,
      method,
      url: `${bucketUrl}/${name}`,
    }).sign();
    const response = await request(url, {
      method,
      body,
      dispatcher,
      headers: { ...Object.fromEntries(headers), range },
    });
    if (response.statusCode >= 300) throw await errorOf(response);
    return response;
  }

  /** Always a GET, since a refused HEAD has no body to tell a missing file from a missing bucket or a wrong key. */
  async function get(name: string, range: string): Promise<{ size: number; body?: Response['body'] } | null> {
    try {
      const { headers, body } = await send('GET', name, { range });
      return {
        body,
        size: Number(String(headers['content-range']).split('/')[1] ?? headers['content-length']),
      };
    } catch (error) {
      // To a key that may not list the bucket, AWS does not admit that a file is missing.
      if (hasCode(error, 'NoSuchKey', 'AccessDenied')) return null;
      if (hasCode(error, 'InvalidRange')) return { size: 0 };
      throw error;
    }
  }

  return {
    async put(name, bytes) {
      await (await send('PUT', name, { body: bytes })).body.dump();
    },
    async open(name, minBytes = 0) {
      const file = await get(name, 'bytes=0-');
      const isTooShort = file && file.size < Math.max(minBytes, 1);
      if (!isTooShort) return file?.body ?? null;
      await file.body?.dump();
      return null;
    },
    async size(name) {
      const file = await get(name, 'bytes=0-0');
      await file?.body?.dump();
      return file && file.size;
    },
    async remove(name) {
      try {
        await (await send('DELETE', name)).body.dump();
      } catch (error) {
        if (!hasCode(error, 'NoSuchKey')) throw error;
      }
    },
  };
}
