import { fieldFault, type ErrorBody, type ErrorCode } from '@porchlight/common/contracts/errors';
import type { z } from 'zod';

const MOST_FIELDS_REPORTED = 20;

type RefusalStatus = 400 | 401 | 402 | 403 | 404 | 408 | 409 | 410 | 413 | 415 | 429 | 431 | 503;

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

/** Names each field's first fault. `whole` is the name for the input itself. */
export function refusalOfInput(issues: z.core.$ZodIssue[], whole: string): Refusal {
  const faults = issues
    .slice(0, MOST_FIELDS_REPORTED)
    .map(({ path, message }) => [path.join('.') || whole, message] as const);
  return new Refusal(400, 'invalid', { fields: Object.fromEntries(faults.reverse()) });
}

export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Refusal(404, 'notFound');
  return value;
}

export const refusedField = (field: string, code: ErrorCode): Refusal =>
  new Refusal(400, 'invalid', { fields: { [field]: fieldFault(code) } });
