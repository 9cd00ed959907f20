import type { z } from 'zod';
import type { Catalogue } from '../locales/catalogue';

/** Every refusal has words in the catalogues under `errors`. */
export type ErrorCode = keyof Catalogue['errors'];

export interface ErrorBody {
  error: {
    code: ErrorCode;
    /** In English. The app translates `code` instead. */
    message: string;
    /** The number that the words mention, if any. */
    limit?: number;
    /** Field faults by path, such as `{"options.0.place": "tooLong:120"}`. */
    fields?: Record<string, string>;
  };
}

/** Packs a code and its limit into the one string that zod and react-hook-form carry. */
export const fieldError = (code: ErrorCode, limit?: number | bigint): string =>
  limit === undefined ? code : `${code}:${limit}`;

export function readFieldError(error: string): { code: ErrorCode; limit?: number } {
  const [code, limit] = error.split(':');
  return { code: code as ErrorCode, limit: limit === undefined ? undefined : Number(limit) };
}

export function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_big') {
    if (issue.origin === 'string') return fieldError('tooLong', issue.maximum);
    return fieldError(issue.origin === 'array' ? 'tooMany' : 'tooHigh', issue.maximum);
  }
  if (issue.code === 'too_small') {
    if (issue.origin === 'string') return fieldError('required');
    return fieldError(issue.origin === 'array' ? 'tooFew' : 'tooLow', issue.minimum);
  }
  return fieldError(issue.input === undefined ? 'required' : 'badValue');
}
