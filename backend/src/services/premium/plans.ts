import type { Plan } from '@porchlight/common/contracts/premium';
import { MINUTE } from '@porchlight/common/durations';
import { lte } from 'drizzle-orm';
import type { Context } from '../../context';
import { subscriptions } from '../../models/subscriptions';
import { spendAttempt, type Allowance } from '../attempts';
import { inTime } from '../inTime';
import type { Outgoing } from '../outgoing';
import { Refusal } from '../refusal';
import type { Viewer } from '../sessions';
import { standingOf, withEntitlement } from './standing';
import { changeSubscription, subscriptionOf } from './subscriptions';

const storeQuestions: Allowance = { name: 'premium refresh', attempts: 30, within: MINUTE };
const REVIEWS_PER_RUN = 1000;

export async function getPlan({ db, clock }: Context, userId: string): Promise<Outgoing<Plan>> {
  const subscription = await subscriptionOf(db, userId);
  const { kind, endsAt, renews } = standingOf(subscription, clock.now());
  return { kind, endsAt, renews, trialUsed: !!subscription.trialEndsAt };
}

/** Caches what the store says of a user. Gives false if it did not answer, and then its last answer stands. */
export async function consultStore(context: Context, userId: string): Promise<boolean> {
  const { entitlements } = context.gateways;
  const answer = entitlements
    ? await inTime(entitlements.entitlementOf(userId)).catch((err: unknown) => {
        context.log.warn({ err }, 'The store did not answer');
        return undefined;
      })
    : null;
  await changeSubscription(context, userId, (known) =>
    answer === undefined ? known : withEntitlement(known, answer),
  );
  return answer !== undefined;
}

export async function refreshPlan(context: Context, viewer: Viewer): Promise<Outgoing<Plan>> {
  await spendAttempt(context, storeQuestions, viewer.id);
  if (!(await consultStore(context, viewer.id))) throw new Refusal(503, 'storeUnreachable');
  return getPlan(context, viewer.id);
}

/** Renews or lapses the plans that have come due, and tells their users' open apps. */
export async function reviewSubscriptions(context: Context): Promise<void> {
  const due = await context.db
    .select({ userId: subscriptions.userId })
    .from(subscriptions)
    .where(lte(subscriptions.reviewAt, context.clock.now()))
    .orderBy(subscriptions.reviewAt)
    .limit(REVIEWS_PER_RUN);
  for (const { userId } of due) {
    await consultStore(context, userId).catch((error: unknown) => {
      const wasDeletedMeanwhile = error instanceof Refusal && error.status === 404;
      if (!wasDeletedMeanwhile) throw error;
    });
  }
}
