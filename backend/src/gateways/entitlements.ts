export interface Entitlement {
  kind: 'trial' | 'paid';
  endsAt: Date;
  /** The store means to charge at `endsAt`, so premium holds until it has been asked again. */
  renews?: boolean;
}

/** The server's own line to a store, so that it never takes the app's word for premium. */
export interface Entitlements {
  entitlementOf(userId: string): Promise<Entitlement | null>;
}
