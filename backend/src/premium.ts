import { config } from 'dotenv';
import { connectDatabase } from './database/connect';
import { fail } from './failures';
import { createLog } from './log';
import { runPremiumCommand } from './services/premium/command';

config({ quiet: true });

const databaseUrl = process.env.DATABASE_URL || fail("DATABASE_URL must name the server's database.");
const db = connectDatabase(databaseUrl, createLog('silent'));
await db.$client.query('select from subscriptions limit 1').catch((error: NodeJS.ErrnoException) => {
  fail(`DATABASE_URL must name a database that the server has run on: ${error.message || error.code}.`);
});

const { done, report } = await runPremiumCommand(
  { db, clock: { now: () => new Date() } },
  process.argv.slice(2),
);
await db.$client.end();
if (!done) fail(report);
console.log(report);
