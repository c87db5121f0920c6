import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServerEvent } from '@/api';
import { navigationRef } from '@/navigation/routes';
import { useServices } from '@/services';
import type { PushMessage } from '@/services/push';

import { CHANNELS_QUERY_KEY } from './channelQueries';
import { ALERTS_QUERY_KEY } from './queries';

function openPushMessage({ strategyId }: PushMessage): void {
  if (strategyId) navigationRef.navigate('LiveStrategy', { strategyId });
  else navigationRef.navigate('Tabs', { screen: 'Alerts' }, { pop: true });
}

/** Keeps alerts and channels current, and opens a tapped push. Mount it after the navigator. */
export function useAlertEffects(): void {
  const { push } = useServices();
  const queryClient = useQueryClient();

  useServerEvent('alertsChanged', () =>
    queryClient.invalidateQueries({ queryKey: ALERTS_QUERY_KEY }),
  );
  // Deleting a strategy detaches its alerts.
  useServerEvent('strategiesChanged', () =>
    queryClient.invalidateQueries({ queryKey: ALERTS_QUERY_KEY }),
  );
  useServerEvent('alertChannelsChanged', () =>
    queryClient.invalidateQueries({ queryKey: CHANNELS_QUERY_KEY }),
  );

  useEffect(
    () => push.onReceive(() => queryClient.invalidateQueries({ queryKey: ALERTS_QUERY_KEY })),
    [push, queryClient],
  );
  useEffect(() => push.onOpen(openPushMessage), [push]);
}
