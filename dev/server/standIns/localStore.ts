import type { Clock } from '@porchlight/backend/context';
import type { Entitlement, Entitlements } from '@porchlight/backend/gateways/entitlements';

/** The local store: entitlements in memory, shared by the server and the dev app's Billing. */
export class LocalStore implements Entitlements {
  readonly entitlements = new Map<string, Entitlement>();

  constructor(private readonly clock: Clock) {}

  async entitlementOf(userId: string): Promise<Entitlement | null> {
    const entitlement = this.entitlements.get(userId);
    return entitlement && entitlement.endsAt > this.clock.now() ? entitlement : null;
  }
}
