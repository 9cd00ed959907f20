export interface Offer {
  /** As the store writes it, with its currency. */
  price: string;
  period: 'month' | 'year';
  /** Whether the free trial turns into a paid subscription by itself. */
  trialRenews: boolean;
}

export interface Entitlement {
  kind: 'trial' | 'paid';
  endsAt: string;
}

/** `cancelled` when the user backed out of the store's own sheet. A failure rejects. */
export type BillingOutcome = 'done' | 'cancelled';

/** An app store, for one account. Premium begins only when the server has heard of it from the store. */
export interface Billing {
  getOffer(): Promise<Offer>;
  startTrial(): Promise<BillingOutcome>;
  purchase(): Promise<BillingOutcome>;
  restore(): Promise<BillingOutcome>;
  entitlement(): Promise<Entitlement | null>;
}
