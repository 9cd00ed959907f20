import type { Clock } from '@porchlight/backend/context';
import type { Entitlement, Entitlements } from '@porchlight/backend/gateways/entitlements';
import { DAY, later } from '@porchlight/common/durations';
import { plans } from '@porchlight/common/limits';

const BILLING_PERIOD = 30 * DAY;

/** The local store: entitlements in memory, shared by the server and the dev app's Billing. */
export class LocalStore implements Entitlements {
  readonly entitlements = new Map<string, Entitlement>();

  constructor(private readonly clock: Clock) {}

  async entitlementOf(userId: string): Promise<Entitlement | null> {
    const entitlement = this.entitlements.get(userId);
    const now = this.clock.now();
    while (entitlement?.renews && entitlement.endsAt <= now) {
      entitlement.endsAt = later(entitlement.endsAt, BILLING_PERIOD);
    }
    return entitlement && entitlement.endsAt > now ? { ...entitlement } : null;
  }

  startTrial(userId: string): void {
    const endsAt = later(this.clock.now(), plans.premium.trialDays * DAY);
    this.entitlements.set(userId, { kind: 'trial', endsAt });
  }

  purchase(userId: string): void {
    this.entitlements.set(userId, {
      kind: 'paid',
      endsAt: later(this.clock.now(), BILLING_PERIOD),
      renews: true,
    });
  }

  refund(userId: string): void {
    this.entitlements.delete(userId);
  }
}
