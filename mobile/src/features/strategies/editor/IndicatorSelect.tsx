import { useState } from 'react';

import type { Indicator, IndicatorSnapshot } from '@/api/generated/types.gen';
import { OptionSheet, SelectField } from '@/components';
import { formatIndicatorValue, INDICATORS } from '@/features/rules';

interface IndicatorSelectProps {
  label: string;
  isLabelHidden?: boolean;
  indicators: Indicator[];
  value: Indicator;
  /** The source of the current values; undefined while it is unavailable. */
  snapshot: IndicatorSnapshot | undefined;
  onChange: (indicator: Indicator) => void;
}

export function IndicatorSelect(props: IndicatorSelectProps) {
  const { label, isLabelHidden, indicators, value, snapshot, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const formatCurrentValue = (indicator: Indicator) =>
    snapshot && formatIndicatorValue(indicator, snapshot[indicator]);
  const missingValueHint =
    `${INDICATORS[value].name} has no value here yet: it needs more candles or price movement. ` +
    'Until then this condition is never met.';
  return (
    <>
      <SelectField
        label={label}
        isLabelHidden={isLabelHidden}
        value={INDICATORS[value].name}
        detail={snapshot && `now ${formatCurrentValue(value)}`}
        hint={snapshot?.[value] === null ? missingValueHint : undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={label}
        options={indicators.map((indicator) => ({
          value: indicator,
          label: INDICATORS[indicator].name,
          description: INDICATORS[indicator].lesson,
          detail: formatCurrentValue(indicator),
        }))}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
