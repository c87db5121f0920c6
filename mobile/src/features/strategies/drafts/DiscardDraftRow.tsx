import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import { ConfirmDialog, ListRow } from '@/components';

import { useDrafts } from './drafts';

interface DiscardDraftRowProps {
  strategyId: string;
  onClose: () => void;
}

export function DiscardDraftRow({ strategyId, onClose }: DiscardDraftRowProps) {
  const { store } = useDrafts();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={Undo2}
        title="Discard unsynced changes"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Discard the changes on this device?"
        message="The strategy goes back to its last synced version."
        confirmLabel="Discard changes"
        isDestructive
        onConfirm={() => {
          void store.remove(strategyId);
          onClose();
        }}
        onCancel={onClose}
      />
    </>
  );
}
