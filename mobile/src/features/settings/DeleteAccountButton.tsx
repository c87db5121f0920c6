import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage, sendRequest, useIsOnline } from '@/api';
import { Button, ConfirmDialog } from '@/components';
import { endSession, eraseUserStorage, useAccount, useSession, useSessionStore } from '@/session';

const WARNING =
  "This erases your strategies, backtests, searches and alert history. It can't be undone.";
const SUBSCRIPTION_WARNING = "It doesn't cancel your subscription: do that in the store first.";

async function deleteAccount(userId: string): Promise<void> {
  await sendRequest({ method: 'delete', url: '/me' });
  await endSession('deleted');
  // The closing socket can end the session first, as if it had expired.
  useSessionStore.setState({ endReason: 'deleted' });
  await eraseUserStorage(userId);
}

export function DeleteAccountButton() {
  const [isConfirming, setIsConfirming] = useState(false);
  const isOnline = useIsOnline();
  const { userId } = useSession();
  const hasSubscription = useAccount().data?.planSource === 'store';
  const { mutate, reset, error, isPending } = useMutation({ mutationFn: deleteAccount });
  return (
    <>
      <Button
        variant="destructiveLink"
        label="Delete account"
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Delete your account?"
        message={hasSubscription ? `${WARNING} ${SUBSCRIPTION_WARNING}` : WARNING}
        confirmLabel="Delete account"
        isDestructive
        isLoading={isPending}
        error={error ? getErrorMessage(error) : undefined}
        onConfirm={() => mutate(userId)}
        onCancel={() => {
          setIsConfirming(false);
          reset();
        }}
      />
    </>
  );
}
