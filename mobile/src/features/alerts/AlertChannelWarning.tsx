import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';

import type { AlertChannels } from '@/api/generated/types.gen';
import { Banner } from '@/components';

import { findChannelProblem, type ChannelProblem } from './channelProblem';
import { useAlertChannels } from './channelQueries';
import {
  useOpenPushSettings,
  usePushPermission,
  useRequestPushPermission,
} from './usePushPermission';

interface ProblemBannerProps {
  problem: ChannelProblem;
  channels: AlertChannels;
  /** Opens the alert settings. Omit it where they are on screen. */
  onOpenSettings?: () => void;
}

function describeProblem(problem: ChannelProblem, { push, chat }: AlertChannels): string {
  const canLinkChat = chat.isAvailable && !chat.isLinked;
  switch (problem) {
    case 'pushNotRequested':
      return 'Allow notifications to get alerts on this phone.';
    case 'pushBlocked':
      return `Notifications are blocked on this phone.${canLinkChat ? ' Get your alerts by chat instead.' : ''}`;
    case 'noPushDevice':
      return `No alerts will arrive: push needs the phone app.${canLinkChat ? ' Sign in there, or link chat.' : ''}`;
    case 'pushOff':
      if (!push.isAvailable && !chat.isAvailable) {
        return 'This server sends no push or chat alerts. They appear only in the Alerts tab.';
      }
      return `No alerts will arrive: push is off${canLinkChat ? " and chat isn't linked" : ''}.`;
  }
}

export function ChannelProblemBanner({ problem, channels, onOpenSettings }: ProblemBannerProps) {
  const requestPermission = useRequestPushPermission();
  const openPushSettings = useOpenPushSettings();
  const message = describeProblem(problem, channels);

  if (problem === 'pushNotRequested') {
    const action = { label: 'Allow', onPress: requestPermission };
    return <Banner tone="selection" icon={Bell} message={message} action={action} />;
  }

  function chooseAction() {
    if (onOpenSettings && problem === 'pushOff' && channels.push.isAvailable) {
      return { label: 'Set up', onPress: onOpenSettings };
    }
    if (onOpenSettings && channels.chat.isAvailable) {
      return { label: 'Link chat', onPress: onOpenSettings };
    }
    return problem === 'pushBlocked' ? { label: 'Unblock', onPress: openPushSettings } : undefined;
  }

  return <Banner tone="warning" icon={BellOff} message={message} action={chooseAction()} />;
}

/** Renders a banner when no alert would reach the user, and nothing otherwise. */
export function AlertChannelWarning() {
  const navigation = useNavigation();
  const { data: channels } = useAlertChannels();
  const permission = usePushPermission();
  const problem = channels && permission && findChannelProblem(channels, permission);
  if (!problem) return null;
  return (
    <ChannelProblemBanner
      problem={problem}
      channels={channels}
      onOpenSettings={() => navigation.navigate('Tabs', { screen: 'Settings' }, { pop: true })}
    />
  );
}
