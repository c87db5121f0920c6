import CloudOff from 'lucide-react-native/icons/cloud-off';
import Radio from 'lucide-react-native/icons/radio';

import { Banner } from '@/components';

import type { SavedStrategy } from '../savedStrategies';
import { describeDraft, describePauseReason } from '../status';

interface EditorNoticesProps {
  saved: SavedStrategy;
  onRetrySave: () => void;
}

export function EditorNotices({ saved: { draft, remote }, onRetrySave }: EditorNoticesProps) {
  const pauseReason = remote && describePauseReason(remote);
  return (
    <>
      {draft?.rejection && (
        <Banner
          tone="warning"
          message={describeDraft(draft)}
          action={{ label: 'Resolve', onPress: onRetrySave }}
        />
      )}
      {draft && !draft.rejection && <Banner icon={CloudOff} message={describeDraft(draft)} />}
      {remote?.status === 'live' && (
        <Banner
          icon={Radio}
          message="This strategy is live. To save new rules, it is paused first."
        />
      )}
      {pauseReason && <Banner tone="warning" message={pauseReason} />}
    </>
  );
}
