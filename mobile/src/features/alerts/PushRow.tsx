import Bell from 'lucide-react-native/icons/bell';

import { useIsOnline } from '@/api';
import type { PushChannel } from '@/api/generated/types.gen';
import { SwitchRow } from '@/components';
import { formatCount } from '@/formatting';
import type { PushPermission } from '@/services/push';

import { useSetPushEnabled } from './channelQueries';
import { usePushPermission, useRequestPushPermission } from './usePushPermission';

function describePush(push: PushChannel, permission?: PushPermission): string | undefined {
  if (!push.isAvailable) return 'Not available on this server';
  if (!push.isEnabled) return undefined;
  if (push.deviceCount > 0) return `Sent to ${formatCount(push.deviceCount, 'phone')}`;
  if (permission === 'granted') return "This phone isn't connected yet";
  return permission === 'unsupported' ? 'Sign in on the phone app to get them' : undefined;
}

export function PushRow({ push }: { push: PushChannel }) {
  const isOnline = useIsOnline();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  const preference = useSetPushEnabled();
  const isEnabled = preference.isPending ? preference.variables : push.isEnabled;
  return (
    <SwitchRow
      icon={Bell}
      title="Push notifications"
      subtitle={describePush(push, permission)}
      value={push.isAvailable && isEnabled}
      disabled={!isOnline || !push.isAvailable}
      onValueChange={(value) => preference.mutate(value, { onSuccess: requestPermission })}
    />
  );
}
