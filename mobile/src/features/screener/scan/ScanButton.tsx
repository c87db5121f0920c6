import Funnel from 'lucide-react-native/icons/funnel';
import { useState } from 'react';

import type { Timeframe } from '@/api/generated/types.gen';
import { IconButton } from '@/components';

import { ScanSheet } from './ScanSheet';
import type { ScanState } from './useScan';

/** Opens the sheet of presets and strategies. */
export function ScanButton({ scan, timeframe }: { scan: ScanState; timeframe: Timeframe }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Funnel}
        label={scan.active ? `Scan: ${scan.active.name}` : 'Scan for a setup'}
        isSelected={scan.active !== null}
        onPress={() => setIsOpen(true)}
      />
      <ScanSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        timeframe={timeframe}
        selectedId={scan.active?.id}
        onSelect={scan.select}
      />
    </>
  );
}
