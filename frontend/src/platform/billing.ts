export interface Plan {
  id: string;
  title: string;
  /** Formatted by the store in the member's currency, such as `$7.99`. */
  localizedPrice: string;
  period: 'month' | 'year';
}

export type PurchaseResult = { outcome: 'purchased'; receipt: string } | { outcome: 'cancelled' };

export type RestoreResult = PurchaseResult | { outcome: 'nothingToRestore' };

/** The store's view of the subscription. Only the server's subscriptionStatus grants access. */
export type BillingStatus = 'none' | 'active' | 'unavailable';

/** The app store's billing. Every method rejects on a store failure. */
export interface Billing {
  /** Resolves to an empty array when subscriptions are unavailable. */
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  getStatus(): Promise<BillingStatus>;
}

/** The release build includes no billing library, so it offers no plans. */
export const unavailableBilling: Billing = {
  getPlans: () => Promise.resolve([]),
  purchase: (planId) => Promise.reject(new Error(`Billing is unavailable for planId ${planId}`)),
  restore: () => Promise.resolve({ outcome: 'nothingToRestore' }),
  getStatus: () => Promise.resolve('unavailable'),
};
