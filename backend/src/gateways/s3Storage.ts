import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import { MINUTE } from '@porchlight/common/durations';
import { AwsClient } from 'aws4fetch';
import type { MediaStorage } from './mediaStorage';

const LONGEST_REQUEST = 2 * MINUTE;

interface Bucket {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** The log keeps an error's code and drops its message. */
class S3Fault extends Error {
  constructor(readonly code: string) {
    super(`The S3 server answered ${code}.`);
  }
}

const faultOf = async (response: Response): Promise<S3Fault> =>
  new S3Fault((await response.text()).match(/<Code>(\w+)</)?.[1] ?? String(response.status));

export function s3Storage({ endpoint, bucket, ...credentials }: Bucket): MediaStorage {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });
  const bucketUrl = `${endpoint.replace(/\/$/, '')}/${bucket}`;

  /** Null for a missing file. A missing bucket is a 404 too, and must not pass for one. */
  async function send(method: string, name: string, body?: Uint8Array): Promise<Response | null> {
    const signal = AbortSignal.timeout(LONGEST_REQUEST);
    const response = await client.fetch(`${bucketUrl}/${name}`, {
      method,
      signal,
      body: body && new Uint8Array(body),
    });
    if (response.ok) return response;
    const fault = await faultOf(response);
    if (fault.code === 'NoSuchKey' && method !== 'PUT') return null;
    throw fault;
  }

  return {
    async put(name, bytes) {
      await (await send('PUT', name, bytes))?.arrayBuffer();
    },
    async open(name) {
      const body = (await send('GET', name))?.body;
      return body ? Readable.fromWeb(body as ReadableStream) : null;
    },
    async remove(name) {
      await (await send('DELETE', name))?.arrayBuffer();
    },
  };
}
