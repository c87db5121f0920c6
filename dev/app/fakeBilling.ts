import { create } from 'axios';

import type { Billing, Entitlement, PurchaseOutcome, StorePlan } from '@/services/billing';
import { useSessionStore } from '@/session';

function getUserId(): string | undefined {
  return useSessionStore.getState().session?.userId;
}

/** Buys from the store stand-in, whose control page sets the outcome and the delay. */
export function createFakeBilling(standInsUrl: string): Billing {
  const store = create({ baseURL: `${standInsUrl}/store` });

  async function getEntitlements(): Promise<Entitlement[]> {
    const params = { userId: getUserId() };
    const { data } = await store.get<{ entitlements: Entitlement[] }>('/entitlements', { params });
    return data.entitlements;
  }

  return {
    getEntitlements,
    async getPlans() {
      return (await store.get<StorePlan[]>('/plans')).data;
    },
    async purchase(planId) {
      const order = { userId: getUserId(), planId };
      return (await store.post<{ outcome: PurchaseOutcome }>('/purchases', order)).data.outcome;
    },
    async restore() {
      // The stand-in holds purchases by user, so restoring only needs it to answer.
      await getEntitlements();
    },
  };
}
