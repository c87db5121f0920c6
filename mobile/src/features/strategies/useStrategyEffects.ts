import { useQueryClient } from '@tanstack/react-query';

import { useServerEvent } from '@/api';

import { useDraftSync } from './drafts/useDraftSync';
import { STRATEGIES_QUERY_KEY } from './queries';

/** Keeps the device and the server in step while the user is signed in. */
export function useStrategyEffects(): void {
  const queryClient = useQueryClient();
  const refetchStrategies = () => queryClient.invalidateQueries({ queryKey: STRATEGIES_QUERY_KEY });
  useServerEvent('strategiesChanged', refetchStrategies);
  // An alert means that a position opened or closed.
  useServerEvent('alertsChanged', refetchStrategies);
  useDraftSync();
}
