import { StackActions, useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createId, getErrorMessage, useIsOnline } from '@/api';
import { ConfirmDialog, ListRow, Sheet, showRequestError, showToast } from '@/components';

import { fitName } from './content';
import { DiscardDraftRow } from './drafts/DiscardDraftRow';
import { useDeleteStrategy, useSaveStrategy } from './mutations';
import type { SavedStrategy } from './savedStrategies';
import { POSITION_WARNING } from './status';

interface StrategyMenuProps extends PropsWithChildren {
  strategy: SavedStrategy;
  onClose: () => void;
  onDeleted?: () => void;
}

function describeDeletion({ content, remote }: SavedStrategy): string {
  return [
    `“${content.name}” and its backtests are deleted for good.`,
    remote?.status === 'live' && 'It stops sending alerts.',
    remote?.inPosition && POSITION_WARNING,
    'Its past alerts stay in your history.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** The actions on a saved strategy. `children` are further rows, shown first. */
export function StrategyMenu({ strategy, onClose, onDeleted, children }: StrategyMenuProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const saveMutation = useSaveStrategy();
  const deleteMutation = useDeleteStrategy(() => {
    showToast('Strategy deleted.');
    onClose();
    onDeleted?.();
  });
  const { id, content, remote } = strategy;
  const canDelete = isOnline || !remote;

  function openScreen(...route: Parameters<typeof StackActions.push>): void {
    onClose();
    navigation.dispatch(StackActions.push(...route));
  }

  function duplicateStrategy(): void {
    const copy = { ...content, name: fitName(content.name, ' copy') };
    const strategyId = createId();
    saveMutation.mutate(
      { id: strategyId, baseVersion: null, content: copy },
      {
        onSuccess() {
          showToast('Duplicated. You are editing the copy.');
          openScreen('StrategyEditor', { strategyId });
        },
        onError(error) {
          onClose();
          showRequestError(error);
        },
      },
    );
  }

  return (
    <Sheet isOpen title={content.name} onClose={onClose}>
      <View>
        {children}
        {remote?.liveSince != null && (
          <ListRow
            icon={Activity}
            title="Live checks and trades"
            onPress={() => openScreen('LiveStrategy', { strategyId: id })}
          />
        )}
        {remote?.lastBacktest && (
          <ListRow
            icon={ChartLine}
            title="Last backtest"
            onPress={() => openScreen('BacktestResult', { runId: remote.lastBacktest?.runId })}
          />
        )}
        <ListRow
          icon={Copy}
          title="Duplicate"
          trailing={null}
          isLoading={saveMutation.isPending}
          onPress={duplicateStrategy}
        />
        {remote && strategy.draft && <DiscardDraftRow strategyId={id} onClose={onClose} />}
        <ListRow
          icon={Trash}
          title="Delete"
          isDestructive
          subtitle={canDelete ? undefined : 'Needs a connection'}
          trailing={null}
          disabled={!canDelete}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </View>
      <ConfirmDialog
        isOpen={isConfirmingDeletion}
        title="Delete this strategy?"
        message={describeDeletion(strategy)}
        confirmLabel="Delete strategy"
        isDestructive
        isLoading={deleteMutation.isPending}
        error={deleteMutation.error ? getErrorMessage(deleteMutation.error) : undefined}
        onConfirm={() => deleteMutation.mutate(id)}
        onCancel={onClose}
      />
    </Sheet>
  );
}
