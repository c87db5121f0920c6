import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { AlertChannels } from '@/api/generated/types.gen';
import { useServices } from '@/services';
import type { PushPermission } from '@/services/push';

import { CHANNELS_QUERY_KEY } from './channelQueries';

const PERMISSION_QUERY_KEY = ['pushPermission'];

/** Read again on each return to the foreground, since it can change in the system's settings. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
    meta: { persist: false },
  }).data;
}

/** Shows the system's prompt, unless it was answered before or push is off. */
export function usePushPrompt() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      const channel = queryClient.getQueryData<AlertChannels>(CHANNELS_QUERY_KEY)?.push;
      const isPushOff = channel && !(channel.isAvailable && channel.isEnabled);
      const permission = await push.getPermission();
      return permission === 'undetermined' && !isPushOff ? push.requestPermission() : permission;
    },
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
  });
}

export function useRequestPushPermission(): () => void {
  const { mutate } = usePushPrompt();
  return () => mutate();
}

export function useOpenPushSettings(): () => void {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: () => push.openSettings(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY }),
  });
  return () => mutate();
}
