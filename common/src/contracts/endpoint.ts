import type { z } from 'zod';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Callable without a session. */
  open?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The JSON reply. Left out when the reply is empty or a file. */
  response?: z.ZodType;
  /** The media type of a body that is a file. */
  takes?: string | readonly string[];
  /** The media types of a reply that is a file. */
  gives?: readonly string[];
  /** 200 when there is a `response`, otherwise 204. */
  status?: 200 | 201 | 202;
  bodyLimit?: number;
  /** Whether it needs an idempotency key: true for a PUT that is refused the second time, false for a create. */
  worksOnce?: boolean;
  /** The app sends it by itself, so it may come between a user's write and their retry. */
  background?: true;
}

/** Describes one call, for the route that serves it, the client that makes it and OpenAPI. */
export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

type Part = 'params' | 'query' | 'body';

/** What a caller hands over. */
export type Input<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };

/** The same after validation. */
export type Parsed<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

export type Reply<E extends Endpoint> = E extends { response: infer R } ? z.output<R> : undefined;

export const IDEMPOTENCY_HEADER = 'idempotency-key';

/** Says which attributes of a post's body a client knows. Without it, those of release 1.1.0. */
export const postFormat = { header: 'post-format', latest: '2' } as const;

/** Changes to a record can be repeated by key. A create has its id for that, and most PUTs need neither. */
export const takesIdempotencyKey = ({ method, params, worksOnce }: Endpoint): boolean =>
  worksOnce ?? (!!params && method !== 'GET' && method !== 'PUT');

export function pathOf({ path }: Endpoint, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}
