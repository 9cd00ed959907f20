import type { ErrorBody, ErrorCode } from '@porchlight/common/contracts/errors';

type RefusalStatus = 400 | 401 | 402 | 403 | 404 | 409 | 413 | 415 | 429 | 503;

/** A request that the rules turn down. The caller gets the code and its words. */
export class Refusal extends Error {
  constructor(
    readonly status: RefusalStatus,
    readonly code: ErrorCode,
    readonly details: Pick<ErrorBody['error'], 'limit' | 'fields'> = {},
  ) {
    super(code);
  }
}

export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Refusal(404, 'notFound');
  return value;
}
