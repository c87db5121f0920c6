import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import { requestData } from '@/api';
import type { Account } from '@/api/generated/types.gen';
import { zAccount, zListPlansResponse } from '@/api/generated/zod.gen';
import { useServices } from '@/services';
import type { Billing, PaidPlan, PurchaseOutcome } from '@/services/billing';
import { ACCOUNT_QUERY_KEY, useAccount, useServerFeatures } from '@/session';

import { isHigherPlan } from './planLimits';

/** `unconfirmed` means that the store took the purchase and the server has not seen it yet. */
export type PurchaseResult = PurchaseOutcome | 'unconfirmed';

/** Returns null when the app or the server has no store. */
export function useBilling(): Billing | null {
  const { billing } = useServices();
  return useServerFeatures().data?.store === false ? null : billing;
}

export function usePlanDescriptions() {
  return useQuery({
    queryKey: ['plans'],
    queryFn: ({ signal }) => requestData(zListPlansResponse, { url: '/plans', signal }),
  });
}

export function useStorePlans(billing: Billing) {
  return useQuery({
    queryKey: ['store', 'plans'],
    queryFn: () => billing.getPlans(),
    meta: { persist: false },
  });
}

async function refreshEntitlements(queryClient: QueryClient): Promise<Account> {
  const account = await requestData(zAccount, { method: 'post', url: '/me/entitlements/refresh' });
  // A fetch that started before the refresh would bring the previous plan back.
  await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
  queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
  return account;
}

export function usePurchase(billing: Billing) {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(plan: PaidPlan): Promise<PurchaseResult> {
      const outcome = await billing.purchase(plan);
      if (outcome !== 'success') return outcome;
      // The user has paid by now, so a failed refresh must not read as a failed purchase.
      const account = await refreshEntitlements(queryClient).catch(() => null);
      return account && !isHigherPlan(plan, account.plan) ? 'success' : 'unconfirmed';
    },
  });
}

export function useRestore(billing: Billing) {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(): Promise<Account> {
      await billing.restore();
      return refreshEntitlements(queryClient);
    },
  });
}

/** Applies a purchase that completed while the app was closed or could not reach the server. */
export function useEntitlementSync(): void {
  const queryClient = useQueryClient();
  const billing = useBilling();
  const plan = useAccount().data?.plan;
  useQuery({
    queryKey: ['store', 'entitlements'],
    queryFn:
      billing && plan
        ? async () => {
            const entitlements = await billing.getEntitlements();
            if (entitlements.some((entitlement) => isHigherPlan(entitlement.plan, plan))) {
              await refreshEntitlements(queryClient);
            }
            return entitlements;
          }
        : skipToken,
    meta: { persist: false },
  });
}
