import { useIsOnline } from '@/api';
import type { StrategyResponse } from '@/api/generated/types.gen';
import { Button } from '@/components';

import { useLiveToggle } from './useLiveToggle';

interface LiveToggleButtonProps {
  strategy: StrategyResponse;
  isSecondary?: boolean;
}

export function LiveToggleButton({ strategy, isSecondary }: LiveToggleButtonProps) {
  const isOnline = useIsOnline();
  const { goLive, pause, isPending, dialog } = useLiveToggle();
  const isLive = strategy.status === 'live';
  return (
    <>
      <Button
        label={isLive ? 'Pause' : 'Go live'}
        variant={isLive || isSecondary ? 'secondary' : 'primary'}
        grow
        disabled={!isOnline}
        isLoading={isPending}
        onPress={() => (isLive ? pause(strategy) : goLive(strategy))}
      />
      {dialog}
    </>
  );
}
