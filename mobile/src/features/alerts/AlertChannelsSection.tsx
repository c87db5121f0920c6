import { getErrorMessage } from '@/api';
import type { AlertChannels } from '@/api/generated/types.gen';
import { Banner, Card, ListCard, SectionLabel, SkeletonList } from '@/components';

import { ChannelProblemBanner } from './AlertChannelWarning';
import { findChannelProblem, findPushProblem } from './channelProblem';
import { useAlertChannels } from './channelQueries';
import { ChatRow } from './ChatRow';
import { PushRow } from './PushRow';
import { TestAlertRow } from './TestAlertRow';
import { usePushPermission } from './usePushPermission';

export function AlertChannelsSection() {
  return (
    <>
      <SectionLabel>Alerts</SectionLabel>
      <ChannelControls />
    </>
  );
}

function ChannelControls() {
  const { data: channels, error, refetch } = useAlertChannels();
  if (channels) {
    return (
      <>
        <SettingsWarning channels={channels} />
        <ListCard>
          <PushRow push={channels.push} />
          <ChatRow chat={channels.chat} />
          <TestAlertRow />
        </ListCard>
      </>
    );
  }
  if (error) {
    const action = { label: 'Try again', onPress: () => void refetch() };
    return <Banner tone="negative" message={getErrorMessage(error)} action={action} />;
  }
  return (
    <Card>
      <SkeletonList rowCount={3} label="Loading alert settings" />
    </Card>
  );
}

/** A missing permission is shown even with chat linked, since the switch claims that push is on. */
function SettingsWarning({ channels }: { channels: AlertChannels }) {
  const permission = usePushPermission();
  if (!permission) return null;
  const lacksPermission = permission === 'denied' || permission === 'undetermined';
  const pushProblem = findPushProblem(channels, permission);
  const problem =
    lacksPermission && pushProblem !== 'pushOff'
      ? pushProblem
      : findChannelProblem(channels, permission);
  return problem && <ChannelProblemBanner problem={problem} channels={channels} />;
}
