import { useMutation } from '@tanstack/react-query';
import Send from 'lucide-react-native/icons/send';

import { requestData, useIsOnline } from '@/api';
import { zTestAlertResult } from '@/api/generated/zod.gen';
import { ListRow, showRequestError, showToast } from '@/components';
import { useServices } from '@/services';
import { useSession } from '@/session';

import { describeDeliveries } from './alertText';
import { syncPushRegistration } from './pushRegistration';
import { usePushPrompt } from './usePushPermission';

function useSendTestAlert() {
  const { push } = useServices();
  const { userId } = useSession();
  const prompt = usePushPrompt();
  return useMutation({
    mutationFn: async () => {
      await prompt.mutateAsync();
      // A token that can't be registered must not keep the test from reaching the chat.
      await Promise.allSettled([syncPushRegistration(push, userId)]);
      return requestData(zTestAlertResult, { method: 'post', url: '/me/test-alert' });
    },
    onSuccess: ({ deliveries }) => {
      const isSent = deliveries.every(({ status }) => status === 'sent');
      showToast(describeDeliveries(deliveries), isSent ? 'positive' : 'negative');
    },
    onError: showRequestError,
  });
}

export function TestAlertRow() {
  const isOnline = useIsOnline();
  const { mutate, isPending } = useSendTestAlert();
  return (
    <ListRow
      icon={Send}
      title="Send a test alert"
      isLoading={isPending}
      disabled={!isOnline}
      onPress={mutate}
    />
  );
}
