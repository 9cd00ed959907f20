import { sql } from 'drizzle-orm';

const key = sql`hashtext('porchlight backup')`;

/** Held until the connection closes. Meanwhile no file is removed, since the backup's records may point to it. */
export const takeBackupLock = sql`select pg_advisory_lock(${key})`;

export const noBackupIsRunning = sql`(select pg_try_advisory_xact_lock_shared(${key}))`;
