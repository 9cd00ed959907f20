import { DAY, later } from '@porchlight/common/durations';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { users } from '../../models/users';
import { changeSubscription, type PremiumState } from './subscriptions';

const MAX_DAYS = 36_500;

const USAGE = `Usage:
  npm run premium -- grant <address> [days]   Premium for 1 to ${MAX_DAYS} days, or else with no end
  npm run premium -- end <address>            Ends a grant`;

const address = z.string().trim().toLowerCase();
const order = z.union([
  z.tuple([z.literal('grant'), address, z.coerce.number().int().min(1).max(MAX_DAYS).optional()]),
  z.tuple([z.literal('end'), address]),
]);

function describe({ kind, endsAt }: PremiumState): string {
  if (kind === 'free') return 'is on the free plan';
  const source = kind === 'granted' ? '' : ' from the store';
  return `has premium${source} ${endsAt ? `until ${endsAt.toUTCString()}` : 'with no end'}`;
}

/** Carries out the operator's `premium` command, and gives the words to print. */
export async function runPremiumCommand(
  context: Pick<Context, 'db' | 'clock'>,
  words: string[],
): Promise<{ done: boolean; report: string }> {
  const parsed = order.safeParse(words);
  if (!parsed.success) return { done: false, report: USAGE };
  const [verb, email, days] = parsed.data;
  const [user] = await context.db.select({ id: users.id }).from(users).where(eq(users.email, email));
  if (!user)
    return { done: false, report: `No account has the address ${email}. It must sign in once first.` };
  const grant = {
    granted: verb === 'grant',
    grantedUntil: days ? later(context.clock.now(), days * DAY) : null,
  };
  const state = await changeSubscription(context, user.id, (known) => ({ ...known, ...grant }));
  return { done: true, report: `${email} ${describe(state)}.` };
}
