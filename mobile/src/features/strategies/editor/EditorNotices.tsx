import CloudOff from 'lucide-react-native/icons/cloud-off';
import Radio from 'lucide-react-native/icons/radio';

import { Banner, OfflineBanner } from '@/components';

import type { SavedStrategy } from '../savedStrategies';
import { describeDraft, describePauseReason } from '../status';

interface EditorNoticesProps {
  saved: SavedStrategy | undefined;
  onRetrySave: () => void;
}

export function EditorNotices({ saved, onRetrySave }: EditorNoticesProps) {
  const { draft, remote } = saved ?? {};
  const isLive = remote?.status === 'live';
  const pauseReason = remote && describePauseReason(remote);
  return (
    <>
      <OfflineBanner
        message={`You're offline. Backtest and ${isLive ? 'Pause' : 'Go live'} need a connection. Save keeps a draft on this device.`}
      />
      {draft?.rejection && (
        <Banner
          tone="warning"
          message={describeDraft(draft)}
          action={{ label: 'Resolve', onPress: onRetrySave }}
        />
      )}
      {draft && !draft.rejection && <Banner icon={CloudOff} message={describeDraft(draft)} />}
      {isLive && (
        <Banner
          icon={Radio}
          message="This strategy is live. To save new rules, it is paused first."
        />
      )}
      {pauseReason && <Banner tone="warning" message={pauseReason} />}
    </>
  );
}
