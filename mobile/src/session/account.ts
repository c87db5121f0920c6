import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { Account, Plan } from '@/api/generated/types.gen';
import { zAccount } from '@/api/generated/zod.gen';
import { requestData } from '@/api/requests';
import { useServerEvent } from '@/api/serverEvents';

import { useSession } from './sessionStore';

export const ACCOUNT_QUERY_KEY = ['account'] as const;
export const PLAN_NAMES: Record<Plan, string> = { free: 'Free', pro: 'Pro', platinum: 'Platinum' };

export function useAccount(): UseQueryResult<Account> {
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: ({ signal }) => requestData(zAccount, { url: '/me', signal }),
    // Many components read the account, and the socket reports its changes.
    staleTime: Infinity,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  });
}

export function usePlan(): Plan {
  const session = useSession();
  return useAccount().data?.plan ?? session.plan;
}

/** Follows plan changes, which alter limits, quotas and the status of strategies. */
export function useAccountSync(): void {
  const queryClient = useQueryClient();
  const plan = usePlan();
  const previousPlan = useRef(plan);

  useServerEvent('accountChanged', () =>
    queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY }),
  );
  useEffect(() => {
    if (plan !== previousPlan.current) void queryClient.invalidateQueries();
    previousPlan.current = plan;
  }, [plan, queryClient]);
}
