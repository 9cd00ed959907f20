import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
const DEADLOCK_DETECTED = '40P01';
const LOCK_NOT_AVAILABLE = '55P03';

function codeOf(error: unknown): string | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

/** The statement met another's lock and was rolled back whole, so it can be tried again. */
export const isLockConflict = (error: unknown): boolean =>
  codeOf(error) === LOCK_NOT_AVAILABLE || codeOf(error) === DEADLOCK_DETECTED;

/** What a write points to was deleted while it ran. A delete that a foreign key refuses is a bug instead. */
export const isMissingReference = (error: unknown): boolean =>
  error instanceof DrizzleQueryError &&
  codeOf(error) === FOREIGN_KEY_VIOLATION &&
  !/^\s*delete/i.test(error.query);
