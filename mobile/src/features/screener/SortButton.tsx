import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';

import { IconButton, OptionSheet, type SheetOption } from '@/components';

import type { SortOrder } from './selectRows';

const SORT_OPTIONS: SheetOption<SortOrder>[] = [
  { value: 'rank', label: 'Rank', description: 'Most traded first' },
  { value: 'changeDescending', label: 'Top gainers', description: 'Highest 24h change first' },
  { value: 'changeAscending', label: 'Top losers', description: 'Lowest 24h change first' },
  { value: 'rsiDescending', label: 'Highest RSI', description: 'Most overbought first' },
  { value: 'rsiAscending', label: 'Lowest RSI', description: 'Most oversold first' },
];

export function getSortName(order: SortOrder): string | undefined {
  return SORT_OPTIONS.find((option) => option.value === order)?.label;
}

interface SortButtonProps {
  value: SortOrder;
  onChange: (order: SortOrder) => void;
}

export function SortButton({ value, onChange }: SortButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={ArrowUpDown}
        label={`Sort, now by ${getSortName(value)}`}
        isSelected={value !== 'rank'}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Sort by"
        options={SORT_OPTIONS}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
