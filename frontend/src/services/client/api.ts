import {
  IDEMPOTENCY_HEADER,
  pathOf,
  postFormat,
  takesIdempotencyKey,
  type Endpoint,
  type Input,
  type Reply,
} from '@porchlight/common/contracts/endpoint';
import type { ErrorBody } from '@porchlight/common/contracts/errors';
import { SECOND } from '@porchlight/common/durations';
import { onlineManager } from '@tanstack/react-query';
import axios, { isCancel, type AxiosRequestConfig } from 'axios';
import { randomUUID } from 'expo-crypto';
import { AppError } from '../../utils/errors';

interface Connection {
  serverUrl: string;
  token?: string;
  onRefused(): void;
}

/** What a proxy answers when the server behind it is down. */
const UNREACHABLE_STATUSES = [0, 502, 503, 504];

const http = axios.create({ timeout: 20 * SECOND, validateStatus: null });
let connection: Connection | undefined;

export function connectApi(next: Connection): void {
  connection = next;
}

/** Gives a reply's data or throws its AppError. Status 0 stands for no answer. */
export function settle<Data>(status: number, data: unknown, token = connection?.token): Data {
  const errorBody = status >= 400 ? (data as Partial<ErrorBody> | undefined)?.error : undefined;
  const unreachable = UNREACHABLE_STATUSES.includes(status) && !errorBody?.code;
  onlineManager.setOnline(!unreachable);
  if (unreachable) throw new AppError('unreachable');
  if (status < 400) return data as Data;
  // A late refusal of an earlier session must not end the present one.
  if (status === 401 && token && token === connection?.token) connection.onRefused();
  throw new AppError(errorBody?.code ?? (status === 413 ? 'tooLarge' : 'serverFault'), status, errorBody);
}

/** The latest write, until it is answered. */
let unanswered: { request: string; key: string } | undefined;

/** A write that is repeated after a lost reply keeps its key, so the server answers as it did then. */
function idempotencyKeyFor(endpoint: Endpoint, input: unknown): string | undefined {
  if (endpoint.method === 'GET' || endpoint.background) return undefined;
  if (!takesIdempotencyKey(endpoint)) return (unanswered = undefined);
  const request = JSON.stringify([endpoint.method, endpoint.path, input]);
  if (unanswered?.request !== request) unanswered = { request, key: randomUUID() };
  return unanswered.key;
}

type CallArguments<E extends Endpoint> = [keyof Input<E>] extends [never]
  ? [input?: Input<E>, options?: AxiosRequestConfig]
  : [input: Input<E>, options?: AxiosRequestConfig];

export async function call<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: CallArguments<E>
): Promise<Reply<E>> {
  const { params, query, body } = (input ?? {}) as {
    params?: Record<string, string>;
    query?: object;
    body?: object;
  };
  const token = connection?.token;
  const key = idempotencyKeyFor(endpoint, input);
  const { status, data } = await http
    .request<unknown>({
      baseURL: connection?.serverUrl,
      method: endpoint.method,
      url: pathOf(endpoint, params),
      params: query,
      data: body,
      ...options,
      headers: {
        authorization: token && `Bearer ${token}`,
        // axios would otherwise label an empty body as a form.
        'content-type': body !== undefined && 'application/json',
        [IDEMPOTENCY_HEADER]: key,
        [postFormat.header]: postFormat.latest,
        ...options?.headers,
      },
    })
    .catch((error: unknown) => {
      if (isCancel(error)) throw error;
      return { status: 0, data: undefined };
    });
  if (key === unanswered?.key && !UNREACHABLE_STATUSES.includes(status)) unanswered = undefined;
  return settle(status, data, token);
}
