import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { requestData } from '@/api';
import type { Alert, AlertPage } from '@/api/generated/types.gen';
import { zAlertPage, zUnreadAlerts } from '@/api/generated/zod.gen';

export const ALERTS_QUERY_KEY = ['alerts'];
const HISTORY_QUERY_KEY = [...ALERTS_QUERY_KEY, 'history'];
const UNREAD_QUERY_KEY = [...ALERTS_QUERY_KEY, 'unread'];
const MAX_BADGE_COUNT = 99;

function listPagedAlerts({ pages }: { pages: AlertPage[] }): Alert[] {
  return pages.flatMap((page) => page.items);
}

/** The alerts, newest first. */
export function useAlertHistory() {
  return useInfiniteQuery({
    queryKey: HISTORY_QUERY_KEY,
    queryFn: ({ pageParam, signal }) =>
      requestData(zAlertPage, { url: '/alerts', params: { before: pageParam }, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: listPagedAlerts,
  });
}

/** The text of the tab's badge, or undefined when every alert has been read. */
export function useUnreadAlertBadge(): string | undefined {
  const { data } = useQuery({
    queryKey: UNREAD_QUERY_KEY,
    queryFn: ({ signal }) => requestData(zUnreadAlerts, { url: '/alerts/unread', signal }),
  });
  if (!data?.count) return undefined;
  return data.count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(data.count);
}

/** Marks the alert with the given id, and all older ones, as read. */
export function useMarkAlertsRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (throughId: string) =>
      requestData(zUnreadAlerts, { method: 'post', url: '/alerts/read', data: { throughId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ALERTS_QUERY_KEY }),
  });
}
