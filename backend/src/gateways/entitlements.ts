export interface Entitlement {
  kind: 'trial' | 'paid';
  endsAt: Date;
}

/** The server's own line to a store, so that it never takes the app's word for premium. */
export interface Entitlements {
  entitlementOf(userId: string): Promise<Entitlement | null>;
}
