import { readFieldError, type ErrorBody, type ErrorCode } from '@porchlight/common/contracts/errors';
import type { TFunction } from 'i18next';
import type { CrashReporter } from '../device/Device';
import { i18n } from './i18n';

/** A failure that has words for the user. `status` is the server's, or 0 when it gave no answer. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly status = 0,
    readonly details: Pick<ErrorBody['error'], 'limit' | 'fields'> = {},
  ) {
    super(code);
  }
}

export const statusOf = (error: unknown): number => (error instanceof AppError ? error.status : 0);
export const codeOf = (error: unknown): ErrorCode | undefined =>
  error instanceof AppError ? error.code : undefined;

/** The server said no, so nothing was stored. */
export const isClientError = (error: unknown): boolean => statusOf(error) >= 400 && statusOf(error) < 500;

/** The record is gone, or is no longer mine to see. */
export const isMissing = (error: unknown): boolean => statusOf(error) === 404;

/** What a link names is gone, or the link itself is mangled. */
export const isDeadLink = (error: unknown): boolean => statusOf(error) === 400 || isMissing(error);

let crashReporter: CrashReporter | undefined;
const reported = new WeakSet<Error>();

export function setCrashReporter(reporter: CrashReporter | undefined): void {
  crashReporter = reporter;
}

/** A failure with no words of its own is a bug, unless it was cancelled. Each is reported once. */
export function reportIfBug(error: unknown): void {
  if (!(error instanceof Error) || error instanceof AppError || reported.has(error)) return;
  reported.add(error);
  if (!['AbortError', 'CanceledError'].includes(error.name)) crashReporter?.report(error);
}

// A newer server may send a code that this app has no words for.
const wordsOf = (t: TFunction, code: ErrorCode, limit?: number): string =>
  t([`errors.${code}`, 'errors.invalid'], { limit });

export function describeFieldError(packed: string, t: TFunction = i18n.t): string {
  const { code, limit } = readFieldError(packed);
  return wordsOf(t, code, limit);
}

/** A component passes its own `t`, so that the words follow a change of language. */
export function describeError(error: unknown, t: TFunction = i18n.t): string {
  reportIfBug(error);
  if (!(error instanceof AppError)) return wordsOf(t, 'deviceFault');
  const [firstField] = Object.values(error.details.fields ?? {});
  return firstField ? describeFieldError(firstField, t) : wordsOf(t, error.code, error.details.limit);
}
