import {
  IDEMPOTENCY_HEADER,
  pathOf,
  postFormat,
  type Endpoint,
  type Input,
  type Reply,
} from '@porchlight/common/contracts/endpoint';

interface Parts {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  idempotencyKey?: string;
}

/** Calls a running server as one user, for the demo seed, the tests and the benchmarks. */
export class ApiClient {
  constructor(
    readonly serverUrl: string,
    readonly token?: string,
  ) {}

  fetch(path: string, init: RequestInit = {}): Promise<Response> {
    const headers = new Headers(init.headers);
    if (this.token) headers.set('authorization', `Bearer ${this.token}`);
    return fetch(this.serverUrl + path, { ...init, headers });
  }

  /** Gives the status and JSON of any answer. A Blob or FormData body goes as it is. */
  async attempt(
    endpoint: Endpoint,
    { params, query = {}, body, idempotencyKey }: Parts = {},
  ): Promise<{ status: number; body: unknown }> {
    const search = new URLSearchParams();
    for (const [name, value] of Object.entries(query))
      if (value !== undefined) search.set(name, String(value));
    const raw = body === undefined || body instanceof Blob || body instanceof FormData;
    const response = await this.fetch(`${pathOf(endpoint, params)}?${search}`, {
      method: endpoint.method,
      body: raw ? body : JSON.stringify(body),
      headers: {
        ...(!raw && { 'content-type': 'application/json' }),
        [postFormat.header]: postFormat.latest,
        ...(idempotencyKey && { [IDEMPOTENCY_HEADER]: idempotencyKey }),
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: await (isJson ? response.json() : response.text()) };
  }

  /** Gives the reply, and throws on a refusal. */
  async call<E extends Endpoint>(
    endpoint: E,
    input?: Input<E> & Pick<Parts, 'body' | 'idempotencyKey'>,
  ): Promise<Reply<E>> {
    const { status, body } = await this.attempt(endpoint, input as Parts);
    if (status >= 400)
      throw new Error(`${endpoint.method} ${endpoint.path}: ${status} ${JSON.stringify(body)}`);
    return body as Reply<E>;
  }
}
