import { useIsOnline } from '@/api';
import type { StrategyResponse } from '@/api/generated/types.gen';
import { Button } from '@/components';

import { useLiveToggle } from './useLiveToggle';

interface LiveToggleButtonProps {
  strategy: StrategyResponse;
  grow?: boolean;
}

export function LiveToggleButton({ strategy, grow }: LiveToggleButtonProps) {
  const isOnline = useIsOnline();
  const { goLive, pause, isPending, dialog } = useLiveToggle();
  const isLive = strategy.status === 'live';
  return (
    <>
      <Button
        label={isLive ? 'Pause' : 'Go live'}
        variant={isLive ? 'secondary' : 'primary'}
        grow={grow}
        disabled={!isOnline}
        isLoading={isPending}
        onPress={() => (isLive ? pause(strategy) : goLive(strategy))}
      />
      {dialog}
    </>
  );
}
