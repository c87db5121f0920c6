import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import type { StrategyResponse } from '@/api/generated/types.gen';
import { ConfirmDialog, playHaptic, showToast } from '@/components';
import { useRequestPushPermission } from '@/features/alerts/usePushPermission';

import { useStatusMutation } from './mutations';
import { hasUnfinishedTrade, POSITION_WARNING } from './status';

type ToggleTarget = Pick<StrategyResponse, 'id' | 'name' | 'inPosition' | 'isExitPending'>;

interface LiveToggle {
  /** On success, opens the live view, which also warns when no channel can deliver alerts. */
  goLive: (strategy: Pick<ToggleTarget, 'id'>) => void;
  pause: (strategy: ToggleTarget) => void;
  isPending: boolean;
  /** The confirmation that `pause` opens for a strategy in position. The caller renders it. */
  dialog: ReactNode;
}

export function useLiveToggle(): LiveToggle {
  const navigation = useNavigation();
  const requestPushPermission = useRequestPushPermission();
  const liveMutation = useStatusMutation('live');
  const pauseMutation = useStatusMutation('pause');
  const [pauseTarget, setPauseTarget] = useState<ToggleTarget | null>(null);

  function handleLive({ id, timeframe }: StrategyResponse): void {
    playHaptic('success');
    showToast(`Live from the next ${timeframe} close.`, 'positive');
    requestPushPermission();
    navigation.navigate('LiveStrategy', { strategyId: id });
  }

  function sendPause({ id }: ToggleTarget): void {
    pauseMutation.mutate(id, {
      onSuccess: () => showToast('Paused. It sends no more alerts.'),
      onSettled: () => setPauseTarget(null),
    });
  }

  return {
    goLive: ({ id }) => liveMutation.mutate(id, { onSuccess: handleLive }),
    pause: (strategy) =>
      hasUnfinishedTrade(strategy) ? setPauseTarget(strategy) : sendPause(strategy),
    isPending: liveMutation.isPending || pauseMutation.isPending,
    dialog: pauseTarget && (
      <ConfirmDialog
        isOpen
        title="Pause while in a position?"
        message={`“${pauseTarget.name}” stops at once. ${POSITION_WARNING}`}
        confirmLabel="Pause anyway"
        cancelLabel="Keep it live"
        isDestructive
        isLoading={pauseMutation.isPending}
        onConfirm={() => sendPause(pauseTarget)}
        onCancel={() => setPauseTarget(null)}
      />
    ),
  };
}
