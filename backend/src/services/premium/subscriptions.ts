import { premiumTopics, type PremiumStatus } from '@porchlight/common/contracts/premium';
import { DAY, later, MINUTE } from '@porchlight/common/durations';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { prepared } from '../../database/sql';
import type { Entitlement } from '../../gateways/entitlements';
import { found } from '../../lib/errors';
import { subscriptions, users, type Subscription } from '../../models/users';
import { lockUser } from '../access';
import { announceChange } from '../announce';

/** How long a renewing subscription outlasts its end while the store cannot be asked. */
const RENEWAL_GRACE = DAY;
const RENEWAL_RETRY = 10 * MINUTE;

export interface PremiumState {
  kind: PremiumStatus['kind'];
  endsAt: Date | null;
  renews: boolean;
  /** When premium stops by itself, if nothing more is heard. */
  holdsUntil: Date | null;
}

/** The plan that is in force: of the store's and the operator's, the one that lasts longer. */
export function premiumStateOf(subscription: Subscription, now: Date): PremiumState {
  const { storeKind, storeEndsAt, renews = false, granted, grantedUntil = null } = subscription;
  const storeHolds = storeEndsAt ? later(storeEndsAt, renews ? RENEWAL_GRACE : 0) : now;
  if (granted && (!grantedUntil || (grantedUntil > now && grantedUntil > storeHolds))) {
    return { kind: 'granted', endsAt: grantedUntil, renews: false, holdsUntil: grantedUntil };
  }
  if (storeKind && storeEndsAt && storeHolds > now) {
    return { kind: storeKind, endsAt: storeEndsAt, renews, holdsUntil: storeHolds };
  }
  return { kind: 'free', endsAt: null, renews: false, holdsUntil: null };
}

/** Takes in a store's answer. An account has one trial, however many a store would give it. */
export function withEntitlement(known: Subscription, entitlement: Entitlement | null): Subscription {
  if (!entitlement) return { ...known, storeKind: null, storeEndsAt: null, renews: false };
  const { kind: storeKind, endsAt, renews = false } = entitlement;
  const answered = { ...known, storeKind, storeEndsAt: endsAt, renews };
  if (storeKind === 'paid') return answered;
  const trialEndsAt = known.trialEndsAt ?? endsAt;
  return endsAt > trialEndsAt
    ? { ...answered, storeEndsAt: trialEndsAt, renews: false }
    : { ...answered, trialEndsAt };
}

/** At the plan's end; daily while a store is involved, for refunds; and often while a renewal is overdue. */
function nextReview(subscription: Subscription, now: Date): Date | null {
  const { storeEndsAt, renews } = subscription;
  if (renews && storeEndsAt && storeEndsAt <= now) return later(now, RENEWAL_RETRY);
  const { kind, endsAt } = premiumStateOf(subscription, now);
  if (kind === 'free') return null;
  const tomorrow = later(now, DAY);
  return storeEndsAt && (!endsAt || endsAt > tomorrow) ? tomorrow : endsAt;
}

const premiumOfUser = prepared('premium_of_user', (queries: Queries) =>
  queries
    .select({ recorded: subscriptions, granted: users.isPremium, grantedUntil: users.premiumUntil })
    .from(users)
    .leftJoin(subscriptions, eq(subscriptions.userId, users.id))
    .where(eq(users.id, sql.placeholder('userId'))),
);

/** Without a record of its source, premium that is set on the user counts as a grant. */
export async function subscriptionOf(queries: Queries, userId: string): Promise<Subscription> {
  const [row] = await premiumOfUser(queries).execute({ userId });
  const { recorded, ...grant } = found(row);
  return recorded ?? { userId, ...grant };
}

/** The one writer of premium: changes its sources, caches the outcome on the user and tells their apps. */
export function changeSubscription(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  userId: string,
  change: (known: Subscription) => Subscription,
): Promise<PremiumState> {
  return db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const now = clock.now();
    const changed = change(await subscriptionOf(tx, userId));
    const state = premiumStateOf(changed, now);
    const row = { ...changed, reviewAt: nextReview(changed, now) };
    await tx.insert(subscriptions).values(row).onConflictDoUpdate({ target: subscriptions.userId, set: row });

    const isPremium = state.kind !== 'free';
    await tx.update(users).set({ isPremium, premiumUntil: state.holdsUntil }).where(eq(users.id, userId));
    await announceChange(tx, { userId }, ...premiumTopics);
    return state;
  });
}
