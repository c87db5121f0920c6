import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/services';

import { CHANNELS_QUERY_KEY } from './channelQueries';
import { syncPushRegistration } from './pushRegistration';
import { usePushPermission } from './usePushPermission';

const RETRY_INTERVAL_MS = 30_000;

/**
 * Keeps the device's push token with the signed-in user. Mount it while signed out too: it then
 * revokes the last user's token, which covers an offline sign-out and an expired session alike.
 */
export function PushRegistrar({ userId }: { userId: string | undefined }) {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const permission = usePushPermission();

  async function syncRegistration(): Promise<null> {
    await syncPushRegistration(push, userId);
    await queryClient.invalidateQueries({ queryKey: CHANNELS_QUERY_KEY });
    return null;
  }

  // As a query, it runs again on reconnection and on each return to the foreground.
  const { refetch } = useQuery({
    queryKey: ['pushRegistration', userId, permission],
    queryFn: permission ? syncRegistration : skipToken,
    refetchOnReconnect: 'always',
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : false),
    meta: { persist: false },
  });

  useEffect(() => push.onTokenChange(() => void refetch()), [push, refetch]);

  return null;
}
