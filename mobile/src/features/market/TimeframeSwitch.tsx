import { useNavigation } from '@react-navigation/native';

import type { Timeframe } from '@/api/generated/types.gen';
import { SegmentedControl } from '@/components';

import { TIMEFRAMES, useAllowedTimeframes } from './timeframes';

interface TimeframeSwitchProps {
  value: Timeframe;
  onChange: (timeframe: Timeframe) => void;
  compact?: boolean;
}

export function TimeframeSwitch(props: TimeframeSwitchProps) {
  const navigation = useNavigation();
  const allowedTimeframes = useAllowedTimeframes();
  const options = TIMEFRAMES.map((timeframe) => ({
    value: timeframe,
    label: timeframe,
    isLocked: !allowedTimeframes.includes(timeframe),
  }));
  return (
    <SegmentedControl
      label="Timeframe"
      options={options}
      onLockedPress={() => navigation.navigate('Paywall', { reason: 'timeframe' })}
      {...props}
    />
  );
}
