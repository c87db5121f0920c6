import type { Plan } from '@/api/generated/types.gen';

export type PaidPlan = Exclude<Plan, 'free'>;

export interface StorePlan {
  id: PaidPlan;
  /** Localized by the store, with its currency. */
  price: string;
  period: 'month' | 'year';
}

export interface Entitlement {
  plan: PaidPlan;
  expiresAt: string;
}

/** `pending` means that the store awaits an approval or a deferred payment. */
export type PurchaseOutcome = 'success' | 'cancelled' | 'pending';

/** The store on this device. Every method rejects when the store is unreachable or refuses. */
export interface Billing {
  getPlans(): Promise<StorePlan[]>;
  purchase(planId: PaidPlan): Promise<PurchaseOutcome>;
  restore(): Promise<void>;
  getEntitlements(): Promise<Entitlement[]>;
}
