import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { requestData } from '@/api';
import type { AlertChannels } from '@/api/generated/types.gen';
import { zAlertChannels, zChatLinkCode } from '@/api/generated/zod.gen';
import { showRequestError } from '@/components';

export const CHANNELS_QUERY_KEY = ['alertChannels'];

export function useAlertChannels() {
  return useQuery({
    queryKey: CHANNELS_QUERY_KEY,
    queryFn: ({ signal }) => requestData(zAlertChannels, { url: '/me/alert-channels', signal }),
  });
}

function useStoreChannels() {
  const queryClient = useQueryClient();
  return (channels: AlertChannels) => queryClient.setQueryData(CHANNELS_QUERY_KEY, channels);
}

export function useSetPushEnabled() {
  return useMutation({
    mutationFn: (isEnabled: boolean) =>
      requestData(zAlertChannels, { method: 'put', url: '/me/push', data: { isEnabled } }),
    // Runs quick toggles one after another, so that the last one wins.
    scope: { id: 'pushPreference' },
    onSuccess: useStoreChannels(),
    onError: showRequestError,
  });
}

export function useCreateChatLinkCode() {
  return useMutation({
    mutationFn: () => requestData(zChatLinkCode, { method: 'post', url: '/me/chat-link' }),
    onError: showRequestError,
  });
}

export function useUnlinkChat() {
  return useMutation({
    mutationFn: () => requestData(zAlertChannels, { method: 'delete', url: '/me/chat-link' }),
    onSuccess: useStoreChannels(),
  });
}
