import type { AlertChannels } from '@/api/generated/types.gen';
import type { PushPermission } from '@/services/push';

export type ChannelProblem = 'pushBlocked' | 'pushNotRequested' | 'pushOff' | 'noPushDevice';

/** Returns why push will not reach the user, or null if it will. */
export function findPushProblem(
  { push }: AlertChannels,
  permission: PushPermission,
): ChannelProblem | null {
  if (!push.isAvailable || !push.isEnabled) return 'pushOff';
  if (permission === 'denied') return 'pushBlocked';
  if (permission === 'undetermined') return 'pushNotRequested';
  return permission === 'unsupported' && push.deviceCount === 0 ? 'noPushDevice' : null;
}

/** Returns why no alert will reach the user, or null if one channel works. */
export function findChannelProblem(
  channels: AlertChannels,
  permission: PushPermission,
): ChannelProblem | null {
  const hasChat = channels.chat.isAvailable && channels.chat.isLinked;
  return hasChat ? null : findPushProblem(channels, permission);
}
