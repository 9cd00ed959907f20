import { later, MINUTE } from '@porchlight/common/durations';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';

/** The worker frees the jobs of a server that died only after four hours, and keeps those with no tries left for good. */
export async function recoverJobs({ db, clock }: Context): Promise<void> {
  await db.execute(sql`select graphile_worker.force_unlock_workers(array(
    select locked_by from graphile_worker.jobs where locked_at < ${later(clock.now(), -MINUTE)}))`);
  await db.execute(sql`select from graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null))`);
}
