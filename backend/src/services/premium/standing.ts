import type { Plan } from '@porchlight/common/contracts/premium';
import { DAY, later, MINUTE } from '@porchlight/common/durations';
import type { Entitlement } from '../../gateways/entitlements';
import type { Subscription } from '../../models/subscriptions';

/** How long a renewing subscription outlasts its end while the store cannot be asked. */
const RENEWAL_GRACE = DAY;
const RENEWAL_RETRY = 10 * MINUTE;

export interface Standing {
  kind: Plan['kind'];
  endsAt: Date | null;
  renews: boolean;
  /** When premium stops by itself, if nothing more is heard. */
  holdsUntil: Date | null;
}

/** The plan that is in force: of the store's and the operator's, the one that lasts longer. */
export function standingOf(subscription: Subscription, now: Date): Standing {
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
export function nextReview(subscription: Subscription, now: Date): Date | null {
  const { storeEndsAt, renews } = subscription;
  if (renews && storeEndsAt && storeEndsAt <= now) return later(now, RENEWAL_RETRY);
  const { kind, endsAt } = standingOf(subscription, now);
  if (kind === 'free') return null;
  const tomorrow = later(now, DAY);
  return storeEndsAt && (!endsAt || endsAt > tomorrow) ? tomorrow : endsAt;
}
