import { fieldError, type ErrorBody, type ErrorCode } from '@porchlight/common/contracts/errors';
import type { z } from 'zod';

const MAX_FIELDS_REPORTED = 20;

type ErrorStatus = 400 | 401 | 402 | 403 | 404 | 408 | 409 | 410 | 413 | 415 | 429 | 431 | 503;

/** A request that the rules turn down. The caller gets the code and its words. */
export class HttpError extends Error {
  constructor(
    readonly status: ErrorStatus,
    readonly code: ErrorCode,
    readonly details: Pick<ErrorBody['error'], 'limit' | 'fields'> = {},
  ) {
    super(code);
  }
}

/** Names each field's first fault. `whole` is the name for the input itself. */
export function validationError(issues: z.core.$ZodIssue[], whole: string): HttpError {
  const errors = issues
    .slice(0, MAX_FIELDS_REPORTED)
    .map(({ path, message }) => [path.join('.') || whole, message] as const);
  return new HttpError(400, 'invalid', { fields: Object.fromEntries(errors.reverse()) });
}

export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new HttpError(404, 'notFound');
  return value;
}

export const invalidField = (field: string, code: ErrorCode): HttpError =>
  new HttpError(400, 'invalid', { fields: { [field]: fieldError(code) } });
