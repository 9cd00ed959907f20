import type { PremiumStatus } from '@porchlight/common/contracts/premium';
import { MINUTE } from '@porchlight/common/durations';
import { lte } from 'drizzle-orm';
import type { Context } from '../../context';
import { HttpError } from '../../lib/errors';
import type { Serializable } from '../../lib/serializable';
import { withTimeout } from '../../lib/timing';
import { subscriptions } from '../../models/users';
import { spendAttempt, type Allowance } from '../attempts';
import type { Viewer } from '../sessions';
import { changeSubscription, premiumStateOf, subscriptionOf, withEntitlement } from './subscriptions';

const refreshAllowance: Allowance = { name: 'premium refresh', attempts: 30, within: MINUTE };
const REVIEWS_PER_RUN = 1000;

export async function getPremiumStatus(
  { db, clock }: Context,
  userId: string,
): Promise<Serializable<PremiumStatus>> {
  const subscription = await subscriptionOf(db, userId);
  const { kind, endsAt, renews } = premiumStateOf(subscription, clock.now());
  return { kind, endsAt, renews, trialUsed: !!subscription.trialEndsAt };
}

/** Caches what the store says of a user. Gives false if it did not answer, and then its last answer stands. */
export async function syncWithStore(context: Context, userId: string): Promise<boolean> {
  const { entitlements } = context.gateways;
  const answer = entitlements
    ? await withTimeout(entitlements.entitlementOf(userId)).catch((err: unknown) => {
        context.log.warn({ err }, 'The store did not answer');
        return undefined;
      })
    : null;
  await changeSubscription(context, userId, (known) =>
    answer === undefined ? known : withEntitlement(known, answer),
  );
  return answer !== undefined;
}

export async function refreshPremiumStatus(
  context: Context,
  viewer: Viewer,
): Promise<Serializable<PremiumStatus>> {
  await spendAttempt(context, refreshAllowance, viewer.id);
  if (!(await syncWithStore(context, viewer.id))) throw new HttpError(503, 'storeUnreachable');
  return getPremiumStatus(context, viewer.id);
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
    await syncWithStore(context, userId).catch((error: unknown) => {
      const wasDeletedMeanwhile = error instanceof HttpError && error.status === 404;
      if (!wasDeletedMeanwhile) throw error;
    });
  }
}
