import { useState } from 'react';

import { useIsOnline } from '@/api';
import type { StrategyResponse } from '@/api/generated/types.gen';
import { Button } from '@/components';
import { useStartBacktest } from '@/features/backtests/queries';

import { useLiveToggle } from '../useLiveToggle';
import { showSaveToast, type SaveCallback } from './useEditorSave';

type EditorAction = 'save' | 'backtest' | 'live';

interface EditorActionsProps {
  remote: StrategyResponse | undefined;
  isSaving: boolean;
  onSave: (onSaved: SaveCallback) => void;
}

export function EditorActions({ remote, isSaving, onSave }: EditorActionsProps) {
  const isOnline = useIsOnline();
  const backtest = useStartBacktest();
  const liveToggle = useLiveToggle();
  const [lastAction, setLastAction] = useState<EditorAction>('save');
  const isBusy = isSaving || backtest.isPending || liveToggle.isPending;
  const liveStrategy = remote?.status === 'live' ? remote : null;

  const followUps: Record<EditorAction, (strategy: StrategyResponse) => void> = {
    save: showSaveToast,
    backtest: ({ id }) => backtest.mutate({ strategyId: id }),
    live: liveToggle.goLive,
  };

  function runAction(action: EditorAction): void {
    if (isBusy) return;
    setLastAction(action);
    if (action === 'live' && liveStrategy) liveToggle.pause(liveStrategy);
    else onSave((strategy) => (strategy ? followUps[action](strategy) : showSaveToast(null)));
  }

  function getButtonProps(action: EditorAction) {
    return {
      disabled: action !== 'save' && !isOnline,
      isLoading: isBusy && action === lastAction,
      onPress: () => runAction(action),
    };
  }

  return (
    <>
      <Button label="Save" variant="secondary" {...getButtonProps('save')} />
      <Button label="Backtest" grow {...getButtonProps('backtest')} />
      <Button
        label={liveStrategy ? 'Pause' : 'Go live'}
        variant="secondary"
        {...getButtonProps('live')}
      />
      {liveToggle.dialog}
    </>
  );
}
